import type { PoolClient } from 'pg';
import { lockKey } from '../db/pool.ts';

/** Takes `token` from any account that used the phone earlier. `client` must be in a transaction. */
export async function assignPushToken(client: PoolClient, userId: string, token: string): Promise<void> {
  await lockKey(client, `push_token:${token}`);
  await client.query('UPDATE users SET push_token = NULL WHERE push_token = $2 AND id <> $1', [userId, token]);
  await client.query('UPDATE users SET push_token = $2 WHERE id = $1 AND deleted_at IS NULL', [userId, token]);
}
