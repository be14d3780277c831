import { LEVELS, type Level } from './playerAttributes';

export const LEVEL_BAND_WIDTH = 100;
export const MAX_LEVEL_RATING = LEVELS.length * LEVEL_BAND_WIDTH;

export function getBandMidpoint(level: Level): number {
  return (LEVELS.indexOf(level) + 0.5) * LEVEL_BAND_WIDTH;
}

/** Returns the level above `levelRating` and the points left to reach it, or `null` in the top band. */
export function getNextLevel(levelRating: number): { level: Level; pointCount: number } | null {
  const nextIndex = Math.floor(levelRating / LEVEL_BAND_WIDTH) + 1;
  const level = LEVELS[nextIndex];
  return level ? { level, pointCount: nextIndex * LEVEL_BAND_WIDTH - levelRating } : null;
}

/** "+8", "−4" (with a minus sign) or "0". */
export function formatSignedPoints(points: number): string {
  if (points === 0) return '0';
  return `${points > 0 ? '+' : '−'}${Math.abs(points)}`;
}
