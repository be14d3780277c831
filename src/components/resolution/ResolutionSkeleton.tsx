import type { ReactElement } from 'react';

import { Card, Skeleton, SkeletonRows, Stack } from '@/components/ui';
import { sizes, spacing } from '@/theme';

export function ResolutionSkeleton(): ReactElement {
  return (
    <Stack gap="md">
      <Card>
        <Skeleton width="40%" />
        <Skeleton width="90%" height={spacing.xl} />
        <Skeleton width="60%" height={spacing.xl} />
        <Skeleton width="45%" height={sizes.touchTarget} radius="pill" />
      </Card>
      <Card>
        <Skeleton width="55%" height={spacing.lg} />
        <Skeleton width="100%" height={sizes.dot} />
        <Skeleton width="80%" />
      </Card>
      <SkeletonRows count={4} />
    </Stack>
  );
}
