import { z } from 'zod';

import { moment } from './moment';
import { LEVELS } from './playerAttributes';
import { createLineSchema } from './textSchema';

export const EVENT_TITLE_MAX_LENGTH = 60;
export const MAX_EVENT_CAPACITY = 256;
const MAX_DURATION_HOURS = 24;

export const eventFormSchema = z
  .object({
    title: createLineSchema(2, EVENT_TITLE_MAX_LENGTH),
    start: z.date().refine((start) => moment().isBefore(start)),
    end: z.date(),
    minLevel: z.enum(LEVELS),
    maxLevel: z.enum(LEVELS),
    capacity: z.int().min(1).max(MAX_EVENT_CAPACITY),
  })
  .refine(({ start, end }) => moment(end).diff(start, 'hours', true) < MAX_DURATION_HOURS, { path: ['end'] });

export type EventForm = z.infer<typeof eventFormSchema>;

/** An untitled event for all levels, a week from today, from 18:00 to 20:00 in `timeZone`. */
export function createDefaultEventForm(timeZone: string): EventForm {
  const start = moment.tz(timeZone).add(1, 'week').hour(18).startOf('hour');
  const end = start.clone().add(2, 'hours');
  return { title: '', start: start.toDate(), end: end.toDate(), minLevel: 'D', maxLevel: 'AElite', capacity: 16 };
}

/** Returns the first instant after `start` at which the clock in `timeZone` shows the time of `pickedTime`. */
export function resolveEventEnd(start: Date, pickedTime: Date, timeZone: string): Date {
  const picked = moment.tz(pickedTime, timeZone);
  const time = { hour: picked.hour(), minute: picked.minute(), second: 0, millisecond: 0 };
  const sameDayEnd = moment.tz(start, timeZone).set(time);
  return (sameDayEnd.isAfter(start) ? sameDayEnd : moment.tz(start, timeZone).add(1, 'day').set(time)).toDate();
}
