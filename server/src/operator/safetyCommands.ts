import type { Command } from 'commander';
import { createLineSchema } from '../http/schemas.ts';
import { createArgumentParser, parseId } from './arguments.ts';
import type { CommandContext } from './commandContext.ts';
import { printLine, printRecords } from './output.ts';
import { getReports, resolveReport } from './reports.ts';
import { reinstateUser, resolveUserId, suspendUser } from './users.ts';

const parseResolution = createArgumentParser(createLineSchema(1, 1000));

export function addSafetyCommands(program: Command, { pool, clock }: CommandContext): void {
  program
    .command('list-reports')
    .description('list open reports with their evidence')
    .option('--all', 'include resolved reports', false)
    .action(async ({ all }: { all: boolean }) => printRecords(await getReports(pool, all), 'No reports.'));

  program
    .command('resolve-report')
    .description('close a report')
    .argument('<report-id>', 'from list-reports', parseId)
    .argument('<resolution>', 'what was decided, in quotes', parseResolution)
    .action(async (reportId: string, resolution: string) => {
      await resolveReport(pool, reportId, resolution, clock.now());
      printLine(`Resolved report ${reportId}.`);
    });

  program
    .command('suspend-user')
    .description("end a user's sessions, invites and sign-ups, and refuse their sign-ins")
    .argument('<user>', 'id or email')
    .action(async (user: string) => {
      const userId = await resolveUserId(pool, user);
      await suspendUser(pool, userId, clock.now());
      printLine(`Suspended user ${userId}.`);
    });

  program
    .command('reinstate-user')
    .description('let a suspended user sign in again')
    .argument('<user>', 'id or email')
    .action(async (user: string) => {
      const userId = await resolveUserId(pool, user);
      await reinstateUser(pool, userId);
      printLine(`Reinstated user ${userId}.`);
    });
}
