import type { ReactElement } from 'react';

import type { Schemas } from '@/api/types';
import { FACTOR_ICONS } from '@/components/partners/factorIcons';
import { useReasonText } from '@/components/partners/useReasonText';
import { Icon, IconText, Row, Stack } from '@/components/ui';

export function TopReason({ compatibility }: { compatibility: Schemas['Compatibility'] }): ReactElement | null {
  const getReasonText = useReasonText();
  const [reason] = compatibility.reasons;
  if (!reason) return null;

  return (
    <Row>
      <Stack flex>
        <IconText icon={FACTOR_ICONS[reason.factor]} text={getReasonText(reason)} />
      </Stack>
      <Icon name="chevron-forward" size="sm" color="textSecondary" />
    </Row>
  );
}
