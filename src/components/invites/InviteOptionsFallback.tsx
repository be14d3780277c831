import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { EmptyState, ErrorState, Row, Skeleton, Stack } from '@/components/ui';
import { sizes } from '@/theme';

function SkeletonRow({
  count,
  height,
  radius,
}: {
  count: number;
  height: number;
  radius: 'md' | 'pill';
}): ReactElement {
  return (
    <Row>
      {Array.from({ length: count }, (_value, index) => (
        <Stack key={index} flex>
          <Skeleton height={height} radius={radius} />
        </Stack>
      ))}
    </Row>
  );
}

/** Replaces the invite form while its options are neither fetched nor cached. */
export function InviteOptionsFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation(['invites', 'common', 'ui']);
  const retry = (): void => void query.refetch();

  if (getErrorCode(query.error) === 'network_error') {
    return (
      <EmptyState
        icon="cloud-offline"
        tone="neutral"
        title={t('sheet.offline.title')}
        message={t('sheet.offline.message')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }
  if (query.error) return <ErrorState error={query.error} onRetry={retry} isRetrying={query.isFetching} />;
  return (
    <Stack gap="md" accessible role="progressbar" aria-label={t('ui:loading')} aria-busy>
      <SkeletonRow count={4} height={sizes.ring.lg} radius="md" />
      <SkeletonRow count={5} height={sizes.chip} radius="pill" />
      <Skeleton height={sizes.row} radius="md" />
      <Skeleton height={sizes.row} radius="md" />
      <Skeleton height={sizes.button} radius="pill" />
    </Stack>
  );
}
