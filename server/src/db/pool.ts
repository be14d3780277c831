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
    client.release();
    return result;
  } catch (error) {
    // A ROLLBACK fails when the connection is lost. The pool then discards the client, and `error` remains the cause.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Serializes the transactions that lock `key`, where no row exists to lock. */
export async function lockKey(db: Database, key: string): Promise<void> {
  await db.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}

/** Returns the row of a query that always yields one, such as INSERT … RETURNING or an aggregate. */
export function getOnlyRow<Row extends QueryResultRow>({ rows }: QueryResult<Row>): Row {
  const [row] = rows;
  if (!row) throw new Error('expected the query to return 1 row, got 0');
  return row;
}
