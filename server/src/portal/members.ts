import type { Pool } from 'pg';
import { runTransaction } from '../db/pool.ts';
import { MINUTE_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit, refundRateLimit } from '../http/rateLimit.ts';
import { publishEvent } from '../realtime/events.ts';
import { deleteMembership, getMember, insertMembership, updateGrant } from './memberQueries.ts';
import { consumeMembershipCode } from './membershipCodes.ts';
import type { Member } from './schemas.ts';

const FAILED_CODES_PER_CLUB: RateLimit = { name: 'failed_membership_codes', maxCount: 20, windowMs: 15 * MINUTE_MS };

function createNotMemberError(clubId: string, userId: string): ApiError {
  return new ApiError('not_found', `user ${userId} is not a member of club ${clubId}`);
}

/** Adds the owner of `code` to the club. A refusal leaves the code usable. */
export async function addMember(pool: Pool, clubId: string, code: string, now: Date): Promise<Member> {
  await consumeRateLimit(pool, FAILED_CODES_PER_CLUB, clubId);
  const member = await runTransaction(pool, async (client) => {
    const userId = await consumeMembershipCode(client, code, now);
    const wasInserted = await insertMembership(client, clubId, userId, now);
    if (!wasInserted) throw new ApiError('already_member', 'the owner of code is already a member of the club');
    await publishEvent(client, [userId], { type: 'account.updated' });
    return getMember(client, clubId, userId);
  });
  await refundRateLimit(pool, FAILED_CODES_PER_CLUB, clubId);
  return member;
}

export function setPremiumGrant(pool: Pool, clubId: string, userId: string, isGranted: boolean): Promise<Member> {
  return runTransaction(pool, async (client) => {
    const wasUpdated = await updateGrant(client, clubId, userId, isGranted);
    if (!wasUpdated) throw createNotMemberError(clubId, userId);
    await publishEvent(client, [userId], { type: 'account.updated' });
    return getMember(client, clubId, userId);
  });
}

/** Ends the membership, and with it the club's Premium grant. */
export function endMembership(pool: Pool, clubId: string, userId: string): Promise<void> {
  return runTransaction(pool, async (client) => {
    const wasDeleted = await deleteMembership(client, clubId, userId);
    if (!wasDeleted) throw createNotMemberError(clubId, userId);
    await publishEvent(client, [userId], { type: 'account.updated' });
  });
}
