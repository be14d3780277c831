import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { STACK_OPTIONS } from '@/components/app/stackOptions';

export default function OnboardingLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
