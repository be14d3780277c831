import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';

/** Returns a function that explains one factor of a score in the player's words. */
export function useReasonText(): (reason: Schemas['Reason']) => string {
  const { t } = useTranslation('partners');

  return (reason) => {
    switch (reason.factor) {
      case 'skill':
        return t(`reasons.skill.${reason.code}`, { count: reason.ratingGap });
      case 'style':
        return t(`reasons.style.${reason.viewer}.${reason.partner}`);
      case 'communication':
        return t(`reasons.communication.${reason.viewer}.${reason.partner}`);
      case 'coaching':
        return t(`reasons.coaching.${reason.viewer}.${reason.partner}`);
      case 'side':
        return t(`reasons.side.${reason.viewer}.${reason.partner}`);
      case 'logistics':
        return t(`reasons.logistics.${reason.code}`, {
          count: reason.sharedSlotCount,
          distance: reason.distanceKm <= 1 ? t('distance.near') : t('distance.about', { distance: reason.distanceKm }),
        });
    }
  };
}
