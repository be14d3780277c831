import type { IconName } from '@/components/ui';
import type { Factor } from '@/lib/factors';

export const FACTOR_ICONS: Record<Factor, IconName> = {
  skill: 'speedometer',
  style: 'flash',
  communication: 'chatbubbles',
  coaching: 'school',
  side: 'swap-horizontal',
  logistics: 'calendar',
};
