import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, OptionCard, Stack, usePlayerLabels } from '@/components/ui';
import { LEVELS, type Level } from '@/lib/playerAttributes';
import { spacing } from '@/theme';

import { FieldGroup, type FieldProps } from './FieldGroup';

type LevelFieldProps = FieldProps<Level> & { hasLabel?: boolean };

export function LevelField({ value, onChange, error, hasLabel = true }: LevelFieldProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const { getLevelLabel } = usePlayerLabels();

  return (
    <FieldGroup label={hasLabel ? t('level.label') : undefined} error={error}>
      <Stack role="radiogroup" aria-label={t('level.label')} gap="sm">
        {LEVELS.map((level) => (
          <OptionCard
            key={level}
            title={`${getLevelLabel(level)} · ${t(`player:levelTitles.${level}`)}`}
            subtitle={t(`player:levelHints.${level}`)}
            leading={
              <IconTile
                icon={level === 'AElite' ? 'trophy' : undefined}
                text={level}
                tone={level === value ? 'solid' : 'primary'}
              />
            }
            isSelected={level === value}
            onPress={() => onChange(level)}
            style={styles.option}
          />
        ))}
      </Stack>
    </FieldGroup>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: spacing.sm },
});
