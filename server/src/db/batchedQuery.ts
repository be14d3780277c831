import DataLoader from 'dataloader';
import type { Database } from './pool.ts';

/** Small enough that concurrent requests spread over several connections. */
const MAX_BATCH_SIZE = 8;

interface BatchedQuery {
  /** The name of the prepared statement. */
  name: string;
  /** The fields of a key, as SQL column definitions. */
  keyColumns: string;
  /** Selects at most one row for one key, which it reads as `key`. $1 is the current instant. */
  text: string;
}

type FindRow<Key, Row> = (db: Database, key: Key, now: Date) => Promise<Row | null>;

/**
 * Returns a lookup for a hot path: the calls made in one turn of the event loop share one round trip,
 * and the `now` of the last. Nothing is cached. A row travels as JSON, so its instants are strings.
 * An SQL error fails the whole batch, so validate keys first and keep `text` free of casts that can fail.
 */
export function createBatchedQuery<Key, Row>({ name, keyColumns, text }: BatchedQuery): FindRow<Key, Row> {
  // LIMIT corrects the planner's guess of 100 keys, whose cost could trigger JIT compilation on every call.
  const batchText = `
    SELECT (SELECT row_to_json(result) FROM (${text}) result) AS row
    FROM ROWS FROM (json_to_recordset($2) AS (${keyColumns})) WITH ORDINALITY AS key
    ORDER BY ordinality LIMIT ${MAX_BATCH_SIZE}`;
  const loaders = new WeakMap<Database, DataLoader<{ key: Key; now: Date }, Row | null>>();

  async function findRows(db: Database, calls: readonly { key: Key; now: Date }[]): Promise<(Row | null)[]> {
    const values = [calls.at(-1)?.now, JSON.stringify(calls.map(({ key }) => key))];
    const { rows } = await db.query<{ row: Row | null }>({ name, text: batchText, values });
    return rows.map(({ row }) => row);
  }

  return (db, key, now) => {
    const options = { cache: false, maxBatchSize: MAX_BATCH_SIZE, batchScheduleFn: setImmediate };
    const loader = loaders.get(db) ?? new DataLoader((calls) => findRows(db, calls), options);
    loaders.set(db, loader);
    return loader.load({ key, now });
  };
}
