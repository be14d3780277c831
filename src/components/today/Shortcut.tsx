import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, Text, Touchable, type IconName } from '@/components/ui';
import { maxFontScales, spacing, type Tone } from '@/theme';

type ShortcutProps = { label: string; icon: IconName; tone: Tone; href: Href; badgeCount?: number };

export function Shortcut({ label, icon, tone, href, badgeCount = 0 }: ShortcutProps): ReactElement {
  const { t } = useTranslation('today');

  return (
    <Touchable
      aria-label={badgeCount > 0 ? t('shortcuts.withBadge', { label, count: badgeCount }) : label}
      onPress={() => router.push(href)}
      style={styles.shortcut}
    >
      <View>
        <IconTile size="lg" icon={icon} tone={tone} />
        <Badge count={badgeCount} style={styles.badge} />
      </View>
      <Text variant="captionStrong" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A long label takes width from its neighbours instead of breaking.
  shortcut: { flexGrow: 1, minWidth: '20%', alignItems: 'center', gap: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
