import { getChatPreviews, getUnreadMessageCount } from '../chat/previewQueries.ts';
import type { Database } from '../db/pool.ts';
import { splitPage } from '../http/paging.ts';
import { evaluatePairs } from '../matching/pairs.ts';
import { DAILY_INVITE_LIMIT, getRemainingInviteCount } from './limit.ts';
import { findInviteRow, findNextMatchRow, type InviteRow, listInviteRows } from './listQueries.ts';
import { createInviteNotFoundError } from './locks.ts';
import { countWaitingInvites } from './queries.ts';
import type { Invite, InviteListQuery, InvitePage, InviteSummary } from './schemas.ts';

const PAGE_SIZE = 20;

/** Only a pending invite carries a score, so a block is indistinguishable from an ordinary cancellation. */
async function addInviteDetails(db: Database, userId: string, rows: InviteRow[], now: Date): Promise<Invite[]> {
  if (rows.length === 0) return [];
  const pairs = await evaluatePairs(
    db,
    userId,
    rows.map(({ partnerId }) => partnerId),
    now,
  );
  const previews = await getChatPreviews(
    db,
    userId,
    rows.map(({ id }) => id),
  );
  return rows.map((row) => {
    const pair = pairs.get(row.partnerId);
    return {
      ...row,
      partner: pair?.partner ?? null,
      compatibility: row.status === 'pending' && pair?.isVisible ? pair.compatibility : null,
      chatPreview: previews.get(row.id) ?? null,
    };
  });
}

export async function getInvite(db: Database, userId: string, inviteId: string, now: Date): Promise<Invite> {
  const row = await findInviteRow(db, userId, inviteId, now);
  const [invite] = await addInviteDetails(db, userId, row ? [row] : [], now);
  if (!invite) throw createInviteNotFoundError(inviteId);
  return invite;
}

export async function listInvites(
  db: Database,
  userId: string,
  query: InviteListQuery,
  now: Date,
): Promise<InvitePage> {
  const rows = await listInviteRows(db, userId, { ...query, limit: PAGE_SIZE + 1 }, now);
  const { pageRows, nextCursor } = splitPage(rows, PAGE_SIZE, ({ sortKey }) => sortKey);
  return { invites: await addInviteDetails(db, userId, pageRows, now), nextCursor };
}

export async function getInviteSummary(db: Database, userId: string, now: Date): Promise<InviteSummary> {
  const row = await findNextMatchRow(db, userId, now);
  const [nextMatch = null] = await addInviteDetails(db, userId, row ? [row] : [], now);
  return {
    nextMatch,
    waitingInviteCount: await countWaitingInvites(db, userId, now),
    unreadMessageCount: await getUnreadMessageCount(db, userId),
    remainingInviteCount: await getRemainingInviteCount(db, userId, now),
    dailyInviteLimit: DAILY_INVITE_LIMIT,
  };
}
