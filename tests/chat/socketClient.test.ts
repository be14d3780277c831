import { startOutboxSender } from '@/realtime/outboxSender';
import { SocketClient } from '@/realtime/socketClient';
import { addOutboxMessage, useChatOutboxStore } from '@/store/chatOutbox';

import { FakeSocketServer } from '../../dev/fakes/socketServer';

async function connectClient(server: FakeSocketServer) {
  const attemptTimes: number[] = [];
  const client = new SocketClient({
    token: 'token',
    createSocket: (options) => {
      attemptTimes.push(Date.now());
      return server.createSocket(options);
    },
    onOpen: jest.fn(),
    onFrame: jest.fn(),
    onConnectFailed: jest.fn(),
    onSessionEnded: jest.fn(),
  });
  client.connect();
  await jest.advanceTimersByTimeAsync(0);
  return { client, attemptTimes };
}

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [0, [0, 500, 1_500, 3_500, 7_500, 15_500, 30_500, 45_500]],
  [0.5, [0, 750, 2_250, 5_250, 11_250, 23_250, 45_750]],
])('with a random value of %d, doubles the reconnect delay up to its limit', async (randomValue, expectedTimes) => {
  jest.spyOn(Math, 'random').mockReturnValue(randomValue);
  const server = Object.assign(new FakeSocketServer('ana'), { isRefusingConnections: true });
  const { attemptTimes } = await connectClient(server);

  await jest.advanceTimersByTimeAsync(46_000);

  expect(attemptTimes).toEqual(expectedTimes);
});

it.each([
  ['keeps a connection that answers', false, 1],
  ['replaces a connection that does not answer', true, 2],
])('%s its ping', async (_description, isDroppingFrames, attemptCount) => {
  const server = Object.assign(new FakeSocketServer('ana'), { isDroppingFrames });
  const { attemptTimes } = await connectClient(server);

  await jest.advanceTimersByTimeAsync(35_000);

  expect(server.receivedFrames).toEqual([{ type: 'ping' }]);
  expect(attemptTimes).toHaveLength(attemptCount);
});

it('does not reconnect after disconnect', async () => {
  const server = new FakeSocketServer('ana');
  const { client, attemptTimes } = await connectClient(server);
  server.closeConnections();

  client.disconnect();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(attemptTimes).toEqual([0]);
});

describe('the outbox sender', () => {
  it('fails a message that is unconfirmed after 15 seconds', async () => {
    const { client } = await connectClient(Object.assign(new FakeSocketServer('ana'), { isDroppingFrames: true }));
    const stopSender = startOutboxSender(client, 'ana');

    addOutboxMessage({ chatId: 'chat-1', senderId: 'ana', text: 'Hello' });
    await jest.advanceTimersByTimeAsync(15_000);

    stopSender();
    expect(useChatOutboxStore.getState().messages.at(-1)).toMatchObject({ status: 'failed', errorCode: 'timeout' });
  });

  it('never sends the message of another account', async () => {
    const server = new FakeSocketServer('ana');
    const stopSender = startOutboxSender((await connectClient(server)).client, 'ana');

    addOutboxMessage({ chatId: 'chat-1', senderId: 'diego', text: 'Hello' });
    await jest.advanceTimersByTimeAsync(0);

    stopSender();
    expect(server.receivedFrames).toEqual([]);
  });
});
