import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useIsOffline } from '@/store/connectivity';
import { colors, radii, spacing } from '@/theme';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export function OfflineBanner({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { t } = useTranslation('ui');
  const isOffline = useIsOffline();
  if (!isOffline) return null;

  return (
    <Row accessible role="status" aria-live="polite" style={[styles.banner, style]}>
      <Icon name="cloud-offline" size="sm" color="highlight" />
      <Text variant="captionStrong" color="onPrimary">
        {t('offline.banner')}
      </Text>
      <Text variant="caption" color="onPrimarySecondary" style={styles.hint}>
        {t('offline.bannerHint')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.text,
  },
  hint: { flex: 1 },
});
