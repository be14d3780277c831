import { EARTH_RADIUS_KM } from '../coordinates.ts';
import { calculateChordKm, type Position } from './geography.ts';
import type { Player, Traits } from './player.ts';

const TILE_SIZE_KM = 12;

/** The candidates in one cube of space. Cubes, unlike degrees, have no seam at the antimeridian or the poles. */
export interface Tile {
  /** The corners of the members' bounding box. */
  min: Position;
  max: Position;
  /** In groups of identical traits, each sorted by `levelRating`. */
  members: Player[];
  /** The group with traits index `i` spans `groupStarts[i]` to `groupStarts[i + 1]`. */
  groupStarts: number[];
  // Fields of `members` as contiguous columns. Reading them from the objects is bound by cache misses.
  levelRatings: Int32Array;
  availabilityMasks: Int32Array;
  xs: Float64Array;
  ys: Float64Array;
  zs: Float64Array;
}

export interface CandidateIndex {
  /** Each combination of traits that occurs. */
  traits: Traits[];
  tiles: Tile[];
}

export function getTraitsKey({ style, side, coaching, communication }: Traits): string {
  return `${style} ${side} ${coaching} ${communication}`;
}

function getTileKey({ x, y, z }: Position): string {
  return [x, y, z].map((coordinate) => Math.floor((coordinate * EARTH_RADIUS_KM) / TILE_SIZE_KM)).join();
}

function groupBy(players: readonly Player[], getKey: (player: Player) => string): Map<string, Player[]> {
  const playersByKey = new Map<string, Player[]>();
  for (const player of players) {
    const key = getKey(player);
    const group = playersByKey.get(key) ?? [];
    group.push(player);
    playersByKey.set(key, group);
  }
  return playersByKey;
}

function getCorner(positions: readonly Position[], pick: (first: number, second: number) => number): Position {
  return positions.reduce((corner, { x, y, z }) => ({
    x: pick(corner.x, x),
    y: pick(corner.y, y),
    z: pick(corner.z, z),
  }));
}

function createTile(players: Player[], traitsKeys: readonly string[]): Tile {
  players.sort((first, second) => first.levelRating - second.levelRating);
  const groupsByKey = groupBy(players, getTraitsKey);
  const groups = traitsKeys.map((key) => groupsByKey.get(key) ?? []);
  const members = groups.flat();
  let memberCount = 0;
  return {
    min: getCorner(members, Math.min),
    max: getCorner(members, Math.max),
    members,
    groupStarts: [0, ...groups.map((group) => (memberCount += group.length))],
    levelRatings: Int32Array.from(members, (member) => member.levelRating),
    availabilityMasks: Int32Array.from(members, (member) => member.availabilityMask),
    xs: Float64Array.from(members, (member) => member.x),
    ys: Float64Array.from(members, (member) => member.y),
    zs: Float64Array.from(members, (member) => member.z),
  };
}

export function createCandidateIndex(candidates: readonly Player[]): CandidateIndex {
  const traitsByKey = new Map(candidates.map((candidate) => [getTraitsKey(candidate), candidate]));
  const traitsKeys = [...traitsByKey.keys()];
  return {
    traits: [...traitsByKey.values()],
    tiles: [...groupBy(candidates, getTileKey).values()].map((members) => createTile(members, traitsKeys)),
  };
}

/** Returns the tiles that can hold a member within `radiusKm` of `origin`, nearest first. */
export function findNearbyTiles(
  { tiles }: CandidateIndex,
  { x, y, z }: Position,
  radiusKm: number,
): { tile: Tile; minDistanceKm: number }[] {
  const nearbyTiles = [];
  for (const tile of tiles) {
    const minDistanceKm = calculateChordKm(
      Math.max(tile.min.x - x, 0, x - tile.max.x),
      Math.max(tile.min.y - y, 0, y - tile.max.y),
      Math.max(tile.min.z - z, 0, z - tile.max.z),
    );
    if (minDistanceKm <= radiusKm) nearbyTiles.push({ tile, minDistanceKm });
  }
  return nearbyTiles.sort((first, second) => first.minDistanceKm - second.minDistanceKm);
}

/** Binary search for the index of the group's first member rated at least `levelRating`. */
export function findRatingIndex(tile: Tile, traitsIndex: number, levelRating: number): number {
  let low = tile.groupStarts[traitsIndex] as number;
  let high = tile.groupStarts[traitsIndex + 1] as number;
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((tile.levelRatings[middle] as number) < levelRating) low = middle + 1;
    else high = middle;
  }
  return low;
}
