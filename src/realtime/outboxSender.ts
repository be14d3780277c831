import { markOutboxMessageFailed, useChatOutboxStore, type OutboxMessage } from '@/store/chatOutbox';

import type { SocketClient } from './socketClient';

const SEND_TIMEOUT_MS = 15_000;

function getSendingMessages(senderId: string): OutboxMessage[] {
  return useChatOutboxStore
    .getState()
    .messages.filter((message) => message.senderId === senderId && message.status === 'sending');
}

function sendMessage(client: SocketClient, { requestId, chatId, text }: OutboxMessage): void {
  client.send({ type: 'chat.send', requestId, chatId, text });
}

/** Sends every unconfirmed message again, in order. The server ignores those that it already has. */
export function resendOutbox(client: SocketClient, senderId: string): void {
  getSendingMessages(senderId).forEach((message) => sendMessage(client, message));
}

/** Sends each message that enters the `sending` status, and fails it on timeout. Returns the function that stops. */
export function startOutboxSender(client: SocketClient, senderId: string): () => void {
  const timersByRequestId = new Map<string, ReturnType<typeof setTimeout>>();

  function handleOutboxChange(): void {
    const messages = getSendingMessages(senderId);
    for (const [requestId, timer] of timersByRequestId) {
      if (messages.some((message) => message.requestId === requestId)) continue;
      clearTimeout(timer);
      timersByRequestId.delete(requestId);
    }
    for (const message of messages.filter(({ requestId }) => !timersByRequestId.has(requestId))) {
      const timer = setTimeout(() => markOutboxMessageFailed(message.requestId, 'timeout'), SEND_TIMEOUT_MS);
      timersByRequestId.set(message.requestId, timer);
      sendMessage(client, message);
    }
  }

  handleOutboxChange();
  const unsubscribe = useChatOutboxStore.subscribe(handleOutboxChange);
  return () => {
    unsubscribe();
    timersByRequestId.forEach((timer) => clearTimeout(timer));
  };
}
