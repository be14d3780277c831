import { expect } from 'vitest';
import type { TestServer } from './testServer.ts';

/** Runs `sql` in a transaction that stays open, so that others wait for its locks until `release` is called. */
export async function holdLocks(server: TestServer, sql: string, parameters: unknown[] = []) {
  const client = await server.pool.connect();
  await client.query('BEGIN');
  await client.query(sql, parameters);

  async function countBlockedConnections() {
    const { rowCount } = await server.pool.query(
      "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
    );
    return rowCount;
  }

  return {
    waitForBlockedConnections: (count = 1) =>
      expect.poll(countBlockedConnections, { timeout: 50_000 }).toBeGreaterThanOrEqual(count),
    async release() {
      await client.query('ROLLBACK');
      client.release();
    },
  };
}
