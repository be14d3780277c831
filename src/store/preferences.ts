import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Language } from '@/lib/languages';

import { createPersistOptions } from './persistence';

/** Settings of this phone, which outlive a session. */
interface Preferences {
  /** `null` follows the phone's language. */
  languageOverride: Language | null;
  /** Whether invite times are compared with the phone's calendar. */
  isCalendarCheckEnabled: boolean;
}

export const usePreferencesStore = create<Preferences>()(
  persist(
    (): Preferences => ({ languageOverride: null, isCalendarCheckEnabled: false }),
    createPersistOptions('preferences'),
  ),
);

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferencesStore.setState(changes);
}
