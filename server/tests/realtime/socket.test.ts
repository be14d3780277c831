import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSession } from '../../src/auth/sessions.ts';
import { publishEvent } from '../../src/realtime/events.ts';
import { createTestChat } from '../chat/support.ts';
import { createTestUser } from '../support/factories.ts';
import { startApiInstance, startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';

const server = await startTestServer();

function useFakeHeartbeat() {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  onTestFinished(() => void vi.useRealTimers());
  return () => vi.advanceTimersByTime(30_000);
}

function terminateListenConnection() {
  return server.pool.query(
    `SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity
     WHERE datname = current_database() AND query LIKE 'LISTEN%'`,
  );
}

describe('the handshake', () => {
  it('is refused with 401 for an unknown token', async () => {
    await expect(connectSocket(server, { token: 'unknown' })).rejects.toThrow('Unexpected server response: 401');
  });

  it('is refused with 429 for a user’s 21st socket', async () => {
    const user = await createTestUser(server);
    await Promise.all(Array.from({ length: 20 }, () => connectSocket(server, user)));

    await expect(connectSocket(server, user)).rejects.toThrow('Unexpected server response: 429');
  });
});

describe('frames', () => {
  it('answers ping with pong', async () => {
    const client = await connectSocket(server, await createTestUser(server));

    client.socket.send('{"type":"ping"}');

    expect(await client.waitForFrames('pong')).toEqual([{ type: 'pong' }]);
  });

  it('answers every malformed frame with invalid_request', async () => {
    const { ana, chatId } = await createTestChat(server);
    const client = await connectSocket(server, ana);
    const malformedSend = fc.record({
      type: fc.constant('chat.send'),
      chatId: fc.oneof(fc.constant(chatId), fc.jsonValue()),
      requestId: fc.oneof(fc.uuid(), fc.jsonValue()),
      text: fc.oneof(fc.constantFrom('', '\u0000', '\udc00'), fc.double(), fc.array(fc.jsonValue())),
    });
    const frame = fc.oneof(
      fc.string(),
      fc.json(),
      fc.uint8Array(),
      malformedSend.map((value) => JSON.stringify(value)),
    );
    const frames = [...fc.sample(frame, { seed: 3, numRuns: 300 }), '['.repeat(15_000) + ']'.repeat(15_000)];

    for (const data of frames) client.socket.send(data);

    const errors = await client.waitForFrames('error', 301);
    expect(new Set(errors.map(({ code }) => code))).toEqual(new Set(['invalid_request']));
  });

  it('closes with 1009 on a frame over 32 KiB', async () => {
    const client = await connectSocket(server, await createTestUser(server));

    client.socket.send('a'.repeat(32 * 1024 + 1));

    expect(await client.closeCode).toBe(1009);
  });
});

describe('events', () => {
  it('reach only the users that they are published to', async () => {
    const { ana, diego, inviteId } = await createTestChat(server);
    const diegoSocket = await connectSocket(server, diego);

    await publishEvent(server.pool, [ana.id], { type: 'invite.updated', inviteId: randomUUID() });
    await publishEvent(server.pool, [diego.id], { type: 'invite.updated', inviteId });

    expect(await diegoSocket.waitForFrames('invite.updated')).toEqual([{ type: 'invite.updated', inviteId }]);
  });

  it('resume after a resync frame when the LISTEN connection is terminated', async () => {
    const { ana, chatId } = await createTestChat(server);
    const client = await connectSocket(server, ana);

    await terminateListenConnection();
    await client.waitForFrames('resync');
    client.sendMessage(chatId, 'Still here');

    expect(await client.waitForMessages()).toMatchObject([{ text: 'Still here' }]);
  });
});

describe('closing', () => {
  it('closes the sockets of the session that signs out, and no others', async () => {
    const user = await createTestUser(server);
    const signedOutClient = await connectSocket(server, user);
    const otherToken = await createSession(server.pool, user.id, server.clock.now());
    const otherClient = await connectSocket(server, { token: otherToken });

    await user.api.delete('/auth/session');
    await publishEvent(server.pool, [user.id], { type: 'account.updated' });

    expect(await signedOutClient.closeCode).toBe(4401);
    expect(await otherClient.waitForFrames('account.updated')).toHaveLength(1);
  });

  it('closes with 4401 when the revocation was missed while LISTEN was down', async () => {
    const client = await connectSocket(server, await createTestUser(server));
    await server.pool.query('DELETE FROM sessions');

    await terminateListenConnection();

    expect(await client.closeCode).toBe(4401);
  });

  it('refuses a send on an expired session and closes with 4401', async () => {
    const { ana, chatId } = await createTestChat(server);
    const client = await connectSocket(server, ana);
    server.clock.advanceTime({ days: 31 });

    client.sendMessage(chatId, 'Hello');

    expect(await client.closeCode).toBe(4401);
    expect(client.getFrames('error')).toMatchObject([{ code: 'unauthorized' }]);
  });

  it('closes with 4401 at the first heartbeat after the session expires', async () => {
    const runHeartbeat = useFakeHeartbeat();
    const client = await connectSocket(server, await createTestUser(server));
    server.clock.advanceTime({ days: 31 });

    runHeartbeat();

    expect(await client.closeCode).toBe(4401);
  });

  it('terminates a socket that does not answer the heartbeat', async () => {
    const runHeartbeat = useFakeHeartbeat();
    const client = await connectSocket(server, await createTestUser(server), { autoPong: false });

    runHeartbeat();
    runHeartbeat();

    expect(await client.closeCode).toBe(1006);
  });

  it('closes with 1001 on shutdown', async () => {
    const instance = await startApiInstance(server.dependencies);
    const client = await connectSocket(instance, await createTestUser(server));

    await instance.stop();

    expect(await client.closeCode).toBe(1001);
  });
});
