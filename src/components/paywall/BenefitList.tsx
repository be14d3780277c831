import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, IconTile, Row, Stack, Text } from '@/components/ui';

const BENEFITS = [
  { name: 'invites', icon: 'infinite' },
  { name: 'filters', icon: 'options' },
  { name: 'priority', icon: 'rocket' },
  { name: 'history', icon: 'stats-chart' },
] as const;

export function BenefitList(): ReactElement {
  const { t } = useTranslation('paywall');

  return (
    <Card>
      {BENEFITS.map(({ name, icon }) => (
        <Row key={name} accessible gap="md">
          <IconTile icon={icon} tone="premium" />
          <Stack flex>
            <Text variant="bodyStrong">{t(`benefits.${name}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`benefits.${name}.caption`)}
            </Text>
          </Stack>
        </Row>
      ))}
    </Card>
  );
}
