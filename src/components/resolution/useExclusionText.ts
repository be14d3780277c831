import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { useDateFormat } from '@/i18n/useDateFormat';

/** Returns a function that says why a player is excluded or ranked lower. */
export function useExclusionText(): (exclusion: Schemas['Exclusion']) => string {
  const { t } = useTranslation(['resolution', 'player']);
  const { formatDate } = useDateFormat();

  return (exclusion) => {
    switch (exclusion.code) {
      case 'blocked':
      case 'no_shared_slot':
      case 'inactive':
        return t(`details.${exclusion.code}`);
      case 'level_gap':
        return t('details.level_gap', {
          viewerLevel: t(`player:levels.${exclusion.detail.viewerLevel}`),
          candidateLevel: t(`player:levels.${exclusion.detail.candidateLevel}`),
        });
      case 'too_far': {
        const { distanceKm, maxDistanceKm } = exclusion.detail;
        // The distance is rounded, so a player just past the limit can have the limit's own value.
        const key = distanceKm > maxDistanceKm ? 'details.too_far' : 'details.just_too_far';
        return t(key, { distanceKm, maxDistanceKm });
      }
      case 'declined_recently':
        return t(`details.${exclusion.detail.source}`, { date: formatDate(exclusion.detail.until) });
      case 'low_skill':
      case 'low_side':
      case 'low_logistics':
        return t(`details.${exclusion.code}`, { points: exclusion.downRankedBy });
    }
  };
}
