import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { inviteRequests, type QueuedInvite } from '@/api/invites';
import { playSuccessHaptic, showToast } from '@/components/ui';
import { removeRequest } from '@/store/offlineQueue';

type InviteDraft = Pick<QueuedInvite, 'body' | 'summary'>;

interface InviteSender {
  isSending: boolean;
  error: Error | null;
  sendInvite: (draft: InviteDraft) => Promise<void>;
  clearError: () => void;
}

interface InviteCallbacks {
  /** The invite has been sent or queued. */
  onSubmitted: () => void;
  onLimitReached: () => void;
}

/** Sends an invite through the offline queue. A refusal other than the daily limit becomes `error`. */
export function useSendInvite({ onSubmitted, onLimitReached }: InviteCallbacks): InviteSender {
  const { t } = useTranslation('invites');
  const [isSending, setIsSending] = useState(false);
  const [error, setError] = useState<Error | null>(null);

  function announceInvite(status: 'sent' | 'queued', name: string): void {
    if (status === 'sent') playSuccessHaptic();
    showToast({
      tone: status === 'sent' ? 'success' : 'info',
      message: t(`sheet.${status}`, { name }),
      action: { label: t('sheet.view'), onPress: () => router.navigate('/invites?tab=outgoing') },
    });
  }

  async function submitDraft(draft: InviteDraft): Promise<void> {
    const outcome = await inviteRequests.submit({ path: '/invites', ...draft });
    if (outcome.status !== 'refused') {
      announceInvite(outcome.status, draft.summary.firstName);
      onSubmitted();
      return;
    }
    await removeRequest(outcome.requestId);
    if (outcome.error.code !== 'invite_limit_reached') throw outcome.error;
    onLimitReached();
  }

  async function sendInvite(draft: InviteDraft): Promise<void> {
    setIsSending(true);
    setError(null);
    await submitDraft(draft).catch(setError);
    setIsSending(false);
  }

  return { isSending, error, sendInvite, clearError: () => setError(null) };
}
