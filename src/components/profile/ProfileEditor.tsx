import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveProfile } from '@/api/profile';
import { EditorScreen } from '@/components/forms/EditorScreen';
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

  return (
    <EditorScreen
      title={title}
      submitLabel={t('common:actions.save')}
      successMessage={t('sections.saved')}
      isDirty={form.formState.isDirty}
      mutation={saveProfile}
      onSubmit={submitForm}
    >
      <FormProvider {...form}>{children}</FormProvider>
    </EditorScreen>
  );
}

/** A screen that edits the profile fields in `children` and saves the whole profile. */
export function ProfileEditor(props: ProfileEditorProps): ReactElement {
  return <PlayerView>{(player) => <EditorForm player={player} {...props} />}</PlayerView>;
}
