import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Message } from '@/api/chats';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { buildMessageRows, type MessageRow } from '@/lib/chatMessages';
import { useChatOutboxStore } from '@/store/chatOutbox';

/** The chat's stored messages followed by its unconfirmed ones, as the rows of an inverted list. */
export function useMessageRows(chatId: string, viewerId: string, messages: Message[]): MessageRow[] {
  const timeZone = useDeviceTimeZone();
  const outboxMessages = useChatOutboxStore(
    useShallow((outbox) =>
      outbox.messages.filter((message) => message.chatId === chatId && message.senderId === viewerId),
    ),
  );

  return useMemo(() => {
    const storedRequestIds = new Set(messages.map(({ requestId }) => requestId));
    const unconfirmedMessages = outboxMessages.filter(({ requestId }) => !storedRequestIds.has(requestId));
    return buildMessageRows([...messages, ...unconfirmedMessages], viewerId, timeZone);
  }, [messages, outboxMessages, viewerId, timeZone]);
}
