import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionCard, Row, Stack, type IconName } from '@/components/ui';
import { STYLES, type Style } from '@/lib/playerAttributes';

import { FieldGroup, type FieldProps } from './FieldGroup';

const STYLE_ICONS: Record<Style, IconName> = {
  aggressive_baseliner: 'flame',
  net_player: 'flash',
  defender: 'shield',
  all_court: 'grid',
};
const STYLE_ROWS = [STYLES.slice(0, 2), STYLES.slice(2)];

export function StyleField({ value, onChange, error }: FieldProps<Style>): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);

  return (
    <FieldGroup error={error}>
      <Stack role="radiogroup" aria-label={t('style.label')} gap="sm">
        {STYLE_ROWS.map((row) => (
          <Row key={row[0]} align="stretch">
            {row.map((style) => (
              <OptionCard
                key={style}
                layout="tile"
                icon={STYLE_ICONS[style]}
                title={t(`player:styles.${style}`)}
                subtitle={t(`player:styleHints.${style}`)}
                isSelected={style === value}
                onPress={() => onChange(style)}
              />
            ))}
          </Row>
        ))}
      </Stack>
    </FieldGroup>
  );
}
