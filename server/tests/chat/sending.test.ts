import { randomUUID } from 'node:crypto';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createTestBlock, createTestUser } from '../support/factories.ts';
import { startApiInstance, startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';
import { createTestChat } from './support.ts';

const server = await startTestServer();

async function startSecondInstance() {
  const instance = await startApiInstance(server.dependencies);
  onTestFinished(instance.stop);
  return instance;
}

async function getStoredTexts(user, chatId, query = '') {
  const { body } = await user.api.get(`/chats/${chatId}/messages${query}`);
  return body.messages.map((message) => message.text);
}

describe('chat.send', () => {
  it('delivers the message to both users, on different API instances', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    const anaSocket = await connectSocket(server, ana);
    const diegoSocket = await connectSocket(await startSecondInstance(), diego);

    const requestId = anaSocket.sendMessage(chatId, '  ¿Jugamos?\n🎾 ');

    const text = '¿Jugamos?\n🎾';
    const expected = { chatId, sequence: 1, senderId: ana.id, requestId, text, createdAt: '2027-03-01T09:00:00.000Z' };
    expect(await diegoSocket.waitForMessages()).toEqual([expected]);
    expect(await anaSocket.waitForMessages()).toEqual([expected]);
  });

  it('numbers concurrent messages without gaps and delivers them in that order', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    const anaSocket = await connectSocket(server, ana);
    const diegoSocket = await connectSocket(await startSecondInstance(), diego);

    for (const text of 'abcde') {
      anaSocket.sendMessage(chatId, text);
      diegoSocket.sendMessage(chatId, text);
    }

    const messages = await diegoSocket.waitForMessages(10);
    expect(messages.map(({ sequence }) => sequence)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
    expect(messages.filter(({ senderId }) => senderId === ana.id).map(({ text }) => text)).toEqual([...'abcde']);
  });

  it('stores and delivers a resent message once', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    const firstSocket = await connectSocket(server, ana);
    const secondSocket = await connectSocket(await startSecondInstance(), ana);
    const diegoSocket = await connectSocket(server, diego);
    const requestId = randomUUID();

    firstSocket.sendMessage(chatId, 'Hola', requestId);
    secondSocket.sendMessage(chatId, 'Hola', requestId);
    secondSocket.sendMessage(chatId, 'Adiós');

    expect(await diegoSocket.waitForMessages(2)).toMatchObject([
      { sequence: 1, text: 'Hola' },
      { sequence: 2, text: 'Adiós' },
    ]);
    expect(await getStoredTexts(ana, chatId)).toEqual(['Hola', 'Adiós']);
  });

  it('answers a resend with the original message after the chat became read-only', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);
    const requestId = socket.sendMessage(chatId, 'Hola');
    await socket.waitForMessages();
    await createTestBlock(server, diego, ana);

    socket.sendMessage(chatId, 'Hola', requestId);

    expect((await socket.waitForMessages(2))[1]).toMatchObject({ sequence: 1, requestId });
  });

  it('lets a user fetch the messages sent during a disconnect, once and in order', async () => {
    const { ana, diego, chatId } = await createTestChat(server);
    const anaSocket = await connectSocket(server, ana);
    const diegoSocket = await connectSocket(server, diego);
    anaSocket.sendMessage(chatId, 'Seen');
    const [{ sequence }] = await diegoSocket.waitForMessages();
    diegoSocket.socket.terminate();

    for (const text of ['One', 'Two', 'Three']) anaSocket.sendMessage(chatId, text);
    await anaSocket.waitForMessages(4);

    expect(await getStoredTexts(diego, chatId, `?after=${sequence}`)).toEqual(['One', 'Two', 'Three']);
  });

  it('accepts a message in the chat of a completed invite', async () => {
    const { ana, chatId } = await createTestChat(server, 'completed');
    const socket = await connectSocket(server, ana);

    socket.sendMessage(chatId, 'Good game');

    expect(await socket.waitForMessages()).toMatchObject([{ text: 'Good game' }]);
  });

  it('removes the direction marks around pasted text', async () => {
    const { ana, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);

    socket.sendMessage(chatId, 'Gate code \u202d4 812\u202c');

    expect(await socket.waitForMessages()).toMatchObject([{ text: 'Gate code 4 812' }]);
  });

  it('accepts 2,000 characters outside the basic plane', async () => {
    const { ana, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);

    socket.sendMessage(chatId, '🎾'.repeat(2000));

    expect(await socket.waitForMessages()).toMatchObject([{ text: '🎾'.repeat(2000) }]);
  });
});

describe('a refused chat.send', () => {
  it.each([
    ['2,001 characters', 'a'.repeat(2001)],
    ['only white space', ' \n '],
    ['a NUL byte', 'a\u0000b'],
    ['a lone surrogate', 'a\ud800'],
  ])('names the text and the request when it has %s', async (_description, text) => {
    const { ana, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);

    const requestId = socket.sendMessage(chatId, text);

    expect(await socket.waitForError()).toMatchObject({
      requestId,
      code: 'invalid_request',
      fields: [{ path: 'text' }],
    });
  });

  it('answers not_found to a third user and stores nothing', async () => {
    const { ana, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, await createTestUser(server));

    socket.sendMessage(chatId, 'Hello');

    expect(await socket.waitForError()).toMatchObject({ code: 'not_found' });
    expect(await getStoredTexts(ana, chatId)).toEqual([]);
  });

  it.each([
    ['the match is cancelled', () => server.pool.query(`UPDATE invites SET status = 'cancelled'`)],
    ['the sender blocked the partner', (ana, diego) => createTestBlock(server, ana, diego)],
    ['the partner blocked the sender', (ana, diego) => createTestBlock(server, diego, ana)],
    [
      'the partner is deleted',
      (_ana, diego) => server.pool.query('UPDATE users SET deleted_at = created_at WHERE id = $1', [diego.id]),
    ],
  ])('answers chat_readonly when %s', async (_description, closeChat) => {
    const { ana, diego, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);
    await closeChat(ana, diego);

    socket.sendMessage(chatId, 'Hello');

    expect(await socket.waitForError()).toMatchObject({ code: 'chat_readonly' });
    expect(await getStoredTexts(ana, chatId)).toEqual([]);
  });

  it('answers rate_limited to the 61st message in a minute', async () => {
    const { ana, chatId } = await createTestChat(server);
    const socket = await connectSocket(server, ana);

    const requestIds = Array.from({ length: 61 }, () => socket.sendMessage(chatId, 'Hello'));

    expect(await socket.waitForError()).toMatchObject({ code: 'rate_limited', requestId: requestIds[60] });
  });
});
