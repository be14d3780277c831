import { pino } from 'pino';
import { databaseConfigSchema, loadConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { systemClock } from './dependencies.ts';
import { createProgram, runProgram } from './operator/program.ts';

const logger = pino(process.stderr);
// pg connects on the first query, so --help works without DATABASE_URL.
const pool = createPool(process.env.DATABASE_URL ?? '', logger);
const program = createProgram({ pool, clock: systemClock, logger });
program.hook('preAction', () => void loadConfig(databaseConfigSchema));

process.exitCode = await runProgram(program, process.argv.slice(2));
await pool.end();
