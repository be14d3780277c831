import moment, { type Moment } from 'moment-timezone';
import { DAY_PARTS, type DayPart, getSlotBit } from '../profiles/availability.ts';
import { getLatestSlotStart, getSlotEnd, INVITE_HORIZON_DAYS } from './timing.ts';

const START_STEP_MINUTES = 30;
const MIN_LEAD_MINUTES = 60;
/** A suggested time leaves the recipient a few hours to answer. */
const SUGGESTION_LEAD_HOURS = 6;
const MAX_DATE_COUNT = 14;

// The last evening start ends at midnight. `usual` is the time that is suggested first.
const START_HOURS: Record<DayPart, { first: number; last: number; usual: number }> = {
  am: { first: 6, last: 11.5, usual: 10 },
  pm: { first: 12, last: 17.5, usual: 16.5 },
  eve: { first: 18, last: 22.5, usual: 19.5 },
};

export interface TimeRange {
  start: Date;
  end: Date;
}

interface ScheduleInput {
  availabilityMask: number;
  busyRanges: TimeRange[];
  timeZone: string;
}

interface StartTime {
  slotStart: Date;
  dayPart: DayPart;
  isTaken: boolean;
  hoursFromUsual: number;
}

interface DateOption {
  /** The local date, YYYY-MM-DD. */
  date: string;
  dayParts: DayPart[];
  times: StartTime[];
  /** The free time nearest to the usual one, or null when every time is taken. */
  suggestedStart: Date | null;
}

function listStartTimes(day: Moment, dayPart: DayPart, busyRanges: TimeRange[]): StartTime[] {
  const { first, last, usual } = START_HOURS[dayPart];
  const stepHours = START_STEP_MINUTES / 60;
  return Array.from({ length: (last - first) / stepHours + 1 }, (_, index) => {
    const hour = first + index * stepHours;
    const slotStart = day
      .clone()
      .set({ hour: Math.floor(hour), minute: (hour % 1) * 60 })
      .toDate();
    const slotEnd = getSlotEnd(slotStart);
    const isTaken = busyRanges.some(({ start, end }) => start < slotEnd && end > slotStart);
    return { slotStart, dayPart, isTaken, hoursFromUsual: Math.abs(hour - usual) };
  });
}

function createDateOption(day: Moment, { availabilityMask, busyRanges }: ScheduleInput, now: Date): DateOption {
  const earliestStart = moment(now).add(MIN_LEAD_MINUTES, 'minutes').toDate();
  const latestStart = getLatestSlotStart(now);
  const times = DAY_PARTS.filter((slot) => availabilityMask & getSlotBit({ day: day.isoWeekday() - 1, slot }))
    .flatMap((dayPart) => listStartTimes(day, dayPart, busyRanges))
    .filter(({ slotStart }) => slotStart >= earliestStart && slotStart <= latestStart);
  const [suggestedTime] = times
    .filter(({ isTaken }) => !isTaken)
    .sort((first, second) => first.hoursFromUsual - second.hoursFromUsual);
  return {
    date: day.format('YYYY-MM-DD'),
    dayParts: [...new Set(times.map(({ dayPart }) => dayPart))],
    times,
    suggestedStart: suggestedTime?.slotStart ?? null,
  };
}

/** Lists the coming dates that `availabilityMask` covers, with start times on the wall clock of `timeZone`. */
export function listDateOptions(input: ScheduleInput, now: Date): DateOption[] {
  // Days are counted from noon, which no clock change skips.
  const todayNoon = moment.tz(now, input.timeZone).hour(12).startOf('hour');
  const options: DateOption[] = [];
  for (let dayOffset = 0; dayOffset <= INVITE_HORIZON_DAYS && options.length < MAX_DATE_COUNT; dayOffset += 1) {
    const option = createDateOption(todayNoon.clone().add(dayOffset, 'days'), input, now);
    if (option.times.length > 0) options.push(option);
  }
  return options;
}

/** Prefers the first date on which neither user already plays. Returns null when every time is taken. */
export function getLikeliestStart(options: DateOption[], now: Date): Date | null {
  const earliestStart = moment(now).add(SUGGESTION_LEAD_HOURS, 'hours').toDate();
  const idleOption = options.find(
    ({ times, suggestedStart }) =>
      suggestedStart !== null && suggestedStart >= earliestStart && times.every(({ isTaken }) => !isTaken),
  );
  return (idleOption ?? options.find(({ suggestedStart }) => suggestedStart !== null))?.suggestedStart ?? null;
}
