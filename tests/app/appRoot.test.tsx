import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { updatePreferences } from '@/store/preferences';
import { startSession } from '@/store/session';

import { buildSuggestion } from '../discover/fixtures';
import { apiError, buildMe, device, getRequests, mockApi, pendingResponse, setOffline, timeoutError } from '../support';
import { renderApp, restartApp } from '../support/renderApp';

const findTodayHeading = () => screen.findByRole('heading', { name: /, Ana$/ });

function mockAccount(me = buildMe()) {
  startSession('token');
  mockApi('GET /me', me);
  mockApi('GET /suggestions', { suggestions: [buildSuggestion()], remainingInviteCount: 2 });
}

it('opens Welcome without a session', async () => {
  renderApp();

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('opens onboarding for an account without a profile', async () => {
  mockAccount(buildMe({ profile: null }));

  renderApp();

  expect(await screen.findByText('1 of 4')).toBeOnTheScreen();
});

it('keeps typed input when the phone goes offline', async () => {
  renderApp();
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with email' }));
  fireEvent.changeText(await screen.findByLabelText(/^Email/), 'ana@example.com');

  setOffline(true);

  expect(screen.getByDisplayValue('ana@example.com')).toBeOnTheScreen();
});

it('returns to Welcome when the stored token is refused', async () => {
  mockAccount();
  mockApi('GET /me', apiError(401, 'unauthorized'));

  renderApp();

  expect(await screen.findByRole('button', { name: 'Continue with email' })).toBeOnTheScreen();
});

it('opens Today on Retry after the account timed out', async () => {
  mockAccount();
  mockApi('GET /me', timeoutError());
  renderApp();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockAccount();

  fireEvent.press(retryButton);

  expect(await findTodayHeading()).toBeOnTheScreen();
});

it('shows Today from the restored cache before any request completes', async () => {
  mockAccount();
  renderApp();
  await screen.findByText('Marta');
  mockApi('GET /me', pendingResponse());
  mockApi('GET /suggestions', pendingResponse());

  await restartApp('Marta');

  expect(await screen.findByText('Marta')).toBeOnTheScreen();
});

it('refreshes Today on return to the foreground', async () => {
  mockAccount();
  jest.mocked(AppState.addEventListener).mockClear();
  renderApp();
  await screen.findByText('Marta');
  mockApi('GET /suggestions', { suggestions: [], remainingInviteCount: 3 });

  for (const status of ['background', 'active'] as const) {
    act(() => jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status)));
  }

  expect(await screen.findByText('No matches today — see why')).toBeOnTheScreen();
});

it('sends a request that was queued before a restart', async () => {
  mockAccount();
  const request = { requestId: 'r1', userId: 'user-ana', kindName: 'test', path: '/queued', body: {}, invalidates: [] };
  await AsyncStorage.setItem('dupla.offlineQueue', JSON.stringify({ state: { requests: [request] }, version: 0 }));

  renderApp();

  await waitFor(() => expect(getRequests('POST /queued')).toMatchObject([{ body: { requestId: 'r1' } }]));
});

it.each([
  [null, /^Buen.*, Ana$/],
  ['fr', /^Bon.*Ana$/],
] as const)('uses the language override %s on a Spanish phone to greet with %s', async (languageOverride, greeting) => {
  device.localeTag = 'es-ES';
  updatePreferences({ languageOverride });
  mockAccount();

  renderApp();

  expect(await screen.findByRole('heading', { name: greeting })).toBeOnTheScreen();
});

it('sends no settings when the server already has the time zone and language', async () => {
  mockAccount();

  renderApp();
  await screen.findByText('Marta');

  expect(getRequests('PATCH /me/settings')).toEqual([]);
});

it('offers Retry instead of closing when a screen throws', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  mockAccount();
  mockApi('GET /suggestions', { suggestions: [null] });
  renderApp();
  await screen.findByRole('heading', { name: 'Something went wrong' });
  mockAccount();

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await findTodayHeading()).toBeOnTheScreen();
  consoleError.mockRestore();
});
