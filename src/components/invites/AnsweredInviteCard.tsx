import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { Button, Card } from '@/components/ui';

import { ChatPreviewRow } from './ChatPreviewRow';
import { InviteHeadline } from './InviteHeadline';
import { InviteMenuButton } from './InviteMenuButton';
import { InviteStatusTag } from './InviteStatusTag';
import type { InviteInteractions } from './useInviteInteractions';
import { useMatchLabels } from './useMatchLabels';

type AnsweredInviteCardProps = { invite: Invite; nowMs: number; interactions: InviteInteractions };

/** An invite in any status but pending. */
export function AnsweredInviteCard({ invite, nowMs, interactions }: AnsweredInviteCardProps): ReactElement {
  const { t } = useTranslation('invites');
  const labels = useMatchLabels(invite);
  const { chatPreview } = invite;
  const hasChat = invite.status !== 'cancelled' || !!chatPreview?.lastMessage;

  return (
    <Card testID="invite-card">
      <InviteHeadline
        {...labels}
        partnerId={invite.partnerId}
        isDeleted={!invite.partner}
        tag={<InviteStatusTag invite={invite} nowMs={nowMs} />}
        trailing={<InviteMenuButton invite={invite} interactions={interactions} />}
      />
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
