import type { Database } from '../db/pool.ts';
import { buildIsPairSql } from '../invites/status.ts';
import type { BlockListQuery, NewReport } from './schemas.ts';

const EVIDENCE_MESSAGE_COUNT = 50;

interface BlockRow {
  id: string;
  displayName: string;
  blockedAt: Date;
}

export async function hasBlocked(db: Database, blockerId: string, blockedId: string): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
    blockerId,
    blockedId,
  ]);
  return rowCount === 1;
}

export async function insertBlock(db: Database, blockerId: string, blockedId: string, now: Date): Promise<void> {
  await db.query('INSERT INTO blocks (blocker_id, blocked_id, created_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING', [
    blockerId,
    blockedId,
    now,
  ]);
}

export async function deleteBlock(db: Database, blockerId: string, blockedId: string): Promise<void> {
  await db.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [blockerId, blockedId]);
}

export async function listBlockRows(
  db: Database,
  blockerId: string,
  { cursor, limit }: BlockListQuery & { limit: number },
): Promise<BlockRow[]> {
  const { rows } = await db.query<BlockRow>(
    `SELECT blocked_id AS id, display_name AS "displayName", blocks.created_at AS "blockedAt"
     FROM blocks JOIN users ON users.id = blocked_id
     WHERE blocker_id = $1 AND deleted_at IS NULL
       AND ($3::timestamptz IS NULL OR (blocks.created_at, blocked_id) < ($3, $4))
     ORDER BY blocks.created_at DESC, blocked_id DESC LIMIT $2`,
    [blockerId, limit, ...(cursor ?? [null, null])],
  );
  return rows;
}

/** Copies the pair's latest messages into the report, oldest first, so that the evidence outlives their chats. */
export async function insertReport(db: Database, reporterId: string, report: NewReport, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO reports (reporter_id, reported_id, reason, note, created_at, evidence)
     SELECT $1, $2, $3, nullif($4, ''), $5, coalesce(jsonb_agg(
       jsonb_build_object('senderId', sender_id, 'text', text, 'createdAt', created_at) ORDER BY created_at, sequence
     ), '[]')
     FROM (
       SELECT message.* FROM invites JOIN chats ON chats.invite_id = invites.id,
         LATERAL (SELECT * FROM messages WHERE chat_id = chats.id ORDER BY sequence DESC LIMIT $6) message
       WHERE ${buildIsPairSql('$1', '$2')}
       ORDER BY message.created_at DESC, sequence DESC LIMIT $6
     ) recent_messages`,
    [reporterId, report.reportedId, report.reason, report.note, now, EVIDENCE_MESSAGE_COUNT],
  );
}
