import { describe, expect, it } from 'vitest';
import { getChatPreviews, getUnreadMessageCount } from '../../src/chat/previewQueries.ts';
import { createTestBlock, createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createTestChat, insertTestMessages } from './support.ts';

const server = await startTestServer();

describe('GET /invites/:id/chat', () => {
  it.each(['pending', 'declined', 'expired', 'cancelled'])('is locked for an invite that is %s', async (status) => {
    const { ana, inviteId } = await createTestChat(server, status);

    const { body } = await ana.api.get(`/invites/${inviteId}/chat`);

    expect(body).toEqual({ id: null, state: 'locked', reason: 'not_accepted' });
  });

  it.each(['accepted', 'completed'])('is open for an invite that is %s', async (status) => {
    const { diego, inviteId, chatId } = await createTestChat(server, status);

    const { body } = await diego.api.get(`/invites/${inviteId}/chat`);

    expect(body).toEqual({ id: chatId, state: 'open', reason: null });
  });

  it('is closed after the match is cancelled', async () => {
    const { ana, inviteId, chatId } = await createTestChat(server);
    await server.pool.query(`UPDATE invites SET status = 'cancelled'`);

    const { body } = await ana.api.get(`/invites/${inviteId}/chat`);

    expect(body).toEqual({ id: chatId, state: 'readonly', reason: 'closed' });
  });

  it.each([
    ['ana', 'blocked'],
    ['diego', 'closed'],
  ])('gives %s the reason %s after Ana blocks Diego', async (viewer, reason) => {
    const chat = await createTestChat(server, 'completed');
    await createTestBlock(server, chat.ana, chat.diego);

    const { body } = await chat[viewer].api.get(`/invites/${chat.inviteId}/chat`);

    expect(body).toEqual({ id: chat.chatId, state: 'readonly', reason });
  });

  it('says that the partner deleted their account', async () => {
    const { ana, diego, inviteId } = await createTestChat(server, 'completed');
    await server.pool.query('UPDATE users SET deleted_at = created_at WHERE id = $1', [diego.id]);

    const { body } = await ana.api.get(`/invites/${inviteId}/chat`);

    expect(body).toMatchObject({ state: 'readonly', reason: 'partner_deleted' });
  });
});

describe('GET /chats/:id/messages', () => {
  it.each([
    ['', 71, 120, true],
    ['?before=71', 21, 70, true],
    ['?before=51', 1, 50, false],
    ['?after=0', 1, 50, true],
    ['?after=70', 71, 120, false],
  ])('answers "%s" with messages %i to %i of 120', async (query, firstSequence, lastSequence, hasMore) => {
    const { ana, diego, chatId } = await createTestChat(server);
    await insertTestMessages(server, chatId, diego.id, 120);

    const { body } = await ana.api.get(`/chats/${chatId}/messages${query}`);

    expect([body.messages[0].sequence, body.messages.at(-1).sequence, body.hasMore]).toEqual([
      firstSequence,
      lastSequence,
      hasMore,
    ]);
  });

  it.each(['after=-1', 'after=x', 'before=2147483648', 'after=1&before=9'])('returns 400 for %s', async (query) => {
    const { ana, chatId } = await createTestChat(server);

    const { status } = await ana.api.get(`/chats/${chatId}/messages?${query}`);

    expect(status).toBe(400);
  });
});

it('returns 404 to a third user on every chat route', async () => {
  const { inviteId, chatId } = await createTestChat(server);
  const { api } = await createTestUser(server);

  const responses = await Promise.all([
    api.get(`/invites/${inviteId}/chat`),
    api.get(`/chats/${chatId}/messages`),
    api.put(`/chats/${chatId}/read`).send({ sequence: 1 }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404, 404]);
});

describe('unread messages', () => {
  it.each([
    [[], 5],
    [[3], 2],
    [[4, 2], 1],
    [[99], 0],
  ])('after read marks %j, %i of 5 remain', async (sequences, expectedCount) => {
    const { ana, diego, chatId } = await createTestChat(server);
    await insertTestMessages(server, chatId, diego.id, 5);

    for (const sequence of sequences) await ana.api.put(`/chats/${chatId}/read`).send({ sequence }).expect(204);

    expect(await getUnreadMessageCount(server.pool, ana.id)).toBe(expectedCount);
  });

  it('include those that arrive after a read mark beyond the last message', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    await ana.api.put(`/chats/${chatId}/read`).send({ sequence: 99 });

    await insertTestMessages(server, chatId, diego.id, 2);

    expect(await getUnreadMessageCount(server.pool, ana.id)).toBe(2);
  });

  it('exclude those of a blocked sender', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    await insertTestMessages(server, chatId, diego.id, 2);

    await createTestBlock(server, ana, diego);

    expect(await getUnreadMessageCount(server.pool, ana.id)).toBe(0);
  });

  it('exclude the user’s own, which the preview marks', async () => {
    const { ana, inviteId, chatId } = await createTestChat(server);
    await insertTestMessages(server, chatId, ana.id, 2);

    const previews = await getChatPreviews(server.pool, ana.id, [inviteId]);

    expect(previews.get(inviteId)).toEqual({ chatId, unreadCount: 0, lastMessage: { text: 'Message 2', isOwn: true } });
  });
});
