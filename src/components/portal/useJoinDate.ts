import { useDateFormat } from '@/i18n/useDateFormat';
import { moment } from '@/lib/moment';

/** "Oct", or "14 Oct 2025" once the month alone would be ambiguous. */
export function useJoinDate(joinedAt: string): string {
  const { formatMonth, formatDateWithYear } = useDateFormat();
  return moment().diff(joinedAt, 'months') < 11 ? formatMonth(joinedAt) : formatDateWithYear(joinedAt);
}
