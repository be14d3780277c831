import { useTranslation } from 'react-i18next';

import { usePurchase, useRestorePurchases } from '@/api/billing';
import { ApiError } from '@/api/errors';
import { useErrorText } from '@/i18n/useErrorText';

export interface Checkout {
  purchaseProduct: (productId: string) => void;
  restorePurchases: () => void;
  isPurchasing: boolean;
  isRestoring: boolean;
  /** How Premium has just been activated, if it has. */
  activation: 'purchased' | 'restored' | null;
  /** What became of the last attempt, when it activated nothing. */
  feedback: { tone: 'danger' | 'neutral'; message: string } | null;
}

/** Purchase and restore as one flow: starting either clears the outcome of the other. */
export function useCheckout(): Checkout {
  const { t } = useTranslation('paywall');
  const getErrorText = useErrorText('paywall');
  const purchase = usePurchase();
  const restore = useRestorePurchases();

  function getActivation(): Checkout['activation'] {
    if (purchase.data === 'activated') return 'purchased';
    return restore.data === 'activated' ? 'restored' : null;
  }

  function getFeedback(): Checkout['feedback'] {
    if (purchase.error) return { tone: 'danger', message: t('feedback.purchaseFailed') };
    if (restore.error instanceof ApiError) return { tone: 'danger', message: getErrorText(restore.error) };
    if (restore.error) return { tone: 'danger', message: t('feedback.restoreFailed') };
    if (purchase.data === 'cancelled') return { tone: 'neutral', message: t('feedback.cancelled') };
    if (restore.data === 'nothingToRestore') return { tone: 'neutral', message: t('feedback.nothingToRestore') };
    return null;
  }

  return {
    purchaseProduct(productId) {
      restore.reset();
      purchase.mutate(productId);
    },
    restorePurchases() {
      purchase.reset();
      restore.mutate();
    },
    isPurchasing: purchase.isPending,
    isRestoring: restore.isPending,
    activation: getActivation(),
    feedback: getFeedback(),
  };
}
