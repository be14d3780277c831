import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerDetail } from '@/api/partners';
import { Notice } from '@/components/ui';

import { INVITE_STATE_APPEARANCES, type InviteState } from './useInviteState';

const REMEDY_PATHS = { no_shared_slot: '/profile/availability', too_far: '/profile/clubs' } as const;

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
  const code = detail.exclusionCode ?? 'paused';
  const remedy =
    code === 'no_shared_slot' || code === 'too_far'
      ? { label: t(`remedies.${code}`), onPress: () => router.push(REMEDY_PATHS[code]) }
      : undefined;
  return (
    <Notice
      tone="premium"
      title={t('cannotInvite.title', { name })}
      message={t(`cannotInvite.${code}`)}
      action={remedy}
    />
  );
}
