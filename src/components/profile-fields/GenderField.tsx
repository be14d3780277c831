import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconText, RowGroup, SwitchRow } from '@/components/ui';
import { GENDERS, type GenderPreference } from '@/lib/profileForm';

import { FieldGroup } from './FieldGroup';

type GenderFieldProps = { value: GenderPreference; onChange: (value: GenderPreference) => void };

/** The optional gender, and the women-only switch that it makes available. */
export function GenderField({ value, onChange }: GenderFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');

  return (
    <FieldGroup label={t('gender.label')}>
      <ChipRow>
        {[...GENDERS, null].map((gender) => (
          <Chip
            key={gender ?? 'unspecified'}
            role="radio"
            label={t(`gender.options.${gender ?? 'unspecified'}`)}
            isSelected={gender === value.gender}
            onPress={() => onChange({ gender, isWomenOnly: gender === 'woman' && value.isWomenOnly })}
          />
        ))}
      </ChipRow>
      <IconText icon="lock-closed" text={t('gender.hint')} color="textSecondary" iconColor="textSecondary" />
      {value.gender === 'woman' && (
        <RowGroup>
          <SwitchRow
            title={t('gender.womenOnly')}
            subtitle={t('gender.womenOnlyHint')}
            value={value.isWomenOnly}
            onChange={(isWomenOnly) => onChange({ ...value, isWomenOnly })}
          />
        </RowGroup>
      )}
    </FieldGroup>
  );
}
