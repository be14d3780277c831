import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, Sheet } from '@/components/ui';
import type { FilterName } from '@/lib/filters';

import { FilterField } from './FilterField';
import { useFilterDraft } from './useFilterDraft';

type FilterFormProps = { name: FilterName; onClose: () => void };

/** Mounts with the sheet's content, so each opening starts from the saved filters. */
function FilterForm({ name, onClose }: FilterFormProps): ReactElement {
  const { t } = useTranslation('filters');
  const draft = useFilterDraft(onClose);

  return (
    <>
      <FilterField name={name} draft={draft} />
      <ErrorNotice error={draft.error} />
      <Button label={t('apply')} isLoading={draft.isApplying} onPress={draft.applyValues} />
    </>
  );
}

export function FilterSheet({ name, isVisible, onClose }: FilterFormProps & { isVisible: boolean }): ReactElement {
  const { t } = useTranslation('filters');

  return (
    <Sheet isVisible={isVisible} onClose={onClose} title={t(`names.${name}`)} subtitle={t(`hints.${name}`)}>
      <FilterForm name={name} onClose={onClose} />
    </Sheet>
  );
}
