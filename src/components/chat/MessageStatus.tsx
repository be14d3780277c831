import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text, type IconName } from '@/components/ui';
import { useDateFormat } from '@/i18n/useDateFormat';
import type { MessageRow } from '@/lib/chatMessages';

import { MessageFailure } from './MessageFailure';

function StatusLine({ icon, text }: { icon?: IconName; text: string }): ReactElement {
  return (
    <Row gap="xs">
      {icon && <Icon name={icon} size="xs" color="textSecondary" />}
      <Text variant="micro" color="textSecondary">
        {text}
      </Text>
    </Row>
  );
}

/** The line under a group of bubbles: its time, or the state of its delivery. */
export function MessageStatus({ row, canRetry }: { row: MessageRow; canRetry: boolean }): ReactElement {
  const { t } = useTranslation('chat');
  const time = useDateFormat().formatTime(row.createdAt);

  if (row.status === 'failed') {
    return <MessageFailure requestId={row.requestId} errorCode={row.errorCode} canRetry={canRetry} />;
  }
  if (row.status === 'sending') return <StatusLine icon="time-outline" text={t('message.sending')} />;
  if (row.isOwn && row.isLatest) return <StatusLine icon="checkmark" text={t('message.sent', { time })} />;
  return <StatusLine text={time} />;
}
