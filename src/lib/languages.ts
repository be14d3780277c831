export const LANGUAGES = ['en', 'es', 'fr'] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = 'en';

/** Each language's name in that language, for the language picker. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', es: 'Español', fr: 'Français' };

interface DeviceLocale {
  languageCode: string | null;
  languageTag: string;
}

function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGES.some((language) => language === languageCode);
}

/** Returns the first supported language in `deviceLocales`, which is ordered by preference. */
export function selectLanguage(deviceLocales: readonly DeviceLocale[]): Language {
  return deviceLocales.map((locale) => locale.languageCode).find(isLanguage) ?? DEFAULT_LANGUAGE;
}

/** Returns the device's regional variant of `language` (en-GB, es-MX), or `language` when the device lists none. */
export function selectLocaleTag(language: string, deviceLocales: readonly DeviceLocale[]): string {
  return deviceLocales.find((locale) => locale.languageCode === language)?.languageTag ?? language;
}
