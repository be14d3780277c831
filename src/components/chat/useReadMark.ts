import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useMarkChatRead } from '@/api/chats';
import { useIsLive } from '@/realtime/useIsLive';

/** Marks the chat as read up to `sequence`, but only while the user can see it. */
export function useReadMark(chatId: string, sequence: number | undefined): void {
  const { mutate: markChatRead } = useMarkChatRead(chatId);
  const isFocused = useIsFocused();
  const isLive = useIsLive();

  useEffect(() => {
    if (sequence !== undefined && isFocused && isLive) markChatRead(sequence);
  }, [sequence, isFocused, isLive, markChatRead]);
}
