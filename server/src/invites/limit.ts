import moment from 'moment-timezone';
import { isPremiumUser } from '../billing/premium.ts';
import { type Database, getOnlyRow } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';

export const DAILY_INVITE_LIMIT = 3;

interface InviteCounter {
  /** A local date, YYYY-MM-DD. */
  date: string;
  count: number;
}

interface InviteUsage {
  isPremium: boolean;
  timeZone: string;
  counter: InviteCounter | null;
}

/** The counter resets only on a later date, so that moving to an earlier time zone gains nothing. */
function getCurrentCounter({ timeZone, counter }: InviteUsage, now: Date): InviteCounter {
  const localDate = moment.tz(now, timeZone).format('YYYY-MM-DD');
  return counter && counter.date >= localDate ? counter : { date: localDate, count: 0 };
}

/** Returns null for a premium user, who has no limit. */
export function calculateRemainingInviteCount(usage: InviteUsage, now: Date): number | null {
  return usage.isPremium ? null : Math.max(0, DAILY_INVITE_LIMIT - getCurrentCounter(usage, now).count);
}

async function getInviteUsage(db: Database, userId: string, now: Date): Promise<InviteUsage> {
  const result = await db.query<Omit<InviteUsage, 'isPremium'>>(
    `SELECT time_zone AS "timeZone",
       (SELECT json_build_object('date', date, 'count', count) FROM invite_counters WHERE user_id = $1) AS counter
     FROM users WHERE id = $1`,
    [userId],
  );
  return { ...getOnlyRow(result), isPremium: await isPremiumUser(db, userId, now) };
}

export async function getRemainingInviteCount(db: Database, userId: string, now: Date): Promise<number | null> {
  return calculateRemainingInviteCount(await getInviteUsage(db, userId, now), now);
}

/** Counts one invite, or throws `invite_limit_reached`. The caller holds the user's row lock. */
export async function incrementInviteCounter(db: Database, userId: string, now: Date): Promise<void> {
  const usage = await getInviteUsage(db, userId, now);
  if (calculateRemainingInviteCount(usage, now) === 0) {
    throw new ApiError('invite_limit_reached', `the free plan allows ${DAILY_INVITE_LIMIT} invites per local day`);
  }
  const { date, count } = getCurrentCounter(usage, now);
  await db.query(
    `INSERT INTO invite_counters (user_id, date, count) VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET date = $2, count = $3`,
    [userId, date, count + 1],
  );
}
