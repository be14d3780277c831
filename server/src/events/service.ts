import type { Pool } from 'pg';
import { type Database, runTransaction } from '../db/pool.ts';
import { HOUR_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { publishEvent } from '../realtime/events.ts';
import { getClubEvent, insertEvent, lockEvent, markEventCancelled, updateEvent } from './queries.ts';
import type { ClubEvent, EventInput, NewEvent } from './schemas.ts';
import { getSignups } from './signupQueries.ts';

// Each new time emails every signed-up user.
const EDITS_PER_EVENT: RateLimit = { name: 'edits_per_event', maxCount: 20, windowMs: HOUR_MS };

function validateStart({ start }: EventInput, now: Date): void {
  if (start <= now) throw new ApiError('event_start_in_past', `start ${start.toISOString()} is not in the future`);
}

function validateEdit(event: ClubEvent, { capacity }: EventInput, now: Date): void {
  if (event.status === 'cancelled') throw new ApiError('event_cancelled', 'a cancelled event cannot be edited');
  if (event.start <= now) throw new ApiError('event_started', 'an event cannot be edited after its start');
  if (capacity < event.signupCount) {
    throw new ApiError('capacity_below_signups', `capacity ${capacity} is below signupCount ${event.signupCount}`);
  }
}

function hasSameTimes(event: ClubEvent, { start, end }: EventInput): boolean {
  return event.start.getTime() === start.getTime() && event.end.getTime() === end.getTime();
}

/** Refreshes the open apps of the signed-up users, and notifies them when `type` is given. */
async function publishEventChange(
  db: Database,
  eventId: string,
  type: 'event_cancelled' | 'event_rescheduled' | null,
): Promise<void> {
  const userIds = (await getSignups(db, eventId)).map(({ id }) => id);
  await publishEvent(db, userIds, { type: 'event.updated', eventId });
  if (!type) return;
  const notifications = userIds.map((userId) => ({ type, userId, eventId }));
  await enqueueNotifications(db, notifications);
}

/** A replay edits the event of the first request, since the admin may have changed the form before retrying. */
export async function createEvent(pool: Pool, clubId: string, event: NewEvent, now: Date): Promise<ClubEvent> {
  validateStart(event, now);
  return editEvent(pool, clubId, await insertEvent(pool, clubId, event), event, now);
}

/** A narrower level range applies to new sign-ups only. */
export async function editEvent(
  pool: Pool,
  clubId: string,
  eventId: string,
  input: EventInput,
  now: Date,
): Promise<ClubEvent> {
  await consumeRateLimit(pool, EDITS_PER_EVENT, `${clubId}:${eventId}`);
  return runTransaction(pool, async (client) => {
    await lockEvent(client, eventId);
    const event = await getClubEvent(client, clubId, eventId);
    validateEdit(event, input, now);
    validateStart(input, now);
    await updateEvent(client, eventId, input);
    await publishEventChange(client, eventId, hasSameTimes(event, input) ? null : 'event_rescheduled');
    return getClubEvent(client, clubId, eventId);
  });
}

/** Repeating the call changes nothing and notifies nobody. */
export function cancelEvent(pool: Pool, clubId: string, eventId: string, now: Date): Promise<ClubEvent> {
  return runTransaction(pool, async (client) => {
    await lockEvent(client, eventId);
    const event = await getClubEvent(client, clubId, eventId);
    if (event.status === 'cancelled') return event;
    if (event.end <= now) throw new ApiError('event_ended', 'an event cannot be cancelled after its end');
    await markEventCancelled(client, eventId, now);
    await publishEventChange(client, eventId, 'event_cancelled');
    return { ...event, status: 'cancelled' };
  });
}
