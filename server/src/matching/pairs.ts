import type { Database } from '../db/pool.ts';
import { getFirstName, getLevel } from '../profiles/attributes.ts';
import { decodeAvailability, type AvailabilitySlot } from '../profiles/availability.ts';
import { calculateCompatibility } from './compatibility.ts';
import type { Compatibility, Partner } from './compatibilitySchemas.ts';
import { getExclusionCode, getVisibility, type ExclusionCode } from './eligibility.ts';
import { findPairs, type DetailedCandidate, type DetailedViewer } from './pairQueries.ts';
import { getDisplayDistanceKm } from './player.ts';
import type { SharedClub } from './suggestionSchemas.ts';

/** What a viewer may see of one candidate. */
interface PairView {
  partner: Partner;
  compatibility: Compatibility;
  sharedSlots: AvailabilitySlot[];
  sharedClubs: SharedClub[];
  distanceKm: number;
}

export interface PairEvaluation extends PairView {
  /** False when the candidate is suspended or paused, or a block or a women-only setting separates the pair. */
  isVisible: boolean;
  /** The candidate is eligible when they are visible and this is null. */
  exclusionCode: ExclusionCode | null;
}

export function convertToPartner(candidate: DetailedCandidate): Partner {
  const { id, displayName, levelRating, style, side, coaching, communication } = candidate;
  return {
    id,
    firstName: getFirstName(displayName),
    level: getLevel(levelRating),
    style,
    side,
    coaching,
    communication,
  };
}

export function convertToPairView(viewer: DetailedViewer, candidate: DetailedCandidate): PairView {
  return {
    partner: convertToPartner(candidate),
    compatibility: calculateCompatibility(viewer, candidate),
    sharedSlots: decodeAvailability(viewer.availabilityMask & candidate.availabilityMask),
    sharedClubs: viewer.clubs.filter((club) => candidate.clubIds.includes(club.id)),
    distanceKm: getDisplayDistanceKm(viewer, candidate),
  };
}

/** Evaluates each candidate for the viewer, keyed by id. A pair in which either user has no profile is absent. */
export async function evaluatePairs(
  db: Database,
  viewerId: string,
  candidateIds: readonly string[],
  now: Date,
): Promise<Map<string, PairEvaluation>> {
  const pairs = await findPairs(db, viewerId, candidateIds, now);
  return new Map(
    pairs?.candidates.map((candidate) => [
      candidate.id,
      {
        ...convertToPairView(pairs.viewer, candidate),
        isVisible: getVisibility(pairs.viewer, candidate) === 'visible',
        exclusionCode: getExclusionCode(pairs.viewer, candidate),
      },
    ]),
  );
}
