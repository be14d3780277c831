import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FactorBreakdown } from '@/components/partners/FactorBreakdown';
import { Sheet, usePlayerLabels, type SheetAction } from '@/components/ui';

import { AcceptedConfirmation } from './AcceptedConfirmation';
import { AnswerButtons } from './AnswerButtons';
import { CancelInviteSheet } from './CancelInviteSheet';
import { InviteMenu } from './InviteMenu';
import type { InviteInteractions } from './useInviteInteractions';

export function InviteOverlays({ interactions }: { interactions: InviteInteractions }): ReactElement | null {
  const { t } = useTranslation('invites');
  const { getLevelLabel, getPlayLabel } = usePlayerLabels();
  const { selectedInvite: invite, overlay, openOverlay, closeOverlay } = interactions;
  if (!invite) return null;

  const chatAction: SheetAction = {
    label: t('chat.open'),
    icon: 'chatbubble',
    onPress: () => router.push(`/chat/${invite.id}`),
  };

  return (
    <>
      {invite.partner && invite.compatibility && (
        <Sheet
          isVisible={overlay === 'score'}
          onClose={closeOverlay}
          title={invite.partner.firstName}
          subtitle={`${getLevelLabel(invite.partner.level)} · ${getPlayLabel(invite.partner)}`}
          footer={invite.direction === 'incoming' && <AnswerButtons invite={invite} interactions={interactions} />}
        >
          <FactorBreakdown compatibility={invite.compatibility} />
        </Sheet>
      )}
      <InviteMenu
        invite={invite}
        isVisible={overlay === 'menu'}
        actions={invite.phase === 'pending' ? [chatAction] : []}
        onClose={closeOverlay}
        onCancel={() => openOverlay(invite, 'cancel')}
      />
      <CancelInviteSheet invite={invite} isVisible={overlay === 'cancel'} onClose={closeOverlay} />
      <AcceptedConfirmation invite={invite} isVisible={overlay === 'accepted'} onClose={closeOverlay} />
    </>
  );
}
