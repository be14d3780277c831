import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Row } from './Row';
import { Stack } from './Stack';
import { Text } from './Text';

export type StepperProps = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  /** Replaces the number between the two buttons. */
  children?: ReactNode;
};

export function Stepper({ label, value, min, max, onChange, children }: StepperProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Row>
      <IconButton
        icon="remove"
        variant="tint"
        label={t('decrease', { label })}
        disabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <Stack flex>
        {children ?? (
          <Text variant="heading" align="center" aria-live="polite">
            {value}
          </Text>
        )}
      </Stack>
      <IconButton
        icon="add"
        variant="tint"
        label={t('increase', { label })}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}
