import { databaseConfigSchema, loadConfig } from './config.ts';
import { migrateDatabase } from './db/migrations.ts';

const migrationNames = await migrateDatabase(loadConfig(databaseConfigSchema).DATABASE_URL);
console.log(migrationNames.length > 0 ? `Applied ${migrationNames.join(', ')}` : 'The database is up to date');
