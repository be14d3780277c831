import type { ReactElement } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/forms/FormTextField';
import { CITY_MAX_LENGTH, CLUB_NAME_MAX_LENGTH, type ClubForm } from '@/lib/clubForm';
import type { Coordinates } from '@/services/types';

import { ClubPinField } from './ClubPinField';

type ClubFormFieldsProps = { control: Control<ClubForm>; knownPosition: Coordinates | null };

export function ClubFormFields({ control, knownPosition }: ClubFormFieldsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const city = useWatch({ control, name: 'city' });
  const position = useController({ control, name: 'position' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('addClub.name')}
        errorText={t('addClub.nameError')}
        maxLength={CLUB_NAME_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('addClub.city')}
        errorText={t('addClub.cityError')}
        maxLength={CITY_MAX_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <ClubPinField
        value={position.field.value}
        onChange={position.field.onChange}
        error={position.fieldState.error && t('addClub.positionError')}
        city={city}
        knownPosition={knownPosition}
      />
    </>
  );
}
