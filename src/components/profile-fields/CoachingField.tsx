import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { COACHING_NEEDS, type Coaching } from '@/lib/playerAttributes';

import { FieldGroup, type FieldProps } from './FieldGroup';

export function CoachingField({ value, onChange, error }: FieldProps<Coaching>): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const options = COACHING_NEEDS.map((need) => ({ value: need, label: t(`player:coaching.${need}`) }));

  return (
    <FieldGroup label={t('coaching.label')} error={error}>
      <SegmentedControl label={t('coaching.label')} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}
