import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteAction, type Invite } from '@/api/invites';
import { ConfirmSheet, IconText, showToast } from '@/components/ui';

import { useCurrentTime } from './useCurrentTime';
import { useMatchLabels } from './useMatchLabels';

type CancelInviteSheetProps = { invite: Invite; isVisible: boolean; onClose: () => void };

function getCancellationKind({ chatId, slotStart }: Invite, nowMs: number): 'invite' | 'match' | 'notPlayed' {
  if (!chatId) return 'invite';
  return Date.parse(slotStart) > nowMs ? 'match' : 'notPlayed';
}

/** Confirms cancelling a pending invite or an upcoming match, or marking a started match as not played. */
export function CancelInviteSheet({ invite, isVisible, onClose }: CancelInviteSheetProps): ReactElement {
  const { t } = useTranslation('invites');
  const { name, time, venue } = useMatchLabels(invite);
  const cancellation = useInviteAction();
  const kind = getCancellationKind(invite, useCurrentTime());

  function closeSheet(): void {
    if (cancellation.isError) cancellation.reset();
    onClose();
  }

  function finishCancellation(): void {
    onClose();
    showToast({ tone: 'info', message: t(`cancel.${kind}.done`) });
  }

  function cancelInvite(): void {
    const action = kind === 'notPlayed' ? 'not-played' : 'cancel';
    cancellation.mutate({ inviteId: invite.id, action }, { onSuccess: finishCancellation });
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={t(`cancel.${kind}.title`)}
      message={t(`cancel.${kind}.message`, { name })}
      confirmLabel={t(`cancel.${kind}.action`)}
      cancelLabel={t(`cancel.${kind}.keep`)}
      isDestructive
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={cancelInvite}
    >
      <IconText icon="time" text={time} />
      <IconText icon="location" text={venue} />
    </ConfirmSheet>
  );
}
