import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui';
import { CITY_MAX_LENGTH, CLUB_NAME_MAX_LENGTH, type ClubForm } from '@/lib/clubForm';
import type { Coordinates } from '@/services/types';

import { ClubPinField } from './ClubPinField';

type ClubFormFieldsProps = { control: Control<ClubForm>; knownPosition: Coordinates | null };

export function ClubFormFields({ control, knownPosition }: ClubFormFieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const name = useController({ control, name: 'name' });
  const city = useController({ control, name: 'city' });
  const position = useController({ control, name: 'position' });

  return (
    <>
      <TextField
        label={t('addClub.name')}
        value={name.field.value}
        onChangeText={name.field.onChange}
        error={name.fieldState.error && t('addClub.nameError')}
        maxLength={CLUB_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        label={t('addClub.city')}
        value={city.field.value}
        onChangeText={city.field.onChange}
        error={city.fieldState.error && t('addClub.cityError')}
        maxLength={CITY_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ClubPinField
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error && t('addClub.positionError')}
        city={city.field.value}
        knownPosition={knownPosition}
      />
    </>
  );
}
