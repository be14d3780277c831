import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { HeroHeader, Logo, Stack, Text, useIsShortScreen } from '@/components/ui';
import { maxFontScales, spacing } from '@/theme';

import { MatchPreview } from './MatchPreview';

export function WelcomeHero(): ReactElement {
  const { t } = useTranslation('auth');
  const isShortScreen = useIsShortScreen();

  return (
    <HeroHeader leading={<Logo />} motif="page" style={styles.hero}>
      <Stack gap="xxl" justify="flex-end" style={styles.content}>
        {!isShortScreen && <MatchPreview />}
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
