import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { moment } from '@/lib/moment';
import { useServices } from '@/services/context';
import type { CalendarService, TimeInterval } from '@/services/types';
import { updatePreferences, usePreferencesStore } from '@/store/preferences';

const MATCH_DURATION_MINUTES = 90;
/** An invite is at most 28 days ahead. */
const LOOKAHEAD_DAYS = 29;

async function readBusyIntervals(calendar: CalendarService): Promise<TimeInterval[]> {
  if ((await calendar.getPermission()) === 'granted') {
    return calendar.getBusyIntervals({ start: new Date(), end: moment().add(LOOKAHEAD_DAYS, 'days').toDate() });
  }
  // The permission was revoked in the phone's settings.
  updatePreferences({ isCalendarCheckEnabled: false });
  return [];
}

/**
 * Returns a function that tells whether a match at `slotStart` overlaps an entry of the phone's calendar.
 * The entries stay in component state, outside the persisted query cache, and are read again on foreground.
 */
export function useCalendarClashes(): (slotStart: string) => boolean {
  const { calendar } = useServices();
  const isEnabled = usePreferencesStore((preferences) => preferences.isCalendarCheckEnabled);
  const [busyIntervals, setBusyIntervals] = useState<TimeInterval[]>([]);

  useEffect(() => {
    if (!isEnabled) return undefined;
    const loadIntervals = (): void =>
      void readBusyIntervals(calendar).then(setBusyIntervals, () => setBusyIntervals([]));
    loadIntervals();
    return focusManager.subscribe((isFocused) => isFocused && loadIntervals());
  }, [calendar, isEnabled]);

  return (slotStart) => {
    const matchStart = new Date(slotStart);
    const matchEnd = moment(matchStart).add(MATCH_DURATION_MINUTES, 'minutes').toDate();
    return isEnabled && busyIntervals.some(({ start, end }) => start < matchEnd && end > matchStart);
  };
}
