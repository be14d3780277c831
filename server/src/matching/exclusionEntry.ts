import { getLevel } from '../profiles/attributes.ts';
import type { Exclusion, ResolutionCode } from './exclusionSchemas.ts';
import { calculateFactorValues } from './factors.ts';
import type { DetailedCandidate } from './pairQueries.ts';
import { convertToPartner } from './pairs.ts';
import { countSharedSlots, getDisplayDistanceKm, type Player, type Viewer } from './player.ts';
import { allocatePoints, DOWN_RANK_FACTORS, FACTOR_WEIGHTS, type DownRankCode } from './score.ts';

function getLostPoints(viewer: Viewer, candidate: Player, code: DownRankCode): number {
  const factor = DOWN_RANK_FACTORS[code];
  return FACTOR_WEIGHTS[factor] - allocatePoints(calculateFactorValues(viewer, candidate))[factor];
}

function getDeclineDetail(viewer: Viewer, candidate: Player): { source: 'declined' | 'dismissed'; until: Date } {
  const relation = viewer.relations.get(candidate.id);
  if (relation?.type !== 'declined' && relation?.type !== 'dismissed') {
    throw new Error(`candidate ${candidate.id} has code declined_recently but no decline or dismissal`);
  }
  return { source: relation.type, until: new Date(relation.until) };
}

/** Builds the resolution center's entry for a candidate to whom `code` applies. */
export function convertToExclusion(viewer: Viewer, candidate: DetailedCandidate, code: ResolutionCode): Exclusion {
  const distanceKm = getDisplayDistanceKm(viewer, candidate);
  const entry = { candidate: convertToPartner(candidate), distanceKm, downRankedBy: null };
  switch (code) {
    case 'blocked':
    case 'no_shared_slot':
    case 'inactive':
      return { ...entry, code, detail: {} };
    case 'level_gap': {
      const detail = { viewerLevel: getLevel(viewer.levelRating), candidateLevel: getLevel(candidate.levelRating) };
      return { ...entry, code, detail };
    }
    case 'too_far':
      return { ...entry, code, detail: { distanceKm, maxDistanceKm: viewer.maxDistanceKm } };
    case 'declined_recently':
      return { ...entry, code, detail: getDeclineDetail(viewer, candidate) };
    case 'low_skill': {
      const detail = { ratingGap: Math.abs(viewer.levelRating - candidate.levelRating) };
      return { ...entry, code, detail, downRankedBy: getLostPoints(viewer, candidate, code) };
    }
    case 'low_side':
      return { ...entry, code, detail: { side: candidate.side }, downRankedBy: getLostPoints(viewer, candidate, code) };
    case 'low_logistics': {
      const detail = {
        sharedSlotCount: countSharedSlots(viewer.availabilityMask, candidate.availabilityMask),
        distanceKm,
      };
      return { ...entry, code, detail, downRankedBy: getLostPoints(viewer, candidate, code) };
    }
  }
}
