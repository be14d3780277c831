import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/api/errors';
import { EmptyState, ErrorState, Skeleton, Stack } from '@/components/ui';
import { sizes } from '@/theme';

const SKELETON_HEIGHTS = [sizes.ring.lg, sizes.chip, sizes.row, sizes.row];

/** Stands in for the invite form while it has no options: neither fetched nor cached. */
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
      {SKELETON_HEIGHTS.map((height, index) => (
        <Skeleton key={index} height={height} radius="md" />
      ))}
    </Stack>
  );
}
