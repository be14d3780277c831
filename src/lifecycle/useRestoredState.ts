import { useEffect, useState } from 'react';

import { restoreQueryCache, startCachePersistence } from '@/api/cachePersistence';
import { persistedStores } from '@/store/persistedStores';

async function restoreAppState(): Promise<void> {
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
  // An unreadable cache is deleted by the persister, and the app starts with an empty one.
  await Promise.allSettled([restoreQueryCache()]);
}

/** Loads the session, preferences, offline queue, filters and query cache from storage. Returns true once they are loaded. */
export function useRestoredState(): boolean {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    void restoreAppState().then(() => setIsRestored(true));
  }, []);
  useEffect(() => (isRestored ? startCachePersistence() : undefined), [isRestored]);
  return isRestored;
}
