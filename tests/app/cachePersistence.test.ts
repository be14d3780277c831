import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { restoreQueryCache, startCachePersistence } from '@/api/cachePersistence';
import { queryClient } from '@/api/queryClient';
import { startSession } from '@/store/session';

/** Runs `fillCache`, waits until its result is stored, and empties the cache in memory. */
async function storeCache(fillCache: () => unknown = () => undefined) {
  const stopPersistence = startCachePersistence();
  await fillCache();
  queryClient.setQueryData(['suggestions'], 'Marta');
  await waitFor(async () => expect(await AsyncStorage.getItem('dupla.cache')).toContain('Marta'));
  stopPersistence();
  queryClient.clear();
}

beforeEach(() => startSession('ana'));

it('restores the data that the same session stored', async () => {
  await storeCache();

  await restoreQueryCache();

  expect(queryClient.getQueryData(['suggestions'])).toBe('Marta');
});

it('discards the data that another session stored', async () => {
  await storeCache();
  startSession('bruno');

  await restoreQueryCache();

  expect(queryClient.getQueryData(['suggestions'])).toBeUndefined();
});

it('keeps the data of a query whose refresh failed', async () => {
  await storeCache(() => {
    queryClient.setQueryData(['invites'], 'Diego');
    return Promise.allSettled([
      queryClient.fetchQuery({ queryKey: ['invites'], queryFn: () => Promise.reject(new Error()) }),
    ]);
  });

  await restoreQueryCache();

  expect(queryClient.getQueryData(['invites'])).toBe('Diego');
});

it('leaves out a query that is too large to read back on Android', async () => {
  await storeCache(() => queryClient.setQueryData(['chats'], 'x'.repeat(2_000_000)));

  await restoreQueryCache();

  expect(
    queryClient
      .getQueryCache()
      .getAll()
      .map(({ queryKey }) => queryKey),
  ).toEqual([['suggestions']]);
});

it('stores the removal of a query', async () => {
  const stopPersistence = startCachePersistence();
  queryClient.setQueryData(['suggestions'], 'Marta');
  await waitFor(async () => expect(await AsyncStorage.getItem('dupla.cache')).toContain('Marta'));

  queryClient.clear();

  await waitFor(async () => expect(await AsyncStorage.getItem('dupla.cache')).not.toContain('Marta'));
  stopPersistence();
});
