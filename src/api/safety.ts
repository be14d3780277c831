import {
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';

import { apiClient } from './client';
import { INVITE_RESOURCES } from './invites';
import { CURSOR_PAGING } from './paging';
import { invalidateResources } from './queryClient';
import type { Schemas } from './types';

type BlockedPlayerPage = Schemas['BlockedPlayerPage'];

function invalidateBlockResources(): Promise<void> {
  return invalidateResources('blocks', ...INVITE_RESOURCES);
}

export function useBlockedPlayers(): UseInfiniteQueryResult<InfiniteData<BlockedPlayerPage>> {
  return useInfiniteQuery({
    queryKey: ['blocks'],
    queryFn: async ({ pageParam }) =>
      (await apiClient.get<BlockedPlayerPage>('/blocks', { params: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
  });
}

export function useBlockPlayer(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (playerId: string) => {
      await apiClient.put(`/blocks/${playerId}`);
    },
    // Not awaited: the refetch can unmount the caller, whose own callbacks would then never run.
    onSuccess: () => void invalidateBlockResources(),
  });
}

export function useUnblockPlayer(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (playerId: string) => {
      await apiClient.delete(`/blocks/${playerId}`);
    },
    onSuccess: invalidateBlockResources,
  });
}

export function useReportPlayer(): UseMutationResult<void, Error, Schemas['NewReport']> {
  return useMutation({
    mutationFn: async (report: Schemas['NewReport']) => {
      await apiClient.post('/reports', report);
    },
  });
}
