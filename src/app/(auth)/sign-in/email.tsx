import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useRequestCode } from '@/api/auth';
import { getErrorCode } from '@/api/errors';
import { FormTextField } from '@/components/forms/FormTextField';
import { BottomBar, Button, Notice, PageTitle, Screen, Stack } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import { EMAIL_MAX_LENGTH, emailFormSchema, type EmailForm } from '@/lib/signInForm';

export default function EmailScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const getErrorText = useErrorText('auth');
  const requestCode = useRequestCode();
  const form = useForm<EmailForm>({ resolver: zodResolver(emailFormSchema), defaultValues: { email: '' } });

  function openCodeScreen(email: string): void {
    router.push({ pathname: '/sign-in/code', params: { email } });
  }

  const submit = form.handleSubmit(({ email }) => {
    if (!requestCode.isPending) requestCode.mutate(email, { onSuccess: () => openCodeScreen(email) });
  });

  // A code that was sent before the limit was reached is still valid.
  const errorAction =
    getErrorCode(requestCode.error) === 'rate_limited'
      ? { label: t('email.enterCode'), onPress: form.handleSubmit(({ email }) => openCodeScreen(email)) }
      : { label: t('common:actions.retry'), onPress: submit };

  return (
    <Screen
      footer={
        <BottomBar>
          <Button
            label={t('email.submit')}
            trailingIcon="arrow-forward"
            isLoading={requestCode.isPending}
            onPress={submit}
          />
        </BottomBar>
      }
    >
      <Stack gap="xl">
        <PageTitle title={t('email.title')} subtitle={t('email.subtitle')} />
        <FormTextField
          control={form.control}
          name="email"
          label={t('email.label')}
          placeholder={t('email.placeholder')}
          hint={t('privacyNote')}
          errorText={t('email.invalid')}
          icon="mail-outline"
          onSubmitEditing={() => submit()}
          maxLength={EMAIL_MAX_LENGTH}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="send"
        />
      </Stack>
      {requestCode.isError && <Notice tone="danger" message={getErrorText(requestCode.error)} action={errorAction} />}
    </Screen>
  );
}
