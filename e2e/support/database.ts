import { Client, escapeIdentifier } from 'pg';

const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dupla';

export function getDatabaseUrl(databaseName: string) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

export async function runSql<Row extends object = Record<string, unknown>>(
  databaseUrl: string,
  text: string,
  values?: unknown[],
) {
  const client = new Client(databaseUrl);
  await client.connect().catch((cause) => {
    const address = `${client.host}:${client.port}`;
    throw new Error(`Cannot connect to PostgreSQL at ${address}. Start it, or set DATABASE_URL.`, { cause });
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseName: string) {
  await runSql(getDatabaseUrl('postgres'), `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`);
}

/** Copies every table, and returns a function that puts the copied rows back without closing the API's connections. */
export async function createSnapshot(databaseUrl: string) {
  const tables = await runSql<{ name: string; columns: string }>(
    databaseUrl,
    `SELECT quote_ident(table_name) AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM information_schema.columns JOIN information_schema.tables USING (table_schema, table_name)
     WHERE table_schema = 'public' AND table_type = 'BASE TABLE' AND is_generated = 'NEVER'
     GROUP BY table_name`,
  );
  const copies = tables.map(({ name }) => `CREATE TABLE snapshot.${name} AS TABLE ${name};`);
  await runSql(databaseUrl, `CREATE SCHEMA snapshot; ${copies.join(' ')}`);

  // Foreign keys are checked at the end of a statement, so one statement can fill the tables in any order.
  const inserts = tables.map(
    ({ name, columns }, index) =>
      `insert_${index} AS (INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE SELECT ${columns} FROM snapshot.${name})`,
  );
  const restoreSql = `TRUNCATE ${tables.map(({ name }) => name).join(', ')}; WITH ${inserts.join(', ')} SELECT`;
  return () => runSql(databaseUrl, restoreSql);
}
