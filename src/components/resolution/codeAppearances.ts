import type { IconName } from '@/components/ui';
import type { ExclusionCode } from '@/lib/exclusionCodes';
import type { Tone } from '@/theme';

export const CODE_APPEARANCES: Record<ExclusionCode, { icon: IconName; tone: Tone }> = {
  level_gap: { icon: 'speedometer', tone: 'club' },
  no_shared_slot: { icon: 'calendar', tone: 'premium' },
  too_far: { icon: 'location', tone: 'danger' },
  declined_recently: { icon: 'eye-off', tone: 'neutral' },
  inactive: { icon: 'moon', tone: 'neutral' },
  blocked: { icon: 'ban', tone: 'neutral' },
  low_skill: { icon: 'speedometer', tone: 'club' },
  low_side: { icon: 'swap-horizontal', tone: 'primary' },
  low_logistics: { icon: 'calendar', tone: 'premium' },
};
