import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { publishEvent } from '../realtime/events.ts';
import type { OutputRecord } from './output.ts';
import { buildUserDescriptionSql } from './users.ts';

export async function getClubRequests(db: Database, includesDecided: boolean): Promise<OutputRecord[]> {
  const { rows } = await db.query<OutputRecord>(
    `SELECT club_requests.id AS request, club_requests.created_at AS created, status,
       ${buildUserDescriptionSql('users')} AS user, club_name AS club, city, message
     FROM club_requests JOIN users ON users.id = user_id
     WHERE $1 OR status = 'new' ORDER BY club_requests.created_at, club_requests.id`,
    [includesDecided],
  );
  return rows;
}

export async function getAdmins(db: Database): Promise<OutputRecord[]> {
  const { rows } = await db.query<OutputRecord>(
    `SELECT concat_ws(' ', clubs.id, name) AS club, ${buildUserDescriptionSql('users')} AS admin
     FROM users JOIN clubs ON clubs.id = admin_club_id ORDER BY name, users.id`,
  );
  return rows;
}

/** A user is locked before their other rows, so that an approval cannot deadlock with an account deletion. */
async function lockRequester(db: Database, requestId: string): Promise<void> {
  await db.query('SELECT FROM users WHERE id = (SELECT user_id FROM club_requests WHERE id = $1) FOR NO KEY UPDATE', [
    requestId,
  ]);
}

/** Returns the requester's id. */
async function decideRequest(db: Database, requestId: string, status: 'approved' | 'rejected'): Promise<string> {
  const { rows } = await db.query<{ userId: string }>(
    `UPDATE club_requests SET status = $2 WHERE id = $1 AND status = 'new' RETURNING user_id AS "userId"`,
    [requestId, status],
  );
  if (!rows[0]) throw new Error(`no request with status new has the id ${requestId}`);
  await publishEvent(db, [rows[0].userId], { type: 'account.updated' });
  return rows[0].userId;
}

/** Returns the club's name. */
async function updatePartnerStatus(db: Database, clubId: string, isPartner: boolean): Promise<string> {
  const { rows } = await db.query<{ name: string }>('UPDATE clubs SET is_partner = $2 WHERE id = $1 RETURNING name', [
    clubId,
    isPartner,
  ]);
  if (!rows[0]) throw new Error(`no club has the id ${clubId}: look it up with find-clubs`);
  return rows[0].name;
}

/** Makes the club a partner and the requester its admin. Returns the club's name. */
export function approveClubRequest(pool: Pool, requestId: string, clubId: string): Promise<string> {
  return runTransaction(pool, async (client) => {
    await lockRequester(client, requestId);
    const userId = await decideRequest(client, requestId, 'approved');
    const clubName = await updatePartnerStatus(client, clubId, true);
    await client.query('UPDATE users SET admin_club_id = $2 WHERE id = $1', [userId, clubId]);
    return clubName;
  });
}

export async function rejectClubRequest(pool: Pool, requestId: string): Promise<void> {
  await runTransaction(pool, (client) => decideRequest(client, requestId, 'rejected'));
}

/** The club keeps its members, grants and events, for its other or its next admin. */
export function revokeAdminRole(pool: Pool, userId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    const { rowCount } = await client.query(
      'UPDATE users SET admin_club_id = NULL WHERE id = $1 AND admin_club_id IS NOT NULL',
      [userId],
    );
    if (rowCount === 0) throw new Error(`user ${userId} is not the admin of a club`);
    await publishEvent(client, [userId], { type: 'account.updated' });
  });
}

/** Ends the club's partner status, admin roles and Premium grants. Returns the club's name. */
export function endPartnership(pool: Pool, clubId: string): Promise<string> {
  return runTransaction(pool, async (client) => {
    const clubName = await updatePartnerStatus(client, clubId, false);
    const { rows } = await client.query<{ id: string }>(
      `WITH admins AS (UPDATE users SET admin_club_id = NULL WHERE admin_club_id = $1 RETURNING id),
         members AS (
           UPDATE club_memberships SET premium_granted = false WHERE club_id = $1 AND premium_granted RETURNING user_id
         )
       TABLE admins UNION TABLE members`,
      [clubId],
    );
    const userIds = rows.map(({ id }) => id);
    await publishEvent(client, userIds, { type: 'account.updated' });
    return clubName;
  });
}
