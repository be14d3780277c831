import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, Card, IconButton, ScoreRing } from '@/components/ui';

import { ChatPreviewRow } from './ChatPreviewRow';
import { InviteHeadline } from './InviteHeadline';
import { InviteStatusTag } from './InviteStatusTag';
import { PendingInviteBody } from './PendingInviteBody';
import type { InviteInteractions } from './useInviteInteractions';
import { useMatchLabels } from './useMatchLabels';

type InviteCardProps = { invite: Invite; nowMs: number; hasClash: boolean; interactions: InviteInteractions };

export function InviteCard({ invite, nowMs, hasClash, interactions }: InviteCardProps): ReactElement {
  const { t } = useTranslation('invites');
  const labels = useMatchLabels(invite);
  const { compatibility, chatPreview } = invite;
  const isPending = invite.phase === 'pending';
  const hasChat = invite.status !== 'cancelled' || !!chatPreview?.lastMessage;

  const menuButton = invite.partner && (
    <IconButton
      icon="ellipsis-horizontal"
      variant="field"
      label={t('menu.open', { name: labels.name })}
      onPress={() => interactions.openOverlay(invite, 'menu')}
    />
  );

  return (
    <Card testID="invite-card">
      <InviteHeadline
        {...labels}
        partnerId={invite.partnerId}
        isDeleted={!invite.partner}
        tag={<InviteStatusTag invite={invite} nowMs={nowMs} />}
        trailing={isPending ? compatibility && <ScoreRing size="sm" score={compatibility.score} /> : menuButton}
      />
      {isPending && (
        <PendingInviteBody invite={invite} interactions={interactions} hasClash={hasClash} menuButton={menuButton} />
      )}
      {chatPreview && hasChat && <ChatPreviewRow inviteId={invite.id} name={labels.name} preview={chatPreview} />}
      {invite.phase === 'awaiting_result' && (
        <Button
          size="sm"
          icon="trophy"
          label={t('match.enterResult')}
          onPress={() => router.push(`/result/${invite.id}`)}
        />
      )}
    </Card>
  );
}
