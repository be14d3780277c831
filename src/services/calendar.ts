import * as Calendar from 'expo-calendar/legacy';

import type { CalendarEvent, CalendarService, TimeInterval } from './types';

/** All-day entries are mostly birthdays and holidays, which do not stop anyone from playing. */
function isBusy(event: Calendar.Event): boolean {
  return (
    !event.allDay && event.availability !== Calendar.Availability.FREE && event.status !== Calendar.EventStatus.CANCELED
  );
}

async function getBusyIntervals({ start, end }: TimeInterval): Promise<TimeInterval[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  // getEventsAsync rejects an empty list of calendar ids.
  if (calendars.length === 0) return [];
  const events = await Calendar.getEventsAsync(
    calendars.map(({ id }) => id),
    start,
    end,
  );
  return events.filter(isBusy).map((event) => ({ start: new Date(event.startDate), end: new Date(event.endDate) }));
}

async function addEvent({ start, end, ...details }: CalendarEvent): ReturnType<CalendarService['addEvent']> {
  const { action } = await Calendar.createEventInCalendarAsync({ ...details, startDate: start, endDate: end });
  if (action === Calendar.CalendarDialogResultActions.done) return 'unknown';
  return action === Calendar.CalendarDialogResultActions.saved ? 'saved' : 'cancelled';
}

export const calendar: CalendarService = {
  getPermission: async () => (await Calendar.getCalendarPermissionsAsync()).status,
  requestPermission: async () => (await Calendar.requestCalendarPermissionsAsync()).status,
  getBusyIntervals,
  addEvent,
};
