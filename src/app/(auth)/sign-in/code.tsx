import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useVerifyCode } from '@/api/auth';
import { getErrorCode } from '@/api/errors';
import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { BottomBar, Button, ErrorNotice, FieldError, PageTitle, Screen, Stack, Text } from '@/components/ui';
import { useErrorText } from '@/i18n/useErrorText';
import { CODE_LENGTH } from '@/lib/signInForm';

const REFUSAL_CODES = ['code_invalid', 'code_expired', 'code_attempts_exceeded'];

function isCodeRefusal(error: unknown): boolean {
  return REFUSAL_CODES.includes(getErrorCode(error));
}

export default function CodeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const getErrorText = useErrorText('auth');
  const { email = '' } = useLocalSearchParams<{ email?: string }>();
  const [code, setCode] = useState('');
  const verifyCode = useVerifyCode();
  const isRefused = isCodeRefusal(verifyCode.error);

  function submitCode(completeCode: string): void {
    verifyCode.mutate(
      { email, code: completeCode },
      {
        onError: (error) => {
          if (isCodeRefusal(error)) setCode('');
        },
      },
    );
  }

  function changeCode(nextCode: string): void {
    if (verifyCode.isPending) return;
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) submitCode(nextCode);
  }

  if (!email) return <Redirect href="/sign-in/email" />;
  return (
    <Screen
      footer={
        <BottomBar>
          <Button
            label={t('code.submit')}
            disabled={code.length < CODE_LENGTH}
            isLoading={verifyCode.isPending || verifyCode.isSuccess}
            onPress={() => submitCode(code)}
          />
        </BottomBar>
      }
    >
      <Stack gap="xl">
        <PageTitle title={t('code.title')} subtitle={t('code.subtitle', { email })} />
        <CodeField value={code} onChange={changeCode} hasError={isRefused} />
      </Stack>
      {isRefused ? (
        <FieldError message={getErrorText(verifyCode.error)} />
      ) : (
        <ErrorNotice error={verifyCode.error} onRetry={() => submitCode(code)} />
      )}
      {!verifyCode.isError && (
        <Text variant="caption" color="textSecondary">
          {t('code.hint')}
        </Text>
      )}
      <ResendCodeButton email={email} onResent={() => changeCode('')} />
    </Screen>
  );
}
