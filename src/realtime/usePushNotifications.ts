import { router, usePathname, type Href } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me';
import { useRegisterPushToken } from '@/api/pushToken';
import { useServices } from '@/services/context';
import type { PushMessage } from '@/services/types';
import { showToast } from '@/store/toast';

import { useIsLive } from './useIsLive';

// On these screens the user is waiting for another player, so the reason for the permission prompt is evident.
const PERMISSION_PATH_PATTERN = /^\/(invites|chat)\b/;
const APP_PATH_PATTERN = /^\/(?!\/)/;

/** Registers again on each return to the foreground, since the permission may have changed in the phone's settings. */
function usePushRegistration(pathname: string): void {
  const { push } = useServices();
  const { mutate: registerPushToken } = useRegisterPushToken(push);
  const isEnabled = useMe().data?.notificationsEnabled;
  const isLive = useIsLive();
  const shouldRegister = push.isAvailable && isEnabled && isLive;
  const isPermissionScreen = PERMISSION_PATH_PATTERN.test(pathname);
  // The prompt itself takes the app out of the foreground, so it is shown at most once per launch.
  const hasAskedRef = useRef(false);

  useEffect(() => {
    if (!shouldRegister) return;
    registerPushToken({ shouldAskPermission: isPermissionScreen && !hasAskedRef.current });
    hasAskedRef.current ||= isPermissionScreen;
  }, [shouldRegister, isPermissionScreen, registerPushToken]);
}

function openPath(path: string): void {
  if (path === '/') router.dismissTo('/');
  else router.navigate(path as Href);
}

function usePushListener(pathname: string): void {
  const { push } = useServices();
  const { t } = useTranslation('chat');

  const handleMessage = useEffectEvent(({ title, body, path, wasTapped }: PushMessage): void => {
    if (!APP_PATH_PATTERN.test(path) || path === pathname) return;
    if (wasTapped) return openPath(path);
    const action = { label: t('push.open'), onPress: () => openPath(path) };
    showToast({ tone: 'info', message: t('push.toast', { title, body }), action });
  });

  useEffect(() => push.onMessage((message) => handleMessage(message)), [push]);
}

/** Keeps the push token on the server, and opens the screen of a notification. */
export function usePushNotifications(): void {
  const pathname = usePathname();
  usePushRegistration(pathname);
  usePushListener(pathname);
}
