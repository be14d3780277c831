import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useServices } from '@/services/context';
import type { CalendarEvent, CalendarService } from '@/services/types';

/** `start` and `end` are ISO instants. */
type CalendarEntry = Omit<CalendarEvent, 'start' | 'end'> & { start: string; end: string };

/** The event editor needs the calendar permission only before iOS 17, where it rejects without it. */
async function openEventEditor(
  calendar: CalendarService,
  event: CalendarEvent,
): ReturnType<CalendarService['addEvent']> {
  try {
    return await calendar.addEvent(event);
  } catch (error) {
    if ((await calendar.requestPermission()) !== 'granted') throw error;
    return calendar.addEvent(event);
  }
}

/** Returns a function that opens the phone's event editor with an entry filled in. */
export function useAddToCalendar(): (entry: CalendarEntry) => void {
  const { t } = useTranslation(['calendar', 'common']);
  const { calendar, openSettings } = useServices();

  async function addToCalendar({ start, end, ...details }: CalendarEntry): Promise<void> {
    try {
      const outcome = await openEventEditor(calendar, { ...details, start: new Date(start), end: new Date(end) });
      if (outcome === 'saved') showToast({ tone: 'success', message: t('added') });
    } catch {
      const action = { label: t('common:actions.openSettings'), onPress: () => void openSettings() };
      showToast({ tone: 'error', message: t('addFailed'), action });
    }
  }

  return (entry) => void addToCalendar(entry);
}
