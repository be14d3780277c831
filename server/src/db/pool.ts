import pg, { type Pool, type PoolClient, type QueryResult, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';

/** The pool, or the client of an open transaction. */
export type Database = Pick<Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5_000;

export function createPool(databaseUrl: string, logger: Logger): Pool {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // An 'error' event without a listener ends the process. The pool discards the broken client by itself.
  const logConnectionError = (error: Error): void => logger.warn(`database connection lost: ${error.message}`);
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

export async function runTransaction<Result>(
  pool: Pool,
  runQueries: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await runQueries(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}

/** Returns the row of a query that always yields one, such as INSERT … RETURNING or an aggregate. */
export function getOnlyRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) throw new Error('expected the query to return 1 row, got 0');
  return row;
}
