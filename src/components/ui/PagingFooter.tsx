import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/theme';

import { Notice } from './Notice';

type PagingFooterProps = { isLoading?: boolean; hasFailed?: boolean; onRetry: () => void };

export function PagingFooter({ isLoading, hasFailed, onRetry }: PagingFooterProps): ReactElement | null {
  const { t } = useTranslation(['ui', 'common']);
  if (isLoading) return <ActivityIndicator aria-label={t('loading')} color={colors.primary} />;
  if (!hasFailed) return null;
  return (
    <Notice
      tone="danger"
      message={t('nextPageFailed')}
      action={{ label: t('common:actions.retry'), onPress: onRetry }}
    />
  );
}
