export const LEVELS = ['D', 'C', 'B', 'A', 'AElite'] as const;
export const STYLES = ['aggressive_baseliner', 'net_player', 'defender', 'all_court'] as const;
export const SIDES = ['left', 'right', 'either'] as const;
export const COACHING_NEEDS = ['none', 'wants_tips', 'coaches'] as const;
export const COMMUNICATION_PREFERENCES = ['quiet', 'moderate', 'talkative'] as const;
/** Indexed by an availability slot's `day`. */
export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export const DAY_PARTS = ['am', 'pm', 'eve'] as const;

export type Level = (typeof LEVELS)[number];
export type Style = (typeof STYLES)[number];
export type Side = (typeof SIDES)[number];
export type Coaching = (typeof COACHING_NEEDS)[number];
export type Communication = (typeof COMMUNICATION_PREFERENCES)[number];
export type DayPart = (typeof DAY_PARTS)[number];
export type AvailabilitySlot = { day: number; slot: DayPart };
