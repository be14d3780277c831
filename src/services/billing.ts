import type { Billing } from './types';

/** No store is connected, so the Paywall says that subscriptions are unavailable. */
export const unavailableBilling: Billing = {
  isAvailable: false,
  getProducts: () => Promise.resolve([]),
  purchase: (productId) => Promise.reject(new Error(`Cannot purchase ${productId}: no store is connected`)),
  restore: () => Promise.resolve([]),
};
