import { Command } from 'commander';
import { pino } from 'pino';
import { databaseConfigSchema, loadConfig } from './config.ts';
import { createPool } from './db/pool.ts';
import { systemClock } from './dependencies.ts';
import { addMatchingCommands } from './matching/commands.ts';
import { addOperatorCommands } from './operator/commands.ts';
import type { CommandContext } from './operator/commandContext.ts';

const logger = pino(process.stderr);
// pg connects on the first query, so --help works without DATABASE_URL.
const context: CommandContext = {
  pool: createPool(process.env.DATABASE_URL ?? '', logger),
  clock: systemClock,
  logger,
};

const program = new Command('npm run operator --')
  .description('Operate Dupla on the database at DATABASE_URL')
  .showHelpAfterError()
  .hook('preAction', () => void loadConfig(databaseConfigSchema));
addMatchingCommands(program, context);
addOperatorCommands(program, context);

try {
  await program.parseAsync();
} catch (error) {
  console.error(`error: ${(error as Error).message}`);
  process.exitCode = 1;
} finally {
  await context.pool.end();
}
