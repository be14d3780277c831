import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorCode } from '@/api/errors';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import type { QueryState } from './queryState';
import { SkeletonRows } from './SkeletonRows';

type QueryViewProps<Data> = {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  isBelowContent?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's data when there is any, cached data included; otherwise the reason that there is none. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  isBelowContent,
  children,
}: QueryViewProps<Data>): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const retry = (): void => void query.refetch();

  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (getErrorCode(query.error) === 'network_error') {
    return (
      <EmptyState
        isBelowContent={isBelowContent}
        icon="cloud-offline"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.message')}
        action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: retry }}
      />
    );
  }
  if (query.error)
    return (
      <ErrorState error={query.error} onRetry={retry} isRetrying={query.isFetching} isBelowContent={isBelowContent} />
    );
  return (
    <View accessible role="progressbar" aria-label={t('loading')} aria-busy>
      {skeleton}
    </View>
  );
}
