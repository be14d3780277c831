import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { cancelOpenInvites } from '../invites/cancellation.ts';
import { requireVisiblePartner } from '../invites/eligibility.ts';
import { getFirstName } from '../profiles/attributes.ts';
import { hasPriorContact, insertBlock, insertReport, listBlockRows } from './queries.ts';
import type { BlockedPlayerPage, BlockListQuery, NewReport } from './schemas.ts';

const PAGE_SIZE = 30;
const REPORT_RATE_LIMIT: RateLimit = { name: 'reports', maxCount: 20, windowSeconds: 24 * 60 * 60 };

/** The blocked list shows a name, so a hidden user can be blocked or reported only by someone who knows them. */
async function requireKnownUser(db: Database, userId: string, otherId: string, now: Date): Promise<void> {
  if (!(await hasPriorContact(db, userId, otherId))) await requireVisiblePartner(db, userId, otherId, now);
}

export async function blockUser(pool: Pool, userId: string, blockedId: string, now: Date): Promise<void> {
  await requireKnownUser(pool, userId, blockedId, now);
  await runTransaction(pool, async (client) => {
    await cancelOpenInvites(client, { userId, partnerId: blockedId }, now);
    await insertBlock(client, userId, blockedId, now);
  });
}

export async function listBlockedPlayers(
  db: Database,
  userId: string,
  query: BlockListQuery,
): Promise<BlockedPlayerPage> {
  const rows = await listBlockRows(db, userId, { ...query, limit: PAGE_SIZE + 1 });
  const lastRow = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined;
  return {
    players: rows.slice(0, PAGE_SIZE).map(({ id, displayName, blockedAt }) => ({
      id,
      firstName: getFirstName(displayName),
      blockedAt,
    })),
    nextCursor: lastRow ? `${lastRow.blockedAt.toISOString()}_${lastRow.id}` : null,
  };
}

export async function reportUser(pool: Pool, userId: string, report: NewReport, now: Date): Promise<void> {
  await requireKnownUser(pool, userId, report.reportedId, now);
  await consumeRateLimit(pool, REPORT_RATE_LIMIT, userId);
  await insertReport(pool, userId, report, now);
}
