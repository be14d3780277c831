import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { useChatOutboxStore } from '@/store/chatOutbox';
import { endSession } from '@/store/session';

import { createChatServer, getMessageTexts, mockInvite, renderChat, sendText } from './renderChat';

it('shows the trimmed text as sent', async () => {
  await renderChat(createChatServer(['Hi']));

  await sendText('  See you there ');

  await screen.findByText(/· Sent$/);
  expect(getMessageTexts()).toEqual(['Hi', 'See you there']);
});

it('clears the input on Send', async () => {
  await renderChat(createChatServer());

  await sendText('Hello');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
});

it('shows a message as sending until the server confirms it', async () => {
  const server = createChatServer();
  await renderChat(server);
  server.isDroppingFrames = true;

  await sendText('Hello');

  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

it('shows a message once when it is resent after a lost confirmation', async () => {
  const server = createChatServer();
  await renderChat(server);
  server.isDroppingFrames = true;
  await sendText('Hello');

  server.isDroppingFrames = false;
  server.closeConnections();

  await screen.findByText(/· Sent$/);
  expect(server.receivedFrames).toHaveLength(2);
  expect(getMessageTexts()).toEqual(['Hello']);
});

it('keeps a refused message after leaving the screen', async () => {
  const server = createChatServer();
  const { setScreenOpen } = await renderChat(server);
  server.refusalCode = 'rate_limited';
  await sendText('Hello');

  setScreenOpen(false);
  setScreenOpen(true);

  expect(await screen.findByLabelText('You: Hello')).toBeOnTheScreen();
});

it('sends a refused message on Retry', async () => {
  const server = createChatServer();
  await renderChat(server);
  server.refusalCode = 'rate_limited';
  await sendText('Hello');
  await screen.findByText('Not sent. Wait a minute before sending more.');
  server.refusalCode = null;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  await screen.findByText(/· Sent$/);
  expect(server.messages).toMatchObject([{ text: 'Hello' }]);
});

it('removes a failed message on Delete', async () => {
  const server = createChatServer(['Hi']);
  await renderChat(server);
  server.refusalCode = 'service_unavailable';
  await sendText('Hello');

  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(getMessageTexts()).toEqual(['Hi']);
});

it('becomes read-only, without Retry, when the server refuses a send for that reason', async () => {
  const server = createChatServer();
  await renderChat(server);
  await screen.findByText('Say hello to Diego');
  server.refusalCode = 'chat_readonly';
  mockInvite({}, { state: 'readonly', reason: 'closed' });

  await sendText('Hello');

  expect(await screen.findByText('It no longer takes new messages.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

it.each([
  ['disables', 'white space', '  \n'],
  ['enables', '2,000 emoji', '🎾'.repeat(2000)],
  ['disables', '2,001 letters', 'a'.repeat(2001)],
])('%s Send for %s', async (effect, _description, text) => {
  await renderChat(createChatServer());

  fireEvent.changeText(await screen.findByLabelText('Message'), text);

  expect(screen.getByRole('button', { name: 'Send', disabled: effect === 'disables' })).toBeOnTheScreen();
});

it('keeps the draft after leaving the screen', async () => {
  const { setScreenOpen } = await renderChat(createChatServer());
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Shall we');

  setScreenOpen(false);
  setScreenOpen(true);

  expect(await screen.findByLabelText('Message')).toHaveDisplayValue('Shall we');
});

it('discards unsent messages when the session ends', async () => {
  const server = createChatServer();
  await renderChat(server);
  server.refusalCode = 'rate_limited';
  await sendText('Hello');

  await act(async () => endSession());

  await waitFor(() => expect(useChatOutboxStore.getState().messages).toEqual([]));
});

it('renders the message list on a send, but never while typing', async () => {
  const renderList = jest.spyOn(FlatList.prototype, 'render');
  await renderChat(createChatServer(['Hi']));
  await screen.findByText('Hi');
  const input = screen.getByLabelText('Message');
  renderList.mockClear();

  for (const text of ['H', 'He', 'Hey']) fireEvent.changeText(input, text);

  expect(input).toHaveDisplayValue('Hey');
  expect(renderList).not.toHaveBeenCalled();
  await sendText('Hey');
  expect(renderList).toHaveBeenCalled();
});
