import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FACTOR_ICONS } from '@/components/partners/factorIcons';
import { HeroCard, Icon, Row, Stack, Text } from '@/components/ui';
import { FACTOR_WEIGHTS, FACTORS } from '@/lib/factors';
import { colors, radii, sizes, spacing } from '@/theme';

/** Draws the 100 points of a score as one bar, divided by the factors' weights. */
export function WeightsHero(): ReactElement {
  const { t } = useTranslation('resolution');

  return (
    <HeroCard>
      <Text role="heading" variant="heading" color="onPrimary">
        {t('scoring.headline')}
      </Text>
      <Text variant="caption" color="onPrimarySecondary">
        {t('scoring.introduction')}
      </Text>
      <Row aria-hidden gap="xxs" style={styles.chart}>
        {FACTORS.map((factor) => (
          <Stack key={factor} gap="xs" align="center" style={{ flex: FACTOR_WEIGHTS[factor] }}>
            <Icon name={FACTOR_ICONS[factor]} size="sm" color="onPrimary" />
            <View style={styles.segment} />
            <Text variant="button" color="onPrimary" allowFontScaling={false}>
              {FACTOR_WEIGHTS[factor]}
            </Text>
          </Stack>
        ))}
      </Row>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  chart: { paddingTop: spacing.sm },
  segment: { alignSelf: 'stretch', height: sizes.dot, borderRadius: radii.xs, backgroundColor: colors.highlight },
});
