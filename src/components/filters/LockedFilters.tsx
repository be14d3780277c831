import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FACTOR_ICONS } from '@/components/partners/factorIcons';
import { ListRow, RowGroup, SectionLabel, Tag } from '@/components/ui';
import { ADVANCED_FILTER_NAMES } from '@/lib/filters';

import { useFilterLock } from './useFilterLock';
import { useFilterOptions } from './useFilterOptions';

/** A preview of the advanced filters. Each row opens the Paywall. */
export function LockedFilters(): ReactElement {
  const { t } = useTranslation('filters');
  const { openPaywall } = useFilterLock();
  const options = useFilterOptions();

  return (
    <>
      <SectionLabel label={t('advanced')} trailing={<Tag tone="premium" icon="lock-closed" label={t('premium')} />} />
      <RowGroup>
        {ADVANCED_FILTER_NAMES.map((name) => (
          <ListRow
            key={name}
            icon={FACTOR_ICONS[name]}
            tone="premium"
            title={t(`names.${name}`)}
            subtitle={options[name].map(({ label }) => label).join(' · ')}
            aria-label={t('locked', { filter: t(`names.${name}`) })}
            onPress={openPaywall}
          />
        ))}
      </RowGroup>
    </>
  );
}
