import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useProducts } from '@/api/billing';
import { BottomBar, Button, Notice, Row, Screen, Skeleton } from '@/components/ui';
import { sortYearlyFirst } from '@/lib/prices';
import { sizes } from '@/theme';

import { BenefitList } from './BenefitList';
import { PaywallHero } from './PaywallHero';
import { PaywallLinks } from './PaywallLinks';
import { PlanPicker } from './PlanPicker';
import { PurchaseBar } from './PurchaseBar';
import type { Checkout } from './useCheckout';

const PAYWALL_REASONS = ['invite_limit', 'filters', 'history', 'profile'] as const;
const PLAN_SKELETON_HEIGHT = sizes.field * 2;

/** The bar of a Paywall that has no product to sell: still loading, failed, or with no store. */
function NoProductBar({ query }: { query: ReturnType<typeof useProducts> }): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  const retry = (): void => void query.refetch();

  return (
    <BottomBar>
      {query.isPending && <Button label={t('prices.loading')} isLoading onPress={retry} />}
      {query.isLoadingError && (
        <>
          <Notice tone="danger" message={t('prices.failed')} />
          <Button icon="refresh" label={t('common:actions.retry')} isLoading={query.isFetching} onPress={retry} />
        </>
      )}
      {query.data && <Button label={t('unavailable.action')} onPress={() => router.dismissTo('/profile')} />}
      <PaywallLinks />
    </BottomBar>
  );
}

export function PremiumOffer({ reason, checkout }: { reason?: string; checkout: Checkout }): ReactElement {
  const { t } = useTranslation('paywall');
  const query = useProducts();
  const [selectedId, setSelectedId] = useState<string>();
  const products = sortYearlyFirst(query.data ?? []);
  const product = products.find(({ id }) => id === selectedId) ?? products[0];
  const knownReason = PAYWALL_REASONS.find((candidate) => candidate === reason) ?? 'profile';

  return (
    <Screen
      hero={<PaywallHero title={t(`reasons.${knownReason}.title`)} message={t(`reasons.${knownReason}.message`)} />}
      footer={product ? <PurchaseBar product={product} checkout={checkout} /> : <NoProductBar query={query} />}
    >
      {query.data?.length === 0 && (
        <Notice tone="club" icon="people" title={t('unavailable.title')} message={t('unavailable.message')} />
      )}
      <BenefitList />
      {product && <PlanPicker products={products} selectedId={product.id} onSelect={setSelectedId} />}
      {query.isPending && (
        <Row justify="space-between">
          <Skeleton width="48%" height={PLAN_SKELETON_HEIGHT} radius="lg" />
          <Skeleton width="48%" height={PLAN_SKELETON_HEIGHT} radius="lg" />
        </Row>
      )}
    </Screen>
  );
}
