import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useFetchEarlierMessages, useLatestMessages, type Message } from '@/api/chats';
import { mergeMessages } from '@/lib/chatMessages';
import { removeOutboxMessages } from '@/store/chatOutbox';

export interface MessageHistory {
  latestQuery: UseQueryResult<Message[]>;
  /** Oldest first, without gaps. */
  messages: Message[];
  hasEarlier: boolean;
  isLoadingEarlier: boolean;
  hasEarlierFailed: boolean;
  loadEarlier: () => void;
}

/** Accumulates the messages that the screen has shown, since the cache keeps only the latest ones. */
export function useMessageHistory(chatId: string): MessageHistory {
  const latestQuery = useLatestMessages(chatId);
  const earlierRequest = useFetchEarlierMessages(chatId);
  const [messages, setMessages] = useState<Message[]>([]);
  const [mergedLatest, setMergedLatest] = useState<Message[]>();

  if (latestQuery.data && latestQuery.data !== mergedLatest) {
    setMergedLatest(latestQuery.data);
    setMessages(mergeMessages(messages, latestQuery.data));
  }

  // A message whose confirmation was lost is confirmed by appearing in the history.
  useEffect(() => removeOutboxMessages(messages.map(({ requestId }) => requestId)), [messages]);

  const firstSequence = messages[0]?.sequence ?? 1;
  const hasEarlier = firstSequence > 1;

  function loadEarlier(): void {
    if (!hasEarlier || earlierRequest.isPending) return;
    earlierRequest.mutate(firstSequence, {
      onSuccess: (page) => setMessages((currentMessages) => mergeMessages(currentMessages, page)),
    });
  }

  return {
    latestQuery,
    messages,
    hasEarlier,
    isLoadingEarlier: earlierRequest.isPending,
    hasEarlierFailed: earlierRequest.isError,
    loadEarlier,
  };
}
