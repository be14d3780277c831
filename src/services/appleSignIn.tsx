import * as AppleAuthentication from 'expo-apple-authentication';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import type { ReactElement } from 'react';

import { getErrorCode } from '@/api/errors';
import { sizes } from '@/theme';

import type { AppleButtonProps, AppleCredential, AppleSignIn } from './types';

async function signIn(): Promise<AppleCredential | null> {
  const nonce = randomUUID();
  const { FULL_NAME, EMAIL } = AppleAuthentication.AppleAuthenticationScope;
  try {
    const { identityToken, fullName } = await AppleAuthentication.signInAsync({
      // The token carries the digest, and the server compares it with the digest of the raw nonce.
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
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
      buttonStyle={AppleAuthentication.AppleAuthenticationButtonStyle.BLACK}
      cornerRadius={sizes.button / 2}
      onPress={onPress}
      style={[{ height: sizes.button }, style]}
    />
  );
}

export const appleSignIn: AppleSignIn = {
  checkAvailability: AppleAuthentication.isAvailableAsync,
  signIn,
  Button: AppleButton,
};
