import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useInvite } from '@/api/invites';
import { useMe } from '@/api/me';
import { CenteredBody } from '@/components/chat/CenteredBody';
import { ChatBody } from '@/components/chat/ChatBody';
import { ChatHeader } from '@/components/chat/ChatHeader';
import { LockedChat } from '@/components/chat/LockedChat';
import { MessagesSkeleton } from '@/components/chat/MessagesSkeleton';
import { QueryView, Screen } from '@/components/ui';

export default function ChatScreen(): ReactElement {
  const { t } = useTranslation('chat');
  const { inviteId } = useLocalSearchParams<{ inviteId: string }>();
  const inviteQuery = useInvite(inviteId);
  const invite = inviteQuery.data;
  const viewerId = useMe().data?.id;

  if (!invite || !viewerId) {
    return (
      <Screen title={t('title')} body="list">
        <CenteredBody>
          <QueryView query={inviteQuery} skeleton={<MessagesSkeleton />}>
            {() => null}
          </QueryView>
        </CenteredBody>
      </Screen>
    );
  }
  return (
    <Screen header={<ChatHeader invite={invite} />} body="list">
      {invite.chatId ? (
        <ChatBody key={invite.chatId} invite={invite} chatId={invite.chatId} viewerId={viewerId} />
      ) : (
        <LockedChat invite={invite} />
      )}
    </Screen>
  );
}
