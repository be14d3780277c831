import { ALL_SLOTS } from '../profiles/availability.ts';
import { buildFactorValues, calculateLogistics, calculateSkill } from './factors.ts';
import { calculateChordKm } from './geography.ts';
import { countSharedSlots, type Player, type Traits, type Viewer } from './player.ts';
import { considerCandidate, SUGGESTION_COUNT, type ScoredCandidate } from './ranking.ts';
import { calculateWeightedSum, FACTOR_WEIGHTS } from './score.ts';
import { findRatingIndex, getTraitsKey, groupByTraits, type TraitGroup } from './traitGroups.ts';

/** A weighted sum this far below a score cannot round to it: half a point, plus room for floating-point error. */
const ROUNDING_MARGIN = 0.501;

// The scoring functions in table form, which keeps their divisions and branches out of the inner loop.
const SKILL_POINTS_BY_RATING_GAP = Float64Array.from(
  { length: 501 },
  (_, ratingGap) => FACTOR_WEIGHTS.skill * calculateSkill(ratingGap),
);
const LOGISTICS_POINTS_AT_0_KM_BY_SLOT_COUNT = Float64Array.from(
  { length: ALL_SLOTS.length + 1 },
  (_, sharedSlotCount) => FACTOR_WEIGHTS.logistics * calculateLogistics(sharedSlotCount, 0, 1),
);
const DISTANCE_POINTS = FACTOR_WEIGHTS.logistics * calculateLogistics(0, 0, 1);

/** A group with the points that its traits earn from one viewer's traits. */
interface ScoredGroup {
  group: TraitGroup;
  traitPoints: number;
}

function scoreGroups(viewer: Traits, groups: readonly TraitGroup[]): ScoredGroup[] {
  return groups
    .map((group) => ({ group, traitPoints: calculateWeightedSum(buildFactorValues(viewer, group.traits, 0, 0)) }))
    .sort((first, second) => second.traitPoints - first.traitPoints);
}

/** Returns the weighted sum below which a candidate cannot enter `top`. */
function getCutoff(top: readonly ScoredCandidate[]): number {
  return (top.at(SUGGESTION_COUNT - 1)?.score ?? 0) - ROUNDING_MARGIN;
}

function getLogisticsPointsAt0Km(viewerMask: number, candidateMask: number): number {
  return LOGISTICS_POINTS_AT_0_KM_BY_SLOT_COUNT[countSharedSlots(viewerMask, candidateMask)] as number;
}

/** Visits the members from `startIndex` in the direction of `step`, until the rating gap rules out the rest. */
function scanGroup(
  top: ScoredCandidate[],
  viewer: Viewer,
  scored: ScoredGroup,
  startIndex: number,
  step: number,
): void {
  const { levelRating, availabilityMask, maxDistanceKm, x, y, z } = viewer;
  const { members, levelRatings, availabilityMasks, xs, ys, zs } = scored.group;
  const bestLogisticsPoints = getLogisticsPointsAt0Km(availabilityMask, availabilityMask);
  const pointsPerKm = DISTANCE_POINTS / maxDistanceKm;
  let requiredPoints = getCutoff(top) - scored.traitPoints;
  for (let index = startIndex; index >= 0 && index < members.length; index += step) {
    const skillPoints = SKILL_POINTS_BY_RATING_GAP[Math.abs(levelRating - (levelRatings[index] as number))] as number;
    if (skillPoints + bestLogisticsPoints < requiredPoints) return;
    const chordKm = calculateChordKm(x - (xs[index] as number), y - (ys[index] as number), z - (zs[index] as number));
    const logisticsPoints =
      getLogisticsPointsAt0Km(availabilityMask, availabilityMasks[index] as number) - pointsPerKm * chordKm;
    if (skillPoints + logisticsPoints < requiredPoints || chordKm > maxDistanceKm) continue;
    considerCandidate(top, viewer, members[index] as Player);
    requiredPoints = getCutoff(top) - scored.traitPoints;
  }
}

/**
 * Indexes `candidates` for many viewers. The returned function gives the result of `selectTopCandidates`,
 * but skips every candidate whose best possible score cannot reach the tenth result.
 */
export function createPrunedSelector(candidates: readonly Player[]): (viewer: Viewer) => ScoredCandidate[] {
  const groups = groupByTraits(candidates);
  const scoredGroupsByTraits = new Map<string, ScoredGroup[]>();

  return (viewer) => {
    const key = getTraitsKey(viewer);
    const scoredGroups = scoredGroupsByTraits.get(key) ?? scoreGroups(viewer, groups);
    scoredGroupsByTraits.set(key, scoredGroups);

    const top: ScoredCandidate[] = [];
    const { availabilityMask } = viewer;
    const bestRemainingPoints = FACTOR_WEIGHTS.skill + getLogisticsPointsAt0Km(availabilityMask, availabilityMask);
    for (const scored of scoredGroups) {
      if (scored.traitPoints + bestRemainingPoints < getCutoff(top)) break;
      const startIndex = findRatingIndex(scored.group, viewer.levelRating);
      scanGroup(top, viewer, scored, startIndex, 1);
      scanGroup(top, viewer, scored, startIndex - 1, -1);
    }
    return top;
  };
}
