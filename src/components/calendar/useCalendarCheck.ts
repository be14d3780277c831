import { useState } from 'react';

import { useServices } from '@/services/context';
import { updatePreferences, usePreferencesStore } from '@/store/preferences';

interface CalendarCheck {
  isEnabled: boolean;
  /** The latest attempt to turn the check on was refused. */
  isDenied: boolean;
  setEnabled: (isEnabled: boolean) => Promise<void>;
}

/** The opt-in for calendar clash marks. The permission is requested only when the user turns them on. */
export function useCalendarCheck(): CalendarCheck {
  const { calendar } = useServices();
  const isEnabled = usePreferencesStore((preferences) => preferences.isCalendarCheckEnabled);
  const [isDenied, setIsDenied] = useState(false);

  async function setEnabled(shouldEnable: boolean): Promise<void> {
    const isGranted = shouldEnable && (await calendar.requestPermission()) === 'granted';
    setIsDenied(shouldEnable && !isGranted);
    updatePreferences({ isCalendarCheckEnabled: isGranted });
  }

  return { isEnabled, isDenied, setEnabled };
}
