import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from './persistence';
import { useSessionStore } from './session';

/** A message that the server has not confirmed. */
export interface OutboxMessage {
  requestId: string;
  chatId: string;
  senderId: string;
  text: string;
  createdAt: string;
  status: 'sending' | 'failed';
  errorCode?: string;
}

interface ChatOutboxState {
  /** Oldest first. */
  messages: OutboxMessage[];
}

export const useChatOutboxStore = create<ChatOutboxState>()(
  persist((): ChatOutboxState => ({ messages: [] }), createPersistOptions('chatOutbox')),
);

/** The text in each chat's input, by chat id. */
export const useChatDraftStore = create<Record<string, string>>()(() => ({}));

// Unsent text belongs to the session that wrote it.
useSessionStore.subscribe((session, previousSession) => {
  if (previousSession.token === null || session.token === previousSession.token) return;
  useChatOutboxStore.setState({ messages: [] });
  useChatDraftStore.setState({}, true);
});

export function setChatDraft(chatId: string, text: string): void {
  useChatDraftStore.setState({ [chatId]: text });
}

function updateMessages(update: (messages: OutboxMessage[]) => OutboxMessage[]): void {
  useChatOutboxStore.setState(({ messages }) => ({ messages: update(messages) }));
}

function changeMessage(requestId: string, changes: Partial<OutboxMessage>): void {
  updateMessages((messages) =>
    messages.map((message) => (message.requestId === requestId ? { ...message, ...changes } : message)),
  );
}

export function addOutboxMessage(input: Pick<OutboxMessage, 'chatId' | 'senderId' | 'text'>): void {
  const createdAt = new Date().toISOString();
  updateMessages((messages) => [...messages, { ...input, requestId: randomUUID(), createdAt, status: 'sending' }]);
}

export function markOutboxMessageFailed(requestId: string, errorCode: string): void {
  changeMessage(requestId, { status: 'failed', errorCode });
}

/** Keeps the `requestId`, so that the server ignores the retry if the first attempt did arrive. */
export function retryOutboxMessage(requestId: string): void {
  changeMessage(requestId, { status: 'sending', errorCode: undefined });
}

export function removeOutboxMessages(requestIds: string[]): void {
  const { messages } = useChatOutboxStore.getState();
  const remainingMessages = messages.filter(({ requestId }) => !requestIds.includes(requestId));
  if (remainingMessages.length < messages.length) useChatOutboxStore.setState({ messages: remainingMessages });
}
