import type { ReactElement } from 'react';

import { sizes, spacing } from '@/theme';

import { Card } from './Card';
import { Row } from './Row';
import { Skeleton } from './Skeleton';
import { Stack } from './Stack';

export function SkeletonCards({ count = 3 }: { count?: number }): ReactElement {
  return (
    <Stack gap="md">
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <Skeleton width={sizes.avatar.md} height={sizes.avatar.md} radius="pill" />
            <Stack flex gap="sm">
              <Skeleton width="45%" height={spacing.lg} />
              <Skeleton width="70%" />
            </Stack>
            <Skeleton width={sizes.ring.md} height={sizes.ring.md} radius="pill" />
          </Row>
          <Skeleton width="60%" />
          <Skeleton width="80%" />
        </Card>
      ))}
    </Stack>
  );
}
