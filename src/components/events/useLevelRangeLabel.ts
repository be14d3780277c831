import { useTranslation } from 'react-i18next';

import { usePlayerLabels } from '@/components/ui';
import type { Level } from '@/lib/playerAttributes';

/** "All levels", "Level C" or "Levels C to B". */
export function useLevelRangeLabel({ minLevel, maxLevel }: { minLevel: Level; maxLevel: Level }): string {
  const { t } = useTranslation(['events', 'player']);
  const { getLevelLabel } = usePlayerLabels();

  if (minLevel === maxLevel) return getLevelLabel(minLevel);
  if (minLevel === 'D' && maxLevel === 'AElite') return t('allLevels');
  return t('levelRange', { min: t(`player:levels.${minLevel}`), max: t(`player:levels.${maxLevel}`) });
}
