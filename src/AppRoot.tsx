import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { memo, useEffect, type ReactElement, type ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { useLanguageSync } from '@/i18n/useLanguage';
import { useConnectivityMonitor } from '@/lifecycle/useConnectivityMonitor';
import { useRestoredState } from '@/lifecycle/useRestoredState';
import type { Services } from '@/services/types';
import { fontAssets } from '@/theme';

import { routeContext } from './routeContext';

// ExpoRoot rebuilds its route tree on every render, which remounts every screen and discards typed input.
const Router = memo(ExpoRoot);

interface AppRootProps {
  services: Services;
  children?: ReactNode;
}

/** Keeps the splash screen up until the fonts and the stored state are loaded, then renders the routes. */
export function AppRoot({ services, children }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isReady = useRestoredState() && (areFontsLoaded || fontError !== null);
  useLanguageSync();
  useConnectivityMonitor();
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppProviders services={services}>
      <Router context={routeContext} />
      {children}
    </AppProviders>
  );
}
