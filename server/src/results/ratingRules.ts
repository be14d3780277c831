import { DAY_MS } from '../durations.ts';
import { RESULT_WINDOW_DAYS } from '../invites/timing.ts';

export const RATING_TAGS = ['punctual', 'good_communication', 'fair_level'] as const;
export type RatingTag = (typeof RATING_TAGS)[number];

const RATING_WINDOW_MS = RESULT_WINDOW_DAYS * DAY_MS;

/** Returns the last instant at which the match at `slotStart` takes a result or a rating. */
export function getRatingDeadline(slotStart: Date): Date {
  return new Date(slotStart.getTime() + RATING_WINDOW_MS);
}

/** Returns the `slotStart` before which every rating deadline has passed at `now`. */
export function getClosedSlotCutoff(now: Date): Date {
  return new Date(now.getTime() - RATING_WINDOW_MS);
}

/**
 * Returns the SQL condition that the ratee of the `ratings` row `alias` may see it: they have rated their partner,
 * or the deadline has passed. `cutoffParameter` is the placeholder bound to `getClosedSlotCutoff(now)`.
 */
export function buildIsRatingVisibleSql(alias: string, cutoffParameter: string): string {
  return `(
    EXISTS (SELECT FROM ratings given WHERE given.invite_id = ${alias}.invite_id AND given.ratee_id <> ${alias}.ratee_id)
    OR (SELECT slot_start < ${cutoffParameter} FROM invites WHERE invites.id = ${alias}.invite_id)
  )`;
}
