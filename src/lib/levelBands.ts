import { LEVELS, type Level } from './playerAttributes';

export const LEVEL_BAND_WIDTH = 100;

export function getBandMidpoint(level: Level): number {
  return (LEVELS.indexOf(level) + 0.5) * LEVEL_BAND_WIDTH;
}
