import type { Database } from '../db/pool.ts';
import { getLikeliestStart, listDateOptions } from './dateOptions.ts';
import { validateRecipient } from './eligibility.ts';
import { getPairSchedule } from './scheduleQueries.ts';
import type { InviteOptions } from './schemas.ts';

export async function getInviteOptions(db: Database, fromId: string, toId: string, now: Date): Promise<InviteOptions> {
  await validateRecipient(db, fromId, toId, now);
  const { viewerMask, sharedMask, busyRanges, clubs } = await getPairSchedule(db, fromId, toId, now);
  // Only a past partner can share no slot.
  const hasSharedSlots = sharedMask !== 0;
  const availabilityMask = hasSharedSlots ? sharedMask : viewerMask;
  const schedules = [...new Set(clubs.map(({ timeZone }) => timeZone))].map((timeZone) => {
    const dates = listDateOptions({ availabilityMask, busyRanges, timeZone }, now);
    return { timeZone, dates, likeliestStart: getLikeliestStart(dates, now) };
  });
  return { clubs, schedules, hasSharedSlots };
}

/** Returns the start that the invite options preselect, or null when the pair has no free time in common. */
export async function getNextFreeSlot(
  db: Database,
  viewerId: string,
  partnerId: string,
  now: Date,
): Promise<{ slotStart: Date; timeZone: string } | null> {
  const { sharedMask, busyRanges, clubs } = await getPairSchedule(db, viewerId, partnerId, now);
  const timeZone = clubs[0]?.timeZone;
  if (!timeZone) return null;
  const slotStart = getLikeliestStart(
    listDateOptions({ availabilityMask: sharedMask, busyRanges, timeZone }, now),
    now,
  );
  return slotStart && { slotStart, timeZone };
}
