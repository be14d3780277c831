import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { PagingFooter } from '@/components/ui/PagingFooter';
import type { MessageRow } from '@/lib/chatMessages';
import { sizes, spacing } from '@/theme';

import { MessageBubble } from './MessageBubble';
import { PrivacyLine } from './PrivacyLine';
import type { MessageHistory } from './useMessageHistory';

type MessageListProps = { rows: MessageRow[]; history: MessageHistory; partnerName: string; canRetry: boolean };

const INITIAL_ROW_COUNT = 20;
// A new message scrolls into view, unless the user is reading earlier ones.
const SCROLL_ANCHOR = { minIndexForVisible: 0, autoscrollToTopThreshold: sizes.row };

export function MessageList({ rows, history, partnerName, canRetry }: MessageListProps): ReactElement {
  const listRef = useRef<FlatList<MessageRow>>(null);
  const sendingRequestId = rows[0]?.status === 'sending' ? rows[0].requestId : undefined;

  useEffect(() => {
    if (sendingRequestId) listRef.current?.scrollToOffset({ offset: 0 });
  }, [sendingRequestId]);

  return (
    <FlatList
      ref={listRef}
      testID="message-list"
      inverted
      data={rows}
      keyExtractor={(row) => `${row.senderId}:${row.requestId}`}
      renderItem={({ item }) => <MessageBubble {...item} partnerName={partnerName} canRetry={canRetry} />}
      initialNumToRender={INITIAL_ROW_COUNT}
      // Android clips by default, which prevents selecting the text of a row.
      removeClippedSubviews={false}
      maintainVisibleContentPosition={SCROLL_ANCHOR}
      onEndReached={history.hasEarlierFailed ? undefined : history.loadEarlier}
      ListFooterComponent={
        history.hasEarlier ? (
          <PagingFooter
            isLoading={history.isLoadingEarlier}
            hasFailed={history.hasEarlierFailed}
            onRetry={history.loadEarlier}
          />
        ) : (
          <PrivacyLine />
        )
      }
      ListFooterComponentStyle={styles.start}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
  start: { paddingVertical: spacing.sm },
});
