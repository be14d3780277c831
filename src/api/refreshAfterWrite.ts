import { invalidateResources } from './queryClient';
import type { Resource } from './types';

interface RefreshCallbacks {
  onSuccess: () => Promise<void>;
  onError: () => void;
}

/** A refusal also refreshes, because it usually means that the screen was stale. Only a success waits for the data. */
export function refreshAfterWrite(...resources: Resource[]): RefreshCallbacks {
  return {
    onSuccess: () => invalidateResources(...resources),
    onError: () => void invalidateResources(...resources),
  };
}
