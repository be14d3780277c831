import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';

import { getRequests, mockApi, networkError, signIn } from '../support';
import { addPartnerMessage, CHAT_ID, createChatServer, DIEGO_ID, getMessageTexts, renderChat } from './renderChat';

const MESSAGES_ROUTE = `GET /chats/${CHAT_ID}/messages` as const;

const createTexts = (count: number) => Array.from({ length: count }, (_, index) => `Message ${index + 1}`);
const getRowCount = () => screen.getByTestId('message-list').props.data.length;

it('shows a live message', async () => {
  const server = createChatServer(['Hi']);
  await renderChat(server);
  await screen.findByText('Hi');

  await addPartnerMessage(server, 'Court 3');

  expect(await screen.findByLabelText('Diego: Court 3')).toBeOnTheScreen();
});

it('marks a live message as read', async () => {
  const server = createChatServer(['Hi']);
  await renderChat(server);
  await screen.findByText('Hi');

  await addPartnerMessage(server, 'Court 3');

  await waitFor(() => expect(getRequests(`PUT /chats/${CHAT_ID}/read`).at(-1)?.body).toEqual({ sequence: 2 }));
});

it('does not mark a message as read while the chat is closed', async () => {
  const server = createChatServer();
  const { setScreenOpen } = await renderChat(server);
  setScreenOpen(false);

  await addPartnerMessage(server, 'Court 3');

  expect(getRequests(`PUT /chats/${CHAT_ID}/read`)).toEqual([]);
});

it('fetches the messages sent during a disconnect with after=, once and in order', async () => {
  const server = createChatServer(['One']);
  await renderChat(server);
  await screen.findByText('One');

  server.closeConnections();
  await addPartnerMessage(server, 'Two');
  await addPartnerMessage(server, 'Three');

  await waitFor(() => expect(getMessageTexts()).toEqual(['One', 'Two', 'Three']));
  expect(getRequests(MESSAGES_ROUTE).at(-1)?.params).toEqual({ after: 1 });
});

it.each([
  ['a resync frame', (server) => act(async () => server.emitFrame({ type: 'resync' })), ['One', 'Two']],
  ['a later message', (server) => addPartnerMessage(server, 'Three'), ['One', 'Two', 'Three']],
] satisfies [string, (server: ReturnType<typeof createChatServer>) => unknown, string[]][])(
  'recovers a lost message on %s',
  async (_description, trigger, expectedTexts) => {
    const server = createChatServer(['One']);
    await renderChat(server);
    await screen.findByText('One');
    server.isDroppingFrames = true;
    await addPartnerMessage(server, 'Two');
    server.isDroppingFrames = false;

    await trigger(server);

    await waitFor(() => expect(getMessageTexts()).toEqual(expectedTexts));
  },
);

describe('a long chat', () => {
  it('loads earlier messages on scroll, but caches only the latest 50', async () => {
    await renderChat(createChatServer(createTexts(80)));

    fireEvent(await screen.findByTestId('message-list'), 'endReached');

    await waitFor(() => expect(getRowCount()).toBe(80));
    expect(queryClient.getQueryData(['chats', 'messages', CHAT_ID])).toHaveLength(50);
  });

  it('offers Retry when the earlier messages fail to load', async () => {
    const server = createChatServer(createTexts(80));
    await renderChat(server);
    const list = await screen.findByTestId('message-list');
    mockApi(MESSAGES_ROUTE, ({ params }) => (params.before ? networkError() : server.getMessagePage(CHAT_ID, params)));

    fireEvent(list, 'endReached');

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('shows the latest page after missing more than a page', async () => {
    const server = createChatServer(['Hi']);
    await renderChat(server);
    await screen.findByText('Hi');

    server.closeConnections();
    for (const text of createTexts(120)) server.addMessage({ chatId: CHAT_ID, senderId: DIEGO_ID, text });

    expect(await screen.findByText('Message 120')).toBeOnTheScreen();
    expect(getRowCount()).toBe(50);
  });
});

it('caches the messages of at most 20 chats', async () => {
  signIn();
  for (let index = 0; index < 25; index += 1) queryClient.setQueryData(['chats', 'messages', `old-${index}`], []);

  await renderChat(createChatServer(['Hi']));

  await screen.findByText('Hi');
  expect(queryClient.getQueriesData({ queryKey: ['chats', 'messages'] })).toHaveLength(20);
});
