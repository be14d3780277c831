import type { ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldError, SectionLabel, SegmentedControl, Stack } from '@/components/ui';
import type { ResultFormValues } from '@/lib/resultForm';

const PLAYED_SIDES = ['left', 'right'] as const;

export function SidePlayedField({ control }: { control: Control<ResultFormValues> }): ReactElement {
  const { t } = useTranslation(['results', 'player']);
  const { field, fieldState } = useController({ control, name: 'sidePlayed', rules: { required: t('side.required') } });

  return (
    <Stack gap="sm">
      <SectionLabel label={t('side.label')} />
      <SegmentedControl
        label={t('side.label')}
        options={PLAYED_SIDES.map((side) => ({ value: side, label: t(`player:sides.${side}`) }))}
        value={field.value}
        onChange={field.onChange}
      />
      <FieldError message={fieldState.error?.message} />
    </Stack>
  );
}
