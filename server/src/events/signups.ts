import type { Pool } from 'pg';
import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { getAdminIds } from '../portal/admins.ts';
import { getLevelIndex, LEVELS } from '../profiles/attributes.ts';
import { requireProfile } from '../profiles/queries.ts';
import { runUserTransaction } from '../profiles/userLocks.ts';
import { publishEvent } from '../realtime/events.ts';
import { getVisibleEvent, getVisibleEventPage, lockEvent } from './queries.ts';
import type { ClubEvent, PlayerEvent, PlayerEventPage, SignupRefusal } from './schemas.ts';
import { deleteSignup, getSignedUpEventIds, insertSignup } from './signupQueries.ts';

const REFUSAL_MESSAGES: Record<SignupRefusal, string> = {
  event_cancelled: 'the event is cancelled',
  event_started: 'the event has started',
  event_level_mismatch: "the user's level is outside minLevel to maxLevel",
  event_full: 'signupCount has reached capacity',
};

function getSignupRefusal(event: ClubEvent, levelRating: number, now: Date): SignupRefusal | null {
  const levelIndex = getLevelIndex(levelRating);
  if (event.status === 'cancelled') return 'event_cancelled';
  if (event.start <= now) return 'event_started';
  if (levelIndex < LEVELS.indexOf(event.minLevel) || levelIndex > LEVELS.indexOf(event.maxLevel)) {
    return 'event_level_mismatch';
  }
  return event.status === 'full' ? 'event_full' : null;
}

async function addPlayerState(db: Database, userId: string, events: ClubEvent[], now: Date): Promise<PlayerEvent[]> {
  const { levelRating } = await requireProfile(db, userId);
  const eventIds = events.map(({ id }) => id);
  const signedUpIds = await getSignedUpEventIds(db, userId, eventIds);
  return events.map((event) => ({
    ...event,
    isSignedUp: signedUpIds.has(event.id),
    signupRefusal: getSignupRefusal(event, levelRating, now),
  }));
}

async function lockPlayerEvent(db: Database, userId: string, eventId: string, now: Date): Promise<PlayerEvent> {
  await lockEvent(db, eventId);
  const [event] = await addPlayerState(db, userId, [await getVisibleEvent(db, userId, eventId)], now);
  return event as PlayerEvent;
}

async function publishSignupChange(db: Database, userId: string, event: ClubEvent): Promise<void> {
  const adminIds = await getAdminIds(db, event.club.id);
  await publishEvent(db, [userId, ...adminIds], { type: 'event.updated', eventId: event.id });
}

export async function getPlayerEventPage(
  db: Database,
  userId: string,
  cursor: string | undefined,
  now: Date,
): Promise<PlayerEventPage> {
  const { events, nextCursor } = await getVisibleEventPage(db, userId, cursor, now);
  return { events: await addPlayerState(db, userId, events, now), nextCursor };
}

/** Repeating the call changes nothing. */
export function signUpForEvent(pool: Pool, userId: string, eventId: string, now: Date): Promise<void> {
  return runUserTransaction(pool, userId, async (client) => {
    const event = await lockPlayerEvent(client, userId, eventId, now);
    if (event.isSignedUp && event.status !== 'cancelled') return;
    if (event.signupRefusal) throw new ApiError(event.signupRefusal, REFUSAL_MESSAGES[event.signupRefusal]);
    await insertSignup(client, eventId, userId, now);
    await publishSignupChange(client, userId, event);
  });
}

export function withdrawFromEvent(pool: Pool, userId: string, eventId: string, now: Date): Promise<void> {
  return runUserTransaction(pool, userId, async (client) => {
    const event = await lockPlayerEvent(client, userId, eventId, now);
    if (!event.isSignedUp) return;
    if (event.start <= now) throw new ApiError('event_started', REFUSAL_MESSAGES.event_started);
    await deleteSignup(client, eventId, userId);
    await publishSignupChange(client, userId, event);
  });
}
