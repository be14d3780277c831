import { type Database, getOnlyRow } from '../db/pool.ts';
import type { NewInvite } from './schemas.ts';
import { buildIsPairSql, type InviteStatus, MATCH_INTERVAL_SQL } from './status.ts';
import { getExpiryTime } from './timing.ts';

export async function findInviteIdByRequest(db: Database, fromId: string, requestId: string): Promise<string | null> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM invites WHERE from_id = $1 AND request_id = $2', [
    fromId,
    requestId,
  ]);
  return rows[0]?.id ?? null;
}

export async function hasInviteBetween(db: Database, firstId: string, secondId: string): Promise<boolean> {
  const { rowCount } = await db.query(`SELECT FROM invites WHERE ${buildIsPairSql('$1', '$2')} LIMIT 1`, [
    firstId,
    secondId,
  ]);
  return rowCount === 1;
}

/** Tells whether the pair has an accepted match that has started. */
export async function hasPastMatch(db: Database, firstId: string, secondId: string, now: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `SELECT FROM invites
     WHERE ${buildIsPairSql('$1', '$2')} AND status IN ('accepted', 'completed') AND slot_start <= $3 LIMIT 1`,
    [firstId, secondId, now],
  );
  return rowCount === 1;
}

export async function hasOverlappingMatch(db: Database, userIds: string[], slotStart: Date): Promise<boolean> {
  const { rowCount } = await db.query(
    `SELECT FROM invites
     WHERE (from_id = ANY($1) OR to_id = ANY($1)) AND status = 'accepted'
       AND slot_start > $2::timestamptz - ${MATCH_INTERVAL_SQL} AND slot_start < $2::timestamptz + ${MATCH_INTERVAL_SQL}
     LIMIT 1`,
    [userIds, slotStart],
  );
  return rowCount === 1;
}

export async function isPreferredClub(db: Database, userIds: string[], clubId: string): Promise<boolean> {
  const { rowCount } = await db.query('SELECT FROM profiles WHERE user_id = ANY($1) AND $2 = ANY(club_ids) LIMIT 1', [
    userIds,
    clubId,
  ]);
  return rowCount === 1;
}

/** Frees the pair's entry in the `invites_pending_pair` index when its invite has expired. */
export async function expireStaleInvite(db: Database, firstId: string, secondId: string, now: Date): Promise<void> {
  await db.query(
    `UPDATE invites SET status = 'expired', status_changed_at = expires_at
     WHERE ${buildIsPairSql('$1', '$2')} AND status = 'pending' AND expires_at <= $3`,
    [firstId, secondId, now],
  );
}

/** Returns the new invite's id, or null when the pair already has a pending invite. */
export async function insertInvite(db: Database, fromId: string, invite: NewInvite, now: Date): Promise<string | null> {
  const { requestId, toId, clubId, courtId, slotStart } = invite;
  const { rows } = await db.query<{ id: string }>(
    `INSERT INTO invites (request_id, from_id, to_id, club_id, court_id, slot_start, expires_at, status, created_at,
       status_changed_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, 'pending', $8, $8)
     ON CONFLICT (least(from_id, to_id), greatest(from_id, to_id)) WHERE status = 'pending' DO NOTHING
     RETURNING id`,
    [requestId, fromId, toId, clubId, courtId, slotStart, getExpiryTime(slotStart, now), now],
  );
  return rows[0]?.id ?? null;
}

export async function updateInviteStatus(
  db: Database,
  inviteId: string,
  status: InviteStatus,
  now: Date,
): Promise<void> {
  await db.query('UPDATE invites SET status = $2, status_changed_at = $3 WHERE id = $1', [inviteId, status, now]);
}

export async function countWaitingInvites(db: Database, userId: string, now: Date): Promise<number> {
  const result = await db.query<{ count: number }>(
    `SELECT count(*)::int FROM invites WHERE to_id = $1 AND slot_start > $2 AND status = 'pending' AND expires_at > $2`,
    [userId, now],
  );
  return getOnlyRow(result).count;
}
