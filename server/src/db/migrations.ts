import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the job queue's migrations and ours. Returns the names of ours that were applied. */
export async function migrateDatabase(databaseUrl: string): Promise<string[]> {
  await migrateJobQueue({ connectionString: databaseUrl });
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    migrationsTable: 'schema_migrations',
    direction: 'up',
    singleTransaction: true,
    log: () => {},
  });
  return migrations.map(({ name }) => name);
}
