import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

/** Options of a store that `useRestoredState` loads from AsyncStorage before the first screen renders. */
export function createPersistOptions<State>(storeName: string): PersistOptions<State> {
  return { name: `dupla.${storeName}`, storage: createJSONStorage(() => AsyncStorage), skipHydration: true };
}
