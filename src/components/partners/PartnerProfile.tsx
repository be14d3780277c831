import { useState, type ReactElement } from 'react';

import type { PartnerCard, PartnerDetail } from '@/api/partners';
import { invalidateResources } from '@/api/queryClient';
import { removeCachedSuggestion } from '@/api/suggestions';
import { InviteSheet } from '@/components/invites/InviteSheet';
import { ScoringLink } from '@/components/resolution/ScoringLink';
import { SafetySheet } from '@/components/safety/SafetySheet';
import { Card, navigateBack, Screen } from '@/components/ui';

import { FactorBreakdown } from './FactorBreakdown';
import { PartnerActions } from './PartnerActions';
import { PartnerHeader } from './PartnerHeader';
import { PartnerNotice } from './PartnerNotice';
import { PartnerRatings } from './PartnerRatings';
import { SharedClubs } from './SharedClubs';
import { SharedSlots } from './SharedSlots';
import { useInviteState } from './useInviteState';

type PartnerProfileProps = {
  card: PartnerCard;
  /** What a card lacks. `undefined` until it has loaded. */
  detail: PartnerDetail | undefined;
  startsWithInvite: boolean;
};

export function PartnerProfile({ card, detail, startsWithInvite }: PartnerProfileProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'invite' | 'menu' | null>(startsWithInvite ? 'invite' : null);
  const inviteState = useInviteState(card);
  const canInvite = detail?.canInvite ?? true;
  const ratings = detail?.reputation.ratings;
  const closeSheet = (): void => setOpenSheet(null);

  function leaveBlockedPartner(): void {
    navigateBack();
    removeCachedSuggestion(card.partner.id);
  }

  return (
    <Screen
      hero={<PartnerHeader card={card} reputation={detail?.reputation} onOpenMenu={() => setOpenSheet('menu')} />}
      footer={
        <PartnerActions
          card={card}
          inviteState={inviteState}
          canInvite={canInvite}
          onInvite={() => setOpenSheet('invite')}
        />
      }
      onRefresh={() => invalidateResources('partners', 'suggestions')}
    >
      <PartnerNotice name={card.partner.firstName} detail={detail} inviteState={inviteState} />
      <Card>
        <FactorBreakdown compatibility={card} />
      </Card>
      {card.sharedSlots.length > 0 && <SharedSlots slots={card.sharedSlots} nextFreeSlot={detail?.nextFreeSlot} />}
      <SharedClubs clubs={card.sharedClubs} />
      {ratings && <PartnerRatings ratings={ratings} />}
      <ScoringLink />
      {canInvite && <InviteSheet partner={card.partner} isVisible={openSheet === 'invite'} onClose={closeSheet} />}
      <SafetySheet
        player={card.partner}
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        onBlocked={leaveBlockedPartner}
      />
    </Screen>
  );
}
