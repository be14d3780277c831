import type { Pool } from 'pg';
import { revokeAllSessions } from '../auth/sessions.ts';
import { type Database, runTransaction } from '../db/pool.ts';
import { deleteUpcomingSignups } from '../events/signupQueries.ts';
import { idSchema } from '../http/schemas.ts';
import { cancelOpenInvites } from '../invites/cancellation.ts';

/** SQL for "<id> <name> <email>" of the `users` row with this alias. */
export function buildUserDescriptionSql(alias: string): string {
  return `concat_ws(' ', ${alias}.id, ${alias}.display_name, '<' || ${alias}.email || '>',
    CASE WHEN ${alias}.deleted_at IS NOT NULL THEN '(deleted)' WHEN ${alias}.suspended_at IS NOT NULL THEN '(suspended)' END)`;
}

export async function resolveUserId(db: Database, idOrEmail: string): Promise<string> {
  const key = idOrEmail.trim().toLowerCase();
  const { rows } = await db.query<{ id: string }>(
    'SELECT id FROM users WHERE (id = $1 OR email = $2) AND deleted_at IS NULL',
    [idSchema.safeParse(key).data, key],
  );
  if (!rows[0]) throw new Error(`no user has the id or email ${key}`);
  return rows[0].id;
}

/** Signs the user out everywhere, hides them from matching, and frees their matches and event sign-ups. */
export function suspendUser(pool: Pool, userId: string, now: Date): Promise<void> {
  return runTransaction(pool, async (client) => {
    await cancelOpenInvites(client, { userId }, now);
    const { rowCount } = await client.query(
      'UPDATE users SET suspended_at = $2 WHERE id = $1 AND suspended_at IS NULL',
      [userId, now],
    );
    if (rowCount === 0) throw new Error(`user ${userId} is already suspended`);
    await deleteUpcomingSignups(client, userId, now);
    await revokeAllSessions(client, userId);
  });
}

export async function reinstateUser(db: Database, userId: string): Promise<void> {
  const { rowCount } = await db.query(
    'UPDATE users SET suspended_at = NULL WHERE id = $1 AND suspended_at IS NOT NULL',
    [userId],
  );
  if (rowCount === 0) throw new Error(`user ${userId} is not suspended`);
}
