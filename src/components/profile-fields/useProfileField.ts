import { useController, useFormContext, type FieldPathValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileForm } from '@/lib/profileForm';

type ProfileField<Value> = { value: Value; onChange: (value: Value) => void; error: string | undefined };

/** Connects a controlled field to the enclosing profile form. An edit clears the field's error. */
export function useProfileField<Name extends keyof ProfileForm>(
  name: Name,
): ProfileField<FieldPathValue<ProfileForm, Name>> {
  const { t } = useTranslation('onboarding');
  const { clearErrors } = useFormContext<ProfileForm>();
  const { field, fieldState } = useController<ProfileForm, Name>({ name });

  return {
    value: field.value,
    onChange: (value) => {
      field.onChange(value);
      clearErrors(name);
    },
    error: fieldState.error && t(`validation.${name}`, { defaultValue: t('validation.required') }),
  };
}
