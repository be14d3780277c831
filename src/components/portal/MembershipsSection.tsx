import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMemberships, type Membership } from '@/api/memberships';
import { useSheetTarget } from '@/components/forms/useSheetTarget';
import { ErrorNotice, ListRow, RowGroup, SectionLabel, TextLink } from '@/components/ui';

import { LeaveClubSheet } from './LeaveClubSheet';
import { MembershipCodeSheet } from './MembershipCodeSheet';
import { PortalRow } from './PortalRow';
import { useJoinDate } from './useJoinDate';

function MembershipRow({ membership, onLeave }: { membership: Membership; onLeave: () => void }): ReactElement {
  const { t } = useTranslation('portal');
  const { club, premiumGranted, joinedAt } = membership;
  const date = useJoinDate(joinedAt);

  return (
    <ListRow
      icon={premiumGranted ? 'star' : 'people'}
      tone={premiumGranted ? 'premium' : 'club'}
      title={club.name}
      subtitle={premiumGranted ? t('memberships.premium') : t('memberships.since', { date })}
      trailing={
        <TextLink
          label={t('leave.action')}
          aria-label={t('leave.label', { club: club.name })}
          color="danger"
          onPress={onLeave}
        />
      }
    />
  );
}

/** Profile's block of club memberships, with the player's invite code and the way into the club portal. */
export function MembershipsSection(): ReactElement {
  const { t } = useTranslation('portal');
  const query = useMemberships();
  const leaveSheet = useSheetTarget<Membership>();
  const [isCodeVisible, setIsCodeVisible] = useState(false);

  return (
    <>
      <SectionLabel label={t('memberships.title')} />
      {!query.data && <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />}
      <RowGroup>
        {query.data?.memberships.map((membership) => (
          <MembershipRow key={membership.club.id} membership={membership} onLeave={() => leaveSheet.open(membership)} />
        ))}
        <ListRow
          icon="key"
          tone="club"
          title={t('code.title')}
          subtitle={t('code.hint')}
          onPress={() => setIsCodeVisible(true)}
        />
        <PortalRow />
      </RowGroup>
      <MembershipCodeSheet query={query} isVisible={isCodeVisible} onClose={() => setIsCodeVisible(false)} />
      {leaveSheet.target && <LeaveClubSheet membership={leaveSheet.target} {...leaveSheet.sheetProps} />}
    </>
  );
}
