import moment from 'moment-timezone';
import { getPremiumSource } from '../billing/premium.ts';
import { getClubs } from '../clubs/queries.ts';
import type { Database } from '../db/pool.ts';
import { getLevel } from './attributes.ts';
import { decodeAvailability } from './availability.ts';
import { findProfile, getUser, type ProfileRow } from './queries.ts';
import type { Me, Pause, Profile } from './schemas.ts';

function getActivePause(pausedUntil: ProfileRow['pausedUntil'], timeZone: string, now: Date): Pause | null {
  if (pausedUntil === Infinity) return { until: null };
  if (pausedUntil === null || pausedUntil <= now) return null;
  return { until: moment.tz(pausedUntil, timeZone).format('YYYY-MM-DD') };
}

async function getOwnProfile(db: Database, userId: string, timeZone: string, now: Date): Promise<Profile | null> {
  const row = await findProfile(db, userId);
  if (!row) return null;

  const { availabilityMask, pausedUntil, ...storedFields } = row;
  return {
    ...storedFields,
    level: getLevel(row.levelRating),
    availability: decodeAvailability(availabilityMask),
    clubs: await getClubs(db, row.clubIds),
    pause: getActivePause(pausedUntil, timeZone, now),
  };
}

export async function getMe(db: Database, userId: string, now: Date): Promise<Me> {
  const user = await getUser(db, userId);
  const premiumSource = await getPremiumSource(db, userId, now);
  return {
    ...user,
    plan: premiumSource === 'none' ? 'free' : 'premium',
    premiumSource,
    role: user.adminClubId ? 'clubAdmin' : 'player',
    profile: await getOwnProfile(db, userId, user.timeZone, now),
  };
}
