import type { IconName } from '@/components/ui';
import type { Outcome } from '@/lib/sets';
import type { ColorName, Tone } from '@/theme';

export const OUTCOME_ICONS: Record<Outcome, IconName> = { win: 'trophy', loss: 'tennisball', draw: 'swap-horizontal' };

export const OUTCOME_TONES: Record<Outcome, Tone> = { win: 'primary', loss: 'danger', draw: 'neutral' };

export function getPointsColor(points: number): ColorName {
  if (points === 0) return 'textSecondary';
  return points > 0 ? 'primary' : 'danger';
}
