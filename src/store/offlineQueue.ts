import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Resource } from '@/api/types';

import { createPersistOptions } from './persistence';

/** A POST that is stored until the server accepts it or the user dismisses it. */
export interface QueuedRequest<Body = object, Summary = unknown> {
  requestId: string;
  /** The account that made the request. No other account sends or sees it. */
  userId: string;
  kindName: string;
  path: string;
  body: Body;
  /** What the screens need to show the request while it waits, such as a partner's name. */
  summary: Summary;
  invalidates: Resource[];
  createdAt: string;
  /** `null` while the request waits to be sent. */
  refusal: { code: string } | null;
}

interface OfflineQueueState {
  /** Oldest first. */
  requests: QueuedRequest[];
}

export const useOfflineQueueStore = create<OfflineQueueState>()(
  persist((): OfflineQueueState => ({ requests: [] }), createPersistOptions('offlineQueue')),
);

/** Resolves when the new list has been written to storage. */
async function updateRequests(update: (requests: QueuedRequest[]) => QueuedRequest[]): Promise<void> {
  await useOfflineQueueStore.setState(({ requests }) => ({ requests: update(requests) }));
}

export function appendRequest(request: QueuedRequest): Promise<void> {
  return updateRequests((requests) => [...requests, request]);
}

export function markRequestRefused(requestId: string, code: string): Promise<void> {
  return updateRequests((requests) =>
    requests.map((request) => (request.requestId === requestId ? { ...request, refusal: { code } } : request)),
  );
}

export function removeRequest(requestId: string): Promise<void> {
  return updateRequests((requests) => requests.filter((request) => request.requestId !== requestId));
}

export function removeAccountRequests(userId: string): Promise<void> {
  return updateRequests((requests) => requests.filter((request) => request.userId !== userId));
}

export function findNextRequest(userId: string | undefined): QueuedRequest | undefined {
  return useOfflineQueueStore.getState().requests.find((request) => request.userId === userId && !request.refusal);
}
