import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChat, type Chat } from '@/api/chats';
import type { Invite } from '@/api/invites';
import { useMatchLabels } from '@/components/invites/useMatchLabels';
import { BottomBar, Notice, Stack } from '@/components/ui';

import { Composer } from './Composer';
import { Conversation } from './Conversation';

type ChatBodyProps = { invite: Invite; chatId: string; viewerId: string };
type ReadonlyReason = 'blocked' | 'partner_deleted' | 'cancelled' | 'closed';

/** `chat` is undefined until it has been fetched, and the invite alone decides meanwhile. */
function getReadonlyReason(invite: Invite, chat: Chat | undefined): ReadonlyReason | null {
  if (!invite.partner) return 'partner_deleted';
  if (chat?.reason === 'blocked') return 'blocked';
  if (invite.status === 'cancelled') return 'cancelled';
  return chat?.state === 'readonly' ? 'closed' : null;
}

/** The messages of an accepted invite, above the input or the reason that there is none. */
export function ChatBody({ invite, chatId, viewerId }: ChatBodyProps): ReactElement {
  const { t } = useTranslation('chat');
  const { name } = useMatchLabels(invite);
  const readonlyReason = getReadonlyReason(invite, useChat(invite.id).data);

  return (
    <>
      <Stack flex>
        <Conversation chatId={chatId} viewerId={viewerId} partnerName={name} isWritable={!readonlyReason} />
      </Stack>
      {readonlyReason ? (
        <BottomBar>
          <Notice
            tone="neutral"
            icon="lock-closed"
            title={t('readonly.title')}
            message={t(`readonly.${readonlyReason}`, { name })}
          />
        </BottomBar>
      ) : (
        <Composer chatId={chatId} senderId={viewerId} partnerName={name} />
      )}
    </>
  );
}
