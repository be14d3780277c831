import { useEffect, useMemo } from 'react';

import { useMe } from '@/api/me';
import { invalidateResources } from '@/api/queryClient';
import { useServices } from '@/services/context';
import type { Services } from '@/services/types';
import { endSession, useSessionStore } from '@/store/session';

import { applyFrame } from './applyFrame';
import { resendOutbox, startOutboxSender } from './outboxSender';
import { SocketClient } from './socketClient';
import { useIsLive } from './useIsLive';

function createClient(createSocket: Services['createSocket'], token: string, userId: string): SocketClient {
  const client: SocketClient = new SocketClient({
    createSocket,
    token,
    onOpen: () => {
      resendOutbox(client, userId);
      void applyFrame({ type: 'resync' });
    },
    onFrame: (frame) => void applyFrame(frame),
    // A failed handshake has no status. An HTTP request tells a refused token from an unreachable API.
    onConnectFailed: () => void invalidateResources('me'),
    onSessionEnded: endSession,
  });
  return client;
}

/** Holds the account's socket while the app is in the foreground and online, and delivers the chat outbox. */
export function useRealtime(): void {
  const { createSocket } = useServices();
  const token = useSessionStore((session) => session.token);
  const userId = useMe().data?.id;
  const isLive = useIsLive();
  const client = useMemo(
    () => (token && userId ? createClient(createSocket, token, userId) : null),
    [createSocket, token, userId],
  );

  useEffect(() => (client && userId ? startOutboxSender(client, userId) : undefined), [client, userId]);
  useEffect(() => {
    if (!client || !isLive) return;
    client.connect();
    return () => client.disconnect();
  }, [client, isLive]);
}
