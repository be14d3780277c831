import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { lockUsers } from '../invites/locks.ts';
import { regenerateSuggestions } from '../matching/suggestionLists.ts';
import { getBandMidpoint, getLevel, type Level } from '../profiles/attributes.ts';
import { requireProfile } from '../profiles/queries.ts';
import {
  getAdjustments,
  insertManualAdjustment,
  getInitialLevelRating,
  updateLevelRatings,
} from './adjustmentQueries.ts';
import { replayAdjustments } from './levelRules.ts';

/** Recomputes the user's levelRating. The caller holds the lock on the user's row. */
export async function replayLevel(db: Database, userId: string): Promise<void> {
  const initialLevelRating = await getInitialLevelRating(db, userId);
  const adjustments = await getAdjustments(db, userId);
  const adjustmentIds = adjustments.map(({ id }) => id);
  await updateLevelRatings(db, userId, adjustmentIds, replayAdjustments(initialLevelRating, adjustments));
}

/** Moves the user to the midpoint of `level`. Choosing the current level keeps the earned levelRating. */
export async function changeLevel(pool: Pool, userId: string, level: Level, now: Date): Promise<void> {
  await runTransaction(pool, async (client) => {
    await lockUsers(client, [userId]);
    const { levelRating } = await requireProfile(client, userId);
    if (getLevel(levelRating) === level) return;
    await insertManualAdjustment(client, userId, getBandMidpoint(level), now);
    await replayLevel(client, userId);
    await regenerateSuggestions(client, userId, now);
  });
}
