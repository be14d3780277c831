import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { BillingProduct } from '@/services/types';
import { removeRequest, type QueuedRequest } from '@/store/offlineQueue';

import { apiClient } from './client';
import { invalidateResources } from './queryClient';
import { defineRequestKind } from './queuedRequests';
import type { Resource, Schemas } from './types';

type SubscriptionStatus = Schemas['SubscriptionStatus'];

/** `unconfirmed`: the store took the payment, and the receipt stays in the offline queue. */
type PurchaseStatus = 'activated' | 'cancelled' | 'unconfirmed';
type RestoreStatus = 'activated' | 'nothingToRestore';

const PLAN_RESOURCES: Resource[] = ['me', 'suggestions', 'partners', 'invites', 'history'];

const purchaseRequests = defineRequestKind<{ receipt: string }, null, SubscriptionStatus>({
  name: 'purchase',
  invalidates: PLAN_RESOURCES,
});

export function useSubscription(): UseQueryResult<SubscriptionStatus> {
  return useQuery({
    queryKey: ['me', 'subscription'],
    queryFn: async () => (await apiClient.get<SubscriptionStatus>('/me/subscription')).data,
  });
}

/** The store's products, or none when the store or the server's receipt verifier is unavailable. */
export function useProducts(): UseQueryResult<BillingProduct[]> {
  const { billing } = useServices();
  return useQuery({
    queryKey: ['products'],
    queryFn: async () => {
      if (!billing.isAvailable) return [];
      const { data } = await apiClient.get<SubscriptionStatus>('/me/subscription');
      return data.isStoreAvailable ? billing.getProducts() : [];
    },
  });
}

/** The latest paid purchase that the server has not accepted yet. */
export function useUnconfirmedPurchase(): QueuedRequest | undefined {
  return purchaseRequests.useRequests().at(-1);
}

export function usePurchase(): UseMutationResult<PurchaseStatus, Error, string> {
  const { billing } = useServices();
  return useMutation({
    mutationFn: async (productId: string): Promise<PurchaseStatus> => {
      const purchase = await billing.purchase(productId);
      if (purchase.status === 'cancelled') return 'cancelled';
      const body = { receipt: purchase.receipt };
      const { status } = await purchaseRequests.submit({ path: '/me/subscription/purchase', body, summary: null });
      if (status !== 'sent') return 'unconfirmed';
      // The screen that the user returns to must already see the new plan.
      await invalidateResources('me');
      return 'activated';
    },
  });
}

export function useRestorePurchases(): UseMutationResult<RestoreStatus, Error, void> {
  const { billing } = useServices();
  const unconfirmedPurchase = useUnconfirmedPurchase();
  return useMutation({
    mutationFn: async (): Promise<RestoreStatus> => {
      const receipts = await billing.restore();
      const { data } = await apiClient.post<SubscriptionStatus>('/me/subscription/restore', { receipts });
      if (!data.subscription) return 'nothingToRestore';
      if (unconfirmedPurchase?.refusal) await removeRequest(unconfirmedPurchase.requestId);
      await invalidateResources(...PLAN_RESOURCES);
      return 'activated';
    },
  });
}
