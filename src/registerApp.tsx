// Fast Refresh requires this import to come first.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { apiClient } from '@/api/client';
import type { Services } from '@/services/types';

import { AppRoot } from './AppRoot';

/** Starts the app with `services`. `overlay` is drawn above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): void {
  apiClient.defaults.baseURL = services.apiUrl;
  void preventAutoHideAsync();
  registerRootComponent(() => <AppRoot services={services}>{overlay}</AppRoot>);
}
