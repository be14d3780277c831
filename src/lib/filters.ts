import type { Coaching, DayPart, Side, Style } from './playerAttributes';

export const COURT_TYPES = ['indoor', 'outdoor'] as const;

/** The distance filter is absent here because it is the profile's `maxDistanceKm`. */
export interface Filters {
  club?: { id: string; name: string };
  /** 0 is Monday. */
  day?: number;
  slot?: DayPart;
  courtType?: (typeof COURT_TYPES)[number];
  style?: Style;
  coaching?: Coaching;
  side?: Side;
}

export const ADVANCED_FILTER_NAMES = ['style', 'coaching', 'side'] as const;
export const FILTER_NAMES = ['distance', 'club', 'time', 'courtType', ...ADVANCED_FILTER_NAMES] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

export function isAdvancedFilter(name: FilterName): boolean {
  return ADVANCED_FILTER_NAMES.some((advancedName) => advancedName === name);
}

export function omitAdvancedFilters({ club, day, slot, courtType }: Filters): Filters {
  return { club, day, slot, courtType };
}

export function hasFilters(filters: Filters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
