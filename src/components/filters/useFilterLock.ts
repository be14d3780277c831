import { router } from 'expo-router';

import { useMe } from '@/api/me';
import { isAdvancedFilter, type FilterName } from '@/lib/filters';

type FilterLock = { isLocked: (name: FilterName) => boolean; openPaywall: () => void };

export function useFilterLock(): FilterLock {
  const isPremium = useMe().data?.plan === 'premium';

  return {
    isLocked: (name) => isAdvancedFilter(name) && !isPremium,
    openPaywall: () => router.push('/paywall?reason=filters'),
  };
}
