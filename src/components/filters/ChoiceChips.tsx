import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/ui';

import type { FilterOption } from './useFilterOptions';

type ChoiceChipsProps<Value> = {
  label: string;
  /** The label of the chip that turns the filter off. */
  anyLabel: string;
  options: FilterOption<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
};

export function ChoiceChips<Value extends string | number>({
  label,
  anyLabel,
  options,
  value,
  onChange,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      <ChipRow>
        <Chip role="radio" label={anyLabel} isSelected={value === undefined} onPress={() => onChange(undefined)} />
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            aria-label={option.accessibleName}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
