import type { Command } from 'commander';
import type { CommandContext } from '../operator/commandContext.ts';
import { runDailySuggestions } from './dailyRun.ts';

export function addMatchingCommands(program: Command, { pool, clock }: CommandContext): void {
  program
    .command('run-suggestions')
    .description("regenerate every user's suggestions now")
    .action(async () => {
      const listCount = await runDailySuggestions(pool, clock.now(), { isForced: true });
      console.log(`Generated ${listCount} suggestion lists.`);
    });
}
