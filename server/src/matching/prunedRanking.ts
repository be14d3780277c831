import { ALL_SLOTS } from '../profiles/availability.ts';
import { findNearbyTiles, findRatingIndex, getTraitsKey, type CandidateIndex, type Tile } from './candidateIndex.ts';
import { buildFactorValues, calculateLogistics, calculateSkill } from './factors.ts';
import { calculateChordKm } from './geography.ts';
import { countSharedSlots, type Player, type Traits, type Viewer } from './player.ts';
import { considerCandidate, SUGGESTION_COUNT, type ScoredCandidate } from './ranking.ts';
import { calculateWeightedSum, FACTOR_WEIGHTS } from './score.ts';

/** A weighted sum this far below a score cannot round to it: half a point, plus room for floating-point error. */
const ROUNDING_MARGIN = 0.501;

// Upper bounds derived from the scoring functions. Within the viewer's limit, skill and distance are linear.
const POINTS_PER_RATING = FACTOR_WEIGHTS.skill * (calculateSkill(0) - calculateSkill(1));
const DISTANCE_POINTS = FACTOR_WEIGHTS.logistics * calculateLogistics(0, 0, 1);
const LOGISTICS_POINTS_AT_0_KM_BY_SLOT_COUNT = Array.from(
  { length: ALL_SLOTS.length + 1 },
  (_, sharedSlotCount) => FACTOR_WEIGHTS.logistics * calculateLogistics(sharedSlotCount, 0, 1),
);

interface ScoredTraits {
  traitsIndex: number;
  /** The points of the four trait factors, plus full marks for skill. */
  points: number;
}

export type Selector = (viewer: Viewer) => ScoredCandidate[];

function scoreTraits(viewer: Traits, index: CandidateIndex): ScoredTraits[] {
  return index.traits
    .map((traits, traitsIndex) => ({
      traitsIndex,
      points: calculateWeightedSum(buildFactorValues(viewer, traits, 1, 0)),
    }))
    .sort((first, second) => second.points - first.points);
}

/** Returns the weighted sum below which a candidate cannot enter `top`. */
function getCutoff(top: readonly ScoredCandidate[]): number {
  return (top[SUGGESTION_COUNT - 1]?.score ?? -Infinity) - ROUNDING_MARGIN;
}

function getLogisticsBound(viewer: Viewer, availabilityMask: number, minDistanceKm: number): number {
  const sharedSlotCount = countSharedSlots(viewer.availabilityMask, availabilityMask);
  const pointsAt0Km = LOGISTICS_POINTS_AT_0_KM_BY_SLOT_COUNT[sharedSlotCount] as number;
  return pointsAt0Km - (DISTANCE_POINTS * minDistanceKm) / viewer.maxDistanceKm;
}

/** Considers the members of one group whose rating gap, and then whose logistics, still allow them to enter `top`. */
function scanGroup(
  top: ScoredCandidate[],
  viewer: Viewer,
  tile: Tile,
  traits: ScoredTraits,
  bestLogistics: number,
): void {
  const { levelRating, x, y, z } = viewer;
  const { levelRatings, availabilityMasks, xs, ys, zs } = tile;
  let slack = traits.points - getCutoff(top);
  const maxRatingGap = (slack + bestLogistics) / POINTS_PER_RATING;
  const endIndex = tile.groupStarts[traits.traitsIndex + 1] as number;
  for (let index = findRatingIndex(tile, traits.traitsIndex, levelRating - maxRatingGap); index < endIndex; index++) {
    const ratingGap = (levelRatings[index] as number) - levelRating;
    if (ratingGap > maxRatingGap) return;
    const chordKm = calculateChordKm(x - (xs[index] as number), y - (ys[index] as number), z - (zs[index] as number));
    const logistics = getLogisticsBound(viewer, availabilityMasks[index] as number, chordKm);
    if (slack + logistics < POINTS_PER_RATING * Math.abs(ratingGap) || chordKm > viewer.maxDistanceKm) continue;
    considerCandidate(top, viewer, tile.members[index] as Player);
    slack = traits.points - getCutoff(top);
  }
}

function selectPruned(viewer: Viewer, index: CandidateIndex, scoredTraits: readonly ScoredTraits[]): ScoredCandidate[] {
  const top: ScoredCandidate[] = [];
  for (const { tile, minDistanceKm } of findNearbyTiles(index, viewer, viewer.maxDistanceKm)) {
    const bestLogistics = getLogisticsBound(viewer, viewer.availabilityMask, minDistanceKm);
    for (const traits of scoredTraits) {
      if (traits.points + bestLogistics < getCutoff(top)) break;
      scanGroup(top, viewer, tile, traits, bestLogistics);
    }
  }
  return top;
}

/**
 * The returned function gives the result of `selectTopCandidates` over the candidates in `index`,
 * but skips every tile, group and candidate whose best possible score cannot reach the tenth result.
 */
export function createPrunedSelector(index: CandidateIndex): Selector {
  const scoredTraitsByKey = new Map(index.traits.map((traits) => [getTraitsKey(traits), scoreTraits(traits, index)]));
  return (viewer) =>
    selectPruned(viewer, index, scoredTraitsByKey.get(getTraitsKey(viewer)) ?? scoreTraits(viewer, index));
}
