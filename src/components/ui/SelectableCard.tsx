import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { borderWidths, colors, radii, sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';

export type SelectableCardProps = {
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The frame of a choice with free content. `OptionCard` fills it with the usual icon and text. */
export function SelectableCard({
  isSelected,
  role = 'radio',
  disabled,
  style,
  ...touchableProps
}: SelectableCardProps): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={disabled}
      hasHaptic
      style={[styles.card, disabled && styles.disabled, isSelected && styles.selected, style]}
      {...touchableProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    borderRadius: radii.lg,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
  disabled: { backgroundColor: colors.field },
});
