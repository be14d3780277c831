import { createHash, randomBytes } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { createBatchedQuery } from '../db/batchedQuery.ts';
import type { Database } from '../db/pool.ts';
import { DAY_MS, HOUR_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { publishEvent } from '../realtime/events.ts';

export interface Session {
  sessionId: string;
  userId: string;
}

export const SESSION_IDLE_TIMEOUT_MS = 30 * DAY_MS;
// Activity is written at most this often, so that most requests only read.
const ACTIVITY_WRITE_INTERVAL_MS = HOUR_MS;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

/** Returns the bearer token of a new session. Only its hash is stored. */
export async function createSession(db: Database, userId: string, now: Date): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  const { rowCount } = await db.query(
    `WITH active_user AS (
       UPDATE users SET last_active_at = $3 WHERE id = $1 AND suspended_at IS NULL RETURNING id
     )
     INSERT INTO sessions (user_id, token_hash, last_used_at) SELECT id, $2, $3 FROM active_user`,
    [userId, hashToken(token), now],
  );
  if (rowCount === 0) throw new ApiError('account_suspended', 'the account is suspended');
  return token;
}

async function recordActivity(db: Database, { sessionId, userId }: Session, now: Date): Promise<void> {
  await db.query('UPDATE sessions SET last_used_at = $2 WHERE id = $1', [sessionId, now]);
  await db.query('UPDATE users SET last_active_at = $2 WHERE id = $1', [userId, now]);
}

const findSession = createBatchedQuery<{ hash: string }, Session & { lastUsedAt: string }>({
  name: 'find_session',
  keyColumns: 'hash text',
  text: `SELECT sessions.id AS "sessionId", user_id AS "userId", last_used_at AS "lastUsedAt"
         FROM sessions JOIN users ON users.id = user_id
         WHERE token_hash = decode(key.hash, 'hex') AND suspended_at IS NULL AND deleted_at IS NULL
           AND last_used_at > $1::timestamptz - interval '${SESSION_IDLE_TIMEOUT_MS / HOUR_MS} hours'`,
});

/** Reads the bearer header of an HTTP request or a WebSocket handshake, or throws `unauthorized`. */
export async function authenticateRequest(db: Database, request: IncomingMessage, now: Date): Promise<Session> {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw new ApiError('unauthorized', 'the Authorization header has no bearer token');

  const row = await findSession(db, { hash: hashToken(token).toString('hex') }, now);
  if (!row) throw new ApiError('unauthorized', 'the session token is unknown, expired or revoked');

  const { lastUsedAt, ...session } = row;
  if (now.getTime() - Date.parse(lastUsedAt) >= ACTIVITY_WRITE_INTERVAL_MS) await recordActivity(db, session, now);
  return session;
}

/** Ends one session, closes its sockets, and stops pushing to the signed-out phone. */
export async function revokeSession(db: Database, { sessionId, userId }: Session): Promise<void> {
  await db.query('UPDATE users SET push_token = NULL WHERE id = $1', [userId]);
  await db.query('DELETE FROM sessions WHERE id = $1', [sessionId]);
  await publishEvent(db, [userId], { type: 'session.revoked', sessionId });
}

export async function revokeAllSessions(db: Database, userId: string): Promise<void> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM sessions WHERE user_id = $1', [userId]);
  for (const { id } of rows) await revokeSession(db, { sessionId: id, userId });
}
