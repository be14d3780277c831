import type { TaskList } from 'graphile-worker';
import type { Dependencies } from '../dependencies.ts';
import { runDailySuggestions } from './dailyRun.ts';

export function createMatchingTasks({ pool, clock, logger }: Dependencies): TaskList {
  return {
    async run_daily_suggestions(): Promise<void> {
      const listCount = await runDailySuggestions(pool, clock.now());
      logger.info({ listCount }, 'daily run finished');
    },
  };
}
