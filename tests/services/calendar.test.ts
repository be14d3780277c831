import * as Calendar from 'expo-calendar/legacy';

import { calendar } from '@/services/calendar';

jest.mock('expo-calendar/legacy', () => ({
  ...jest.requireActual('expo-calendar/legacy'),
  getCalendarsAsync: jest.fn(async () => [{ id: 'work' }]),
  getEventsAsync: jest.fn(),
  createEventInCalendarAsync: jest.fn(),
}));

const INTERVAL = { start: new Date('2027-01-14T18:00:00Z'), end: new Date('2027-01-14T19:00:00Z') };
const MEETING = { title: 'Dentist', startDate: '2027-01-14T18:00:00Z', endDate: '2027-01-14T19:00:00Z' };

it('returns the times of a busy entry and nothing else about it', async () => {
  (Calendar.getEventsAsync as jest.Mock).mockResolvedValue([MEETING]);

  expect(await calendar.getBusyIntervals(INTERVAL)).toEqual([INTERVAL]);
});

it.each([{ allDay: true }, { availability: 'free' }, { status: 'canceled' }])(
  'ignores an entry with %j',
  async (fields) => {
    (Calendar.getEventsAsync as jest.Mock).mockResolvedValue([{ ...MEETING, ...fields }]);

    expect(await calendar.getBusyIntervals(INTERVAL)).toEqual([]);
  },
);

it.each([
  ['saved', 'saved'],
  ['canceled', 'cancelled'],
  ['done', 'unknown'],
])("reports the event editor's action %s as %s", async (action, expected) => {
  (Calendar.createEventInCalendarAsync as jest.Mock).mockResolvedValue({ action });

  const outcome = await calendar.addEvent({ ...INTERVAL, title: 'Padel', location: 'Club Norte', timeZone: 'UTC' });

  expect(outcome).toBe(expected);
});
