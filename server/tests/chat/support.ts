import { createTestInvite, createTestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** Creates Ana, Diego and an invite between them, which is accepted by default. */
export async function createTestChat(server: TestServer, status = 'accepted') {
  const ana = await createTestUser(server);
  const diego = await createTestUser(server, { displayName: 'Diego Prat' });
  const invite = await createTestInvite(server, ana, diego, { status: status as 'accepted' });
  return { ana, diego, ...invite };
}

/** Stores "Message 1" to "Message `count`" in an empty chat. */
export async function insertTestMessages(server: TestServer, chatId: string, senderId: string, count: number) {
  await server.pool.query(
    `INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at)
     SELECT $1, sequence, $2, gen_random_uuid(), 'Message ' || sequence, $4 FROM generate_series(1, $3) AS sequence`,
    [chatId, senderId, count, server.clock.now()],
  );
  await server.pool.query('UPDATE chats SET last_sequence = $2 WHERE id = $1', [chatId, count]);
}
