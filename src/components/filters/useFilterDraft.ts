import { useState } from 'react';

import { useApplyProfileEdit } from '@/api/exclusions';
import { useMe } from '@/api/me';
import { useActiveFilters } from '@/api/suggestions';
import { hasFilters, type Filters } from '@/lib/filters';
import { saveFilters } from '@/store/filters';

type FilterValues = Filters & { maxDistanceKm?: number };

export interface FilterDraft {
  values: FilterValues;
  isFiltered: boolean;
  updateValues: (changes: FilterValues) => void;
  /** Keeps the distance, which has no "off" value. */
  clearValues: () => void;
  applyValues: () => void;
  isApplying: boolean;
  error: Error | null;
}

/** Holds edits to the filters until `applyValues` saves the distance to the profile and the rest to this phone. */
export function useFilterDraft(onApplied: () => void): FilterDraft {
  const me = useMe().data;
  const savedDistanceKm = me?.profile?.maxDistanceKm;
  const [values, setValues] = useState<FilterValues>({ ...useActiveFilters(), maxDistanceKm: savedDistanceKm });
  const distanceEdit = useApplyProfileEdit();
  const { maxDistanceKm, ...filters } = values;

  function commitFilters(): void {
    if (me) saveFilters(me.id, filters);
    onApplied();
  }

  function applyValues(): void {
    if (maxDistanceKm === undefined || maxDistanceKm === savedDistanceKm) commitFilters();
    else distanceEdit.mutate({ type: 'set_distance', maxDistanceKm }, { onSuccess: commitFilters });
  }

  return {
    values,
    isFiltered: hasFilters(filters),
    updateValues: (changes) => setValues((previousValues) => ({ ...previousValues, ...changes })),
    clearValues: () => setValues({ maxDistanceKm }),
    applyValues,
    isApplying: distanceEdit.isPending,
    error: distanceEdit.error,
  };
}
