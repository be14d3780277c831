import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui';
import { COMMUNICATION_PREFERENCES, type Communication } from '@/lib/playerAttributes';

import { FieldGroup, type FieldProps } from './FieldGroup';

export function CommunicationField({ value, onChange, error }: FieldProps<Communication>): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const options = COMMUNICATION_PREFERENCES.map((preference) => ({
    value: preference,
    label: t(`player:communication.${preference}`),
  }));

  return (
    <FieldGroup label={t('communication.label')} error={error}>
      <SegmentedControl label={t('communication.label')} options={options} value={value} onChange={onChange} />
    </FieldGroup>
  );
}
