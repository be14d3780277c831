import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me';
import { useActiveFilters } from '@/api/suggestions';
import { usePlayerLabels } from '@/components/ui';
import type { FilterName } from '@/lib/filters';

import { useFilterOptions, type FilterOption } from './useFilterOptions';

function findLabel<Value>(options: FilterOption<Value>[], value: Value | undefined): string | undefined {
  const option = options.find((candidate) => candidate.value === value);
  return option?.accessibleName ?? option?.label;
}

/** The text of each filter's current value, or `undefined` for a filter that is off. */
export function useFilterValueLabels(): Record<FilterName, string | undefined> {
  const { t } = useTranslation('player');
  const { getShortSlotLabel } = usePlayerLabels();
  const options = useFilterOptions();
  const { club, day, slot, courtType, style, coaching, side } = useActiveFilters();
  const maxDistanceKm = useMe().data?.profile?.maxDistanceKm;

  return {
    distance: t('distanceKm', { distance: maxDistanceKm }),
    club: club?.name,
    time:
      day !== undefined && slot !== undefined
        ? getShortSlotLabel({ day, slot })
        : (findLabel(options.day, day) ?? findLabel(options.slot, slot)),
    courtType: findLabel(options.courtType, courtType),
    style: findLabel(options.style, style),
    coaching: findLabel(options.coaching, coaching),
    side: findLabel(options.side, side),
  };
}
