import type { Database } from '../db/pool.ts';
import type { ResultInput } from './schemas.ts';
import type { Outcome, SetScore } from './sets.ts';

interface NewResult {
  inviteId: string;
  submittedBy: string;
  sets: SetScore[];
  outcome: Outcome;
}

interface NewRating extends Pick<ResultInput, 'requestId' | 'stars' | 'tags'> {
  inviteId: string;
  raterId: string;
  rateeId: string;
}

export async function insertResult(db: Database, result: NewResult, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO match_results (invite_id, submitted_by, sets, outcome, created_at) VALUES ($1, $2, $3, $4, $5)`,
    [result.inviteId, result.submittedBy, JSON.stringify(result.sets), result.outcome, now],
  );
}

export async function insertRating(db: Database, rating: NewRating, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO ratings (invite_id, request_id, rater_id, ratee_id, stars, tags, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [rating.inviteId, rating.requestId, rating.raterId, rating.rateeId, rating.stars, [...new Set(rating.tags)], now],
  );
}
