import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { apiClient } from './client';
import { CURSOR_PAGING } from './paging';
import { CACHE_MAX_AGE_MS, invalidateResources } from './queryClient';
import { refreshAfterWrite } from './refreshAfterWrite';
import type { Schemas } from './types';

export type ClubRequest = Schemas['ClubRequest'];
export type PortalOverview = Schemas['PortalOverview'];
export type Member = Schemas['ClubMember'];
export type Court = Schemas['Court'];

// Every search text has its own key, so those results are not kept for long.
const SEARCH_CACHE_TIME_MS = 60_000;

/** Fetches everything that the portal shows again, including the role that decides which portal it is. */
export function refreshPortal(): Promise<void> {
  return invalidateResources('me', 'portal', 'events');
}

export function useLatestClubRequest(): UseQueryResult<ClubRequest | null> {
  return useQuery({
    queryKey: ['portal', 'request'],
    queryFn: async () => (await apiClient.get<Schemas['LatestClubRequest']>('/club-requests/latest')).data.request,
  });
}

export function useSendClubRequest(): UseMutationResult<unknown, Error, Schemas['ClubRequestInput']> {
  return useMutation({
    mutationFn: (request: Schemas['ClubRequestInput']) => apiClient.post('/club-requests', request),
    ...refreshAfterWrite('portal'),
  });
}

export function usePortalOverview(): UseQueryResult<PortalOverview> {
  return useQuery({
    queryKey: ['portal', 'overview'],
    queryFn: async () => (await apiClient.get<PortalOverview>('/portal')).data,
  });
}

export function useMembers(searchText: string): UseInfiniteQueryResult<Member[]> {
  return useInfiniteQuery({
    queryKey: ['portal', 'members', searchText],
    queryFn: async ({ pageParam }) => {
      const params = { q: searchText, cursor: pageParam };
      return (await apiClient.get<Schemas['ClubMemberPage']>('/portal/members', { params })).data;
    },
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.members),
    placeholderData: keepPreviousData,
    gcTime: searchText ? SEARCH_CACHE_TIME_MS : CACHE_MAX_AGE_MS,
  });
}

export function useAddMember(): UseMutationResult<Member, Error, string> {
  return useMutation({
    mutationFn: async (code: string) => (await apiClient.post<Member>('/portal/members', { code })).data,
    ...refreshAfterWrite('portal'),
  });
}

export function useSetPremiumGrant(memberId: string): UseMutationResult<unknown, Error, boolean> {
  return useMutation({
    mutationFn: (premiumGranted: boolean) => apiClient.patch(`/portal/members/${memberId}`, { premiumGranted }),
    // Mutations with one scope run in order, so the last of several quick toggles wins.
    scope: { id: `grant-${memberId}` },
    ...refreshAfterWrite('portal', 'me'),
  });
}

export function useRemoveMember(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (memberId: string) => apiClient.delete(`/portal/members/${memberId}`),
    ...refreshAfterWrite('portal', 'me'),
  });
}

export function useCourts(): UseQueryResult<Court[]> {
  return useQuery({
    queryKey: ['portal', 'courts'],
    queryFn: async () => (await apiClient.get<Schemas['CourtList']>('/portal/courts')).data.courts,
  });
}

export function useSaveCourts(): UseMutationResult<unknown, Error, Schemas['CourtListInput']> {
  return useMutation({
    mutationFn: (courtList: Schemas['CourtListInput']) => apiClient.put('/portal/courts', courtList),
    ...refreshAfterWrite('portal', 'me', 'clubs'),
  });
}
