import { useLocales } from 'expo-localization';
import { useLayoutEffect } from 'react';

import { selectLanguage, type Language } from '@/lib/languages';
import { usePreferencesStore } from '@/store/preferences';

import { i18n } from './index';

/** Returns the language chosen in Settings, or else the phone's. */
export function useLanguage(): Language {
  const deviceLocales = useLocales();
  const languageOverride = usePreferencesStore((preferences) => preferences.languageOverride);
  return languageOverride ?? selectLanguage(deviceLocales);
}

/** Keeps i18next on the language that `useLanguage` returns. */
export function useLanguageSync(): void {
  const language = useLanguage();
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);
}
