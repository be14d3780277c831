import * as AppleAuthentication from 'expo-apple-authentication';
import { randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from './types';

const BUTTON_HEIGHT = 52;

async function signIn(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const { identityToken, fullName } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes: [FULL_NAME, EMAIL],
    });
    if (!identityToken) throw new Error('The Apple credential has no identityToken');
    return { identityToken, nonce, givenName: fullName?.givenName ?? null };
  } catch (error) {
    if (getErrorCode(error) === 'ERR_REQUEST_CANCELED') return null;
    throw error;
  }
}

function AppleButton({ onPress, style }: AppleButtonProps): ReactElement {
  return (
    <AppleAuthentication.AppleAuthenticationButton
      buttonType={AppleAuthentication.AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={BUTTON_HEIGHT / 2}
      onPress={onPress}
      style={[{ height: BUTTON_HEIGHT }, style]}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  checkAvailability: AppleAuthentication.isAvailableAsync,
  signIn,
  Button: AppleButton,
};
