import type { Outcome } from './sets.ts';

const MAX_LEVEL_RATING = 500;
const NEUTRAL_STARS = 3;
const POINTS_PER_STAR = 4;

export const OUTCOME_TERMS: Record<Outcome, number> = { win: 8, loss: -8, draw: 0 };

export interface Adjustment {
  id: string;
  /** Null for a manual level change, whose `levelRatingAfter` is the chosen band's midpoint. */
  inviteId: string | null;
  outcomeTerm: number;
  starsTerm: number;
  levelRatingAfter: number;
}

export function calculateStarsTerm(receivedStars: number): number {
  return POINTS_PER_STAR * (receivedStars - NEUTRAL_STARS);
}

/** The term of a user whose partner has not rated. It is never negative, so a low rating costs its rater nothing. */
export function calculateProvisionalStarsTerm(givenStars: number): number {
  return calculateStarsTerm(Math.max(givenStars, NEUTRAL_STARS));
}

function applyAdjustment(levelRating: number, adjustment: Adjustment): number {
  if (adjustment.inviteId === null) return adjustment.levelRatingAfter;
  const unclampedRating = levelRating + adjustment.outcomeTerm + adjustment.starsTerm;
  return Math.min(Math.max(unclampedRating, 0), MAX_LEVEL_RATING);
}

/** Returns `adjustments` with each `levelRatingAfter` recomputed, clamped at each step. */
export function replayAdjustments(initialLevelRating: number, adjustments: Adjustment[]): Adjustment[] {
  let levelRating = initialLevelRating;
  return adjustments.map((adjustment) => {
    levelRating = applyAdjustment(levelRating, adjustment);
    return { ...adjustment, levelRatingAfter: levelRating };
  });
}
