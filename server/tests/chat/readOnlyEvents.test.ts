import { describe, expect, it } from 'vitest';
import { createTestInvite } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { connectSocket } from '../support/testSocket.ts';
import { createTestChat } from './support.ts';

const server = await startTestServer();

describe('chat.readonly', () => {
  it.each([
    ['blocks the user', (ana, diego) => diego.api.put(`/blocks/${ana.id}`)],
    ['deletes their account', (_ana, diego) => diego.api.delete('/me')],
  ])('is sent for each of the pair’s chats when the partner %s', async (_description, closeChats) => {
    const { ana, diego, chatId } = await createTestChat(server);
    const pastMatch = await createTestInvite(server, diego, ana, { status: 'completed' });
    const socket = await connectSocket(server, ana);

    await closeChats(ana, diego).expect(204);

    const frames = await socket.waitForFrames('chat.readonly', 2);
    expect(frames.map((frame) => frame.chatId).sort()).toEqual([chatId, pastMatch.chatId].sort());
  });
});
