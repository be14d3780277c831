import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, HeroHeader, QueryView, Row, Screen, Skeleton, Stack, Text } from '@/components/ui';
import { FACTORS } from '@/lib/factors';
import { sizes, spacing } from '@/theme';

function HeaderSkeleton(): ReactElement {
  const { t } = useTranslation('partners');

  return (
    <HeroHeader>
      <Row gap="md">
        <Skeleton width={sizes.avatar.lg} height={sizes.avatar.lg} radius="pill" color="onPrimaryFill" />
        <Stack flex gap="sm">
          <Text role="heading" variant="heading" color="onPrimary">
            {t('title')}
          </Text>
          <Skeleton width="80%" color="onPrimaryFill" />
        </Stack>
        <Skeleton width={sizes.ring.lg} height={sizes.ring.lg} radius="pill" color="onPrimaryFill" />
      </Row>
    </HeroHeader>
  );
}

function BreakdownSkeleton(): ReactElement {
  return (
    <Card gap="lg">
      {FACTORS.map((factor) => (
        <Stack key={factor} gap="sm">
          <Skeleton width="40%" height={spacing.lg} />
          <Skeleton height={sizes.bar} />
          <Skeleton width="65%" />
        </Stack>
      ))}
    </Card>
  );
}

/** Partner detail while `query` is loading, or after it has failed. */
export function PartnerFallback({ query }: { query: UseQueryResult<unknown> }): ReactElement {
  const { t } = useTranslation('partners');

  return (
    <Screen title={t('title')} hero={query.isPending && <HeaderSkeleton />}>
      <QueryView query={query} skeleton={<BreakdownSkeleton />}>
        {() => null}
      </QueryView>
    </Screen>
  );
}
