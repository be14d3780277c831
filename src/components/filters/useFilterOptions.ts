import { useTranslation } from 'react-i18next';

import { COURT_TYPES, type Filters } from '@/lib/filters';
import { COACHING_NEEDS, DAY_PARTS, SIDES, STYLES, WEEKDAYS } from '@/lib/playerAttributes';

export type FilterOption<Value> = { value: Value; label: string; accessibleName?: string };

type FilterOptions = { [Key in Exclude<keyof Filters, 'club'>]: FilterOption<NonNullable<Filters[Key]>>[] };

/** The choices of every filter that has a fixed set of them. */
export function useFilterOptions(): FilterOptions {
  const { t } = useTranslation(['player', 'filters']);

  return {
    day: WEEKDAYS.map((weekday, value) => ({
      value,
      label: t(`weekdaysShort.${weekday}`),
      accessibleName: t(`weekdays.${weekday}`),
    })),
    slot: DAY_PARTS.map((value) => ({ value, label: t(`dayParts.${value}`) })),
    courtType: COURT_TYPES.map((value) => ({ value, label: t(`filters:courtTypes.${value}`) })),
    style: STYLES.map((value) => ({ value, label: t(`styles.${value}`) })),
    coaching: COACHING_NEEDS.map((value) => ({ value, label: t(`coachingLabels.${value}`) })),
    side: SIDES.map((value) => ({ value, label: t(`sideLabels.${value}`) })),
  };
}
