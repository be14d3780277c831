import type { Database } from '../db/pool.ts';
import { getLevel } from '../profiles/attributes.ts';
import { requireProfile } from '../profiles/queries.ts';
import type { Analytics, LevelPoint, SidePlayed, WinRecord } from './schemas.ts';
import type { Outcome } from './sets.ts';

const MAX_POINT_COUNT = 80;

/** `outcome` is null for onboarding and for a manual level change. */
interface LevelStep extends LevelPoint {
  outcome: Outcome | null;
  sidePlayed: SidePlayed | null;
}

async function getLevelSteps(db: Database, userId: string): Promise<LevelStep[]> {
  const { rows } = await db.query<LevelStep>(
    `SELECT 0 AS id, created_at AS time, initial_level_rating AS "levelRating", NULL AS outcome, NULL AS "sidePlayed"
     FROM profiles WHERE user_id = $1
     UNION ALL
     SELECT adjustment.id, adjustment.created_at, level_rating_after, outcome, side_played
     FROM level_adjustments adjustment LEFT JOIN match_results USING (invite_id) WHERE user_id = $1
     ORDER BY id`,
    [userId],
  );
  return rows;
}

/** Returns at most MAX_POINT_COUNT evenly spaced points, always with the first and the last. */
function samplePoints(points: LevelPoint[]): LevelPoint[] {
  const stride = Math.max((points.length - 1) / (MAX_POINT_COUNT - 1), 1);
  const sampledIndexes = new Set(Array.from({ length: MAX_POINT_COUNT }, (_value, step) => Math.round(step * stride)));
  return points.filter((_point, index) => sampledIndexes.has(index));
}

function countWins(matches: LevelStep[]): WinRecord {
  return { matchCount: matches.length, winCount: matches.filter(({ outcome }) => outcome === 'win').length };
}

export async function getAnalytics(db: Database, userId: string): Promise<Analytics> {
  const { levelRating } = await requireProfile(db, userId);
  const steps = await getLevelSteps(db, userId);
  const matches = steps.filter(({ outcome }) => outcome !== null);
  return {
    levelRating,
    level: getLevel(levelRating),
    points: samplePoints(steps),
    overall: countWins(matches),
    left: countWins(matches.filter(({ sidePlayed }) => sidePlayed === 'left')),
    right: countWins(matches.filter(({ sidePlayed }) => sidePlayed === 'right')),
  };
}
