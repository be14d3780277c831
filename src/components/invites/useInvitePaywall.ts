import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { getCachedMe } from '@/api/me';

export const INVITE_PAYWALL_HREF = '/paywall?reason=invite_limit';

interface InvitePaywall {
  /** True from `openPaywall` until the calling screen has the focus again. */
  isPaywallOpen: boolean;
  openPaywall: () => void;
}

/** The Paywall as a step of an invite. `onDeclined` runs when the user returns from it without Premium. */
export function useInvitePaywall(onDeclined: () => void): InvitePaywall {
  const navigation = useNavigation();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);

  useEffect(() => {
    if (isPaywallOpen) router.push(INVITE_PAYWALL_HREF);
  }, [isPaywallOpen]);

  useEffect(() => {
    if (!isPaywallOpen) return undefined;
    return navigation.addListener('focus', () => {
      if (getCachedMe()?.plan !== 'premium') onDeclined();
      setIsPaywallOpen(false);
    });
  }, [isPaywallOpen, navigation, onDeclined]);

  return { isPaywallOpen, openPaywall: () => setIsPaywallOpen(true) };
}
