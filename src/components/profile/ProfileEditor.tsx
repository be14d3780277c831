import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveProfile } from '@/api/profile';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { BottomBar, Button, ErrorNotice, navigateBack, Screen, showToast } from '@/components/ui';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { convertFormToProfileInput, profileFormSchema, type ProfileForm } from '@/lib/profileForm';

import { PlayerView, type Player } from './PlayerView';

type ProfileEditorProps = { title: string; children: ReactNode };

function convertPlayerToForm({ displayName, profile }: Player): ProfileForm {
  const { gender, isWomenOnly, homeLat, homeLon } = profile;
  return profileFormSchema.parse({
    ...profile,
    displayName,
    genderPreference: { gender, isWomenOnly },
    position: homeLat === null ? null : { lat: homeLat, lon: homeLon },
  });
}

function EditorForm({ player, title, children }: ProfileEditorProps & { player: Player }): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const timeZone = useDeviceTimeZone();
  const saveProfile = useSaveProfile();
  const form = useForm<ProfileForm>({
    resolver: zodResolver(profileFormSchema),
    defaultValues: convertPlayerToForm(player),
  });
  const submitForm = form.handleSubmit((values) => saveProfile.mutate(convertFormToProfileInput(values, timeZone)));

  // In an effect, so that DiscardGuard has seen the save before the screen closes.
  useEffect(() => {
    if (!saveProfile.isSuccess) return;
    showToast({ tone: 'success', message: t('sections.saved') });
    navigateBack();
  }, [saveProfile.isSuccess, t]);

  return (
    <Screen
      title={title}
      footer={
        <BottomBar>
          <ErrorNotice error={saveProfile.error} onRetry={submitForm} />
          <Button label={t('common:actions.save')} isLoading={saveProfile.isPending} onPress={submitForm} />
        </BottomBar>
      }
    >
      <FormProvider {...form}>{children}</FormProvider>
      <DiscardGuard hasUnsavedInput={form.formState.isDirty && !saveProfile.isSuccess} />
    </Screen>
  );
}

/** A screen that edits the profile fields in `children` and saves the whole profile. */
export function ProfileEditor(props: ProfileEditorProps): ReactElement {
  return <PlayerView>{(player) => <EditorForm player={player} {...props} />}</PlayerView>;
}
