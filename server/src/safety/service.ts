import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { DAY_MS } from '../durations.ts';
import { splitPage } from '../http/paging.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { cancelOpenInvites } from '../invites/cancellation.ts';
import { requireVisiblePartner } from '../invites/eligibility.ts';
import { hasInviteBetween } from '../invites/queries.ts';
import { getFirstName } from '../profiles/attributes.ts';
import { hasBlocked, insertBlock, insertReport, listBlockRows } from './queries.ts';
import type { BlockedPlayerPage, BlockListQuery, NewReport } from './schemas.ts';

const PAGE_SIZE = 30;
const REPORTS_PER_USER: RateLimit = { name: 'reports', maxCount: 20, windowMs: DAY_MS };

/** The blocked list shows a name, so a hidden user can be blocked or reported only by someone who knows them. */
async function requireKnownUser(db: Database, userId: string, otherId: string, now: Date): Promise<void> {
  const isKnown = (await hasInviteBetween(db, userId, otherId)) || (await hasBlocked(db, userId, otherId));
  if (!isKnown) await requireVisiblePartner(db, userId, otherId, now);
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
  const { pageRows, nextCursor } = splitPage(rows, PAGE_SIZE, ({ blockedAt, id }) => [blockedAt.toISOString(), id]);
  const players = pageRows.map(({ displayName, ...block }) => ({ ...block, firstName: getFirstName(displayName) }));
  return { players, nextCursor };
}

export async function reportUser(pool: Pool, userId: string, report: NewReport, now: Date): Promise<void> {
  await requireKnownUser(pool, userId, report.reportedId, now);
  await consumeRateLimit(pool, REPORTS_PER_USER, userId);
  await insertReport(pool, userId, report, now);
}
