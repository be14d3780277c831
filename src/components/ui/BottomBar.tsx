import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, shadows, spacing } from '@/theme';

import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

type BottomBarProps = {
  /** Shown to the left of the children. */
  summary?: { title: string; caption?: string };
  children: ReactNode;
};

export function BottomBar({ summary, children }: BottomBarProps): ReactElement {
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(spacing.md, insets.bottom + spacing.xs) }]}>
      {summary ? (
        <Row gap="md">
          <Stack flex aria-live="polite">
            <Text variant="subheading" color="primary">
              {summary.title}
            </Text>
            {!!summary.caption && (
              <Text variant="caption" color="textSecondary">
                {summary.caption}
              </Text>
            )}
          </Stack>
          <View style={styles.action}>{children}</View>
        </Row>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    backgroundColor: colors.card,
    ...shadows.sheet,
  },
  action: { minWidth: '38%', maxWidth: '60%' },
});
