import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { ActivePremium } from '@/components/paywall/ActivePremium';
import { PremiumOffer } from '@/components/paywall/PremiumOffer';
import { PurchaseConfirmation } from '@/components/paywall/PurchaseConfirmation';
import { useCheckout } from '@/components/paywall/useCheckout';

export default function PaywallScreen(): ReactElement {
  const { reason } = useLocalSearchParams<{ reason?: string }>();
  const isPremium = useMe().data?.plan === 'premium';
  const checkout = useCheckout();
  const isCheckingOut = checkout.isPurchasing || checkout.isRestoring;

  return (
    <>
      {isPremium && !isCheckingOut ? <ActivePremium /> : <PremiumOffer reason={reason} checkout={checkout} />}
      {checkout.activation && <PurchaseConfirmation activation={checkout.activation} />}
    </>
  );
}
