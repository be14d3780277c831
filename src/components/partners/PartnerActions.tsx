import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { BottomBar, Button, Row } from '@/components/ui';

import { DismissButton } from './DismissButton';
import type { InviteState } from './useInviteState';

type PartnerActionsProps = {
  partner: Schemas['Partner'];
  inviteState: InviteState | null;
  canInvite: boolean;
  onInvite: () => void;
};

export function PartnerActions({
  partner,
  inviteState,
  canInvite,
  onInvite,
}: PartnerActionsProps): ReactElement | null {
  const { t } = useTranslation('partners');

  if (inviteState === 'queued' || inviteState === 'outgoing' || inviteState === 'incoming') {
    const tab = inviteState === 'incoming' ? 'incoming' : 'outgoing';
    return (
      <BottomBar>
        <Button label={t(`inviteStates.${inviteState}.action`)} onPress={() => router.push(`/invites?tab=${tab}`)} />
      </BottomBar>
    );
  }
  if (!canInvite) return null;
  return (
    <BottomBar>
      <Row>
        {inviteState !== 'accepted' && <DismissButton partner={partner} />}
        <Button
          flex
          icon="paper-plane"
          label={t(inviteState === 'accepted' ? 'inviteAgain' : 'invite')}
          onPress={onInvite}
        />
      </Row>
    </BottomBar>
  );
}
