import type { Pool } from 'pg';
import { getCourts } from '../clubs/queries.ts';
import { type Database, runTransaction } from '../db/pool.ts';
import { HOUR_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { lockActiveUser, lockUsers } from '../profiles/userLocks.ts';
import { publishEvent } from '../realtime/events.ts';
import { validateRecipient } from './eligibility.ts';
import { incrementInviteCounter } from './limit.ts';
import { expireStaleInvite, findInviteIdByRequest, insertInvite, isPreferredClub } from './queries.ts';
import type { NewInvite } from './schemas.ts';
import { getLatestSlotStart, INVITE_HORIZON_DAYS } from './timing.ts';

// Premium has no daily limit, and each invite sends an email.
const INVITES_PER_USER: RateLimit = { name: 'invites_per_user', maxCount: 100, windowMs: HOUR_MS };

function validateSlotStart(slotStart: Date, now: Date): void {
  if (slotStart > now && slotStart <= getLatestSlotStart(now)) return;
  throw new ApiError(
    'invite_slot_invalid',
    `slotStart ${slotStart.toISOString()} is not in the next ${INVITE_HORIZON_DAYS} days`,
  );
}

async function validateVenue(db: Database, fromId: string, { toId, clubId, courtId }: NewInvite): Promise<void> {
  if (!(await isPreferredClub(db, [fromId, toId], clubId))) {
    throw new ApiError('invite_club_invalid', `clubId ${clubId} is not a club that either user prefers`);
  }
  if (courtId && !(await getCourts(db, clubId)).some(({ id }) => id === courtId)) {
    throw new ApiError('invite_club_invalid', `courtId ${courtId} is not a court of the club ${clubId}`);
  }
}

/** Returns the id of the new invite, or of the one that `input.requestId` already created. */
export async function createInvite(pool: Pool, fromId: string, input: NewInvite, now: Date): Promise<string> {
  const { toId } = input;
  await consumeRateLimit(pool, INVITES_PER_USER, fromId);
  return runTransaction(pool, async (client) => {
    await lockUsers(client, [fromId, toId]);
    await lockActiveUser(client, fromId);
    const replayedId = await findInviteIdByRequest(client, fromId, input.requestId);
    if (replayedId) return replayedId;

    await validateRecipient(client, fromId, toId, now);
    validateSlotStart(input.slotStart, now);
    await validateVenue(client, fromId, input);

    await expireStaleInvite(client, fromId, toId, now);
    const inviteId = await insertInvite(client, fromId, input, now);
    if (!inviteId) throw new ApiError('invite_already_pending', `an invite with user ${toId} is already pending`);
    await incrementInviteCounter(client, fromId, now);

    await publishEvent(client, [fromId, toId], { type: 'invite.updated', inviteId });
    await enqueueNotifications(client, [{ userId: toId, type: 'invite_received', inviteId }]);
    return inviteId;
  });
}
