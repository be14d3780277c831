import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppleSignIn } from '@/api/auth';
import { ApiError } from '@/api/errors';
import { Button, ErrorNotice, Notice } from '@/components/ui';
import { useServices } from '@/services/context';

/** Renders nothing on a phone without Sign in with Apple. */
export function AppleSignInButton(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { appleSignIn } = useServices();
  const signIn = useAppleSignIn(appleSignIn.signIn);
  const [isAvailable, setIsAvailable] = useState(false);
  const isAppleError = signIn.isError && !(signIn.error instanceof ApiError);

  useEffect(() => {
    void appleSignIn.checkAvailability().then(setIsAvailable);
  }, [appleSignIn]);

  if (!isAvailable) return null;
  if (signIn.isPending) return <Button variant="secondary" label={t('signingIn')} isLoading onPress={signIn.mutate} />;
  return (
    <>
      <appleSignIn.Button onPress={() => signIn.mutate()} />
      {isAppleError ? (
        <Notice tone="danger" message={t('errors.apple_token_invalid')} />
      ) : (
        <ErrorNotice error={signIn.error} />
      )}
    </>
  );
}
