import { randomBytes } from 'node:crypto';
import type { Pool } from 'pg';
import { pino } from 'pino';
import { inject } from 'vitest';
import { cloneDatabase, dropDatabase } from '../../dev/databases.ts';
import { createPool } from '../../src/db/pool.ts';

export async function createTestDatabase() {
  const templateName = inject('templateDatabaseName');
  const name = `${templateName}_${randomBytes(4).toString('hex')}`;
  const url = await cloneDatabase(name, templateName);
  const pool = createPool(url, pino({ level: 'silent' }));
  return {
    url,
    pool,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}

/** Lists the application's tables and the job queue, each after the tables that refer to it. */
export async function getTableNames(pool: Pool) {
  const { rows } = await pool.query<{ name: string }>(
    `SELECT oid::regclass::text AS name FROM pg_class
     WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> 'schema_migrations'
     ORDER BY oid DESC`,
  );
  return [...rows.map(({ name }) => name), 'graphile_worker._private_jobs'];
}

export async function deleteAllRows(pool: Pool) {
  const tableNames = await getTableNames(pool);
  await pool.query(tableNames.map((name) => `DELETE FROM ${name}`).join(';'));
}

export async function countRows(server: { pool: Pool }, table: string) {
  return (await server.pool.query(`SELECT count(*)::int FROM ${table}`)).rows[0].count;
}
