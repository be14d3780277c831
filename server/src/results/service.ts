import type { Database } from '../db/pool.ts';
import { ApiError, createInvalidFieldError } from '../http/errors.ts';
import { lockInvite } from '../invites/locks.ts';
import { updateInviteStatus } from '../invites/queries.ts';
import { publishEvent } from '../realtime/events.ts';
import { type MatchTerms, upsertMatchAdjustment } from './adjustmentQueries.ts';
import { calculateProvisionalStarsTerm, calculateStarsTerm, OUTCOME_TERMS } from './levelRules.ts';
import { replayLevel } from './levels.ts';
import { getMatchState, requireMatchRow } from './matches.ts';
import type { MatchRow } from './matchQueries.ts';
import { insertRating, insertResult } from './queries.ts';
import { getRatingDeadline } from './ratingRules.ts';
import type { ResultInput } from './schemas.ts';
import { getOutcome, type Outcome } from './sets.ts';

interface Submission extends ResultInput {
  inviteId: string;
  raterId: string;
}

function requireOpenMatch(match: MatchRow, now: Date): void {
  switch (getMatchState(match, now)) {
    case 'not_confirmed':
      throw new ApiError('match_not_confirmed', `invite ${match.inviteId} is neither accepted nor completed`);
    case 'rated':
      throw new ApiError('already_rated', `the user has already rated invite ${match.inviteId}`);
    case 'too_early':
      throw new ApiError('result_too_early', `results open at slotStart, ${match.slotStart.toISOString()}`);
    case 'too_late':
      throw new ApiError('result_too_late', `results closed at ${getRatingDeadline(match.slotStart).toISOString()}`);
    case 'open':
      return;
  }
}

async function saveFirstResult(db: Database, { inviteId, raterId, sets }: Submission, now: Date): Promise<Outcome> {
  if (!sets) throw createInvalidFieldError('sets', 'required, because the match has no result yet');
  const outcome = getOutcome(sets);
  await insertResult(db, { inviteId, submittedBy: raterId, sets, outcome }, now);
  await updateInviteStatus(db, inviteId, 'completed', now);
  return outcome;
}

async function adjustLevel(db: Database, userId: string, terms: MatchTerms, now: Date): Promise<void> {
  await upsertMatchAdjustment(db, userId, terms, now);
  await replayLevel(db, userId);
}

/** Writes the one adjustment that each user has for the match. A deleted partner has no level. */
async function adjustLevels(
  db: Database,
  { partnerId, isPartnerDeleted, receivedStars }: MatchRow,
  { inviteId, raterId, stars, sidePlayed }: Submission,
  outcome: Outcome,
  now: Date,
): Promise<void> {
  const sharedTerms = { inviteId, outcomeTerm: OUTCOME_TERMS[outcome] };
  const starsTerm = receivedStars === null ? calculateProvisionalStarsTerm(stars) : calculateStarsTerm(receivedStars);
  await adjustLevel(db, raterId, { ...sharedTerms, starsTerm, sidePlayed }, now);
  if (isPartnerDeleted) return;
  await adjustLevel(db, partnerId, { ...sharedTerms, starsTerm: calculateStarsTerm(stars), sidePlayed: null }, now);
}

/** Saves a rating, with the result when it is the first. `db` is a transaction. A replayed requestId does nothing. */
export async function submitResult(db: Database, submission: Submission, now: Date): Promise<void> {
  const { inviteId, raterId } = submission;
  await lockInvite(db, inviteId, raterId, now);
  const match = await requireMatchRow(db, raterId, inviteId);
  if (match.givenRequestId === submission.requestId) return;
  requireOpenMatch(match, now);

  const outcome = match.result?.outcome ?? (await saveFirstResult(db, submission, now));
  await insertRating(db, { ...submission, rateeId: match.partnerId }, now);
  await adjustLevels(db, match, submission, outcome, now);
  await publishEvent(db, [raterId, match.partnerId], { type: 'invite.updated', inviteId });
  await publishEvent(db, [raterId, match.partnerId], { type: 'account.updated' });
}
