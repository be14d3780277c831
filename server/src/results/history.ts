import type { Database } from '../db/pool.ts';
import { splitPage } from '../http/paging.ts';
import { LEVEL_RATING_BEFORE_SQL } from './adjustmentQueries.ts';
import { buildLevelTransition, buildMatch } from './matches.ts';
import { findMatchRows, type MatchRow } from './matchQueries.ts';
import type { HistoryEntry, HistoryPage } from './schemas.ts';

const PAGE_SIZE = 20;

interface AdjustmentRow {
  id: string;
  inviteId: string | null;
  createdAt: Date;
  levelRatingBefore: number;
  levelRatingAfter: number;
}

async function findAdjustmentRows(db: Database, userId: string, cursor?: string): Promise<AdjustmentRow[]> {
  const { rows } = await db.query<AdjustmentRow>(
    `SELECT id, invite_id AS "inviteId", created_at AS "createdAt", level_rating_after AS "levelRatingAfter",
       ${LEVEL_RATING_BEFORE_SQL} AS "levelRatingBefore"
     FROM level_adjustments adjustment WHERE user_id = $1 AND ($2::bigint IS NULL OR id < $2)
     ORDER BY id DESC LIMIT $3`,
    [userId, cursor, PAGE_SIZE + 1],
  );
  return rows;
}

function buildEntry(adjustment: AdjustmentRow, matchRows: MatchRow[], now: Date): HistoryEntry {
  const { id, inviteId, createdAt, levelRatingBefore, levelRatingAfter } = adjustment;
  const matchRow = matchRows.find((row) => row.inviteId === inviteId);
  if (matchRow) return { type: 'match', id, match: buildMatch(matchRow, now) };
  const change = buildLevelTransition(levelRatingBefore, levelRatingAfter);
  return { type: 'manual', id, changedAt: createdAt, change };
}

/** Returns matches and manual level changes, the most recently recorded first. */
export async function getHistoryPage(
  db: Database,
  userId: string,
  cursor: string | undefined,
  now: Date,
): Promise<HistoryPage> {
  const rows = await findAdjustmentRows(db, userId, cursor);
  const { pageRows: adjustments, nextCursor } = splitPage(rows, PAGE_SIZE, ({ id }) => [id]);
  const inviteIds = adjustments.flatMap(({ inviteId }) => inviteId ?? []);
  const matchRows = await findMatchRows(db, userId, inviteIds);
  return { entries: adjustments.map((adjustment) => buildEntry(adjustment, matchRows, now)), nextCursor };
}
