import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { useAddToCalendar } from '@/components/calendar/useAddToCalendar';
import { showToast } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import { useServices } from '@/services/context';

import { useMatchLabels } from './useMatchLabels';

interface MatchActions {
  addToCalendar: () => void;
  shareMatch: () => void;
}

export function useMatchActions(invite: Invite): MatchActions {
  const { t } = useTranslation('invites');
  const { formatLongDate, formatTimeRange } = useDateFormat();
  const { sharing } = useServices();
  const openCalendarEntry = useAddToCalendar();
  const { name, venue } = useMatchLabels(invite);
  const { slotStart, slotEnd } = invite;
  const { timeZone, city } = invite.club;
  const location = `${venue}, ${city}`;

  function addToCalendar(): void {
    openCalendarEntry({
      title: t('match.calendarTitle', { name }),
      start: slotStart,
      end: slotEnd,
      timeZone,
      location,
    });
  }

  // The text leaves the app, so it does not name the partner.
  function shareMatch(): void {
    const date = formatLongDate(slotStart, timeZone);
    const time = formatTimeRange(slotStart, slotEnd, timeZone);
    sharing
      .shareText(t('match.shareText', { date, time, location }))
      .catch(() => showToast({ tone: 'error', message: t('match.shareFailed') }));
  }

  return { addToCalendar, shareMatch };
}
