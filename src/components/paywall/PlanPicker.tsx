import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, SelectableCard, Tag, Text } from '@/components/ui';
import { useLocaleTag } from '@/i18n/useDateFormat';
import { calculateSavingPercent, formatPricePerMonth } from '@/lib/prices';
import type { BillingProduct } from '@/services/types';
import { sizes, spacing } from '@/theme';

type PlanPickerProps = { products: BillingProduct[]; selectedId: string; onSelect: (productId: string) => void };

export function PlanPicker({ products, selectedId, onSelect }: PlanPickerProps): ReactElement {
  const { t } = useTranslation('paywall');
  const localeTag = useLocaleTag();

  function renderPlan(product: BillingProduct): ReactElement {
    const savingPercent = calculateSavingPercent(product, products);
    return (
      <SelectableCard
        key={product.id}
        isSelected={product.id === selectedId}
        onPress={() => onSelect(product.id)}
        style={styles.plan}
      >
        <Row gap="xs" justify="space-between" wrap style={styles.heading}>
          <Text variant="bodyStrong">{t(`plans.${product.period}`)}</Text>
          {savingPercent > 0 && <Tag tone="solid" label={t('plans.saving', { percent: savingPercent })} />}
        </Row>
        <Text variant="heading">{product.localizedPrice}</Text>
        <Text variant="caption" color="textSecondary">
          {product.period === 'year'
            ? t('plans.perMonth', { price: formatPricePerMonth(product, localeTag) })
            : t('plans.billedMonthly')}
        </Text>
      </SelectableCard>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('plans.label')} align="stretch">
      {products.map(renderPlan)}
    </Row>
  );
}

const styles = StyleSheet.create({
  plan: { flex: 1, gap: spacing.xxs },
  // Growing keeps the prices aligned when one heading wraps.
  heading: { flexGrow: 1, alignContent: 'stretch', minHeight: sizes.tag },
});
