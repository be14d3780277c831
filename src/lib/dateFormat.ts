import type { TFunction } from 'i18next';
import { duration, type Moment } from 'moment';

import { moment } from './moment';

/** An instant (ISO string, Date or epoch milliseconds), or a calendar date as `YYYY-MM-DD`. */
type DateInput = string | number | Date;

/** `timeZone` is an IANA name and defaults to the device's. */
type FormatDate = (value: DateInput, timeZone?: string) => string;

export interface DateFormatOptions {
  localeTag: string;
  /** `null` follows the locale. */
  uses24HourClock: boolean | null;
  deviceTimeZone: string;
  t: TFunction<'common'>;
}

export interface DateFormat {
  deviceTimeZone: string;
  /** "19:30" or "7:30 PM". */
  formatTime: FormatDate;
  /** "Thu 14 Jan". */
  formatDate: FormatDate;
  /** "Thursday 14 January". */
  formatLongDate: FormatDate;
  /** "14 Jan 2027". */
  formatDateWithYear: FormatDate;
  /** "Thu". */
  formatWeekday: FormatDate;
  /** "14". */
  formatDayOfMonth: FormatDate;
  /** "Jan". */
  formatMonth: FormatDate;
  /** "Today", "Tomorrow", "Yesterday" or "Thu 14 Jan". */
  formatRelativeDate: FormatDate;
  /** "Tomorrow · 19:30", followed by "(Madrid time)" when the device's clock differs. */
  formatDateTime: FormatDate;
  /** "19:30 – 21:00", followed by "(Madrid time)" when the device's clock differs. */
  formatTimeRange: (start: DateInput, end: DateInput, timeZone?: string) => string;
  /** "45 min", "31 h" or "3 days", rounded down to at least one minute. */
  formatDuration: (durationMs: number) => string;
  /** "Madrid time", or `null` when `timeZone` has the device's UTC offset at `value`. */
  getTimeZoneLabel: (value: DateInput, timeZone: string) => string | null;
}

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MAX_HOURS_BEFORE_DAYS = 48;
const RELATIVE_DATE_KEYS: Record<number, 'dates.yesterday' | 'dates.today' | 'dates.tomorrow'> = {
  [-1]: 'dates.yesterday',
  0: 'dates.today',
  1: 'dates.tomorrow',
};

function getCalendarDate(value: DateInput, timeZone: string): Moment {
  return moment.utc(moment.tz(value, timeZone).format(CALENDAR_DATE_FORMAT));
}

// Constructing an Intl.DateTimeFormat is slow on Hermes, and every list row formats a date.
const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(localeTag: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const cacheKey = JSON.stringify([localeTag, options]);
  const formatter = formatterCache.get(cacheKey) ?? new Intl.DateTimeFormat(localeTag, options);
  formatterCache.set(cacheKey, formatter);
  return formatter;
}

function getTimeOptions(localeTag: string, uses24HourClock: boolean | null): Intl.DateTimeFormatOptions {
  const is24Hour = uses24HourClock ?? !getFormatter(localeTag, { hour: 'numeric' }).resolvedOptions().hour12;
  if (is24Hour) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  return { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

export function createDateFormat({ localeTag, uses24HourClock, deviceTimeZone, t }: DateFormatOptions): DateFormat {
  function createFormatDate(options: Intl.DateTimeFormatOptions): FormatDate {
    // moment applies the zone and Intl prints the resulting wall clock, so one set of zone rules decides both.
    return (value, timeZone = deviceTimeZone) =>
      getFormatter(localeTag, { ...options, timeZone: 'UTC' }).format(moment.tz(value, timeZone).utc(true).toDate());
  }

  const formatTime = createFormatDate(getTimeOptions(localeTag, uses24HourClock));
  const formatDate = createFormatDate({ weekday: 'short', day: 'numeric', month: 'short' });

  function formatRelativeDate(value: DateInput, timeZone = deviceTimeZone): string {
    const dayOffset = getCalendarDate(value, timeZone).diff(getCalendarDate(Date.now(), timeZone), 'days');
    const key = RELATIVE_DATE_KEYS[dayOffset];
    return key ? t(key) : formatDate(value, timeZone);
  }

  function getTimeZoneLabel(value: DateInput, timeZone: string): string | null {
    if (moment.tz(value, timeZone).utcOffset() === moment.tz(value, deviceTimeZone).utcOffset()) return null;
    const city = timeZone.slice(timeZone.lastIndexOf('/') + 1).replace(/_/g, ' ');
    return t('dates.timeZone', { city });
  }

  function appendTimeZoneLabel(text: string, value: DateInput, timeZone: string): string {
    const label = getTimeZoneLabel(value, timeZone);
    return label ? `${text} (${label})` : text;
  }

  function formatDuration(durationMs: number): string {
    const span = duration(durationMs);
    if (span.asHours() < 1) return t('dates.minutes', { count: Math.max(1, Math.floor(span.asMinutes())) });
    if (span.asHours() <= MAX_HOURS_BEFORE_DAYS) return t('dates.hours', { count: Math.floor(span.asHours()) });
    return t('dates.days', { count: Math.floor(span.asDays()) });
  }

  return {
    deviceTimeZone,
    formatTime,
    formatDate,
    formatLongDate: createFormatDate({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatDateWithYear: createFormatDate({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatWeekday: createFormatDate({ weekday: 'short' }),
    formatDayOfMonth: createFormatDate({ day: 'numeric' }),
    formatMonth: createFormatDate({ month: 'short' }),
    formatRelativeDate,
    formatDateTime: (value, timeZone = deviceTimeZone) =>
      appendTimeZoneLabel(`${formatRelativeDate(value, timeZone)} · ${formatTime(value, timeZone)}`, value, timeZone),
    formatTimeRange: (start, end, timeZone = deviceTimeZone) =>
      appendTimeZoneLabel(`${formatTime(start, timeZone)} – ${formatTime(end, timeZone)}`, start, timeZone),
    formatDuration,
    getTimeZoneLabel,
  };
}
