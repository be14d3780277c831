import moment from 'moment-timezone';
import type { Database } from '../../src/db/pool.ts';
import type { ClubKey, SeedClub } from './clubs.ts';
import type { PlayerKey } from './namedPlayers.ts';

export interface SeedContext {
  db: Database;
  now: Date;
  clubs: Record<ClubKey, SeedClub>;
  userIds: Record<PlayerKey, string>;
  populationIds: string[];
}

/** Returns the instant of `time` (HH:mm) in the seeded city, `dayOffset` days from today. */
export function getCityTime({ now, clubs }: SeedContext, dayOffset: number, time: string): Date {
  const { timeZone } = clubs.norte;
  const date = moment.tz(now, timeZone).add(dayOffset, 'days').format('YYYY-MM-DD');
  return moment.tz(`${date} ${time}`, timeZone).toDate();
}
