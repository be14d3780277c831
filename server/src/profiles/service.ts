import moment from 'moment-timezone';
import type { Pool } from 'pg';
import { getClubs } from '../clubs/queries.ts';
import type { Database } from '../db/pool.ts';
import { createInvalidFieldError } from '../http/errors.ts';
import { cancelWomenOnlyConflicts } from '../invites/cancellation.ts';
import { regenerateSuggestions } from '../matching/suggestionLists.ts';
import {
  findProfile,
  getUser,
  type ProfileRow,
  requireProfile,
  updateNameAndTimeZone,
  updatePausedUntil,
  updatePosition,
  upsertProfile,
} from './queries.ts';
import type { HomePosition, Pause, ProfileInput } from './schemas.ts';
import { runUserTransaction } from './userLocks.ts';

const MAX_PAUSE_DAY_COUNT = 366;

async function validateClubIds(db: Database, clubIds: string[]): Promise<string[]> {
  const existingIds = (await getClubs(db, clubIds)).map(({ id }) => id);
  const unknownId = clubIds.find((id) => !existingIds.includes(id));
  if (unknownId) throw createInvalidFieldError('clubIds', `no club has the id ${unknownId}`);
  return existingIds;
}

function mergeGenderFields(input: ProfileInput, stored?: ProfileRow): Pick<ProfileRow, 'gender' | 'isWomenOnly'> {
  const { gender = stored?.gender ?? null } = input;
  if (gender === 'woman') return { gender, isWomenOnly: input.isWomenOnly ?? stored?.isWomenOnly ?? false };
  if (input.isWomenOnly) throw createInvalidFieldError('isWomenOnly', 'requires gender to be woman');
  return { gender, isWomenOnly: false };
}

function mergeHomePosition(input: ProfileInput, stored?: ProfileRow): HomePosition | null {
  const { homeLat = stored?.homeLat, homeLon = stored?.homeLon } = input;
  return typeof homeLat === 'number' && typeof homeLon === 'number' ? { homeLat, homeLon } : null;
}

export async function saveProfile(pool: Pool, userId: string, input: ProfileInput, now: Date): Promise<void> {
  await runUserTransaction(pool, userId, async (client) => {
    await updateNameAndTimeZone(client, userId, input);
    const clubIds = await validateClubIds(client, input.clubIds);
    const stored = await findProfile(client, userId);
    await upsertProfile(client, userId, { ...input, clubIds, ...mergeGenderFields(input, stored) }, now);
    await updatePosition(client, userId, mergeHomePosition(input, stored));
    await cancelWomenOnlyConflicts(client, userId, now);
  });
  await regenerateSuggestions(pool, userId, now);
}

/** A null `home` erases the coordinates, and distances are then measured from the first club. */
export async function setHomePosition(pool: Pool, userId: string, home: HomePosition | null, now: Date): Promise<void> {
  await requireProfile(pool, userId);
  await updatePosition(pool, userId, home);
  await regenerateSuggestions(pool, userId, now);
}

export async function pauseMatching(pool: Pool, userId: string, { until }: Pause, now: Date): Promise<void> {
  await requireProfile(pool, userId);
  if (until === null) return updatePausedUntil(pool, userId, 'infinity');

  const { timeZone } = await getUser(pool, userId);
  const resumeTime = moment.tz(until, timeZone);
  if (!resumeTime.isBetween(now, moment(now).add(MAX_PAUSE_DAY_COUNT, 'days'))) {
    throw createInvalidFieldError('until', `${until} is not in the next ${MAX_PAUSE_DAY_COUNT} days`);
  }
  await updatePausedUntil(pool, userId, resumeTime.toDate());
}

export async function resumeMatching(pool: Pool, userId: string, now: Date): Promise<void> {
  await updatePausedUntil(pool, userId, null);
  await regenerateSuggestions(pool, userId, now);
}
