import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, TextLink } from '@/components/ui';
import { spacing } from '@/theme';

import type { Checkout } from './useCheckout';

/** Terms and Privacy, after Restore when there is a `checkout`. */
export function PaywallLinks({ checkout }: { checkout?: Checkout }): ReactElement {
  const { t } = useTranslation('paywall');

  function restoreIfIdle(): void {
    if (checkout && !checkout.isPurchasing && !checkout.isRestoring) checkout.restorePurchases();
  }

  return (
    <Row gap="lg" justify="center" wrap style={styles.links}>
      {checkout && <TextLink label={t(checkout.isRestoring ? 'restoring' : 'restore')} onPress={restoreIfIdle} />}
      <TextLink role="link" label={t('terms')} onPress={() => router.push('/legal/terms')} />
      <TextLink role="link" label={t('privacy')} onPress={() => router.push('/legal/privacy')} />
    </Row>
  );
}

const styles = StyleSheet.create({ links: { rowGap: 0, marginVertical: -spacing.sm } });
