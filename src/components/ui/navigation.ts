import { router } from 'expo-router';

import { getCachedMe } from '@/api/me';
import { getSessionToken } from '@/store/session';

/** Opens Welcome, onboarding or Today. The router ignores a route that the session cannot reach. */
export function navigateToStart(): void {
  if (getSessionToken() === null) router.replace('/welcome');
  else router.replace(getCachedMe()?.profile ? '/' : '/onboarding');
}

/** Returns to the previous screen, or to the start when a deep link left no history. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else navigateToStart();
}
