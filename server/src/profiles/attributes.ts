export const LEVELS = ['D', 'C', 'B', 'A', 'AElite'] as const;
export const STYLES = ['aggressive_baseliner', 'net_player', 'defender', 'all_court'] as const;
export const SIDES = ['left', 'right', 'either'] as const;
export const COACHING_NEEDS = ['none', 'wants_tips', 'coaches'] as const;
export const COMMUNICATION_PREFERENCES = ['quiet', 'moderate', 'talkative'] as const;
export const GENDERS = ['woman', 'man', 'non_binary'] as const;
export const LANGUAGES = ['en', 'es', 'fr'] as const;

export type Level = (typeof LEVELS)[number];
export type Style = (typeof STYLES)[number];
export type Side = (typeof SIDES)[number];
export type Coaching = (typeof COACHING_NEEDS)[number];
export type Communication = (typeof COMMUNICATION_PREFERENCES)[number];
export type Gender = (typeof GENDERS)[number];
export type Language = (typeof LANGUAGES)[number];

export const MAX_DISTANCE_KM = 50;
const LEVEL_BAND_WIDTH = 100;

/** Returns the step on the level ladder, from 0 (D) to 4 (AElite). The top band includes 500. */
export function getLevelIndex(levelRating: number): number {
  return Math.min(Math.floor(levelRating / LEVEL_BAND_WIDTH), LEVELS.length - 1);
}

export function getLevel(levelRating: number): Level {
  return LEVELS[getLevelIndex(levelRating)] as Level;
}

export function getBandMidpoint(level: Level): number {
  return (LEVELS.indexOf(level) + 0.5) * LEVEL_BAND_WIDTH;
}

/** Returns the first word of `displayName`, which is all that other users see of it. */
export function getFirstName(displayName: string): string {
  return displayName.replace(/\s.*/su, '');
}
