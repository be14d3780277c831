import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateMembershipCode, type MembershipList } from '@/api/memberships';
import type { SheetVisibility } from '@/components/forms/useSheetTarget';
import { Button, ErrorNotice, HeroCard, IconText, Notice, QueryView, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { moment } from '@/lib/moment';
import { useServices } from '@/services/context';

const CODE_GROUP_LENGTH = 4;

function ActiveCode({ code, expiresAt }: NonNullable<MembershipList['activeCode']>): ReactElement {
  const { t } = useTranslation('portal');
  const { formatDateTime } = useDateFormat();
  const { sharing } = useServices();
  const groupedCode = `${code.slice(0, CODE_GROUP_LENGTH)}-${code.slice(CODE_GROUP_LENGTH)}`;

  return (
    <>
      <HeroCard>
        <Text selectable variant="display" color="highlight" align="center" aria-label={code.split('').join(' ')}>
          {groupedCode}
        </Text>
        <Text variant="caption" color="onPrimarySecondary" align="center">
          {t('code.expiry', { time: formatDateTime(expiresAt) })}
        </Text>
      </HeroCard>
      <Button
        icon="share-outline"
        label={t('code.share')}
        onPress={() => void sharing.shareText(t('code.shareText', { code: groupedCode }))}
      />
    </>
  );
}

function CodePanel({ memberships, activeCode }: MembershipList): ReactElement {
  const { t } = useTranslation('portal');
  const createCode = useCreateMembershipCode();
  const [initialClubIds] = useState(() => memberships.map(({ club }) => club.id));
  const newClub = memberships.find(({ club }) => !initialClubIds.includes(club.id))?.club;
  const hasUsableCode = activeCode !== null && moment().isBefore(activeCode.expiresAt);

  return (
    <>
      <Text color="textSecondary">{t('code.explanation')}</Text>
      <IconText icon="lock-closed" text={t('code.privacy')} color="textSecondary" />
      {newClub && <Notice icon="checkmark-circle" message={t('code.joined', { club: newClub.name })} />}
      {hasUsableCode && <ActiveCode {...activeCode} />}
      <ErrorNotice error={createCode.error} />
      <Button
        label={t(hasUsableCode ? 'code.replace' : 'code.create')}
        variant={hasUsableCode ? 'ghost' : 'primary'}
        isLoading={createCode.isPending}
        onPress={() => createCode.mutate()}
      />
    </>
  );
}

type MembershipCodeSheetProps = SheetVisibility & { query: UseQueryResult<MembershipList> };

export function MembershipCodeSheet({ query, ...sheetProps }: MembershipCodeSheetProps): ReactElement {
  const { t } = useTranslation('portal');

  return (
    <Sheet {...sheetProps} title={t('code.title')}>
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {(membershipList) => <CodePanel {...membershipList} />}
      </QueryView>
    </Sheet>
  );
}
