import { useTranslation } from 'react-i18next';

import { WEEKDAYS, type AvailabilitySlot, type Level, type Side, type Style } from '@/lib/playerAttributes';

type PlayerLabels = {
  /** "Level C" */
  getLevelLabel: (level: Level) => string;
  /** "Net player · Left side" */
  getPlayLabel: (player: { style: Style; side: Side }) => string;
  /** "Tuesday evening" */
  getSlotLabel: (slot: AvailabilitySlot) => string;
  /** "Tue evening" */
  getShortSlotLabel: (slot: AvailabilitySlot) => string;
};

export function usePlayerLabels(): PlayerLabels {
  const { t } = useTranslation('player');

  return {
    getLevelLabel: (level) => t('levelLabel', { level: t(`levels.${level}`) }),
    getPlayLabel: ({ style, side }) => `${t(`styles.${style}`)} · ${t(`sideLabels.${side}`)}`,
    getSlotLabel: ({ day, slot }) => t(`slots.${slot}`, { weekday: t(`weekdays.${WEEKDAYS[day] ?? 'mon'}`) }),
    getShortSlotLabel: ({ day, slot }) =>
      t(`slotsShort.${slot}`, { weekday: t(`weekdaysShort.${WEEKDAYS[day] ?? 'mon'}`) }),
  };
}
