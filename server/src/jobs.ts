import { Logger as JobLogger, run, type Runner, type TaskList } from 'graphile-worker';
import type { Logger } from 'pino';
import { createAuthTasks } from './auth/tasks.ts';
import type { Dependencies } from './dependencies.ts';
import { createMatchingTasks } from './matching/tasks.ts';
import { createNotificationTasks } from './notifications/tasks.ts';

// Every UTC offset is a multiple of 15 minutes, so one of these runs starts at 05:00 in each time zone.
const CRONTAB = `
*/15 * * * * run_daily_suggestions ?max=1
7 * * * * delete_expired_credentials ?max=1
`;
const JOB_CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' } as const;

export function createTaskList(dependencies: Dependencies): TaskList {
  return {
    ...createAuthTasks(dependencies),
    ...createMatchingTasks(dependencies),
    ...createNotificationTasks(dependencies),
  };
}

export function createJobLogger(logger: Logger): JobLogger {
  return new JobLogger(
    (scope) =>
      (level, message): void =>
        logger[LOG_LEVELS[level]](scope, message),
  );
}

export async function startJobRunner(dependencies: Dependencies): Promise<Runner> {
  const runner = await run({
    pgPool: dependencies.pool,
    taskList: createTaskList(dependencies),
    crontab: CRONTAB,
    concurrency: JOB_CONCURRENCY,
    logger: createJobLogger(dependencies.logger),
    noHandleSignals: true,
  });
  // Catches up after downtime without waiting for the schedule.
  await runner.addJob('run_daily_suggestions', {}, { maxAttempts: 1 });
  return runner;
}
