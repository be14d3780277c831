import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './client';
import { refreshAfterWrite } from './refreshAfterWrite';
import type { Schemas } from './types';

export type Membership = Schemas['Membership'];
export type MembershipList = Schemas['MembershipList'];

export function useMemberships(): UseQueryResult<MembershipList> {
  return useQuery({
    queryKey: ['portal', 'memberships'],
    queryFn: async () => (await apiClient.get<MembershipList>('/me/memberships')).data,
  });
}

export function useCreateMembershipCode(): UseMutationResult<unknown, Error, void> {
  return useMutation({ mutationFn: () => apiClient.post('/me/membership-code'), ...refreshAfterWrite('portal') });
}

export function useLeaveClub(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (clubId: string) => apiClient.delete(`/me/memberships/${clubId}`),
    ...refreshAfterWrite('portal', 'me', 'events', 'suggestions', 'invites', 'history'),
  });
}
