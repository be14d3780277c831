import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createDateFormat, type DateFormat } from '@/lib/dateFormat';
import { selectLocaleTag } from '@/lib/languages';

/** Returns the phone's IANA time zone, and renders again when it changes. */
export function useDeviceTimeZone(): string {
  return useCalendars()[0].timeZone ?? 'UTC';
}

/** Returns the BCP 47 tag for `Intl` formatters: the app's language in the phone's regional variant. */
export function useLocaleTag(): string {
  const { i18n } = useTranslation();
  return selectLocaleTag(i18n.language, useLocales());
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const localeTag = useLocaleTag();
  const deviceTimeZone = useDeviceTimeZone();
  const uses24HourClock = useCalendars()[0].uses24hourClock;
  return useMemo(
    () => createDateFormat({ localeTag, uses24HourClock, deviceTimeZone, t }),
    [localeTag, uses24HourClock, deviceTimeZone, t],
  );
}
