import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { Push } from '@/services/types';

import { apiClient } from './client';

/** Stores the phone's push token on the server, if the user has given permission. */
export function useRegisterPushToken(push: Push): UseMutationResult<void, Error, { shouldAskPermission: boolean }> {
  return useMutation({
    mutationFn: async ({ shouldAskPermission }) => {
      if (shouldAskPermission) await push.requestPermission();
      const token = await push.getToken();
      if (token) await apiClient.put('/me/push-token', { token });
    },
  });
}
