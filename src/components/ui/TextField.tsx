import type { ReactElement } from 'react';

import { FieldError } from './FieldError';
import { Input, type InputProps } from './Input';
import { Stack } from './Stack';
import { Text } from './Text';

type TextFieldProps = Omit<InputProps, 'hasError'> & { error?: string; hint?: string };

export function TextField({ error, hint, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <Stack gap="sm">
      <Text aria-hidden variant="overline" color="textSecondary">
        {inputProps.label}
      </Text>
      <Input hasError={!!error} {...inputProps} />
      <FieldError message={error} />
      {!!hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
