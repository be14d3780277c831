import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { borderWidths, colors, maxFontScales, radii, sizes, spacing } from '@/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

type SegmentedControlProps<Value extends string> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** `tab` switches the content below; `radio` chooses a value. */
  role?: 'radio' | 'tab';
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  role = 'radio',
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role={role === 'tab' ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const state = role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };
        return (
          <Touchable
            key={option.value}
            role={role}
            {...state}
            hasHaptic
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                align="center"
                maxFontSizeMultiplier={maxFontScales.fixed}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    borderWidth: borderWidths.thin,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  target: { flex: 1, paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    minHeight: sizes.chip,
    justifyContent: 'center',
    padding: spacing.xxs,
    borderRadius: radii.sm,
  },
  selected: { backgroundColor: colors.primary },
});
