import { zodResolver } from '@hookform/resolvers/zod';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { STACK_OPTIONS } from '@/components/app/stackOptions';
import { PROFILE_FORM_DEFAULTS, profileFormSchema, type ProfileForm } from '@/lib/profileForm';
import { useSuggestedNameStore } from '@/store/suggestedName';

/** Holds one form for the four steps. Each step is a route, so the system's back gesture keeps the answers. */
export default function OnboardingLayout(): ReactElement {
  const displayName = useSuggestedNameStore((state) => state.suggestedName);
  const form = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { ...PROFILE_FORM_DEFAULTS, displayName },
  });

  return (
    <FormProvider {...form}>
      <Stack screenOptions={STACK_OPTIONS} />
    </FormProvider>
  );
}
