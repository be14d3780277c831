import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, radii, spacing } from '@/theme';

import { Divider } from './Divider';

type GroupedRowProps = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One slice of a card, so that separately rendered rows read as a single group. */
export function GroupedRow({ isFirst, isLast, children }: GroupedRowProps): ReactElement {
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: borderWidths.thin,
    borderRightWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    paddingTop: spacing.xs,
    borderTopWidth: borderWidths.thin,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  last: {
    paddingBottom: spacing.xs,
    borderBottomWidth: borderWidths.thin,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
});
