import { randomUUID } from 'expo-crypto';
import { useShallow } from 'zustand/react/shallow';

import { useOfflineQueueStore, type QueuedRequest } from '@/store/offlineQueue';

import { enqueueRequest, type RequestOutcome } from './flushOfflineQueue';
import { getCachedMe, useMe } from './me';
import type { Resource } from './types';

interface RequestKindOptions {
  name: string;
  /** The resources to fetch again once the server has answered. */
  invalidates: Resource[];
}

interface RequestKind<Body, Summary, Response> {
  /** Stores a POST of `body` plus a new `requestId` to `path`, and sends it at once when the API is reachable. */
  submit: (request: { path: string; body: Body; summary: Summary }) => Promise<RequestOutcome<Response>>;
  /** The signed-in account's waiting and refused requests of this kind, oldest first. */
  useRequests: () => QueuedRequest<Body, Summary>[];
}

/** Declares a kind of write that goes through the offline queue. */
export function defineRequestKind<Body extends object, Summary, Response>({
  name,
  invalidates,
}: RequestKindOptions): RequestKind<Body, Summary, Response> {
  return {
    async submit(request) {
      const me = getCachedMe();
      if (!me) throw new Error(`Cannot submit a request of kind "${name}" without a signed-in account`);
      const outcome = await enqueueRequest({
        ...request,
        requestId: randomUUID(),
        userId: me.id,
        kindName: name,
        invalidates,
        createdAt: new Date().toISOString(),
        refusal: null,
      });
      return outcome as RequestOutcome<Response>;
    },

    useRequests() {
      const userId = useMe().data?.id;
      const requests = useOfflineQueueStore(
        useShallow((queue) =>
          queue.requests.filter((request) => request.userId === userId && request.kindName === name),
        ),
      );
      return requests as QueuedRequest<Body, Summary>[];
    },
  };
}
