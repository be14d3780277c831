import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, IconButton, IconText, Row } from '@/components/ui';

import { AnswerButtons } from './AnswerButtons';
import { ScoreSummary } from './ScoreSummary';
import type { InviteInteractions } from './useInviteInteractions';
import { useMatchLabels } from './useMatchLabels';

type PendingInviteBodyProps = {
  invite: Invite;
  interactions: InviteInteractions;
  hasClash: boolean;
  menuButton: ReactNode;
};

export function PendingInviteBody({
  invite,
  interactions,
  hasClash,
  menuButton,
}: PendingInviteBodyProps): ReactElement {
  const { t } = useTranslation(['invites', 'calendar']);
  const { name } = useMatchLabels(invite);
  const { openOverlay } = interactions;

  return (
    <>
      {hasClash && (
        <IconText
          icon="calendar"
          variant="captionStrong"
          color="danger"
          iconColor="danger"
          text={t('calendar:clash')}
        />
      )}
      <Row justify="flex-end">
        {invite.compatibility && (
          <ScoreSummary compatibility={invite.compatibility} onPress={() => openOverlay(invite, 'score')} />
        )}
        <IconButton
          icon="chatbubble-outline"
          variant="field"
          label={t('chat.with', { name })}
          onPress={() => router.push(`/chat/${invite.id}`)}
        />
        {menuButton}
      </Row>
      {invite.direction === 'incoming' ? (
        <AnswerButtons invite={invite} interactions={interactions} />
      ) : (
        <Button
          size="sm"
          variant="secondary"
          label={t('cancel.invite.action')}
          onPress={() => openOverlay(invite, 'cancel')}
        />
      )}
    </>
  );
}
