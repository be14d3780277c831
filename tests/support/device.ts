export const DEFAULT_DEVICE = { localeTag: 'en-GB', timeZone: 'Europe/Madrid', uses24HourClock: true };

/** What expo-localization reports. A test assigns to it before rendering. */
export const device = { ...DEFAULT_DEVICE };
