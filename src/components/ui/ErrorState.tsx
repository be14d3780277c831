import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/i18n/useErrorText';

import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

type ErrorStateProps = { error: Error; onRetry: () => void; isRetrying?: boolean; isBelowContent?: boolean };

export function ErrorState({ error, onRetry, isRetrying, isBelowContent }: ErrorStateProps): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const getErrorText = useErrorText();
  const message = getErrorText(error);
  useAnnouncement(message);

  return (
    <EmptyState
      isBelowContent={isBelowContent}
      icon="alert"
      tone="danger"
      title={t('loadFailed')}
      message={message}
      action={{ label: t('common:actions.retry'), icon: 'refresh', onPress: onRetry, isLoading: isRetrying }}
    />
  );
}
