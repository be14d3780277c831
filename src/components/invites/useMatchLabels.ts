import { useTranslation } from 'react-i18next';

import type { Invite } from '@/api/invites';
import { useDateFormat } from '@/i18n/useDateFormat';

interface MatchLabels {
  /** The partner's first name, or "Deleted player". */
  name: string;
  /** "Tomorrow · 19:30", in the club's time zone. */
  time: string;
  /** "Pádel Norte · Court 3". */
  venue: string;
}

export function useMatchLabels({ partner, slotStart, club, court }: Invite): MatchLabels {
  const { t } = useTranslation('invites');
  const { formatDateTime } = useDateFormat();
  return {
    name: partner?.firstName ?? t('deletedPlayer'),
    time: formatDateTime(slotStart, club.timeZone),
    venue: court ? `${club.name} · ${t('court', { label: court.label })}` : club.name,
  };
}
