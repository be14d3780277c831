import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useSubscription } from '@/api/billing';
import type { Me } from '@/api/me';
import { ListRow, RowGroup, SectionLabel } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';

const STORE_SUBSCRIPTIONS_URL =
  Platform.OS === 'ios'
    ? 'https://apps.apple.com/account/subscriptions'
    : 'https://play.google.com/store/account/subscriptions';

export function PlanSection({ premiumSource }: Pick<Me, 'premiumSource'>): ReactElement {
  const { t } = useTranslation('profile');
  const { formatDateWithYear } = useDateFormat();
  const { subscription, grantingClubs = [] } = useSubscription().data ?? {};

  return (
    <>
      <SectionLabel label={t('plan.label')} />
      <RowGroup>
        {premiumSource === 'none' && (
          <ListRow
            icon="star"
            tone="premium"
            title={t('plan.free')}
            subtitle={t('plan.upgrade')}
            onPress={() => router.push('/paywall?reason=profile')}
          />
        )}
        {premiumSource === 'store' && (
          <ListRow
            icon="star"
            tone="premium"
            title={t('plan.store')}
            subtitle={
              subscription ? t('plan.paidUntil', { date: formatDateWithYear(subscription.expiresAt) }) : undefined
            }
          />
        )}
        {premiumSource === 'store' && (
          <ListRow
            icon="card"
            tone="premium"
            title={t('plan.manage')}
            subtitle={t('plan.manageHint')}
            onPress={() => void Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
          />
        )}
        {(premiumSource === 'club' || grantingClubs.length > 0) && (
          <ListRow
            icon="star"
            tone="premium"
            title={t('plan.club')}
            subtitle={grantingClubs.map(({ name }) => name).join(', ')}
          />
        )}
      </RowGroup>
    </>
  );
}
