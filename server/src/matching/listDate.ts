import moment from 'moment-timezone';

const DAILY_RUN_HOUR = 5;

export function isAfterDailyRunHour(now: Date, timeZone: string): boolean {
  return moment.tz(now, timeZone).hour() >= DAILY_RUN_HOUR;
}

/** Returns the local date of the latest 05:00 in `timeZone`. A list with an earlier date is out of date. */
export function getListDate(now: Date, timeZone: string): string {
  const localTime = moment.tz(now, timeZone);
  if (localTime.hour() < DAILY_RUN_HOUR) localTime.subtract(1, 'day');
  return localTime.format('YYYY-MM-DD');
}
