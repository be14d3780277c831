import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

type BadgeProps = { count?: number; style?: StyleProp<ViewStyle> };

/** A count, or a dot without `count`. Decorative: the enclosing control's label states the count. */
export function Badge({ count, style }: BadgeProps): ReactElement | null {
  if (count === 0) return null;
  if (count === undefined) return <View style={[styles.badge, styles.dot, style]} />;

  return (
    <View aria-hidden style={[styles.badge, styles.count, style]}>
      <Text variant="microStrong" color="onPrimary" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill, backgroundColor: colors.danger },
  dot: { width: sizes.dot, height: sizes.dot },
  count: { minWidth: sizes.badge, height: sizes.badge, paddingHorizontal: spacing.xs },
});
