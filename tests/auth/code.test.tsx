import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import CodeScreen from '@/app/(auth)/sign-in/code';
import { getSessionToken } from '@/store/session';

import { apiError, getCurrentUrl, getRequests, mockApi, renderScreen, timeoutError } from '../support';

const getCodeField = () => screen.getByLabelText('Six-digit code');

function renderCodeScreen(url = '/sign-in/code?email=ana%40example.com') {
  renderScreen(<CodeScreen />, { route: 'sign-in/code', url, me: null });
}

function enterCode(text: string, response: object = { token: 'session-token' }) {
  mockApi('POST /auth/email/verify', response);
  renderCodeScreen();
  fireEvent.changeText(getCodeField(), text);
}

it.each(['012345', '012 345', ' 012-345\n', 'Your Dupla code is 012345. It works for 10 minutes.', '０１２３４５'])(
  'signs in with the digits of %j',
  async (text) => {
    enterCode(text);

    await waitFor(() => expect(getSessionToken()).toBe('session-token'));
    expect(getRequests('POST /auth/email/verify')[0]?.body).toEqual({ email: 'ana@example.com', code: '012345' });
  },
);

it('disables Sign in for an incomplete code', () => {
  enterCode('01234');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});

it.each([
  ['code_invalid', /That code isn’t right/],
  ['code_expired', /That code has expired/],
  ['code_attempts_exceeded', /Too many wrong tries/],
])('explains %s', async (code, expected) => {
  enterCode('012345', apiError(400, code));

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('clears a refused code', async () => {
  enterCode('012345', apiError(400, 'code_invalid'));
  await screen.findByRole('alert');

  expect(getCodeField()).toHaveDisplayValue('');
});

it('keeps the code after a timeout', async () => {
  enterCode('012345', timeoutError());
  await screen.findByRole('button', { name: 'Retry' });

  expect(getCodeField()).toHaveDisplayValue('012345');
});

it('blocks another resend right after one', async () => {
  mockApi('POST /auth/email/code');
  renderCodeScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByRole('button', { name: /Send another in/ })).toBeDisabled();
});

it('explains a rate-limited resend', async () => {
  mockApi('POST /auth/email/code', apiError(429, 'rate_limited'));
  renderCodeScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByRole('alert')).toHaveTextContent(/too many codes/);
});

it('asks for the address when the link has none', () => {
  renderCodeScreen('/sign-in/code');

  expect(getCurrentUrl()).toBe('/sign-in/email');
});
