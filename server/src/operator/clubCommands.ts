import type { Command } from 'commander';
import type { Club } from '../clubs/schemas.ts';
import { searchClubs } from '../clubs/search.ts';
import { parseId } from './arguments.ts';
import type { CommandContext } from './commandContext.ts';
import { type OutputRecord, printLine, printRecords } from './output.ts';
import {
  approveClubRequest,
  endPartnership,
  getAdmins,
  getClubRequests,
  rejectClubRequest,
  revokeAdminRole,
} from './partnerships.ts';
import { resolveUserId } from './users.ts';

function describeClub(club: Club): OutputRecord {
  return {
    club: club.id,
    name: club.name,
    city: `${club.city}, ${club.countryCode}`,
    position: `${club.lat}, ${club.lon} (${club.timeZone})`,
    courts: club.courtCount,
    partner: club.isPartner,
  };
}

function addRequestCommands(program: Command, { pool }: CommandContext): void {
  program
    .command('list-requests')
    .description('list new partnership requests')
    .option('--all', 'include approved and rejected requests', false)
    .action(async ({ all }: { all: boolean }) => printRecords(await getClubRequests(pool, all), 'No requests.'));

  program
    .command('approve-request')
    .description('make a club a partner and the requester its admin')
    .argument('<request-id>', 'from list-requests', parseId)
    .argument('<club-id>', 'from find-clubs', parseId)
    .action(async (requestId: string, clubId: string) => {
      const clubName = await approveClubRequest(pool, requestId, clubId);
      printLine(`Approved request ${requestId}. The requester is now an admin of ${clubName}.`);
    });

  program
    .command('reject-request')
    .description('reject a partnership request')
    .argument('<request-id>', 'from list-requests', parseId)
    .action(async (requestId: string) => {
      await rejectClubRequest(pool, requestId);
      printLine(`Rejected request ${requestId}.`);
    });
}

function addPartnerCommands(program: Command, { pool }: CommandContext): void {
  program
    .command('find-clubs')
    .description("find a club's id by its name or city")
    .argument('<words...>')
    .action(async (words: string[]) => {
      const clubs = await searchClubs(pool, words.join(' '), {});
      printRecords(clubs.map(describeClub), 'No clubs.');
    });

  program
    .command('list-admins')
    .description('list the admins of all clubs')
    .action(async () => printRecords(await getAdmins(pool), 'No admins.'));

  program
    .command('revoke-admin')
    .description("remove a user's admin role; the club keeps its grants")
    .argument('<user>', 'id or email')
    .action(async (user: string) => {
      const userId = await resolveUserId(pool, user);
      await revokeAdminRole(pool, userId);
      printLine(`Revoked the admin role of user ${userId}.`);
    });

  program
    .command('end-partnership')
    .description("end a club's partner status, admin roles and Premium grants")
    .argument('<club-id>', 'from find-clubs', parseId)
    .action(async (clubId: string) => printLine(`Ended the partnership with ${await endPartnership(pool, clubId)}.`));
}

export function addClubCommands(program: Command, context: CommandContext): void {
  addRequestCommands(program, context);
  addPartnerCommands(program, context);
}
