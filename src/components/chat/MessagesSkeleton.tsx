import type { ReactElement } from 'react';

import { Row, Skeleton, Stack } from '@/components/ui';
import { sizes } from '@/theme';

const BUBBLES = [
  { width: '68%', justify: 'flex-start' },
  { width: '56%', justify: 'flex-end' },
  { width: '64%', justify: 'flex-end' },
  { width: '48%', justify: 'flex-start' },
  { width: '40%', justify: 'flex-end' },
] as const;

export function MessagesSkeleton(): ReactElement {
  return (
    <Stack gap="md">
      {BUBBLES.map(({ width, justify }) => (
        <Row key={width} justify={justify}>
          <Skeleton width={width} height={sizes.chip} radius="lg" />
        </Row>
      ))}
    </Stack>
  );
}
