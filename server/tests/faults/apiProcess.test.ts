import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestInvite, createTestUser } from '../support/factories.ts';
import { holdLocks } from '../support/testLocks.ts';
import { startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';
import { startApiProcess, synchronizeClock, terminateProcessConnections } from './support.ts';

const server = await startTestServer();
const BURST_SIZE = 30;
let slotStart: Date;

beforeEach(() => {
  slotStart = synchronizeClock(server);
});

async function getRequestIds(tableName: string): Promise<string[]> {
  const { rows } = await server.pool.query(`SELECT request_id FROM ${tableName}`);
  return rows.map((row) => row.request_id).sort();
}

async function createChat() {
  const [sender, recipient] = [await createTestUser(server), await createTestUser(server)];
  const { chatId } = await createTestInvite(server, sender, recipient, { status: 'accepted', slotStart });
  return { sender, recipient, chatId };
}

describe('the API is killed during a burst of invites', () => {
  async function killDuringBurst() {
    const sender = await createTestUser(server, { isPremium: true });
    const invites = [];
    for (let index = 0; index < BURST_SIZE; index += 1) {
      const recipient = await createTestUser(server);
      invites.push({ requestId: randomUUID(), toId: recipient.id, clubId: sender.clubId, slotStart });
    }
    const api = await startApiProcess(server);
    const acknowledgedIds = [];
    await Promise.allSettled(
      invites.map(async (invite) => {
        await api.createClient(sender).post('/invites').send(invite).expect(200);
        if (acknowledgedIds.push(invite.requestId) === 5) await api.kill();
      }),
    );
    expect(acknowledgedIds.length).toBeGreaterThanOrEqual(5);
    return { sender, invites, acknowledgedIds };
  }

  it('keeps every acknowledged invite', async () => {
    const { acknowledgedIds } = await killDuringBurst();

    expect(await getRequestIds('invites')).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('stores each invite once after all are replayed', async () => {
    const { sender, invites } = await killDuringBurst();
    const restartedApi = await startApiProcess(server);

    for (const invite of invites) await restartedApi.createClient(sender).post('/invites').send(invite).expect(200);

    expect(await getRequestIds('invites')).toEqual(invites.map(({ requestId }) => requestId).sort());
  });
});

describe('the API is killed during a burst of messages', () => {
  async function killDuringBurst() {
    const { sender, chatId } = await createChat();
    const api = await startApiProcess(server);
    const socket = await connectSocket(api, sender);
    const requestIds = Array.from({ length: BURST_SIZE / 2 }, () => socket.sendMessage(chatId, 'Hello'));
    await socket.waitForMessages(3);
    await api.kill();
    const acknowledgedIds = (await socket.waitForMessages()).map(({ requestId }) => requestId);
    return { sender, chatId, requestIds, acknowledgedIds };
  }

  it('keeps every acknowledged message', async () => {
    const { acknowledgedIds } = await killDuringBurst();

    expect(await getRequestIds('messages')).toEqual(expect.arrayContaining(acknowledgedIds));
  });

  it('stores each message once after all are replayed', async () => {
    const { sender, chatId, requestIds } = await killDuringBurst();
    const socket = await connectSocket(await startApiProcess(server), sender);

    for (const requestId of requestIds) socket.sendMessage(chatId, 'Hello', requestId);
    await socket.waitForMessages(requestIds.length);

    expect(await getRequestIds('messages')).toEqual(requestIds.toSorted());
  });
});

describe('the API’s database connections are terminated', () => {
  async function terminateDuringRequest() {
    const user = await createTestUser(server);
    const api = await startApiProcess(server);
    const locks = await holdLocks(server, 'SELECT FROM users FOR UPDATE');
    const pendingResponse = api.createClient(user).delete('/me').then();
    await locks.waitForBlockedConnections();
    await terminateProcessConnections(server);
    const response = await pendingResponse;
    await locks.release();
    return { response, client: api.createClient(user) };
  }

  it('fails the request in flight with a retryable error', async () => {
    const { response } = await terminateDuringRequest();

    expect(response).toMatchObject({ status: 503, body: { code: 'service_unavailable' } });
  });

  it('serves later requests from the same process', async () => {
    const { client } = await terminateDuringRequest();

    await expect.poll(async () => (await client.get('/me')).status).toBe(200);
  });

  it('lets an open chat catch up on a message sent while LISTEN was down', async () => {
    const { sender, recipient, chatId } = await createChat();
    const api = await startApiProcess(server);
    const recipientSocket = await connectSocket(api, recipient);
    const senderSocket = await connectSocket(server, sender);

    await terminateProcessConnections(server);
    senderSocket.sendMessage(chatId, 'Still there?');
    await senderSocket.waitForMessages();
    await recipientSocket.waitForFrames('resync');

    const { body } = await api.createClient(recipient).get(`/chats/${chatId}/messages?after=0`);
    expect(body.messages).toMatchObject([{ text: 'Still there?' }]);
  });

  it('delivers live messages again once LISTEN is back', async () => {
    const { sender, recipient, chatId } = await createChat();
    const recipientSocket = await connectSocket(await startApiProcess(server), recipient);
    await terminateProcessConnections(server);
    await recipientSocket.waitForFrames('resync');

    (await connectSocket(server, sender)).sendMessage(chatId, 'Back again');

    expect(await recipientSocket.waitForMessages()).toMatchObject([{ text: 'Back again' }]);
  });
});

describe('the API receives SIGTERM', () => {
  it('answers the request in flight, then exits with 0', async () => {
    const user = await createTestUser(server);
    const api = await startApiProcess(server);
    const locks = await holdLocks(server, 'SELECT FROM users FOR UPDATE');
    const pendingResponse = api.createClient(user).patch('/me/settings').send({ language: 'es' }).then();
    await locks.waitForBlockedConnections();

    const pendingExitCode = api.kill('SIGTERM');
    await api.waitForLog('shutting down');
    await locks.release();

    expect([(await pendingResponse).status, await pendingExitCode]).toEqual([200, 0]);
  });
});
