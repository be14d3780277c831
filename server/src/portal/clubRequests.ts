import type { Pool } from 'pg';
import type { Database } from '../db/pool.ts';
import { DAY_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { getUser, requireProfile } from '../profiles/queries.ts';
import { runUserTransaction } from '../profiles/userLocks.ts';
import type { ClubRequest, ClubRequestInput } from './schemas.ts';

const REQUESTS_PER_USER: RateLimit = { name: 'club_requests_per_user', maxCount: 10, windowMs: DAY_MS };
const REQUEST_COLUMNS = 'id, club_name AS "clubName", city, message, status, created_at AS "createdAt"';

export async function findLatestClubRequest(db: Database, userId: string): Promise<ClubRequest | null> {
  const { rows } = await db.query<ClubRequest>(
    `SELECT ${REQUEST_COLUMNS} FROM club_requests WHERE user_id = $1
     ORDER BY status = 'new' DESC, created_at DESC LIMIT 1`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function insertClubRequest(
  db: Database,
  userId: string,
  { clubName, city, message }: ClubRequestInput,
  now: Date,
): Promise<ClubRequest> {
  const { rows } = await db.query<ClubRequest>(
    `INSERT INTO club_requests (user_id, club_name, city, message, status, created_at)
     VALUES ($1, $2, $3, $4, 'new', $5) ON CONFLICT DO NOTHING RETURNING ${REQUEST_COLUMNS}`,
    [userId, clubName, city, message, now],
  );
  if (!rows[0]) throw new ApiError('club_request_pending', 'the user already has a request with status new');
  return rows[0];
}

export async function submitClubRequest(
  pool: Pool,
  userId: string,
  input: ClubRequestInput,
  now: Date,
): Promise<ClubRequest> {
  await requireProfile(pool, userId);
  const { adminClubId } = await getUser(pool, userId);
  if (adminClubId) throw new ApiError('already_club_admin', `the user already administers club ${adminClubId}`);
  await consumeRateLimit(pool, REQUESTS_PER_USER, userId);
  return runUserTransaction(pool, userId, (client) => insertClubRequest(client, userId, input, now));
}
