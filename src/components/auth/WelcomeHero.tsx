import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { HeroHeader, Logo, Stack, Text } from '@/components/ui';
import { maxFontScales, spacing } from '@/theme';

import { MatchPreview } from './MatchPreview';

// Below this height the illustration would push the sign-in buttons off the screen.
const MIN_ILLUSTRATED_HEIGHT = 700;

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const { height } = useWindowDimensions();
  const isTall = height >= MIN_ILLUSTRATED_HEIGHT;

  return (
    <HeroHeader leading={<Logo />} motif="page" style={styles.hero}>
      <Stack gap="xxl" justify="flex-end" style={styles.content}>
        {isTall && <MatchPreview />}
        <Stack gap="md">
          <Text role="heading" variant="display" color="onPrimary" maxFontSizeMultiplier={maxFontScales.fixed}>
            {t('welcome.title')}
          </Text>
          <Text color="onPrimarySecondary">{t('welcome.subtitle')}</Text>
        </Stack>
      </Stack>
    </HeroHeader>
  );
}

const styles = StyleSheet.create({
  // The factor outweighs the body's, so that the hero takes the spare height.
  hero: { flexGrow: 100, paddingHorizontal: spacing.xl },
  content: { flexGrow: 1, paddingTop: spacing.lg },
});
