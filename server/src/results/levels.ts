import type { Pool } from 'pg';
import type { Database } from '../db/pool.ts';
import { regenerateSuggestions } from '../matching/suggestionLists.ts';
import { getBandMidpoint, getLevel, type Level } from '../profiles/attributes.ts';
import { requireProfile } from '../profiles/queries.ts';
import { runUserTransaction } from '../profiles/userLocks.ts';
import {
  getAdjustments,
  getInitialLevelRating,
  insertManualAdjustment,
  updateAdjustedRatings,
  updateLevelRating,
} from './adjustmentQueries.ts';
import { replayAdjustments } from './levelRules.ts';

/** Recomputes the user's levelRating. The caller holds the lock on the user's row. */
export async function replayLevel(db: Database, userId: string): Promise<void> {
  const initialLevelRating = await getInitialLevelRating(db, userId);
  const adjustments = await getAdjustments(db, userId);
  const replayed = replayAdjustments(initialLevelRating, adjustments);
  const changed = replayed.filter(
    ({ levelRatingAfter }, index) => levelRatingAfter !== adjustments[index]?.levelRatingAfter,
  );
  await updateAdjustedRatings(db, changed);
  await updateLevelRating(db, userId, replayed.at(-1)?.levelRatingAfter ?? initialLevelRating);
}

/** Moves the user to the midpoint of `level`. Choosing the current level keeps the earned levelRating. */
export async function changeLevel(pool: Pool, userId: string, level: Level, now: Date): Promise<void> {
  await runUserTransaction(pool, userId, async (client) => {
    const { levelRating } = await requireProfile(client, userId);
    if (getLevel(levelRating) === level) return;
    await insertManualAdjustment(client, userId, getBandMidpoint(level), now);
    await replayLevel(client, userId);
    await regenerateSuggestions(client, userId, now);
  });
}
