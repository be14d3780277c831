import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useInviteAction, type Invite } from '@/api/invites';
import { showToast } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';

type InviteOverlay = 'menu' | 'score' | 'cancel' | 'accepted';

export interface InviteInteractions {
  /** The invite of the latest overlay. It outlasts `overlay`, so that a closing sheet keeps its content. */
  selectedInvite: Invite | null;
  overlay: InviteOverlay | null;
  openOverlay: (invite: Invite, overlay: InviteOverlay) => void;
  closeOverlay: () => void;
  answerInvite: (invite: Invite, action: 'accept' | 'decline') => void;
  pendingAnswer: ReturnType<typeof useInviteAction>['variables'];
}

/** The state that the cards of an invite list share: one open overlay, and one answer in flight. */
export function useInviteInteractions(): InviteInteractions {
  const { t } = useTranslation('invites');
  const getErrorText = useErrorText('invites');
  const answer = useInviteAction();
  const [selectedInvite, setSelectedInvite] = useState<Invite | null>(null);
  const [overlay, setOverlay] = useState<InviteOverlay | null>(null);

  function openOverlay(invite: Invite, nextOverlay: InviteOverlay): void {
    setSelectedInvite(invite);
    setOverlay(nextOverlay);
  }

  function announceAnswer(invite: Invite): void {
    if (invite.status === 'accepted') openOverlay(invite, 'accepted');
    else showToast({ tone: 'info', message: t('answer.declined') });
  }

  function answerInvite(invite: Invite, action: 'accept' | 'decline'): void {
    if (answer.isPending) return;
    setOverlay(null);
    answer.mutate(
      { inviteId: invite.id, action },
      { onSuccess: announceAnswer, onError: (error) => showToast({ tone: 'error', message: getErrorText(error) }) },
    );
  }

  return {
    selectedInvite,
    overlay,
    openOverlay,
    closeOverlay: () => setOverlay(null),
    answerInvite,
    pendingAnswer: answer.isPending ? answer.variables : undefined,
  };
}
