import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';

// Lock order: users by id, then invites by id, then any other table. A user's row lock serializes every rule that
// spans several rows: the daily limit, the pending pair, overlapping matches, blocks, suspension and deletion.

/** NO KEY UPDATE lets other transactions keep inserting rows that reference these users. */
export async function lockUsers(db: Database, userIds: string[]): Promise<void> {
  await db.query('SELECT FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE', [userIds]);
}

/** Locks the user, and throws `unauthorized` when a suspension or deletion has committed since authentication. */
export async function lockActiveUser(db: Database, userId: string): Promise<void> {
  const { rowCount } = await db.query(
    'SELECT FROM users WHERE id = $1 AND suspended_at IS NULL AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
  if (rowCount === 0) throw new ApiError('unauthorized', `user ${userId} is suspended or deleted`);
}

/** Runs a write that must not outlive the suspension or deletion of the user who requested it. */
export function runUserTransaction<Result>(
  pool: Pool,
  userId: string,
  runQueries: (db: Database) => Promise<Result>,
): Promise<Result> {
  return runTransaction(pool, async (client) => {
    await lockActiveUser(client, userId);
    return runQueries(client);
  });
}
