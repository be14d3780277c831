import { StyleSheet } from 'react-native';

import { borderWidths, colors, radii, sizes, typography } from '@/theme';

/** Shared by the editable and the read-only cells of a score. */
export const cellStyles = StyleSheet.create({
  frame: {
    height: sizes.tile,
    justifyContent: 'center',
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  winnerFrame: { borderColor: colors.primary, backgroundColor: colors.primary },
  digit: {
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    textAlign: 'center',
    color: colors.text,
  },
  winnerDigit: { color: colors.onPrimary },
});
