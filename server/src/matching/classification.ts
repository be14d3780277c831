import { compareIds, insertBounded } from './boundedList.ts';
import { getExclusionCode, getVisibility } from './eligibility.ts';
import { createRecordByCode, type ResolutionCode } from './exclusionSchemas.ts';
import { calculateFactorValues } from './factors.ts';
import { calculateDistanceKm } from './geography.ts';
import { getDisplayDistanceKm, type Player, type Viewer } from './player.ts';
import { getDownRankCodes } from './score.ts';

export const RESOLUTION_RADIUS_KM = 100;

export interface Classification {
  eligiblePlayers: Player[];
  excludedPlayers: Player[];
  downRankedCount: number;
  /** An excluded player is under one code. An eligible player is under each of their `low_` codes. */
  playersByCode: Record<ResolutionCode, Player[]>;
}

/** The sort key of a list, in whole kilometres so that a cursor reveals no finer distance. */
export interface ListKey {
  distanceKm: number;
  id: string;
}

/** Sorts every player within `RESOLUTION_RADIUS_KM` who is not hidden from `viewer` into eligible or excluded. */
export function classifyPlayers(viewer: Viewer, players: readonly Player[]): Classification {
  const playersByCode = createRecordByCode((): Player[] => []);
  const result: Classification = { eligiblePlayers: [], excludedPlayers: [], downRankedCount: 0, playersByCode };
  for (const player of players) {
    if (getVisibility(viewer, player) === 'hidden') continue;
    if (calculateDistanceKm(viewer, player) > RESOLUTION_RADIUS_KM) continue;
    const exclusionCode = getExclusionCode(viewer, player);
    if (exclusionCode) {
      result.excludedPlayers.push(player);
      playersByCode[exclusionCode].push(player);
      continue;
    }
    const downRankCodes = getDownRankCodes(calculateFactorValues(viewer, player));
    result.eligiblePlayers.push(player);
    if (downRankCodes.length > 0) result.downRankedCount += 1;
    for (const code of downRankCodes) playersByCode[code].push(player);
  }
  return result;
}

function compareKeys(first: ListKey, second: ListKey): number {
  return first.distanceKm - second.distanceKm || compareIds(first.id, second.id);
}

/** Returns the keys of the nearest `limit` players that sort after `afterKey`. */
export function selectNearest(
  viewer: Viewer,
  players: readonly Player[],
  limit: number,
  afterKey?: ListKey,
): ListKey[] {
  const nearest: ListKey[] = [];
  for (const player of players) {
    const key = { distanceKm: getDisplayDistanceKm(viewer, player), id: player.id };
    if (!afterKey || compareKeys(key, afterKey) > 0) insertBounded(nearest, key, limit, compareKeys);
  }
  return nearest;
}
