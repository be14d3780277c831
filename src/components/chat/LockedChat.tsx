import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { useMatchLabels } from '@/components/invites/useMatchLabels';
import { EmptyState } from '@/components/ui';

import { CenteredBody } from './CenteredBody';

/** Explains why an invite that has not been accepted has no chat. */
export function LockedChat({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation('chat');
  const { name } = useMatchLabels(invite);
  const { status, direction } = invite;

  if (status === 'declined' || status === 'expired' || status === 'cancelled') {
    return (
      <CenteredBody>
        <EmptyState
          icon="lock-closed"
          tone="neutral"
          title={t(`locked.${status}.title`)}
          message={t(`locked.${status}.message`)}
          action={{ label: t('locked.findPartner'), onPress: () => router.dismissTo('/') }}
        />
      </CenteredBody>
    );
  }

  const isIncoming = direction === 'incoming';
  const state = isIncoming ? 'unanswered' : 'waiting';
  return (
    <CenteredBody>
      <EmptyState
        icon="lock-closed"
        title={t(`locked.${state}.title`)}
        message={t(`locked.${state}.message`, { name })}
        action={{
          label: t(isIncoming ? 'locked.answer' : 'locked.viewInvites'),
          onPress: () => router.dismissTo(`/invites?tab=${direction}`),
        }}
      />
    </CenteredBody>
  );
}
