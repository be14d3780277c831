import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager } from '@tanstack/react-query';
import { act, cleanupAsync, configure } from '@testing-library/react-native';
import type { StoreApi } from 'zustand';

import { queryClient } from '@/api/queryClient';
import { i18n } from '@/i18n';
import { useConnectivityStore } from '@/store/connectivity';
import { persistedStores } from '@/store/persistedStores';
import { hideToast } from '@/store/toast';

import { useFakeSettings } from '../../dev/fakes/settings';
import { DEFAULT_DEVICE, device } from './device';
import { resetMockApi } from './mockApi';

const stores = [...persistedStores, useConnectivityStore, useFakeSettings] as StoreApi<object>[];

configure({ asyncUtilTimeout: 10_000 });
notifyManager.setNotifyFunction((notify) => void act(notify));

// A garbage collection timer would keep the Jest process alive.
const defaultOptions = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({ ...defaultOptions, queries: { ...defaultOptions.queries, gcTime: Infinity } });

beforeEach(async () => {
  // The tests use real timers, so lists and sheets update outside `act`. `render` and `fireEvent` still set the flag.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  resetMockApi();
  Object.assign(device, DEFAULT_DEVICE);
  stores.forEach((store) => store.setState(store.getInitialState()));
  hideToast();
  await i18n.changeLanguage('en');
  await AsyncStorage.clear();
});

afterEach(async () => {
  await cleanupAsync();
  queryClient.clear();
});
