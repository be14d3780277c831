import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendClubRequest, type ClubRequest } from '@/api/portal';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormTextField } from '@/components/forms/FormTextField';
import { BottomBar, Button, ErrorNotice, Notice, Screen } from '@/components/ui';
import { CITY_MAX_LENGTH, CLUB_NAME_MAX_LENGTH } from '@/lib/clubForm';
import { clubRequestFormSchema, REQUEST_MESSAGE_MAX_LENGTH, type ClubRequestForm } from '@/lib/portalForms';

import { ClubPitch } from './ClubPitch';

export function ClubRequestEditor({ rejectedRequest }: { rejectedRequest?: ClubRequest }): ReactElement {
  const { t } = useTranslation('portal');
  const sendRequest = useSendClubRequest();
  const { control, formState, handleSubmit, setFocus } = useForm<ClubRequestForm>({
    resolver: zodResolver(clubRequestFormSchema),
    defaultValues: rejectedRequest ?? { clubName: '', city: '', message: '' },
  });

  return (
    <Screen
      title={t('title')}
      footer={
        <BottomBar>
          <ErrorNotice error={sendRequest.error} />
          <Button
            icon="paper-plane"
            label={t('request.submit')}
            isLoading={sendRequest.isPending}
            onPress={handleSubmit((request) => sendRequest.mutate(request))}
          />
        </BottomBar>
      }
    >
      {rejectedRequest && (
        <Notice
          tone="premium"
          title={t('request.rejectedTitle', { club: rejectedRequest.clubName })}
          message={t('request.rejectedMessage')}
        />
      )}
      <ClubPitch />
      <FormTextField
        control={control}
        name="clubName"
        label={t('request.clubName')}
        errorText={t('request.clubNameError')}
        maxLength={CLUB_NAME_MAX_LENGTH}
        autoCapitalize="words"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('city')}
      />
      <FormTextField
        control={control}
        name="city"
        label={t('request.city')}
        errorText={t('request.cityError')}
        maxLength={CITY_MAX_LENGTH}
        autoCapitalize="words"
        textContentType="addressCity"
        returnKeyType="next"
        onSubmitEditing={() => setFocus('message')}
      />
      <FormTextField
        control={control}
        name="message"
        label={t('request.message')}
        placeholder={t('request.messagePlaceholder')}
        errorText={t('request.messageError', { max: REQUEST_MESSAGE_MAX_LENGTH })}
        maxLength={REQUEST_MESSAGE_MAX_LENGTH}
        multiline
      />
      <DiscardGuard hasUnsavedInput={formState.isDirty} />
    </Screen>
  );
}
