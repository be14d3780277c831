import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row, SelectableCard, SideDiagram, Text } from '@/components/ui';
import { SIDES, type Side } from '@/lib/playerAttributes';
import { spacing } from '@/theme';

import { FieldGroup, type FieldProps } from './FieldGroup';

export function SideField({ value, onChange, error }: FieldProps<Side>): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);

  return (
    <FieldGroup label={t('side.label')} error={error}>
      <Row role="radiogroup" aria-label={t('side.label')} align="stretch">
        {SIDES.map((side) => (
          <SelectableCard key={side} isSelected={side === value} onPress={() => onChange(side)} style={styles.option}>
            <SideDiagram side={side} />
            <Text variant="bodyStrong" align="center">
              {t(`player:sides.${side}`)}
            </Text>
          </SelectableCard>
        ))}
      </Row>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  option: { flex: 1, alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
});
