import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, Card, IconButton, IconText, Row, ScoreRing, Stack, Touchable } from '@/components/ui';

import { AnswerButtons } from './AnswerButtons';
import { InviteHeadline } from './InviteHeadline';
import { InviteMenuButton } from './InviteMenuButton';
import { InviteStatusTag } from './InviteStatusTag';
import { TopReason } from './TopReason';
import type { InviteInteractions } from './useInviteInteractions';
import { useMatchLabels } from './useMatchLabels';

type InviteProps = { invite: Invite; interactions: InviteInteractions };

/** Who, when, where and the score. A press opens the six factors of the score. */
function ScoredHeadline({ invite, interactions, nowMs }: InviteProps & { nowMs: number }): ReactElement {
  const labels = useMatchLabels(invite);
  const { compatibility } = invite;
  const headline = (
    <InviteHeadline
      {...labels}
      partnerId={invite.partnerId}
      tag={<InviteStatusTag invite={invite} nowMs={nowMs} />}
      trailing={compatibility && <ScoreRing size="sm" score={compatibility.score} />}
    />
  );
  if (!compatibility) return headline;

  return (
    <Touchable onPress={() => interactions.openOverlay(invite, 'score')}>
      <Stack gap="sm">
        {headline}
        <TopReason compatibility={compatibility} />
      </Stack>
    </Touchable>
  );
}

function SenderButtons({ invite, interactions }: InviteProps): ReactElement {
  const { t } = useTranslation('invites');
  const { name } = useMatchLabels(invite);

  return (
    <Row>
      <Button
        flex
        size="sm"
        variant="secondary"
        label={t('cancel.invite.action')}
        onPress={() => interactions.openOverlay(invite, 'cancel')}
      />
      <IconButton
        icon="chatbubble-outline"
        variant="field"
        label={t('chat.with', { name })}
        onPress={() => router.push(`/chat/${invite.id}`)}
      />
    </Row>
  );
}

type PendingInviteCardProps = InviteProps & { nowMs: number; hasClash: boolean };

export function PendingInviteCard({ nowMs, hasClash, ...inviteProps }: PendingInviteCardProps): ReactElement {
  const { t } = useTranslation('calendar');
  const isIncoming = inviteProps.invite.direction === 'incoming';

  return (
    <Card testID="invite-card">
      <ScoredHeadline {...inviteProps} nowMs={nowMs} />
      {isIncoming && hasClash && (
        <IconText icon="calendar" variant="captionStrong" color="danger" iconColor="danger" text={t('clash')} />
      )}
      <Row gap="xs">
        <Stack flex>{isIncoming ? <AnswerButtons {...inviteProps} /> : <SenderButtons {...inviteProps} />}</Stack>
        <InviteMenuButton {...inviteProps} />
      </Row>
    </Card>
  );
}
