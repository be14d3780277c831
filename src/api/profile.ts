import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { apiClient } from './client';
import { setCachedMe, type Me } from './me';
import { invalidateResources } from './queryClient';
import type { Schemas } from './types';

/** Creates or edits the profile. After the first save the root layout opens Today. */
export function useSaveProfile(): UseMutationResult<Me, Error, Schemas['ProfileInput']> {
  return useMutation({
    mutationFn: async (profile: Schemas['ProfileInput']) => (await apiClient.put<Me>('/me/profile', profile)).data,
    onSuccess: (me) => {
      setCachedMe(me);
      void invalidateResources('suggestions', 'partners', 'exclusions', 'invites', 'events');
    },
  });
}
