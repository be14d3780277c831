import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { evaluatePairs, type PairEvaluation } from '../matching/pairs.ts';
import { requireProfile } from '../profiles/queries.ts';
import { hasPastMatch } from './queries.ts';

/** Answers alike for an unknown, deleted, suspended, paused, blocking and women-only partner. */
export async function requireVisiblePartner(
  db: Database,
  userId: string,
  partnerId: string,
  now: Date,
): Promise<PairEvaluation> {
  const pair = (await evaluatePairs(db, userId, [partnerId], now)).get(partnerId);
  if (!pair?.isVisible) throw new ApiError('partner_unavailable', `user ${partnerId} is not available for a match`);
  return pair;
}

/** Throws unless `fromId` may invite `toId`: an eligible candidate, or a past partner who is still visible. */
export async function validateRecipient(db: Database, fromId: string, toId: string, now: Date): Promise<void> {
  const { pausedUntil } = await requireProfile(db, fromId);
  if (pausedUntil !== null && pausedUntil > now) {
    throw new ApiError('matching_paused', 'the sender has paused matching: call DELETE /me/pause first');
  }
  const { exclusionCode } = await requireVisiblePartner(db, fromId, toId, now);
  if (exclusionCode !== null && !(await hasPastMatch(db, fromId, toId, now))) {
    throw new ApiError('partner_not_eligible', `user ${toId} is excluded with the code ${exclusionCode}`);
  }
}
