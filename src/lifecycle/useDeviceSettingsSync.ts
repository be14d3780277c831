import { useEffect } from 'react';

import { useMe, useUpdateSettings } from '@/api/me';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { useLanguage } from '@/i18n/useLanguage';
import { useIsOffline } from '@/store/connectivity';

/** Reports the phone's time zone and the app's language, which the server needs for the daily run and for emails. */
export function useDeviceSettingsSync(): void {
  const { data: me } = useMe();
  const { mutate: updateSettings } = useUpdateSettings();
  const timeZone = useDeviceTimeZone();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const shouldUpdate = me !== undefined && !isOffline && (me.timeZone !== timeZone || me.language !== language);

  useEffect(() => {
    if (shouldUpdate) updateSettings({ timeZone, language });
  }, [shouldUpdate, updateSettings, timeZone, language]);
}
