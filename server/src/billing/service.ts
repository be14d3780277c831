import type { Dependencies } from '../dependencies.ts';
import { HOUR_MS } from '../durations.ts';
import { ApiError } from '../http/errors.ts';
import { consumeRateLimit, type RateLimit } from '../http/rateLimit.ts';
import { runUserTransaction } from '../profiles/userLocks.ts';
import { publishEvent } from '../realtime/events.ts';
import { getPremiumSource } from './premium.ts';
import { claimPurchase, findActiveSubscription, findGrantingClubs } from './queries.ts';
import type { VerifiedPurchase } from './receiptVerifier.ts';
import type { SubscriptionStatus } from './schemas.ts';

const VERIFICATIONS_PER_USER: RateLimit = { name: 'receipt_verification', maxCount: 60, windowMs: HOUR_MS };

export async function getSubscriptionStatus(
  { pool, receiptVerifier }: Dependencies,
  userId: string,
  now: Date,
): Promise<SubscriptionStatus> {
  return {
    premiumSource: await getPremiumSource(pool, userId, now),
    subscription: await findActiveSubscription(pool, userId, now),
    grantingClubs: await findGrantingClubs(pool, userId),
    isStoreAvailable: receiptVerifier !== null,
  };
}

/** Returns the purchases of those `receipts` that the store recognizes. */
async function verifyReceipts(
  { pool, receiptVerifier }: Dependencies,
  userId: string,
  receipts: string[],
): Promise<VerifiedPurchase[]> {
  if (!receiptVerifier) throw new ApiError('billing_unavailable', 'the server has no receipt verifier');
  await consumeRateLimit(pool, VERIFICATIONS_PER_USER, userId);
  const purchases = await Promise.all(receipts.map((receipt) => receiptVerifier.verifyReceipt(receipt)));
  return purchases.filter((purchase) => purchase !== null);
}

/** Throws `receipt_in_use` when other accounts own all of `purchases`. */
async function claimPurchases({ pool }: Dependencies, userId: string, purchases: VerifiedPurchase[]): Promise<void> {
  await runUserTransaction(pool, userId, async (client) => {
    const ownerIds: string[] = [];
    for (const purchase of purchases) ownerIds.push(await claimPurchase(client, userId, purchase));
    if (!ownerIds.includes(userId)) throw new ApiError('receipt_in_use', 'the receipt belongs to another account');
    await publishEvent(client, [userId], { type: 'account.updated' });
  });
}

export async function confirmPurchase(dependencies: Dependencies, userId: string, receipt: string): Promise<void> {
  const purchases = await verifyReceipts(dependencies, userId, [receipt]);
  if (purchases.length === 0) throw new ApiError('receipt_invalid', 'the store does not recognize the receipt');
  await claimPurchases(dependencies, userId, purchases);
}

/** Unrecognized receipts are ignored, so that one of them cannot prevent the restoration of the others. */
export async function restorePurchases(dependencies: Dependencies, userId: string, receipts: string[]): Promise<void> {
  const purchases = await verifyReceipts(dependencies, userId, receipts);
  if (purchases.length > 0) await claimPurchases(dependencies, userId, purchases);
}
