export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** 24 hours of elapsed time. A local date can be shorter or longer. */
export const DAY_MS = 24 * HOUR_MS;
