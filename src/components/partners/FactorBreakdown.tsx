import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Row, Stack, Text } from '@/components/ui';
import { FACTORS } from '@/lib/factors';

import { FactorBar } from './FactorBar';
import { useReasonText } from './useReasonText';

type FactorBreakdownProps = { compatibility: Schemas['Compatibility'] };

/** The six factors of a score with their points, reasons and sum. */
export function FactorBreakdown({ compatibility: { score, factors, reasons } }: FactorBreakdownProps): ReactElement {
  const { t } = useTranslation('partners');
  const getReasonText = useReasonText();

  return (
    <Stack gap="md">
      <Row wrap gap="sm" justify="space-between">
        <Text role="heading" variant="subheading">
          {t('breakdown.title', { score })}
        </Text>
        <Text variant="caption" color="textSecondary">
          {FACTORS.map((factor) => factors[factor]).join(' + ')}
        </Text>
      </Row>
      {FACTORS.map((factor) => {
        const reason = reasons.find((candidate) => candidate.factor === factor);
        return (
          <FactorBar
            key={factor}
            factor={factor}
            points={factors[factor]}
            reasonText={reason && getReasonText(reason)}
          />
        );
      })}
    </Stack>
  );
}
