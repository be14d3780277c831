import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import type { Chat } from '@/api/chats';
import type { Invite } from '@/api/invites';
import ChatScreen from '@/app/(main)/chat/[inviteId]';
import { useRealtime } from '@/realtime/useRealtime';

import { FakeSocketServer } from '../../dev/fakes/socketServer';
import { mockApi, renderScreen } from '../support';

const ANA_ID = 'user-ana';
export const DIEGO_ID = 'user-diego';
export const CHAT_ID = 'chat-1';

const ACCEPTED_INVITE: Invite = {
  id: 'invite-1',
  fromId: ANA_ID,
  toId: DIEGO_ID,
  clubId: 'club-1',
  courtId: null,
  chatId: CHAT_ID,
  direction: 'outgoing',
  status: 'accepted',
  phase: 'upcoming',
  slotStart: '2027-03-02T18:30:00.000Z',
  slotEnd: '2027-03-02T20:00:00.000Z',
  createdAt: '2027-03-01T09:00:00.000Z',
  expiresAt: '2099-03-02T18:30:00.000Z',
  partnerId: DIEGO_ID,
  partner: {
    id: DIEGO_ID,
    firstName: 'Diego',
    level: 'C',
    style: 'defender',
    side: 'left',
    coaching: 'none',
    communication: 'moderate',
  },
  compatibility: null,
  club: { id: 'club-1', name: 'Club Norte', city: 'Madrid', timeZone: 'Europe/Madrid' },
  court: null,
  chatPreview: null,
};

export function mockInvite(invite: Partial<Invite> = {}, chat: Partial<Chat> = {}) {
  mockApi('GET /invites/invite-1', { ...ACCEPTED_INVITE, ...invite });
  mockApi('GET /invites/invite-1/chat', { id: CHAT_ID, state: 'open', reason: null, ...chat });
}

/** Mocks an accepted invite whose chat holds `texts`, all written by Diego. */
export function createChatServer(texts: string[] = []) {
  const server = new FakeSocketServer(ANA_ID);
  for (const text of texts) server.addMessage({ chatId: CHAT_ID, senderId: DIEGO_ID, text });
  mockInvite();
  mockApi(`GET /chats/${CHAT_ID}/messages`, ({ params }) => server.getMessagePage(CHAT_ID, params));
  mockApi(`PUT /chats/${CHAT_ID}/read`);
  return server;
}

export function addPartnerMessage(server: FakeSocketServer, text: string) {
  return act(async () => server.addMessage({ chatId: CHAT_ID, senderId: DIEGO_ID, text }));
}

/** Renders the chat under `useRealtime`, as the app does. `setScreenOpen` leaves the screen and returns to it. */
export async function renderChat(server: FakeSocketServer) {
  const controls = { setIsOpen: (_isOpen: boolean) => {} };
  function ConnectedChat() {
    const [isOpen, setIsOpen] = useState(true);
    Object.assign(controls, { setIsOpen });
    useRealtime();
    return isOpen && <ChatScreen />;
  }
  renderScreen(<ConnectedChat />, {
    route: 'chat/[inviteId]',
    url: '/chat/invite-1',
    services: { createSocket: server.createSocket },
  });
  await waitFor(() => expect(server.connectionCount).toBe(1));
  return { setScreenOpen: (isOpen: boolean) => act(() => controls.setIsOpen(isOpen)) };
}

export async function sendText(text: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

/** The texts on screen, oldest first. */
export function getMessageTexts() {
  return screen
    .queryAllByTestId('message-text')
    .map((text) => text.props.children)
    .reverse();
}
