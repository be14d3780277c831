import { z } from 'zod';
import { idSchema, instantSchema } from '../http/schemas.ts';

const MAX_RECEIPT_LENGTH = 16_000;
const MAX_RECEIPT_COUNT = 100;

const receiptSchema = z.string().min(1).max(MAX_RECEIPT_LENGTH);

export const purchaseInputSchema = z.object({ receipt: receiptSchema });
export const restoreInputSchema = z.object({ receipts: z.array(receiptSchema).max(MAX_RECEIPT_COUNT) });

export const subscriptionStatusSchema = z
  .object({
    premiumSource: z.enum(['none', 'store', 'club']),
    subscription: z
      .object({ productId: z.string(), expiresAt: instantSchema })
      .nullable()
      .describe('The unexpired store subscription that ends last'),
    grantingClubs: z.array(z.object({ id: idSchema, name: z.string() })),
    isStoreAvailable: z.boolean().describe('False when the server has no receipt verifier'),
  })
  .meta({ id: 'SubscriptionStatus' });

export type SubscriptionStatus = z.infer<typeof subscriptionStatusSchema>;
