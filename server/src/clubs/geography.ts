import { iso1A2Code } from '@rapideditor/country-coder';
import { find as findTimeZones } from 'geo-tz/all';
import type { Coordinates } from '../coordinates.ts';

/** Returns the ISO 3166-1 alpha-2 code, or null outside every country. The borders extend far out to sea. */
export function getCountryCode({ lat, lon }: Coordinates): string | null {
  return iso1A2Code([lon, lat]);
}

export function getTimeZone({ lat, lon }: Coordinates): string {
  // geo-tz returns at least one zone for every position, including those at sea.
  return findTimeZones(lat, lon)[0] as string;
}

/** Only international waters have a nautical `Etc/` zone. */
export function isNauticalTimeZone(timeZone: string): boolean {
  return timeZone.startsWith('Etc/');
}
