import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { Input } from './Input';

const DEFAULT_MAX_LENGTH = 80;

type SearchFieldProps = { label: string; value: string; onChangeText: (text: string) => void; maxLength?: number };

export function SearchField({
  label,
  value,
  onChangeText,
  maxLength = DEFAULT_MAX_LENGTH,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation('ui');

  return (
    <Input
      role="searchbox"
      label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      maxLength={maxLength}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton icon="close-circle" variant="plain" label={t('clearSearch')} onPress={() => onChangeText('')} />
        )
      }
    />
  );
}
