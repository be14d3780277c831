import type { Database } from '../db/pool.ts';
import { buildIsParticipantSql, buildPartnerIdSql } from '../invites/status.ts';

/** An invite and its chat, as one of the invite's two users sees them. */
export interface ChatRow {
  /** Null when the invite was never accepted. */
  id: string | null;
  partnerId: string;
  isInviteActive: boolean;
  isPartnerDeleted: boolean;
  isPartnerSuspended: boolean;
  hasBlockedPartner: boolean;
  isBlockedByPartner: boolean;
}

// Selects nothing unless user $1 sent or received the invite.
const SELECT_CHAT = `
  SELECT chats.id, partner.id AS "partnerId", invites.status IN ('accepted', 'completed') AS "isInviteActive",
    partner.deleted_at IS NOT NULL AS "isPartnerDeleted", partner.suspended_at IS NOT NULL AS "isPartnerSuspended",
    EXISTS (SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = partner.id) AS "hasBlockedPartner",
    EXISTS (SELECT FROM blocks WHERE blocker_id = partner.id AND blocked_id = $1) AS "isBlockedByPartner"
  FROM invites
  JOIN users AS partner ON partner.id = ${buildPartnerIdSql('$1')} AND ${buildIsParticipantSql('$1')}
  LEFT JOIN chats ON chats.invite_id = invites.id`;

/** Creates the chat of an invite. Call it in the transaction that accepts the invite. */
export async function insertChat(db: Database, inviteId: string): Promise<void> {
  await db.query('INSERT INTO chats (invite_id) VALUES ($1)', [inviteId]);
}

export async function findChatByInvite(db: Database, userId: string, inviteId: string): Promise<ChatRow | undefined> {
  const { rows } = await db.query<ChatRow>(`${SELECT_CHAT} WHERE invites.id = $2`, [userId, inviteId]);
  return rows[0];
}

export async function findChat(db: Database, userId: string, chatId: string): Promise<ChatRow | undefined> {
  const { rows } = await db.query<ChatRow>({
    name: 'find_chat',
    text: `${SELECT_CHAT} WHERE chats.id = $2`,
    values: [userId, chatId],
  });
  return rows[0];
}

/** Moves the user's read mark forward to `sequence`, but not past the chat's last message. */
export async function upsertReadMark(db: Database, userId: string, chatId: string, sequence: number): Promise<void> {
  await db.query(
    `INSERT INTO chat_reads (user_id, chat_id, last_read_sequence)
     SELECT $1, id, least($3, last_sequence) FROM chats WHERE id = $2
     ON CONFLICT (user_id, chat_id) DO UPDATE
     SET last_read_sequence = greatest(chat_reads.last_read_sequence, excluded.last_read_sequence)`,
    [userId, chatId, sequence],
  );
}
