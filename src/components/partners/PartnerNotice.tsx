import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerDetail } from '@/api/partners';
import { Notice } from '@/components/ui';

import { INVITE_STATE_APPEARANCES, type InviteState } from './useInviteState';

type PartnerNoticeProps = { name: string; detail: PartnerDetail | undefined; inviteState: InviteState | null };

/** States the pair's open invite or, without one, why the partner cannot be invited. */
export function PartnerNotice({ name, detail, inviteState }: PartnerNoticeProps): ReactElement | null {
  const { t } = useTranslation('partners');

  if (inviteState) {
    const refusalAction = {
      label: t('inviteStates.refused.action'),
      onPress: () => router.push('/invites?tab=outgoing'),
    };
    return (
      <Notice
        {...INVITE_STATE_APPEARANCES[inviteState]}
        title={t(`inviteStates.${inviteState}.label`)}
        message={t(`inviteStates.${inviteState}.message`, { name })}
        action={inviteState === 'refused' ? refusalAction : undefined}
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
