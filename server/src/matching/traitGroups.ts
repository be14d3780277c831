import type { Player, Traits } from './player.ts';

/**
 * Candidates with identical traits, sorted by `levelRating`. The numeric fields of `members` are repeated
 * as typed columns, which the inner loop of the daily run reads sequentially.
 */
export interface TraitGroup {
  traits: Traits;
  members: Player[];
  levelRatings: Int32Array;
  availabilityMasks: Int32Array;
  xs: Float64Array;
  ys: Float64Array;
  zs: Float64Array;
}

export function getTraitsKey({ style, side, coaching, communication }: Traits): string {
  return `${style} ${side} ${coaching} ${communication}`;
}

function toTraitGroup(members: Player[]): TraitGroup {
  members.sort((first, second) => first.levelRating - second.levelRating);
  return {
    traits: members[0] as Player,
    members,
    levelRatings: Int32Array.from(members, (member) => member.levelRating),
    availabilityMasks: Int32Array.from(members, (member) => member.availabilityMask),
    xs: Float64Array.from(members, (member) => member.x),
    ys: Float64Array.from(members, (member) => member.y),
    zs: Float64Array.from(members, (member) => member.z),
  };
}

export function groupByTraits(candidates: readonly Player[]): TraitGroup[] {
  const membersByKey = new Map<string, Player[]>();
  for (const candidate of candidates) {
    const key = getTraitsKey(candidate);
    const members = membersByKey.get(key) ?? [];
    members.push(candidate);
    membersByKey.set(key, members);
  }
  return [...membersByKey.values()].map(toTraitGroup);
}

/** Binary search for the index of the first member rated at least `levelRating`. */
export function findRatingIndex({ levelRatings }: TraitGroup, levelRating: number): number {
  let low = 0;
  let high = levelRatings.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((levelRatings[middle] as number) < levelRating) low = middle + 1;
    else high = middle;
  }
  return low;
}
