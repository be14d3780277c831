import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import { AppRoot } from '@/AppRoot';

import { createTestServices } from './services';

jest.mock('@/routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));

/** Renders the whole app, with every route and layout, from what is in storage. */
export function renderApp() {
  render(<AppRoot services={createTestServices()} />);
}

/** Waits until the stored cache contains `expectedText`, then drops what is only in memory and starts again. */
export async function restartApp(expectedText: string) {
  await waitFor(async () => expect(await AsyncStorage.getItem('dupla.cache')).toContain(expectedText));
  await screen.unmountAsync();
  queryClient.clear();
  renderApp();
}
