import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ClubForm } from '@/lib/clubForm';
import type { Coordinates } from '@/services/types';

import { apiClient } from './client';
import { invalidateResources } from './queryClient';
import type { Schemas } from './types';

export type Club = Schemas['Club'];
export type ClubSearchResult = Schemas['ClubSearchResult'];

type ClubSubmission = ClubForm & { shouldCheckSimilar: boolean };
type AddClubOutcome = { status: 'added'; club: Club } | { status: 'similar'; clubs: ClubSearchResult[] };

// Every keystroke and map movement has its own key, so results are not kept for long.
const SEARCH_CACHE_TIME_MS = 60_000;

async function fetchClubs(path: string, params: object): Promise<ClubSearchResult[]> {
  return (await apiClient.get<{ clubs: ClubSearchResult[] }>(path, { params })).data.clubs;
}

/** The clubs that match `searchText`, or those near `position` without one. Disabled when both are absent. */
export function useClubs(searchText: string, position: Coordinates | null): UseQueryResult<ClubSearchResult[]> {
  return useQuery({
    queryKey: ['clubs', searchText, position],
    queryFn: () =>
      searchText ? fetchClubs('/clubs', { q: searchText, ...position }) : fetchClubs('/clubs/nearby', { ...position }),
    enabled: searchText !== '' || position !== null,
    placeholderData: keepPreviousData,
    gcTime: SEARCH_CACHE_TIME_MS,
  });
}

async function submitClub({ name, city, position, shouldCheckSimilar }: ClubSubmission): Promise<AddClubOutcome> {
  const similarClubs = shouldCheckSimilar ? await fetchClubs('/clubs/similar', { name, ...position }) : [];
  if (similarClubs.length > 0) return { status: 'similar', clubs: similarClubs };
  const { data: club } = await apiClient.post<Club>('/clubs', { name, city, ...position });
  void invalidateResources('clubs');
  return { status: 'added', club };
}

/** Adds a club, unless `shouldCheckSimilar` is set and clubs with a similar name stand at its position. */
export function useAddClub(): UseMutationResult<AddClubOutcome, Error, ClubSubmission> {
  return useMutation({ mutationFn: submitClub });
}
