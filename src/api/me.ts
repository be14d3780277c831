import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useSessionStore } from '@/store/session';

import { apiClient } from './client';
import { invalidateResources, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Me = Schemas['Me'];

// Many components read the account, and each one that mounts would otherwise fetch it again.
const ME_STALE_TIME_MS = 10_000;

const meQuery = queryOptions({
  queryKey: ['me'],
  queryFn: async () => (await apiClient.get<Me>('/me')).data,
  staleTime: ME_STALE_TIME_MS,
});

/** The signed-in account. The root layout loads it before any (onboarding) or (main) screen renders. */
export function useMe(): UseQueryResult<Me> {
  // A new token empties the cache, and rendering again is what attaches this observer to the new query.
  const token = useSessionStore((session) => session.token);
  return useQuery({ ...meQuery, enabled: token !== null });
}

export function getCachedMe(): Me | undefined {
  return queryClient.getQueryData(meQuery.queryKey);
}

export function setCachedMe(me: Me): void {
  queryClient.setQueryData(meQuery.queryKey, me);
}

export function useUpdateSettings(): UseMutationResult<void, Error, Schemas['Settings']> {
  return useMutation({
    mutationFn: async (settings: Schemas['Settings']) => {
      await apiClient.patch('/me/settings', settings);
    },
    onSuccess: () => invalidateResources('me'),
  });
}
