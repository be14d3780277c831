import { getIsOffline } from '@/store/connectivity';
import {
  appendRequest,
  findNextRequest,
  markRequestRefused,
  removeRequest,
  type QueuedRequest,
} from '@/store/offlineQueue';

import { apiClient } from './client';
import { ApiError } from './errors';
import { getCachedMe } from './me';
import { invalidateResources } from './queryClient';

export type RequestOutcome<Response = unknown> =
  | { status: 'sent'; response: Response }
  | { status: 'queued' }
  | { status: 'refused'; error: ApiError; requestId: string };

/** An expired session, a request timeout and a rate limit say nothing about the request itself. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

const outcomeListeners = new Map<string, (outcome: RequestOutcome) => void>();
const unstoredRequestIds = new Set<string>();
let lastFlush: Promise<void> = Promise.resolve();

function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}

async function sendRequest({ path, body, requestId }: QueuedRequest): Promise<RequestOutcome> {
  try {
    const { data } = await apiClient.post<unknown>(path, { ...body, requestId });
    return { status: 'sent', response: data };
  } catch (error) {
    return isRefusal(error) ? { status: 'refused', error, requestId } : { status: 'queued' };
  }
}

async function sendPendingRequests(): Promise<void> {
  while (!getIsOffline()) {
    const request = findNextRequest(getCachedMe()?.id);
    if (!request || unstoredRequestIds.has(request.requestId)) return;
    const outcome = await sendRequest(request);
    if (outcome.status === 'queued') return;
    outcomeListeners.get(request.requestId)?.(outcome);
    void invalidateResources(...request.invalidates);
    await (outcome.status === 'sent'
      ? removeRequest(request.requestId)
      : markRequestRefused(request.requestId, outcome.error.code));
  }
}

/** Sends the signed-in account's requests in order, one at a time, and stops at the first that must be retried. */
export function flushOfflineQueue(): Promise<void> {
  lastFlush = lastFlush.then(sendPendingRequests, sendPendingRequests);
  return lastFlush;
}

/** Keeps a running flush away from `request` until it is in storage, and withdraws it if the write fails. */
async function storeRequest(request: QueuedRequest): Promise<void> {
  unstoredRequestIds.add(request.requestId);
  try {
    await appendRequest(request);
  } catch (error) {
    await removeRequest(request.requestId);
    throw error;
  } finally {
    unstoredRequestIds.delete(request.requestId);
  }
}

/** Stores `request`, flushes the queue and returns what became of the request. */
export async function enqueueRequest(request: QueuedRequest): Promise<RequestOutcome> {
  let outcome: RequestOutcome = { status: 'queued' };
  outcomeListeners.set(request.requestId, (finalOutcome) => {
    outcome = finalOutcome;
  });
  try {
    await storeRequest(request);
    await flushOfflineQueue();
    return outcome;
  } finally {
    outcomeListeners.delete(request.requestId);
  }
}
