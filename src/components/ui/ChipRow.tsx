import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

type ChipRowProps = {
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  isCentered?: boolean;
  children: ReactNode;
};

export function ChipRow({ isScrollable = false, isCentered = false, children }: ChipRowProps): ReactElement {
  if (!isScrollable) return <View style={[styles.wrapping, isCentered && styles.centered]}>{children}</View>;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.xxs },
  centered: { justifyContent: 'center' },
  scroll: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter },
  line: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
});
