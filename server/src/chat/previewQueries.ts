import type { Database } from '../db/pool.ts';
import type { ChatPreview } from './schemas.ts';

const PREVIEW_LENGTH = 120;

/** True for a message of `chats` that user $1 has yet to read. That of a sender whom the user blocked never is. */
export const IS_UNREAD_SQL = `sender_id <> $1
  AND sequence > coalesce((SELECT last_read_sequence FROM chat_reads WHERE user_id = $1 AND chat_id = chats.id), 0)
  AND sender_id NOT IN (SELECT blocked_id FROM blocks WHERE blocker_id = $1)`;

const UNREAD_COUNT_SQL = `(SELECT count(*) FROM messages WHERE chat_id = chats.id AND ${IS_UNREAD_SQL})`;

/** Returns the previews by invite id. An invite that was never accepted has no entry. */
export async function getChatPreviews(
  db: Database,
  userId: string,
  inviteIds: string[],
): Promise<Map<string, ChatPreview>> {
  const { rows } = await db.query<ChatPreview & { inviteId: string }>(
    `SELECT invite_id AS "inviteId", id AS "chatId", ${UNREAD_COUNT_SQL}::int AS "unreadCount",
       (SELECT json_build_object('text', left(text, ${PREVIEW_LENGTH}), 'isOwn', sender_id = $1)
        FROM messages WHERE chat_id = chats.id AND sequence = chats.last_sequence) AS "lastMessage"
     FROM chats WHERE invite_id = ANY($2)`,
    [userId, inviteIds],
  );
  return new Map(rows.map(({ inviteId, ...preview }) => [inviteId, preview]));
}

export async function getUnreadMessageCount(db: Database, userId: string): Promise<number> {
  const { rows } = await db.query<{ unreadCount: number | null }>(
    `SELECT sum(${UNREAD_COUNT_SQL})::int AS "unreadCount"
     FROM chats JOIN invites ON invites.id = invite_id
     WHERE (from_id = $1 OR to_id = $1) AND last_sequence > 0`,
    [userId],
  );
  return rows[0]?.unreadCount ?? 0;
}
