import { type Database, getOnlyRow } from '../db/pool.ts';
import type { VerifiedPurchase } from './receiptVerifier.ts';
import type { SubscriptionStatus } from './schemas.ts';

/** Stores `purchase` for `userId` unless its transaction is known, and returns the id of the user who owns it. */
export async function claimPurchase(db: Database, userId: string, purchase: VerifiedPurchase): Promise<string> {
  // The update changes nothing. It makes RETURNING yield the existing row.
  const result = await db.query<{ ownerId: string }>(
    `INSERT INTO subscriptions (transaction_id, user_id, product_id, expires_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (transaction_id) DO UPDATE SET user_id = subscriptions.user_id
     RETURNING user_id AS "ownerId"`,
    [purchase.transactionId, userId, purchase.productId, purchase.expiresAt],
  );
  return getOnlyRow(result).ownerId;
}

export async function findActiveSubscription(
  db: Database,
  userId: string,
  now: Date,
): Promise<SubscriptionStatus['subscription']> {
  const { rows } = await db.query<NonNullable<SubscriptionStatus['subscription']>>(
    `SELECT product_id AS "productId", expires_at AS "expiresAt" FROM subscriptions
     WHERE user_id = $1 AND expires_at > $2 ORDER BY expires_at DESC LIMIT 1`,
    [userId, now],
  );
  return rows[0] ?? null;
}

export async function findGrantingClubs(db: Database, userId: string): Promise<SubscriptionStatus['grantingClubs']> {
  const { rows } = await db.query<SubscriptionStatus['grantingClubs'][number]>(
    `SELECT clubs.id, clubs.name FROM club_memberships JOIN clubs ON clubs.id = club_id
     WHERE user_id = $1 AND premium_granted ORDER BY clubs.name`,
    [userId],
  );
  return rows;
}
