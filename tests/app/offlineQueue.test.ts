import AsyncStorage from '@react-native-async-storage/async-storage';

import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { queryClient } from '@/api/queryClient';
import { defineRequestKind } from '@/api/queuedRequests';
import { useOfflineQueueStore } from '@/store/offlineQueue';

import { apiError, buildMe, getRequests, mockApi, networkError, setOffline, signIn, timeoutError } from '../support';

const inviteRequests = defineRequestKind<{ toId: string }, null, object>({ name: 'invite', invalidates: ['invites'] });

const submitInvite = (toId: string) => inviteRequests.submit({ path: '/invites', body: { toId }, summary: null });
const getSentRecipients = () => getRequests('POST /invites').map(({ body }) => body?.toId);
const getQueuedRequests = () => useOfflineQueueStore.getState().requests;

async function queueInvites(...recipientIds: string[]) {
  setOffline(true);
  for (const recipientId of recipientIds) await submitInvite(recipientId);
  setOffline(false);
}

beforeEach(() => {
  signIn();
  mockApi('POST /invites', { id: 'invite-1' });
});

it('resolves with the response when the server accepts the request', async () => {
  expect(await submitInvite('marta')).toEqual({ status: 'sent', response: { id: 'invite-1' } });
  expect(getQueuedRequests()).toEqual([]);
});

it('invalidates the resources of a sent request', async () => {
  queryClient.setQueryData(['invites', 'outgoing'], []);

  await submitInvite('marta');

  expect(queryClient.getQueryState(['invites', 'outgoing'])?.isInvalidated).toBe(true);
});

it('stores a request before sending it', async () => {
  mockApi('POST /invites', async () => ({ stored: await AsyncStorage.getItem('dupla.offlineQueue') }));

  expect(await submitInvite('marta')).toMatchObject({ response: { stored: expect.stringContaining('marta') } });
});

it('withdraws a request that could not be stored', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));

  await expect(submitInvite('marta')).rejects.toThrow('disk full');

  expect(getQueuedRequests()).toEqual([]);
});

it('queues a request without sending it while offline', async () => {
  setOffline(true);

  expect(await submitInvite('marta')).toEqual({ status: 'queued' });
  expect(getSentRecipients()).toEqual([]);
});

it('sends each request once and in order when flushes overlap', async () => {
  await queueInvites('marta', 'diego', 'omar');

  await Promise.all([flushOfflineQueue(), flushOfflineQueue()]);

  expect(getSentRecipients()).toEqual(['marta', 'diego', 'omar']);
});

it.each([
  ['a network error', networkError()],
  ['a timeout', timeoutError()],
  ['a 500', apiError(500, 'internal_error')],
  ['a 429', apiError(429, 'rate_limited')],
  ['a 401', apiError(401, 'unauthorized')],
])('keeps a request and holds back the next after %s', async (_description, failure) => {
  await queueInvites('marta', 'diego');
  mockApi('POST /invites', failure);

  await flushOfflineQueue();

  expect(getSentRecipients()).toEqual(['marta']);
  expect(getQueuedRequests().map(({ refusal }) => refusal)).toEqual([null, null]);
});

it('repeats the requestId when it retries', async () => {
  mockApi('POST /invites', apiError(500, 'internal_error'));
  await submitInvite('marta');

  await flushOfflineQueue();

  const requestId = getQueuedRequests()[0]?.requestId;
  expect(getRequests('POST /invites').map(({ body }) => body?.requestId)).toEqual([requestId, requestId]);
});

it('keeps a refused request with its code and sends the next', async () => {
  await queueInvites('marta', 'diego');
  mockApi('POST /invites', ({ body }) => (body?.toId === 'marta' ? apiError(403, 'invite_limit_reached') : {}));

  await flushOfflineQueue();

  expect(getQueuedRequests()).toMatchObject([{ body: { toId: 'marta' }, refusal: { code: 'invite_limit_reached' } }]);
});

it('never sends the request of one account as another', async () => {
  await queueInvites('marta');
  signIn(buildMe({ id: 'user-bruno' }));

  await flushOfflineQueue();

  expect(getSentRecipients()).toEqual([]);
});

it('sends a request when its own account signs in again', async () => {
  await queueInvites('marta');
  signIn(buildMe({ id: 'user-bruno' }));
  signIn(buildMe({ id: 'user-ana' }));

  await flushOfflineQueue();

  expect(getRequests('POST /invites').map(({ authorization }) => authorization)).toEqual(['Bearer token-of-user-ana']);
});
