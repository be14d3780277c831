import { type Database, getOnlyRow } from '../db/pool.ts';
import type { Adjustment } from './levelRules.ts';
import type { SidePlayed } from './schemas.ts';

export interface MatchTerms {
  inviteId: string;
  outcomeTerm: number;
  starsTerm: number;
  /** Null keeps the stored side. */
  sidePlayed: SidePlayed | null;
}

/** The levelRating before the `level_adjustments` row with the alias `adjustment`. */
export const LEVEL_RATING_BEFORE_SQL = `coalesce(
  (SELECT level_rating_after FROM level_adjustments previous
   WHERE previous.user_id = adjustment.user_id AND previous.id < adjustment.id ORDER BY previous.id DESC LIMIT 1),
  (SELECT initial_level_rating FROM profiles WHERE profiles.user_id = adjustment.user_id)
)`;

export async function getInitialLevelRating(db: Database, userId: string): Promise<number> {
  const result = await db.query<{ levelRating: number }>(
    'SELECT initial_level_rating AS "levelRating" FROM profiles WHERE user_id = $1',
    [userId],
  );
  return getOnlyRow(result).levelRating;
}

/** A new row holds a placeholder `level_rating_after` until the replay that follows in the same transaction. */
export async function upsertMatchAdjustment(db: Database, userId: string, terms: MatchTerms, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO level_adjustments (user_id, invite_id, outcome_term, stars_term, side_played, level_rating_after,
       created_at)
     VALUES ($1, $2, $3, $4, $5, 0, $6)
     ON CONFLICT (user_id, invite_id) DO UPDATE
     SET stars_term = $4, side_played = coalesce($5, level_adjustments.side_played)`,
    [userId, terms.inviteId, terms.outcomeTerm, terms.starsTerm, terms.sidePlayed, now],
  );
}

export async function insertManualAdjustment(
  db: Database,
  userId: string,
  levelRating: number,
  now: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO level_adjustments (user_id, outcome_term, stars_term, level_rating_after, created_at)
     VALUES ($1, 0, 0, $2, $3)`,
    [userId, levelRating, now],
  );
}

export async function getAdjustments(db: Database, userId: string): Promise<Adjustment[]> {
  const { rows } = await db.query<Adjustment>(
    `SELECT id, invite_id AS "inviteId", outcome_term AS "outcomeTerm", stars_term AS "starsTerm",
       level_rating_after AS "levelRatingAfter"
     FROM level_adjustments WHERE user_id = $1 ORDER BY id`,
    [userId],
  );
  return rows;
}

export async function updateAdjustedRatings(db: Database, adjustments: Adjustment[]): Promise<void> {
  await db.query(
    `UPDATE level_adjustments SET level_rating_after = ($2::int[])[array_position($1::bigint[], id)] WHERE id = ANY($1)`,
    [adjustments.map(({ id }) => id), adjustments.map(({ levelRatingAfter }) => levelRatingAfter)],
  );
}

export async function updateLevelRating(db: Database, userId: string, levelRating: number): Promise<void> {
  await db.query('UPDATE profiles SET level_rating = $2 WHERE user_id = $1', [userId, levelRating]);
}
