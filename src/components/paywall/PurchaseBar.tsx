import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUnconfirmedPurchase } from '@/api/billing';
import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { BottomBar, Button, Notice, Text } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import type { BillingProduct } from '@/services/types';
import { useIsOffline } from '@/store/connectivity';
import { removeRequest, type QueuedRequest } from '@/store/offlineQueue';

import { PaywallLinks } from './PaywallLinks';
import type { Checkout } from './useCheckout';

type PurchaseBarProps = { product: BillingProduct; checkout: Checkout };

/** Replaces the purchase button while a paid purchase is not active, so that the user cannot pay twice by mistake. */
function UnconfirmedPurchaseNotice({ request }: { request: QueuedRequest }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const getErrorText = useErrorText('paywall');

  if (request.refusal) {
    return (
      <Notice
        tone="danger"
        title={t('unconfirmed.refusedTitle')}
        message={getErrorText(request.refusal)}
        action={{ label: t('common:actions.dismiss'), onPress: () => void removeRequest(request.requestId) }}
      />
    );
  }
  return (
    <Notice
      tone="premium"
      icon="time"
      title={t('unconfirmed.title')}
      message={t('unconfirmed.message')}
      action={{ label: t('common:actions.retry'), onPress: () => void flushOfflineQueue() }}
    />
  );
}

function PurchaseButton({ product, checkout }: PurchaseBarProps): ReactElement {
  const { t } = useTranslation('paywall');
  const isOffline = useIsOffline();

  return (
    <>
      <Button
        label={t(`purchase.${product.period}`, { price: product.localizedPrice })}
        isLoading={checkout.isPurchasing}
        disabled={isOffline || checkout.isRestoring}
        onPress={() => checkout.purchaseProduct(product.id)}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {isOffline ? t('offline') : t('renewal')}
      </Text>
    </>
  );
}

export function PurchaseBar({ product, checkout }: PurchaseBarProps): ReactElement {
  const unconfirmedPurchase = useUnconfirmedPurchase();

  return (
    <BottomBar>
      {checkout.feedback && <Notice {...checkout.feedback} />}
      {unconfirmedPurchase && !checkout.isPurchasing ? (
        <UnconfirmedPurchaseNotice request={unconfirmedPurchase} />
      ) : (
        <PurchaseButton product={product} checkout={checkout} />
      )}
      <PaywallLinks checkout={checkout} />
    </BottomBar>
  );
}
