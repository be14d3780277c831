import moment, { type MomentZone } from 'moment-timezone';
import { HOUR_MS, MINUTE_MS } from '../durations.ts';

const DAILY_RUN_HOUR = 5;

/** Returns a Date whose UTC fields are the wall-clock time in `timeZone`. Cheaper than a moment, on a hot path. */
function getWallClock(now: Date, timeZone: string): Date {
  const minutesBehindUtc = (moment.tz.zone(timeZone) as MomentZone).utcOffset(now.getTime());
  return new Date(now.getTime() - minutesBehindUtc * MINUTE_MS);
}

export function isAfterDailyRunHour(now: Date, timeZone: string): boolean {
  return getWallClock(now, timeZone).getUTCHours() >= DAILY_RUN_HOUR;
}

/** Returns the local date of the latest 05:00 in `timeZone`. A list with an earlier date is out of date. */
export function getListDate(now: Date, timeZone: string): string {
  return new Date(getWallClock(now, timeZone).getTime() - DAILY_RUN_HOUR * HOUR_MS).toISOString().slice(0, 10);
}
