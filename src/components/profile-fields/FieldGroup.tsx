import type { ReactElement, ReactNode } from 'react';

import { FieldError, SectionLabel, Stack } from '@/components/ui';

/** The props of a controlled field. `value` is `undefined` until the user has chosen. */
export type FieldProps<Value> = {
  value: Value | undefined;
  onChange: (value: Value) => void;
  error?: string;
};

type FieldGroupProps = { label?: string; error?: string; children: ReactNode };

export function FieldGroup({ label, error, children }: FieldGroupProps): ReactElement {
  return (
    <Stack gap="sm">
      {!!label && <SectionLabel label={label} />}
      <FieldError message={error} />
      {children}
    </Stack>
  );
}
