import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { queryClient } from '@/api/queryClient';
import { EmptyState } from '@/components/ui';

import { CenteredScreen } from './CenteredScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { t } = useTranslation();

  // The cache is persisted, so data that broke a screen would break it again after a restart.
  function retryWithEmptyCache(): void {
    queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'me' });
    void retry();
  }

  return (
    <CenteredScreen>
      <EmptyState
        icon="alert"
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('actions.retry'), icon: 'refresh', onPress: retryWithEmptyCache }}
      />
    </CenteredScreen>
  );
}
