import type { Database } from '../db/pool.ts';
import { buildEnqueueNotificationsSql } from '../notifications/queue.ts';
import { buildPublishEventSql } from '../realtime/events.ts';
import type { Message, MessageInput, MessagePage, MessageRange } from './schemas.ts';

const PAGE_SIZE = 50;

const MESSAGE_COLUMNS = `chat_id AS "chatId", sequence, sender_id AS "senderId", request_id AS "requestId", text,
  created_at AS "createdAt"`;

const EVENT_SQL = `json_build_object('type', 'chat.message', 'chatId', chat_id, 'sequence', sequence)`;
const NOTIFICATIONS_SQL = `json_build_array(
  json_build_object('type', 'chat_message', 'userId', $6::uuid, 'chatId', chat_id, 'sequence', sequence)
)`;

// The chat's row lock makes sequence numbers gapless and commits them in order.
const INSERT_MESSAGE = `
  WITH chat AS (
    SELECT last_sequence FROM chats WHERE id = $1 FOR NO KEY UPDATE
  ), message AS (
    INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at)
    SELECT $1, last_sequence + 1, $2, $3, $4, $5 FROM chat
    ON CONFLICT (sender_id, request_id) DO NOTHING
    RETURNING *
  ), updated_chat AS (
    UPDATE chats SET last_sequence = sequence FROM message WHERE id = $1
  )
  SELECT ${MESSAGE_COLUMNS} FROM message,
    LATERAL (${buildPublishEventSql('ARRAY[$6::uuid, sender_id]', EVENT_SQL)}) AS events,
    LATERAL (${buildEnqueueNotificationsSql(NOTIFICATIONS_SQL)}) AS jobs`;

/**
 * Stores a message, publishes its event and queues its notification. One statement does all three, so the chat's lock
 * is never held across a round trip. Returns undefined when the sender has already used `requestId`.
 */
export async function insertMessage(
  db: Database,
  { chatId, senderId, recipientId, requestId, text }: MessageInput & { senderId: string; recipientId: string },
  now: Date,
): Promise<Message | undefined> {
  const { rows } = await db.query<Message>({
    name: 'insert_message',
    text: INSERT_MESSAGE,
    values: [chatId, senderId, requestId, text, now, recipientId],
  });
  return rows[0];
}

export async function findMessage(db: Database, chatId: string, sequence: number): Promise<Message | undefined> {
  const { rows } = await db.query<Message>({
    name: 'find_message',
    text: `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE chat_id = $1 AND sequence = $2`,
    values: [chatId, sequence],
  });
  return rows[0];
}

export async function findMessageByRequest(
  db: Database,
  senderId: string,
  requestId: string,
): Promise<Message | undefined> {
  const { rows } = await db.query<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages WHERE sender_id = $1 AND request_id = $2`,
    [senderId, requestId],
  );
  return rows[0];
}

/** Returns the page that follows `after`, the page that precedes `before`, or the latest page. */
export async function getMessagePage(
  db: Database,
  chatId: string,
  { after, before }: MessageRange,
): Promise<MessagePage> {
  const { rows } = await db.query<Message>(
    `SELECT ${MESSAGE_COLUMNS} FROM messages
     WHERE chat_id = $1 AND ($2::int IS NULL OR sequence > $2) AND ($3::int IS NULL OR sequence < $3)
     ORDER BY sequence ${after === undefined ? 'DESC' : 'ASC'} LIMIT ${PAGE_SIZE + 1}`,
    [chatId, after, before],
  );
  return {
    messages: rows.slice(0, PAGE_SIZE).sort((first, second) => first.sequence - second.sequence),
    hasMore: rows.length > PAGE_SIZE,
  };
}
