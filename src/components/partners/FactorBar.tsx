import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconText, ProgressBar, Row, Stack, Text } from '@/components/ui';
import { FACTOR_WEIGHTS, type Factor } from '@/lib/factors';

import { FACTOR_ICONS } from './factorIcons';

type FactorBarProps = { factor: Factor; points: number; reasonText?: string };

export function FactorBar({ factor, points, reasonText }: FactorBarProps): ReactElement {
  const { t } = useTranslation('partners');
  const label = t(`factors.${factor}`);
  const weight = FACTOR_WEIGHTS[factor];

  return (
    <Stack gap="xs">
      <Row aria-hidden>
        <Stack flex>
          <IconText icon={FACTOR_ICONS[factor]} text={label} variant="bodyStrong" />
        </Stack>
        <Text color="textSecondary">
          <Text variant="button">{points}</Text> / {weight}
        </Text>
      </Row>
      <ProgressBar label={t('breakdown.points', { factor: label, points, weight })} value={points} max={weight} />
      <Text variant="caption" color="textSecondary">
        {reasonText}
      </Text>
    </Stack>
  );
}
