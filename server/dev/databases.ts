import pg from 'pg';
import { migrateDatabase } from '../src/db/migrations.ts';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/dupla';

/** Returns the URL of the database `name` on the server of DEV_DATABASE_URL. */
function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdminQuery(text: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    console.error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start it, or set DATABASE_URL to postgres://user:password@host:port/dupla.',
    );
    process.exit(1);
  }
  try {
    return await client.query(text, values);
  } finally {
    await client.end();
  }
}

/** Creates the database `name` as a copy of `templateName`, and returns its URL. */
export async function cloneDatabase(name: string, templateName: string): Promise<string> {
  await runAdminQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
  return getDatabaseUrl(name);
}

/** Creates the database `name` if it is missing, migrates it, and returns its URL. */
export async function prepareDatabase(name: string): Promise<string> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await cloneDatabase(name, 'template0');
  await migrateDatabase(getDatabaseUrl(name));
  return getDatabaseUrl(name);
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
}
