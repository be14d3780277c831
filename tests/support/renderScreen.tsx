import { act, render } from '@testing-library/react-native';
import { ExpoRoot, Stack, useUnstableGlobalHref } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { useEffect, type ReactElement } from 'react';

import { setCachedMe, type Me } from '@/api/me';
import { AppProviders } from '@/components/app/AppProviders';
import { STACK_OPTIONS } from '@/components/app/stackOptions';
import { ToastHost } from '@/components/ui';
import type { Services } from '@/services/types';
import { useConnectivityStore } from '@/store/connectivity';
import { startSession } from '@/store/session';

import { useFakeSettings } from '../../dev/fakes/settings';
import type { FakeSettings } from '../../dev/fakes/switches';
import { buildMe } from './buildMe';
import { mockApi } from './mockApi';
import { createTestServices } from './services';

interface RenderOptions {
  /** The route file's name, such as `partners/[id]`. */
  route?: string;
  /** The URL to open, such as `/partners/42?invite=1`. */
  url?: string;
  /** The signed-in account. `null` renders signed out. */
  me?: Me | null;
  fakes?: Partial<FakeSettings>;
  services?: Partial<Services>;
}

let currentUrl = '';

/** The router's pathname and query. Every route but the one under test renders nothing. */
export const getCurrentUrl = () => currentUrl;

function TestLayout() {
  const url = useUnstableGlobalHref();
  useEffect(() => {
    currentUrl = url;
  }, [url]);
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS} />
      <ToastHost />
    </>
  );
}

const EmptyRoute = () => null;

export function signIn(me = buildMe()) {
  startSession(`token-of-${me.id}`);
  setCachedMe(me);
  mockApi('GET /me', me);
}

export function setOffline(isOffline: boolean) {
  act(() => useConnectivityStore.setState({ isNetworkConnected: !isOffline, isApiReachable: true }));
}

/** Renders a screen or a component inside the app's providers and the real router. */
export function renderScreen(element: ReactElement, options: RenderOptions = {}) {
  const { route = 'index', url = route === 'index' ? '/' : `/${route}`, me = buildMe(), fakes } = options;
  const services = createTestServices(options.services);
  useFakeSettings.setState({ position: { lat: 40.417, lon: -3.704 }, busyIntervals: [], ...fakes });
  if (me) signIn(me);
  const routes = { _layout: TestLayout, index: EmptyRoute, '[...segments]': EmptyRoute, [route]: () => element };
  render(
    <AppProviders services={services}>
      <ExpoRoot context={getMockContext(routes)} location={url} />
    </AppProviders>,
  );
  return { services };
}
