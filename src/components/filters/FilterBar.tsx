import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFilters } from '@/api/suggestions';
import { Chip, ChipRow } from '@/components/ui';
import { FILTER_NAMES, hasFilters, type FilterName } from '@/lib/filters';
import { clearFilters } from '@/store/filters';

import { FilterSheet } from './FilterSheet';
import { useFilterLock } from './useFilterLock';
import { useFilterValueLabels } from './useFilterValueLabels';

export function FilterBar(): ReactElement {
  const { t } = useTranslation('filters');
  const { isLocked, openPaywall } = useFilterLock();
  const valueLabels = useFilterValueLabels();
  const isFiltered = hasFilters(useActiveFilters());
  const [sheet, setSheet] = useState<{ name: FilterName; isVisible: boolean }>({ name: 'distance', isVisible: false });
  const activeNames = FILTER_NAMES.filter((name) => valueLabels[name]);
  const inactiveNames = FILTER_NAMES.filter((name) => !valueLabels[name]);

  function renderChip(name: FilterName): ReactElement {
    const filter = t(`names.${name}`);
    const value = valueLabels[name];
    if (isLocked(name)) {
      const label = t('locked', { filter });
      return (
        <Chip
          key={name}
          icon="lock-closed"
          iconColor="premium"
          label={filter}
          aria-label={label}
          onPress={openPaywall}
        />
      );
    }
    return (
      <Chip
        key={name}
        label={value ?? filter}
        aria-label={value ? t('active', { filter, value }) : filter}
        isSelected={value !== undefined}
        onPress={() => setSheet({ name, isVisible: true })}
      />
    );
  }

  return (
    <>
      {/* The key scrolls the row back to its start, where a filter moves when it becomes active. */}
      <ChipRow key={activeNames.join()} isScrollable>
        <Chip icon="options" aria-label={t('openAll')} onPress={() => router.push('/filters')} />
        {isFiltered && <Chip icon="close" label={t('clear')} aria-label={t('clearAll')} onPress={clearFilters} />}
        {[...activeNames, ...inactiveNames].map(renderChip)}
      </ChipRow>
      <FilterSheet {...sheet} onClose={() => setSheet((current) => ({ ...current, isVisible: false }))} />
    </>
  );
}
