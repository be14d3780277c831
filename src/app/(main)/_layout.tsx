import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/app/stackOptions';
import { useDeviceSettingsSync } from '@/lifecycle/useDeviceSettingsSync';
import { useOfflineQueueSync } from '@/lifecycle/useOfflineQueueSync';

export const unstable_settings = { anchor: 'index' };

export default function MainLayout(): ReactElement {
  useDeviceSettingsSync();
  useOfflineQueueSync();
  return <Stack screenOptions={STACK_OPTIONS} />;
}
