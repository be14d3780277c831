import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterField } from '@/components/filters/FilterField';
import { LockedFilters } from '@/components/filters/LockedFilters';
import { useFilterDraft } from '@/components/filters/useFilterDraft';
import { useFilterLock } from '@/components/filters/useFilterLock';
import { BottomBar, Button, ErrorNotice, navigateBack, Screen, SectionLabel, Stack, TextLink } from '@/components/ui';
import { FILTER_NAMES } from '@/lib/filters';

export default function FiltersScreen(): ReactElement {
  const { t } = useTranslation('filters');
  const draft = useFilterDraft(navigateBack);
  const { isLocked } = useFilterLock();

  return (
    <Screen
      title={t('title')}
      trailing={
        draft.isFiltered && (
          <TextLink role="button" label={t('clear')} aria-label={t('clearAll')} onPress={draft.clearValues} />
        )
      }
      footer={
        <BottomBar>
          <ErrorNotice error={draft.error} />
          <Button label={t('apply')} isLoading={draft.isApplying} onPress={draft.applyValues} />
        </BottomBar>
      }
    >
      {FILTER_NAMES.filter((name) => !isLocked(name)).map((name) => (
        <Stack key={name} gap="sm">
          <SectionLabel label={t(`names.${name}`)} />
          <FilterField name={name} draft={draft} />
        </Stack>
      ))}
      {FILTER_NAMES.some(isLocked) && <LockedFilters />}
    </Screen>
  );
}
