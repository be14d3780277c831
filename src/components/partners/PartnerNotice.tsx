import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerCard, PartnerDetail } from '@/api/partners';
import { Notice } from '@/components/ui';

import { INVITE_STATE_APPEARANCES, type InviteState } from './useInviteState';

type PartnerNoticeProps = { card: PartnerCard; detail: PartnerDetail | undefined; inviteState: InviteState | null };

/** States the pair's open invite or, without one, why the partner cannot be invited. */
export function PartnerNotice({ card, detail, inviteState }: PartnerNoticeProps): ReactElement | null {
  const { t } = useTranslation(['partners', 'resolution']);
  const name = card.partner.firstName;

  if (inviteState) {
    const path = inviteState === 'accepted' ? `/chat/${card.openInvite?.id}` : '/invites?tab=outgoing';
    const hasLink = inviteState === 'accepted' || inviteState === 'refused';
    return (
      <Notice
        {...INVITE_STATE_APPEARANCES[inviteState]}
        title={t(`inviteStates.${inviteState}.label`)}
        message={t(`inviteStates.${inviteState}.message`, { name })}
        action={
          hasLink ? { label: t(`inviteStates.${inviteState}.action`), onPress: () => router.push(path) } : undefined
        }
      />
    );
  }
  if (!detail || detail.canInvite) return null;
  return (
    <Notice
      tone="premium"
      title={t('cannotInvite.title', { name })}
      message={t(`cannotInvite.${detail.exclusionCode ?? 'paused'}`)}
    />
  );
}
