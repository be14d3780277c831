import { apiClient } from '@/api/client';
import { queryClient } from '@/api/queryClient';
import { getIsOffline } from '@/store/connectivity';
import { endSession, getSessionToken, startSession } from '@/store/session';

import { apiError, getRequests, mockApi, networkError, timeoutError } from '../support/mockApi';

it('sends the session token as a bearer header', async () => {
  mockApi('GET /me', {});
  startSession('abc');

  await apiClient.get('/me');

  expect(getRequests('GET /me')[0]?.authorization).toBe('Bearer abc');
});

it('sends no authorization header without a session', async () => {
  mockApi('GET /health', {});

  await apiClient.get('/health');

  expect(getRequests('GET /health')[0]?.authorization).toBeUndefined();
});

it('sets a timeout of 15 seconds on a request', async () => {
  mockApi('GET /me', {});

  const { config } = await apiClient.get('/me');

  expect(config.timeout).toBe(15_000);
});

it.each([
  { failure: apiError(409, 'invite_pending'), code: 'invite_pending', status: 409, isOffline: false },
  { failure: apiError(500, 'internal_error'), code: 'internal_error', status: 500, isOffline: false },
  { failure: networkError(), code: 'network_error', status: null, isOffline: true },
  { failure: timeoutError(), code: 'timeout', status: null, isOffline: true },
])('rejects with $code and sets isOffline to $isOffline', async ({ failure, code, status, isOffline }) => {
  mockApi('GET /me', failure);

  await expect(apiClient.get('/me')).rejects.toMatchObject({ code, status });

  expect(getIsOffline()).toBe(isOffline);
});

it('ends the session when its token is refused', async () => {
  mockApi('GET /me', apiError(401, 'unauthorized'));
  startSession('expired');

  await Promise.allSettled([apiClient.get('/me')]);

  expect(getSessionToken()).toBeNull();
});

it('keeps a new session when the token of an earlier one is refused', async () => {
  mockApi('GET /me', apiError(401, 'unauthorized'));
  startSession('earlier');
  const request = apiClient.get('/me');
  startSession('new');

  await Promise.allSettled([request]);

  expect(getSessionToken()).toBe('new');
});

it('discards a response that arrives after another account has signed in', async () => {
  mockApi('GET /me', {});
  startSession('earlier');
  const request = apiClient.get('/me');

  startSession('new');

  await expect(request).rejects.toThrow('The session changed');
});

it('empties the query cache when the session ends', () => {
  startSession('abc');
  queryClient.setQueryData(['suggestions'], ['Marta']);

  endSession();

  expect(queryClient.getQueryData(['suggestions'])).toBeUndefined();
});
