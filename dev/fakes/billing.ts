import { randomUUID } from 'expo-crypto';

import type { Billing, BillingProduct } from '@/services/types';

import { useFakeSettings } from './settings';

const PRODUCTS: BillingProduct[] = [
  { id: 'premium_monthly', period: 'month', price: 6.99, currencyCode: 'EUR', localizedPrice: '€6.99' },
  { id: 'premium_yearly', period: 'year', price: 49.99, currencyCode: 'EUR', localizedPrice: '€49.99' },
];

function throwIfStoreFails(): void {
  if (useFakeSettings.getState().billing === 'fails') throw new Error('The billing fake is set to "fails"');
}

export const fakeBilling: Billing = {
  get isAvailable() {
    return useFakeSettings.getState().billing !== 'unavailable';
  },
  getProducts: async () => (fakeBilling.isAvailable ? PRODUCTS : []),
  async purchase(productId) {
    throwIfStoreFails();
    if (useFakeSettings.getState().billing === 'cancels') return { status: 'cancelled' };
    const receipt = `dev-receipt:${productId}:${randomUUID()}`;
    useFakeSettings.setState(({ receipts }) => ({ receipts: [...receipts, receipt] }));
    return { status: 'purchased', receipt };
  },
  async restore() {
    throwIfStoreFails();
    return useFakeSettings.getState().receipts;
  },
};
