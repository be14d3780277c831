import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView, useAnnouncement } from '@/components/ui';

import { CenteredBody } from './CenteredBody';
import { MessageList } from './MessageList';
import { MessagesSkeleton } from './MessagesSkeleton';
import { PrivacyLine } from './PrivacyLine';
import { useMessageHistory } from './useMessageHistory';
import { useMessageRows } from './useMessageRows';
import { useReadMark } from './useReadMark';

type ConversationProps = { chatId: string; viewerId: string; partnerName: string; isWritable: boolean };

export function Conversation({ chatId, viewerId, partnerName, isWritable }: ConversationProps): ReactElement {
  const { t } = useTranslation('chat');
  const history = useMessageHistory(chatId);
  const rows = useMessageRows(chatId, viewerId, history.messages);
  const [openedAtMs] = useState(Date.now);
  const lastIncoming = history.messages.findLast(({ senderId }) => senderId !== viewerId);
  const isNew = lastIncoming && Date.parse(lastIncoming.createdAt) > openedAtMs;

  useReadMark(chatId, lastIncoming?.sequence);
  useAnnouncement(isNew ? t('message.partner', { name: partnerName, text: lastIncoming.text }) : undefined);

  if (rows.length > 0 && history.latestQuery.data) {
    return <MessageList rows={rows} history={history} partnerName={partnerName} canRetry={isWritable} />;
  }
  return (
    <CenteredBody>
      <QueryView query={history.latestQuery} skeleton={<MessagesSkeleton />}>
        {() => (
          <>
            {isWritable && (
              <EmptyState
                icon="chatbubbles"
                title={t('empty.title', { name: partnerName })}
                message={t('empty.message')}
              />
            )}
            <PrivacyLine />
          </>
        )}
      </QueryView>
    </CenteredBody>
  );
}
