import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryCacheNotifyEvent } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { getSessionToken } from '@/store/session';

import { CACHE_MAX_AGE_MS, queryClient } from './queryClient';

const WRITE_THROTTLE_MS = 1_000;
// Android cannot read back an AsyncStorage value of more than about 2 MB.
const MAX_STORED_LENGTH = 1_000_000;

/** Leaves out the largest queries, such as a long chat scrolled to its start, when the cache would not fit. */
function serializeCache(client: PersistedClient): string {
  const serialized = JSON.stringify(client);
  if (serialized.length <= MAX_STORED_LENGTH) return serialized;
  const { queries } = client.clientState;
  const lengths = queries.map((query) => JSON.stringify(query).length);
  const largestIndex = lengths.indexOf(Math.max(...lengths));
  const remainingQueries = queries.filter((_query, index) => index !== largestIndex);
  return serializeCache({ ...client, clientState: { ...client.clientState, queries: remainingQueries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'dupla.cache',
  throttleTime: WRITE_THROTTLE_MS,
  serialize: serializeCache,
});

/** A stored cache is discarded unless the same session and the same app version wrote it. */
function getCacheBuster(): string {
  return `${Constants.expoConfig?.version}:${getSessionToken()}`;
}

/** Keeps the data of a query whose last refresh failed, and skips club searches, which are one query per keystroke. */
function shouldDehydrateQuery(query: Query): boolean {
  return query.state.data !== undefined && query.queryKey[0] !== 'clubs';
}

function isStoredDataChange(event: QueryCacheNotifyEvent): boolean {
  const isDataChange = event.type === 'removed' || (event.type === 'updated' && event.action.type === 'success');
  return isDataChange && shouldDehydrateQuery(event.query);
}

export async function restoreQueryCache(): Promise<void> {
  await persistQueryClientRestore({ queryClient, persister, buster: getCacheBuster(), maxAge: CACHE_MAX_AGE_MS });
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Writes the cache to storage whenever its data changes. Returns the function that stops doing so. */
export function startCachePersistence(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (!isStoredDataChange(event)) return;
    void persistQueryClientSave({
      queryClient,
      persister,
      buster: getCacheBuster(),
      dehydrateOptions: { shouldDehydrateQuery, shouldDehydrateMutation: () => false },
    });
  });
}
