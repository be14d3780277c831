import { create } from 'zustand';

interface ConnectivityState {
  isNetworkConnected: boolean;
  /** False from a request that got no answer until the next one that gets an answer. */
  isApiReachable: boolean;
}

export const useConnectivityStore = create<ConnectivityState>()(() => ({
  isNetworkConnected: true,
  isApiReachable: true,
}));

function selectIsOffline({ isNetworkConnected, isApiReachable }: ConnectivityState): boolean {
  return !isNetworkConnected || !isApiReachable;
}

export function getIsOffline(): boolean {
  return selectIsOffline(useConnectivityStore.getState());
}

/** True when the phone has no network or the API does not answer. */
export function useIsOffline(): boolean {
  return useConnectivityStore(selectIsOffline);
}
