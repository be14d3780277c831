import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { useIsOffline } from '@/store/connectivity';

/** True while the app is in the foreground and can reach the API. */
export function useIsLive(): boolean {
  const isInForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isOffline = useIsOffline();
  return isInForeground && !isOffline;
}
