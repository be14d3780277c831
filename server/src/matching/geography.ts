import { type Coordinates, EARTH_RADIUS_KM, KM_PER_LATITUDE_DEGREE } from '../coordinates.ts';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** A point on the unit sphere. Converting once per user keeps trigonometry out of the pair loop. */
export interface Position {
  x: number;
  y: number;
  z: number;
}

/** Degrees. `west` and `east` exceed ±180 when the box crosses the antimeridian. */
export interface BoundingBox {
  south: number;
  north: number;
  west: number;
  east: number;
}

export function convertToPosition({ lat, lon }: Coordinates): Position {
  const latRadians = lat * RADIANS_PER_DEGREE;
  const lonRadians = lon * RADIANS_PER_DEGREE;
  return {
    x: Math.cos(latRadians) * Math.cos(lonRadians),
    y: Math.cos(latRadians) * Math.sin(lonRadians),
    z: Math.sin(latRadians),
  };
}

/** The straight line through the Earth: a cheap lower bound of the distance, 1 m short at 100 km. */
export function calculateChordKm(deltaX: number, deltaY: number, deltaZ: number): number {
  return EARTH_RADIUS_KM * Math.sqrt(deltaX * deltaX + deltaY * deltaY + deltaZ * deltaZ);
}

/** Great-circle distance. */
export function calculateDistanceKm(from: Position, to: Position): number {
  const chordKm = calculateChordKm(from.x - to.x, from.y - to.y, from.z - to.z);
  const diameterKm = 2 * EARTH_RADIUS_KM;
  return diameterKm * Math.asin(Math.min(1, chordKm / diameterKm));
}

/** Returns a box that contains every point within `marginKm` of `box`. */
export function expandBox(box: BoundingBox, marginKm: number): BoundingBox {
  const latMargin = marginKm / KM_PER_LATITUDE_DEGREE;
  const south = box.south - latMargin;
  const north = box.north + latMargin;
  const highestLat = Math.min(90, Math.max(-south, north));
  const lonMargin = Math.min(180, latMargin / Math.cos(highestLat * RADIANS_PER_DEGREE));
  return { south, north, west: box.west - lonMargin, east: box.east + lonMargin };
}

export function getBoxAround({ lat, lon }: Coordinates, radiusKm: number): BoundingBox {
  return expandBox({ south: lat, north: lat, west: lon, east: lon }, radiusKm);
}

/** Returns `box` shifted by 360° toward the far side of the antimeridian, where its overflow lies. */
export function wrapBox(box: BoundingBox): BoundingBox {
  const offset = box.west + box.east > 0 ? -360 : 360;
  return { ...box, west: box.west + offset, east: box.east + offset };
}
