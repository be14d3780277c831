import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from './client';
import { setCachedMe, type Me } from './me';
import { CURSOR_PAGING } from './paging';
import { invalidateResources } from './queryClient';
import type { Schemas } from './types';

type ExclusionPage = Schemas['ExclusionPage'];

export function useResolution(): UseQueryResult<Schemas['Resolution']> {
  return useQuery({
    queryKey: ['exclusions', 'resolution'],
    queryFn: async () => (await apiClient.get<Schemas['Resolution']>('/exclusions')).data,
  });
}

export function useExclusionPages(code: Schemas['ExclusionCode']): UseInfiniteQueryResult<InfiniteData<ExclusionPage>> {
  return useInfiniteQuery({
    queryKey: ['exclusions', code],
    queryFn: async ({ pageParam }) =>
      (await apiClient.get<ExclusionPage>(`/exclusions/${code}`, { params: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
  });
}

/** Adds a slot or sets the distance. It stays pending until the lists on screen show the effect. */
export function useApplyProfileEdit(): UseMutationResult<Me, Error, Schemas['ProfileEdit']> {
  return useMutation({
    mutationFn: async (edit: Schemas['ProfileEdit']) => (await apiClient.post<Me>('/tips/apply', edit)).data,
    onSuccess: (me) => {
      setCachedMe(me);
      return invalidateResources('suggestions', 'partners', 'exclusions', 'invites');
    },
  });
}
