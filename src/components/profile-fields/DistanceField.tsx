import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Row, Slider, Stack, Text } from '@/components/ui';
import { DISTANCE_KM } from '@/lib/profileForm';

import { FieldGroup, type FieldProps } from './FieldGroup';

type DistanceFieldProps = FieldProps<number> & { hasLabel?: boolean };

export function DistanceField({
  value = DISTANCE_KM.default,
  onChange,
  hasLabel = true,
}: DistanceFieldProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'player']);
  const valueText = t('player:distanceKm', { distance: value });

  return (
    <FieldGroup label={hasLabel ? t('distance.label') : undefined}>
      <Card gap="sm">
        <Row>
          <Stack flex>
            <Text variant="bodyStrong">{t('distance.title')}</Text>
          </Stack>
          <Text variant="heading" color="primary">
            {valueText}
          </Text>
        </Row>
        <Slider
          label={t('distance.label')}
          value={value}
          valueText={valueText}
          min={DISTANCE_KM.min}
          max={DISTANCE_KM.max}
          onChange={onChange}
        />
      </Card>
    </FieldGroup>
  );
}
