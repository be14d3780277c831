import { useInfiniteQuery, useQuery, type UseInfiniteQueryResult, type UseQueryResult } from '@tanstack/react-query';

import { apiClient } from './client';
import { CURSOR_PAGING } from './paging';
import type { Schemas } from './types';

export type Analytics = Schemas['Analytics'];
export type HistoryEntry = Schemas['HistoryEntry'];

export function useHistory(): UseInfiniteQueryResult<HistoryEntry[]> {
  return useInfiniteQuery({
    queryKey: ['history', 'entries'],
    queryFn: async ({ pageParam }) =>
      (await apiClient.get<Schemas['HistoryPage']>('/history', { params: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.entries),
  });
}

export function useAnalytics(): UseQueryResult<Analytics> {
  return useQuery({
    queryKey: ['history', 'analytics'],
    queryFn: async () => (await apiClient.get<Analytics>('/history/analytics')).data,
  });
}
