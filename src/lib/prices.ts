import type { BillingProduct } from '@/services/types';

const MONTHS_PER_YEAR = 12;

/** Returns the whole percentage that `product` saves over a year of the monthly product, or 0. */
export function calculateSavingPercent(product: BillingProduct, products: BillingProduct[]): number {
  const monthlyProduct = products.find(({ period }) => period === 'month');
  if (product.period !== 'year' || !monthlyProduct) return 0;
  return Math.max(Math.floor(100 - (100 * product.price) / (monthlyProduct.price * MONTHS_PER_YEAR)), 0);
}

export function formatPricePerMonth(yearlyProduct: BillingProduct, localeTag: string): string {
  const formatter = new Intl.NumberFormat(localeTag, { style: 'currency', currency: yearlyProduct.currencyCode });
  return formatter.format(yearlyProduct.price / MONTHS_PER_YEAR);
}

export function sortYearlyFirst(products: BillingProduct[]): BillingProduct[] {
  return [...products].sort((first, second) => Number(second.period === 'year') - Number(first.period === 'year'));
}
