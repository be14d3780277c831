import { moment } from '@/lib/moment';
import type { CalendarService, PermissionStatus, TimeInterval } from '@/services/types';

import { useFakeSettings } from './settings';

function createSampleIntervals(): TimeInterval[] {
  return Array.from({ length: 10 }, (_, index) => {
    const start = moment()
      .add(index * 3, 'days')
      .startOf('day')
      .hour(19);
    return { start: start.toDate(), end: start.clone().add(1, 'hour').toDate() };
  });
}

async function getPermission(): Promise<PermissionStatus> {
  return useFakeSettings.getState().calendar;
}

export const fakeCalendar: CalendarService = {
  getPermission,
  requestPermission: getPermission,
  async getBusyIntervals(range) {
    const { calendar, busyIntervals } = useFakeSettings.getState();
    if (calendar === 'denied') throw new Error('The calendar fake is set to "denied"');
    const intervals =
      busyIntervals?.map(({ start, end }) => ({ start: new Date(start), end: new Date(end) })) ??
      createSampleIntervals();
    return intervals.filter(({ start, end }) => start < range.end && end > range.start);
  },
  addEvent: async () => 'saved',
};
