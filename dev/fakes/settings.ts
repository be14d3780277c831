import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import { createPersistOptions } from '@/store/persistence';

import { DEFAULT_FAKE_SETTINGS, type FakeSettings } from './switches';

export const useFakeSettings = create<FakeSettings>()(
  persist(() => DEFAULT_FAKE_SETTINGS, { ...createPersistOptions<FakeSettings>('fakes'), skipHydration: false }),
);
