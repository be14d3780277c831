import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui';
import type { AppleButtonProps, AppleSignIn } from '@/services/types';

import { createAppleToken } from '../devApi';
import { useFakeSettings } from './settings';

// iOS supplies the label of the real button.
const LABELS: Record<string, string> = { es: 'Continuar con Apple', fr: 'Continuer avec Apple' };

function FakeAppleButton({ onPress, style }: AppleButtonProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <Button
      variant="onPrimary"
      icon="logo-apple"
      label={LABELS[i18n.language] ?? 'Continue with Apple'}
      onPress={onPress}
      style={[{ backgroundColor: 'black' }, style]}
    />
  );
}

/** Signs in with an identity token that the dev server signs with its local keys. */
export const fakeAppleSignIn: AppleSignIn = {
  checkAvailability: async () => useFakeSettings.getState().appleSignIn !== 'unavailable',
  async signIn() {
    const { appleSignIn } = useFakeSettings.getState();
    if (appleSignIn === 'fails') throw new Error('The Apple sign-in fake is set to "fails"');
    if (appleSignIn === 'cancels') return null;
    const nonce = randomUUID();
    return { identityToken: await createAppleToken(nonce), nonce, givenName: null };
  },
  Button: FakeAppleButton,
};
