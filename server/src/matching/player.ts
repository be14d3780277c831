import type { Coaching, Communication, Side, Style } from '../profiles/attributes.ts';
import { calculateDistanceKm, type Position } from './geography.ts';

export const PLAYER_STATUSES = ['active', 'inactive', 'paused', 'suspended'] as const;

/** The attributes whose factors depend on nothing else. */
export interface Traits {
  style: Style;
  side: Side;
  coaching: Coaching;
  communication: Communication;
}

/** What matching knows about a user. A deleted user has no profile, and so is never a `Player`. */
export interface Player extends Traits, Position {
  id: string;
  levelRating: number;
  availabilityMask: number;
  status: (typeof PLAYER_STATUSES)[number];
  isWoman: boolean;
  isWomenOnly: boolean;
}

/** The history between the viewer and one candidate. `until` is an ISO instant. */
export type Relation = { type: 'blocked_by' } | { type: 'blocked' } | { type: 'declined' | 'dismissed'; until: string };

export interface Viewer extends Player {
  maxDistanceKm: number;
  /** Keyed by candidate id. */
  relations: ReadonlyMap<string, Relation>;
}

/** Counts the bits that two availability masks share, in constant time (a SWAR population count). */
export function countSharedSlots(firstMask: number, secondMask: number): number {
  const bits = firstMask & secondMask;
  const pairs = bits - ((bits >> 1) & 0x55555555);
  const nibbles = (pairs & 0x33333333) + ((pairs >> 2) & 0x33333333);
  return Math.imul((nibbles + (nibbles >> 4)) & 0x0f0f0f0f, 0x01010101) >> 24;
}

/** The only precision at which a distance leaves the server. One beyond the viewer's limit never rounds down to it. */
export function getDisplayDistanceKm(viewer: Viewer, candidate: Player): number {
  const distanceKm = calculateDistanceKm(viewer, candidate);
  return Math.round(distanceKm > viewer.maxDistanceKm ? Math.max(distanceKm, viewer.maxDistanceKm + 1) : distanceKm);
}
