import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge, IconTile, Row, Text, Touchable } from '@/components/ui';
import { maxFontScales, spacing } from '@/theme';

const SHORTCUTS = [
  { name: 'invites', icon: 'paper-plane', tone: 'primary' },
  { name: 'events', icon: 'trophy', tone: 'club' },
  { name: 'history', icon: 'stats-chart', tone: 'premium' },
  { name: 'resolution', icon: 'help-buoy', tone: 'danger' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation('today');
  const inviteBadgeCount = 0;

  return (
    <Row gap="xxs" align="flex-start">
      {SHORTCUTS.map(({ name, icon, tone }) => {
        const label = t(`shortcuts.${name}`);
        const count = name === 'invites' ? inviteBadgeCount : 0;
        return (
          <Touchable
            key={name}
            aria-label={count > 0 ? t('shortcuts.withBadge', { label, count }) : label}
            onPress={() => router.push(`/${name}`)}
            style={styles.shortcut}
          >
            <View>
              <IconTile size="lg" icon={icon} tone={tone} />
              <Badge count={count} style={styles.badge} />
            </View>
            <Text variant="captionStrong" align="center" maxFontSizeMultiplier={maxFontScales.fixed}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: { flex: 1, alignItems: 'center', gap: spacing.xs },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
