import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DistanceField } from '@/components/profile-fields';
import { Stack } from '@/components/ui';
import type { FilterName } from '@/lib/filters';

import { ChoiceChips } from './ChoiceChips';
import { ClubFilter } from './ClubFilter';
import type { FilterDraft } from './useFilterDraft';
import { useFilterOptions } from './useFilterOptions';

type FilterFieldProps = { name: FilterName; draft: FilterDraft };

/** The control of one filter, shared by the Filters screen and the filter bar's sheets. */
export function FilterField({ name, draft: { values, updateValues } }: FilterFieldProps): ReactElement {
  const { t } = useTranslation('filters');
  const options = useFilterOptions();

  function renderChoices(key: keyof typeof options): ReactElement {
    return (
      <ChoiceChips<string | number>
        label={t(`names.${key}`)}
        anyLabel={t(`any.${key}`)}
        options={options[key]}
        value={values[key]}
        onChange={(value) => updateValues({ [key]: value })}
      />
    );
  }

  switch (name) {
    case 'distance':
      return (
        <DistanceField
          hasLabel={false}
          value={values.maxDistanceKm}
          onChange={(maxDistanceKm) => updateValues({ maxDistanceKm })}
        />
      );
    case 'club':
      return <ClubFilter value={values.club} onChange={(club) => updateValues({ club })} />;
    case 'time':
      return (
        <Stack gap="md">
          {renderChoices('day')}
          {renderChoices('slot')}
        </Stack>
      );
    default:
      return renderChoices(name);
  }
}
