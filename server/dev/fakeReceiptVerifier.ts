import moment from 'moment-timezone';
import type { ReceiptVerifier, VerifiedPurchase } from '../src/billing/receiptVerifier.ts';
import type { Clock } from '../src/dependencies.ts';

const RECEIPT_PATTERN = /^dev-receipt:(premium_monthly|premium_yearly):([\w-]{1,64})$/;

/** Accepts the receipts of the app's fake store: `dev-receipt:<productId>:<transactionId>`. */
export function createFakeReceiptVerifier(clock: Clock): ReceiptVerifier {
  return {
    async verifyReceipt(receipt: string): Promise<VerifiedPurchase | null> {
      const [, productId, transactionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!productId || !transactionId) return null;
      const period = productId === 'premium_yearly' ? 'year' : 'month';
      return { productId, transactionId, expiresAt: moment.utc(clock.now()).add(1, period).toDate() };
    },
  };
}
