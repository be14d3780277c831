import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { apiClient } from '@/api/client';
import { useConnectivityStore, useIsOffline } from '@/store/connectivity';

const PROBE_INTERVAL_MS = 3_000;

// The API's own answers decide reachability, so NetInfo's probe of a third-party host is not needed.
configureNetInfo({ reachabilityShouldRun: () => false });

/** The API client records the outcome of every request in the connectivity store, so the result is not used here. */
function probeApi(): void {
  void Promise.allSettled([apiClient.get('/health')]);
}

function useNetworkListener(): void {
  useEffect(
    () =>
      addNetworkListener(({ isConnected }) =>
        useConnectivityStore.setState({ isNetworkConnected: isConnected !== false }),
      ),
    [],
  );
}

function useApiProbe(): void {
  const shouldProbe = useConnectivityStore((state) => state.isNetworkConnected && !state.isApiReachable);
  useEffect(() => {
    if (!shouldProbe) return;
    const intervalId = setInterval(probeApi, PROBE_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [shouldProbe]);
}

function useRefreshTriggers(): void {
  const isOffline = useIsOffline();
  useEffect(() => onlineManager.setOnline(!isOffline), [isOffline]);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => focusManager.setFocused(status === 'active'));
    return () => subscription.remove();
  }, []);
}

/** Keeps `useIsOffline` current, and refreshes the queries on screen on reconnect and on return to the foreground. */
export function useConnectivityMonitor(): void {
  useNetworkListener();
  useApiProbe();
  useRefreshTriggers();
}
