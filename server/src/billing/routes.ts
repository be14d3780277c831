import { defineRoute, type Route } from '../http/route.ts';
import { purchaseInputSchema, restoreInputSchema, subscriptionStatusSchema } from './schemas.ts';
import { confirmPurchase, getSubscriptionStatus, restorePurchases } from './service.ts';

export const billingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/me/subscription',
    summary: 'Get the sources of Premium',
    response: subscriptionStatusSchema,
    handle: ({ dependencies, userId, now }) => getSubscriptionStatus(dependencies, userId, now),
  }),
  defineRoute({
    method: 'post',
    path: '/me/subscription/purchase',
    summary: 'Verify the receipt of a purchase and grant Premium',
    body: purchaseInputSchema,
    response: subscriptionStatusSchema,
    async handle({ dependencies, userId, body, now }) {
      await confirmPurchase(dependencies, userId, body.receipt);
      return getSubscriptionStatus(dependencies, userId, now);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/me/subscription/restore',
    summary: 'Verify the receipts of earlier purchases and grant Premium',
    body: restoreInputSchema,
    response: subscriptionStatusSchema,
    async handle({ dependencies, userId, body, now }) {
      await restorePurchases(dependencies, userId, body.receipts);
      return getSubscriptionStatus(dependencies, userId, now);
    },
  }),
];
