import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { getSessionToken } from '@/store/session';

import { createChatServer, renderChat } from './renderChat';

afterEach(() => act(() => focusManager.setFocused(undefined)));

it('closes the socket in the background', async () => {
  const server = createChatServer();
  await renderChat(server);

  await act(async () => focusManager.setFocused(false));

  expect(server.connectionCount).toBe(0);
});

it('reopens the socket in the foreground', async () => {
  const server = createChatServer();
  await renderChat(server);
  await act(async () => focusManager.setFocused(false));

  await act(async () => focusManager.setFocused(true));

  expect(server.connectionCount).toBe(1);
});

it('ends the session when the server closes the socket with 4401', async () => {
  const server = createChatServer();
  await renderChat(server);

  await act(async () => server.closeConnections(4401));

  expect(getSessionToken()).toBeNull();
});

it.each([
  [{ type: 'invite.updated', inviteId: 'invite-1' }, 'suggestions'],
  [{ type: 'event.updated', eventId: 'event-1' }, 'events'],
  [{ type: 'account.updated' }, 'portal'],
] as const)('on %j invalidates %s', async (frame, resource) => {
  const server = createChatServer(['Hi']);
  await renderChat(server);
  await screen.findByText('Hi');
  queryClient.setQueryData([resource], 'cached');

  await act(async () => server.emitFrame(frame));

  expect(queryClient.getQueryState([resource])?.isInvalidated).toBe(true);
});
