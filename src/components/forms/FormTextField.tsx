import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/ui';

type FormTextFieldProps<Form extends FieldValues> = Omit<ComponentProps<typeof TextField>, 'error'> & {
  control: Control<Form>;
  name: FieldPathByValue<Form, string>;
  /** Shown while the value is invalid. */
  errorText: string;
};

export function FormTextField<Form extends FieldValues>({
  control,
  name,
  errorText,
  ...fieldProps
}: FormTextFieldProps<Form>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error && errorText}
    />
  );
}
