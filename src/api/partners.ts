import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './client';
import { invalidateResources } from './queryClient';
import { removeCachedSuggestion } from './suggestions';
import type { Schemas } from './types';

/** The fields that a suggestion and a partner's detail share. */
export type PartnerCard = Omit<Schemas['Suggestion'], 'rank' | 'isPriority'>;
export type PartnerDetail = Schemas['PartnerDetail'];

export function usePartner(partnerId: string): UseQueryResult<PartnerDetail> {
  return useQuery({
    queryKey: ['partners', partnerId],
    queryFn: async () => (await apiClient.get<PartnerDetail>(`/partners/${encodeURIComponent(partnerId)}`)).data,
  });
}

/** "Not interested". */
export function useDismissPartner(partnerId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await apiClient.put(`/partners/${partnerId}/dismissal`);
    },
    onSuccess: () => {
      removeCachedSuggestion(partnerId);
      void invalidateResources('suggestions', 'partners', 'exclusions');
    },
  });
}

export function useDeleteDismissal(partnerId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await apiClient.delete(`/partners/${partnerId}/dismissal`);
    },
    onSuccess: () => invalidateResources('suggestions', 'partners', 'exclusions'),
  });
}
