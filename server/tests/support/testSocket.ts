import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { expect, onTestFinished } from 'vitest';
import { type ClientOptions, WebSocket } from 'ws';

/** Opens /socket as `user` and records the frames that arrive. The socket closes when the test ends. */
export async function connectSocket(server: { url: string }, user: { token: string }, options: ClientOptions = {}) {
  const socket = new WebSocket(`${server.url}/socket`, {
    headers: { Authorization: `Bearer ${user.token}` },
    ...options,
  });
  const frames = [];
  socket.on('message', (data) => frames.push(JSON.parse(data.toString())));
  const closeCode = new Promise<number>((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const getFrames = (type: string) => frames.filter((frame) => frame.type === type);

  /** Resolves to the frames of `type` once there are at least `count`. */
  async function waitForFrames(type: string, count = 1) {
    await expect.poll(() => getFrames(type).length, { interval: 10 }).toBeGreaterThanOrEqual(count);
    return getFrames(type);
  }

  return {
    socket,
    closeCode,
    getFrames,
    waitForFrames,
    sendMessage(chatId: string, text: string, requestId: string = randomUUID()) {
      socket.send(JSON.stringify({ type: 'chat.send', chatId, text, requestId }));
      return requestId;
    },
    async waitForMessages(count = 1) {
      return (await waitForFrames('chat.message', count)).map((frame) => frame.message);
    },
    async waitForError() {
      return (await waitForFrames('error'))[0];
    },
  };
}
