import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';

type PremiumSource = 'none' | 'store' | 'club';

/** Derives the plan from store subscriptions and club grants. The source is `store` when both exist. */
export async function getPremiumSource(db: Database, userId: string, now: Date): Promise<PremiumSource> {
  const { rows } = await db.query<{ source: PremiumSource }>(
    `SELECT source FROM premium_entitlements
     WHERE user_id = $1 AND expires_at > $2
     ORDER BY source = 'store' DESC LIMIT 1`,
    [userId, now],
  );
  return rows[0]?.source ?? 'none';
}

export async function isPremiumUser(db: Database, userId: string, now: Date): Promise<boolean> {
  return (await getPremiumSource(db, userId, now)) !== 'none';
}

export async function requirePremium(db: Database, userId: string, now: Date): Promise<void> {
  if (!(await isPremiumUser(db, userId, now))) throw new ApiError('premium_required', 'the plan must be premium');
}
