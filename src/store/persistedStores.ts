import { useChatOutboxStore } from './chatOutbox';
import { useFiltersStore } from './filters';
import { useOfflineQueueStore } from './offlineQueue';
import { usePreferencesStore } from './preferences';
import { useSessionStore } from './session';

/** Every store that uses `createPersistOptions`. */
export const persistedStores = [
  useSessionStore,
  usePreferencesStore,
  useOfflineQueueStore,
  useChatOutboxStore,
  useFiltersStore,
];
