import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { SelectableCard, type SelectableCardProps } from './SelectableCard';
import { Text } from './Text';

const MIN_WIDTH = 80;

type DateOptionProps = Omit<SelectableCardProps, 'children' | 'style'> & {
  weekday: string;
  day: string;
  caption?: string;
};

/** A selectable date, for a scrollable `ChipRow`. */
export function DateOption({ weekday, day, caption, ...cardProps }: DateOptionProps): ReactElement {
  const unselectedColor = cardProps.disabled ? 'textSecondary' : 'text';
  const color = cardProps.isSelected ? 'onPrimary' : unselectedColor;

  return (
    <SelectableCard {...cardProps} style={[styles.option, cardProps.isSelected && styles.selected]}>
      <Text variant="overline" color={color}>
        {weekday}
      </Text>
      <Text variant="heading" color={color}>
        {day}
      </Text>
      {!!caption && (
        <Text variant="micro" color={color}>
          {caption}
        </Text>
      )}
    </SelectableCard>
  );
}

const styles = StyleSheet.create({
  option: { minWidth: MIN_WIDTH, alignItems: 'center', padding: spacing.sm, borderRadius: radii.md },
  selected: { backgroundColor: colors.primary },
});
