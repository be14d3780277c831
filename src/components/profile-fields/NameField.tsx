import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { TextField } from '@/components/ui';

// Above the 30-character rule, so that a longer name gets the error instead of being cut silently.
const MAX_INPUT_LENGTH = 120;

type NameFieldProps = { value: string; onChange: (value: string) => void; error?: string; ref?: Ref<TextInput> };

export function NameField({ onChange, ...fieldProps }: NameFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <TextField
      label={t('name.label')}
      hint={t('name.hint')}
      onChangeText={onChange}
      maxLength={MAX_INPUT_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
