import { randomUUID } from 'expo-crypto';

import type { Push, PushMessage } from '@/services/types';

import { useFakeSettings } from './settings';

const listeners = new Set<(message: PushMessage) => void>();

export function emitPushMessage(message: PushMessage): void {
  listeners.forEach((listener) => listener(message));
}

function getOrCreateToken(): string {
  const pushToken = useFakeSettings.getState().pushToken ?? `dev-push:${randomUUID()}`;
  useFakeSettings.setState({ pushToken });
  return pushToken;
}

function isGranted(): boolean {
  return useFakeSettings.getState().push === 'granted';
}

export const fakePush: Push = {
  get isAvailable() {
    return useFakeSettings.getState().push !== 'unavailable';
  },
  requestPermission: async () => (isGranted() ? 'granted' : 'denied'),
  getToken: async () => (isGranted() ? getOrCreateToken() : null),
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
