import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiError, mockApi, networkError, setOffline } from '../support';
import { CHAT_ID, createChatServer, mockInvite, renderChat } from './renderChat';

it('shows the partner, the match and the privacy line', async () => {
  await renderChat(createChatServer(['Hi']));

  expect(await screen.findByText('Your email and phone stay private')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Diego' })).toBeOnTheScreen();
  expect(screen.getByText('19:30 – 21:00')).toBeOnTheScreen();
});

it('offers Report and Block in the menu', async () => {
  await renderChat(createChatServer());

  fireEvent.press(await screen.findByRole('button', { name: 'More options for Diego' }));

  expect(await screen.findByRole('button', { name: 'Report Diego' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Block Diego' })).toBeOnTheScreen();
});

it.each([
  ['pending', 'outgoing', 'It opens as soon as Diego accepts your invite.'],
  ['pending', 'incoming', 'Accept Diego’s invite and it opens for both of you.'],
  ['declined', 'outgoing', 'This invite was declined'],
  ['expired', 'outgoing', 'This invite expired'],
  ['cancelled', 'incoming', 'This invite was cancelled'],
] as const)('is locked for a %s %s invite', async (status, direction, explanation) => {
  const server = createChatServer();
  mockInvite({ status, direction, chatId: null });

  await renderChat(server);

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('shows a pending invite as expired once expiresAt has passed', async () => {
  const server = createChatServer();
  mockInvite({ status: 'pending', phase: 'pending', chatId: null, expiresAt: '2025-03-02T18:30:00.000Z' });

  await renderChat(server);

  expect(await screen.findByText('This invite expired')).toBeOnTheScreen();
});

it('opens when the socket reports that the invite was accepted', async () => {
  const server = createChatServer();
  mockInvite({ status: 'pending', phase: 'pending', chatId: null });
  await renderChat(server);
  await screen.findByText('Chat is locked for now');
  mockInvite();

  await act(async () => server.emitFrame({ type: 'invite.updated', inviteId: 'invite-1' }));

  expect(await screen.findByText('Say hello to Diego')).toBeOnTheScreen();
});

it.each([
  [{ status: 'cancelled' }, 'closed', 'The match was cancelled.'],
  [{ status: 'cancelled' }, 'blocked', 'You blocked Diego.'],
  [{ status: 'completed' }, 'closed', 'It no longer takes new messages.'],
  [{ partner: null }, 'partner_deleted', 'This player deleted their account.'],
] as const)('becomes read-only for %j with reason %s', async (invite, reason, explanation) => {
  const server = createChatServer(['Hi']);
  await renderChat(server);
  await screen.findByText('Hi');
  mockInvite(invite, { state: 'readonly', reason });

  await act(async () => server.emitFrame({ type: 'chat.readonly', chatId: CHAT_ID }));

  expect(await screen.findByText(explanation)).toBeOnTheScreen();
  expect(screen.getByText('Hi')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('shows the cached messages offline, and disables the input', async () => {
  const { setScreenOpen } = await renderChat(createChatServer(['Hi']));
  await screen.findByText('Hi');
  setScreenOpen(false);
  mockApi(`GET /chats/${CHAT_ID}/messages`, networkError());
  setOffline(true);

  setScreenOpen(true);

  expect(await screen.findByText('You can write again once you’re back online.')).toBeOnTheScreen();
  expect(screen.getByText('Hi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});

it('loads the messages on Retry after an error', async () => {
  const server = createChatServer(['Hi']);
  mockApi(`GET /chats/${CHAT_ID}/messages`, apiError(500, 'internal_error'));
  await renderChat(server);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi(`GET /chats/${CHAT_ID}/messages`, server.getMessagePage(CHAT_ID, {}));

  fireEvent.press(retryButton);

  expect(await screen.findByText('Hi')).toBeOnTheScreen();
});
