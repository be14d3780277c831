import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import EmailScreen from '@/app/(auth)/sign-in/email';

import { apiError, getCurrentUrl, getRequests, mockApi, renderScreen, timeoutError } from '../support';

const CODE_URL = '/sign-in/code?email=ana%40example.com';

function submitEmail(email: string, response: object | null = null) {
  mockApi('POST /auth/email/code', response);
  renderScreen(<EmailScreen />, { route: 'sign-in/email', me: null });
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('requests a code for the trimmed, lower-case address in the app’s language', async () => {
  submitEmail('  Ana@Example.COM ');

  await waitFor(() => expect(getCurrentUrl()).toBe(CODE_URL));
  expect(getRequests('POST /auth/email/code')[0]?.body).toEqual({ email: 'ana@example.com', language: 'en' });
});

it.each(['', 'ana', 'ana@example', 'ana ruiz@example.com'])('refuses the address "%s"', async (email) => {
  submitEmail(email);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an address like/);
});

it.each([
  [apiError(503, 'email_unavailable'), /We couldn’t send the email/],
  [apiError(429, 'rate_limited'), /too many codes/],
  [timeoutError(), /taking too long/],
])('explains the failure %j', async (failure, expected) => {
  submitEmail('ana@example.com', failure);

  expect(await screen.findByRole('alert')).toHaveTextContent(expected);
});

it('sends the same address again on Retry', async () => {
  submitEmail('ana@example.com', apiError(503, 'email_unavailable'));
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockApi('POST /auth/email/code');

  fireEvent.press(retryButton);

  await waitFor(() => expect(getCurrentUrl()).toBe(CODE_URL));
});

it('lets a rate-limited user enter an earlier code', async () => {
  submitEmail('ana@example.com', apiError(429, 'rate_limited'));

  fireEvent.press(await screen.findByRole('button', { name: 'I have a code' }));

  await waitFor(() => expect(getCurrentUrl()).toBe(CODE_URL));
});
