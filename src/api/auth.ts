import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useLanguage } from '@/i18n/useLanguage';
import type { AppleSignIn } from '@/services/types';
import { endSession, startSession } from '@/store/session';
import { useSuggestedNameStore } from '@/store/suggestedName';

import { apiClient } from './client';
import type { Schemas } from './types';

type CodeVerification = { email: string; code: string };

async function createSession(path: string, credentials: object, suggestedName: string): Promise<void> {
  const { data } = await apiClient.post<Schemas['SessionToken']>(path, credentials);
  useSuggestedNameStore.setState({ suggestedName });
  startSession(data.token);
}

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const language = useLanguage();
  return useMutation({
    mutationFn: async (email: string) => {
      await apiClient.post('/auth/email/code', { email, language });
    },
  });
}

export function useVerifyCode(): UseMutationResult<void, Error, CodeVerification> {
  return useMutation({
    mutationFn: (verification: CodeVerification) => createSession('/auth/email/verify', verification, ''),
  });
}

/** Succeeds without a session when the user cancels Apple's dialog. */
export function useAppleSignIn(requestCredential: AppleSignIn['signIn']): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      const credential = await requestCredential();
      if (!credential) return;
      const { identityToken, nonce, givenName } = credential;
      await createSession('/auth/apple', { identityToken, nonce }, givenName ?? '');
    },
  });
}

/** Revokes the session, and discards the token even when the server cannot be reached. */
export function useSignOut(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await apiClient.delete('/auth/session');
    },
    onSettled: endSession,
  });
}
