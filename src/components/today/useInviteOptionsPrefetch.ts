import { useEffect } from 'react';

import { prefetchInviteOptions } from '@/api/invites';
import type { Suggestion } from '@/api/suggestions';
import { useIsOffline } from '@/store/connectivity';

/** Caches the invite options of the suggested partners while online, so that any of them can be invited offline. */
export function useInviteOptionsPrefetch(suggestions: Suggestion[] | undefined): void {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (suggestions && !isOffline) void prefetchInviteOptions(suggestions.map(({ partner }) => partner.id));
  }, [suggestions, isOffline]);
}
