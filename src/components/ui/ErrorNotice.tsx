import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorText } from '@/i18n/useErrorText';

import { Notice } from './Notice';

type ErrorNoticeProps = { error: Error | null; onRetry?: () => void };

/** The translated cause of a failed request. Renders nothing without an error. */
export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const getErrorText = useErrorText();
  if (!error) return null;
  return (
    <Notice
      tone="danger"
      message={getErrorText(error)}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
