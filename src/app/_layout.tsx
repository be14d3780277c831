import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useMe } from '@/api/me';
import { AccountLoading } from '@/components/app/AccountLoading';
import { STACK_OPTIONS } from '@/components/app/stackOptions';
import { ToastHost } from '@/components/ui';
import { useIsSignedIn } from '@/store/session';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

export default function RootLayout(): ReactElement {
  const isSignedIn = useIsSignedIn();
  const { data: me, error, refetch } = useMe();
  const hasProfile = Boolean(me?.profile);

  return (
    <>
      <StatusBar style="dark" />
      {isSignedIn && !me ? (
        <AccountLoading error={error} onRetry={() => void refetch()} />
      ) : (
        <Stack screenOptions={STACK_OPTIONS}>
          <Stack.Protected guard={isSignedIn && hasProfile}>
            <Stack.Screen name="(main)" />
          </Stack.Protected>
          <Stack.Protected guard={isSignedIn && !hasProfile}>
            <Stack.Screen name="(onboarding)" />
          </Stack.Protected>
          <Stack.Protected guard={!isSignedIn}>
            <Stack.Screen name="(auth)" />
          </Stack.Protected>
        </Stack>
      )}
      <ToastHost />
    </>
  );
}
