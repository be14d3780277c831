import type { ReactElement } from 'react';

import { Card, Skeleton, SkeletonCards, Stack } from '@/components/ui';
import { FACTORS } from '@/lib/factors';
import { sizes, spacing } from '@/theme';

export function PartnerSkeleton(): ReactElement {
  return (
    <Stack gap="md">
      <SkeletonCards count={1} />
      <Card gap="lg">
        {FACTORS.map((factor) => (
          <Stack key={factor} gap="sm">
            <Skeleton width="40%" height={spacing.lg} />
            <Skeleton width="100%" height={sizes.bar} />
            <Skeleton width="65%" />
          </Stack>
        ))}
      </Card>
    </Stack>
  );
}
