import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import WelcomeScreen from '@/app/(auth)/welcome';
import type { AppleSignIn } from '@/services/types';
import { getSessionToken } from '@/store/session';
import { useSuggestedNameStore } from '@/store/suggestedName';

import { fakeAppleSignIn } from '../../dev/fakes/appleSignIn';
import { apiError, getCurrentUrl, getRequests, mockApi, renderScreen } from '../support';

const APPLE_BUTTON = { name: 'Continue with Apple' };
const CREDENTIAL = { identityToken: 'apple-jwt', nonce: 'raw-nonce', givenName: 'Ana' };

async function renderWelcome(overrides: Partial<AppleSignIn> = {}) {
  const appleSignIn = { ...fakeAppleSignIn, signIn: async () => CREDENTIAL, ...overrides };
  renderScreen(<WelcomeScreen />, { route: 'welcome', me: null, services: { appleSignIn } });
  await act(appleSignIn.checkAvailability);
}

async function signInWithApple() {
  mockApi('POST /auth/apple', { token: 'session-token' });
  await renderWelcome();
  fireEvent.press(screen.getByRole('button', APPLE_BUTTON));
  await waitFor(() => expect(getSessionToken()).toBe('session-token'));
}

it.each([
  ['button', 'Continue with email', '/sign-in/email'],
  ['link', 'Terms', '/legal/terms'],
  ['link', 'Privacy', '/legal/privacy'],
])('follows the %s "%s" to %s', async (role, name, expectedUrl) => {
  await renderWelcome();

  fireEvent.press(screen.getByRole(role, { name }));

  expect(getCurrentUrl()).toBe(expectedUrl);
});

it('offers no Apple sign-in on a phone without it', async () => {
  await renderWelcome({ checkAvailability: async () => false });

  expect(screen.queryByRole('button', APPLE_BUTTON)).toBeNull();
});

it('sends only the identity token and the nonce to the server', async () => {
  await signInWithApple();

  expect(getRequests('POST /auth/apple')[0]?.body).toEqual({ identityToken: 'apple-jwt', nonce: 'raw-nonce' });
});

it('keeps the name that Apple disclosed for onboarding', async () => {
  await signInWithApple();

  expect(useSuggestedNameStore.getState().suggestedName).toBe('Ana');
});

it('shows no error when the user cancels Apple’s dialog', async () => {
  const signIn = jest.fn(async () => null);
  await renderWelcome({ signIn });

  fireEvent.press(screen.getByRole('button', APPLE_BUTTON));
  await waitFor(() => expect(signIn).toHaveBeenCalled());
  await screen.findByRole('button', APPLE_BUTTON);

  expect(screen.queryByRole('alert')).toBeNull();
});

it('points to email when Apple’s dialog fails', async () => {
  await renderWelcome({ signIn: () => Promise.reject(new Error('ERR_REQUEST_FAILED')) });

  fireEvent.press(screen.getByRole('button', APPLE_BUTTON));

  expect(await screen.findByRole('alert')).toHaveTextContent(/Signing in with Apple didn’t work/);
});

it('tells a suspended user why sign-in is refused', async () => {
  mockApi('POST /auth/apple', apiError(403, 'account_suspended'));
  await renderWelcome();

  fireEvent.press(screen.getByRole('button', APPLE_BUTTON));

  expect(await screen.findByRole('alert')).toHaveTextContent(/suspended/);
});
