import { moment } from './moment';

export function getEventPhase({ start, end }: { start: string; end: string }): 'upcoming' | 'started' | 'ended' {
  if (moment().isBefore(start)) return 'upcoming';
  return moment().isBefore(end) ? 'started' : 'ended';
}
