import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card, Chip, ChipRow, SectionLabel, Stack, Stepper, Text } from '@/components/ui';
import { MAX_EVENT_CAPACITY, type EventForm } from '@/lib/eventForm';

const COMMON_CAPACITIES = [8, 16, 24, 32];

type CapacityFieldProps = { control: Control<EventForm>; signupCount: number };

export function CapacityField({ control, signupCount }: CapacityFieldProps): ReactElement {
  const { t } = useTranslation('portal');
  const { value, onChange } = useController({ control, name: 'capacity' }).field;
  const label = t('eventForm.capacity');

  return (
    <Stack gap="sm">
      <SectionLabel label={label} />
      <Card gap="sm">
        <Stepper
          label={label}
          value={value}
          min={Math.max(1, signupCount)}
          max={MAX_EVENT_CAPACITY}
          onChange={onChange}
        />
        <ChipRow isCentered>
          {COMMON_CAPACITIES.map((capacity) => (
            <Chip
              key={capacity}
              role="radio"
              label={String(capacity)}
              aria-label={t('eventForm.capacityOption', { count: capacity })}
              isSelected={capacity === value}
              disabled={capacity < signupCount}
              onPress={() => onChange(capacity)}
            />
          ))}
        </ChipRow>
        {signupCount > 0 && (
          <Text variant="caption" color="textSecondary" align="center">
            {t('eventForm.capacityFloor', { count: signupCount })}
          </Text>
        )}
      </Card>
    </Stack>
  );
}
