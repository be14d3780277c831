import type { ReactElement } from 'react';

import { FactorBreakdown } from '@/components/partners/FactorBreakdown';
import { Sheet, usePlayerLabels } from '@/components/ui';

import { AcceptedConfirmation } from './AcceptedConfirmation';
import { AnswerButtons } from './AnswerButtons';
import { CancelInviteSheet } from './CancelInviteSheet';
import { InviteMenu } from './InviteMenu';
import type { InviteInteractions } from './useInviteInteractions';

export function InviteOverlays({ interactions }: { interactions: InviteInteractions }): ReactElement | null {
  const { getLevelLabel, getPlayLabel } = usePlayerLabels();
  const { selectedInvite: invite, overlay, openOverlay, closeOverlay } = interactions;
  if (!invite) return null;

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
        onClose={closeOverlay}
        onCancel={() => openOverlay(invite, 'cancel')}
      />
      <CancelInviteSheet invite={invite} isVisible={overlay === 'cancel'} onClose={closeOverlay} />
      <AcceptedConfirmation invite={invite} isVisible={overlay === 'accepted'} onClose={closeOverlay} />
    </>
  );
}
