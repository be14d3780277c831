import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/app/stackOptions';
import { useDeviceSettingsSync } from '@/lifecycle/useDeviceSettingsSync';
import { useOfflineQueueSync } from '@/lifecycle/useOfflineQueueSync';
import { usePushNotifications } from '@/realtime/usePushNotifications';
import { useRealtime } from '@/realtime/useRealtime';

export const unstable_settings = { anchor: 'index' };

export default function MainLayout(): ReactElement {
  useDeviceSettingsSync();
  useOfflineQueueSync();
  useRealtime();
  usePushNotifications();
  return <Stack screenOptions={STACK_OPTIONS} />;
}
