import { getLevelIndex } from '../profiles/attributes.ts';
import { calculateDistanceKm } from './geography.ts';
import type { Player, Viewer } from './player.ts';

export const EXCLUSION_CODES = [
  'blocked',
  'level_gap',
  'no_shared_slot',
  'too_far',
  'declined_recently',
  'inactive',
] as const;
export type ExclusionCode = (typeof EXCLUSION_CODES)[number];

export const DECLINE_EXCLUSION_DAYS = 14;
export const INACTIVITY_DAYS = 30;

/**
 * The visibility rule, for every read of another user. A `hidden` candidate appears nowhere.
 * One whom the viewer has `blocked` appears only in the resolution center.
 */
export function getVisibility(viewer: Viewer, candidate: Player): 'visible' | 'blocked' | 'hidden' {
  const relationType = viewer.relations.get(candidate.id)?.type;
  const isHidden =
    candidate.id === viewer.id ||
    candidate.status === 'suspended' ||
    candidate.status === 'paused' ||
    relationType === 'blocked_by' ||
    (viewer.isWomenOnly && !candidate.isWoman) ||
    (candidate.isWomenOnly && !viewer.isWoman);
  if (isHidden) return 'hidden';
  return relationType === 'blocked' ? 'blocked' : 'visible';
}

function hasLevelGap(firstRating: number, secondRating: number): boolean {
  return Math.abs(getLevelIndex(firstRating) - getLevelIndex(secondRating)) > 1;
}

/** Returns the first code that applies, in the order of `EXCLUSION_CODES`, or null. */
export function getExclusionCode(viewer: Viewer, candidate: Player): ExclusionCode | null {
  const relationType = viewer.relations.get(candidate.id)?.type;
  if (relationType === 'blocked') return 'blocked';
  if (hasLevelGap(viewer.levelRating, candidate.levelRating)) return 'level_gap';
  if ((viewer.availabilityMask & candidate.availabilityMask) === 0) return 'no_shared_slot';
  if (calculateDistanceKm(viewer, candidate) > viewer.maxDistanceKm) return 'too_far';
  if (relationType === 'declined' || relationType === 'dismissed') return 'declined_recently';
  if (candidate.status === 'inactive') return 'inactive';
  return null;
}

export function isEligible(viewer: Viewer, candidate: Player): boolean {
  return getExclusionCode(viewer, candidate) === null && getVisibility(viewer, candidate) === 'visible';
}
