import { useEffect } from 'react';

import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { useIsOffline } from '@/store/connectivity';

const RETRY_INTERVAL_MS = 15_000;

/** Flushes the offline queue on mount, on reconnect, and at an interval for requests that met a 5xx or a 429. */
export function useOfflineQueueSync(): void {
  const isOffline = useIsOffline();
  useEffect(() => {
    if (isOffline) return;
    void flushOfflineQueue();
    const intervalId = setInterval(() => void flushOfflineQueue(), RETRY_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isOffline]);
}
