import { QueryClient } from '@tanstack/react-query';
import { duration } from 'moment';

import { useSessionStore } from '@/store/session';

import type { Resource } from './types';

export const CACHE_MAX_AGE_MS = duration(7, 'days').asMilliseconds();

// `networkMode: 'always'` makes an offline call fail instead of pausing, so a screen never loads forever.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      retry: false,
      gcTime: CACHE_MAX_AGE_MS,
      refetchOnWindowFocus: 'always',
      refetchOnReconnect: 'always',
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// The cache belongs to one session.
useSessionStore.subscribe((session, previousSession) => {
  if (session.token !== previousSession.token) queryClient.clear();
});

/** Marks every query of `resources` stale, and resolves when those on screen have been fetched again. */
export async function invalidateResources(...resources: Resource[]): Promise<void> {
  await Promise.all(resources.map((resource) => queryClient.invalidateQueries({ queryKey: [resource] })));
}
