import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { omitAdvancedFilters, type Filters } from '@/lib/filters';
import { useFiltersStore } from '@/store/filters';

import { apiClient } from './client';
import { getErrorCode } from './errors';
import { useMe } from './me';
import { invalidateResources, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Suggestion = Schemas['Suggestion'];
type SuggestionList = Schemas['SuggestionList'];

/** The signed-in account's saved filters, without the advanced ones unless it has Premium. */
export function useActiveFilters(): Filters {
  const me = useMe().data;
  const { userId, filters } = useFiltersStore();
  if (userId !== me?.id) return {};
  return me.plan === 'premium' ? filters : omitAdvancedFilters(filters);
}

async function requestSuggestions({ club, ...filters }: Filters): Promise<SuggestionList> {
  return (await apiClient.get<SuggestionList>('/suggestions', { params: { ...filters, clubId: club?.id } })).data;
}

async function fetchSuggestions(filters: Filters): Promise<SuggestionList> {
  try {
    return await requestSuggestions(filters);
  } catch (error) {
    if (getErrorCode(error) !== 'premium_required') throw error;
    // Premium ended after the account was cached.
    void invalidateResources('me');
    return requestSuggestions(omitAdvancedFilters(filters));
  }
}

/** Today's ranked partners under the active filters. */
export function useSuggestions(): UseQueryResult<SuggestionList> {
  const filters = useActiveFilters();
  return useQuery({ queryKey: ['suggestions', filters], queryFn: () => fetchSuggestions(filters) });
}

export function removeCachedSuggestion(partnerId: string): void {
  queryClient.setQueriesData<SuggestionList>(
    { queryKey: ['suggestions'] },
    (list) => list && { ...list, suggestions: list.suggestions.filter(({ partner }) => partner.id !== partnerId) },
  );
}
