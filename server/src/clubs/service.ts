import type { Pool } from 'pg';
import { DAY_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { getCountryCode, getTimeZone, isNauticalTimeZone } from './geography.ts';
import { insertClub } from './queries.ts';
import type { Club, NewClub } from './schemas.ts';
import { findSimilarClubs } from './search.ts';

const CLUBS_PER_USER: RateLimit = { name: 'clubs_per_user', maxCount: 10, windowMs: DAY_MS };

/** Adds a club, or returns the one with the same name at that site, so that a retry adds nothing. */
export async function addClub(pool: Pool, userId: string, club: NewClub): Promise<Club> {
  const countryCode = getCountryCode(club);
  const timeZone = getTimeZone(club);
  if (!countryCode || isNauticalTimeZone(timeZone)) {
    throw new ApiError('club_location_invalid', `lat ${club.lat}, lon ${club.lon} is in no country`);
  }

  const [existingClub] = await findSimilarClubs(pool, club.name, club, 1);
  if (existingClub) return existingClub;

  await consumeRateLimit(pool, CLUBS_PER_USER, userId);
  return insertClub(pool, { ...club, countryCode, timeZone });
}
