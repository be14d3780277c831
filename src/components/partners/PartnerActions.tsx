import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PartnerCard } from '@/api/partners';
import { BottomBar, Button, Row } from '@/components/ui';

import { DismissButton } from './DismissButton';
import type { InviteState } from './useInviteState';

type PartnerActionsProps = {
  card: PartnerCard;
  inviteState: InviteState | null;
  canInvite: boolean;
  onInvite: () => void;
};

export function PartnerActions({ card, inviteState, canInvite, onInvite }: PartnerActionsProps): ReactElement | null {
  const { t } = useTranslation('partners');

  if (inviteState === 'queued' || inviteState === 'outgoing' || inviteState === 'incoming') {
    const tab = inviteState === 'incoming' ? 'incoming' : 'outgoing';
    return (
      <BottomBar>
        <Button label={t(`inviteStates.${inviteState}.action`)} onPress={() => router.push(`/invites?tab=${tab}`)} />
      </BottomBar>
    );
  }
  if (inviteState === 'accepted') {
    const openChat = (): void => router.push(`/chat/${card.openInvite?.id}`);
    return (
      <BottomBar>
        <Row>
          {canInvite && <Button flex variant="secondary" label={t('inviteAgain')} onPress={onInvite} />}
          <Button flex icon="chatbubble" label={t('inviteStates.accepted.action')} onPress={openChat} />
        </Row>
      </BottomBar>
    );
  }
  if (!canInvite) return null;
  return (
    <BottomBar>
      <Row>
        <DismissButton partner={card.partner} />
        <Button flex icon="paper-plane" label={t('invite')} onPress={onInvite} />
      </Row>
    </BottomBar>
  );
}
