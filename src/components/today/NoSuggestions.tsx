import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveFilters } from '@/api/suggestions';
import { EmptyState } from '@/components/ui';
import { hasFilters } from '@/lib/filters';
import { clearFilters } from '@/store/filters';

export function NoSuggestions(): ReactElement {
  const { t } = useTranslation('today');
  const isFiltered = hasFilters(useActiveFilters());

  if (isFiltered) {
    return (
      <EmptyState
        isBelowContent
        icon="options"
        title={t('filteredOut.title')}
        action={{ label: t('filteredOut.action'), onPress: clearFilters }}
      />
    );
  }
  return (
    <EmptyState
      isBelowContent
      icon="search"
      title={t('empty.title')}
      message={t('empty.message')}
      action={{ label: t('empty.action'), onPress: () => router.push('/resolution') }}
    />
  );
}
