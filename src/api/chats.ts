import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { mergeMessages } from '@/lib/chatMessages';

import { apiClient } from './client';
import { invalidateResources, queryClient } from './queryClient';
import type { Schemas } from './types';

export type Chat = Schemas['Chat'];
export type Message = Schemas['Message'];
type MessagePage = Schemas['MessagePage'];

// The query cache is stored on the phone, so it holds only the latest messages of the latest chats.
const MAX_CACHED_MESSAGE_COUNT = 50;
const MAX_CACHED_CHAT_COUNT = 20;

const MESSAGES_KEY = ['chats', 'messages'];

export function useChat(inviteId: string): UseQueryResult<Chat> {
  return useQuery({
    queryKey: ['chats', 'state', inviteId],
    queryFn: async () => (await apiClient.get<Chat>(`/invites/${inviteId}/chat`)).data,
  });
}

async function fetchMessagePage(chatId: string, params: { after?: number; before?: number }): Promise<MessagePage> {
  return (await apiClient.get<MessagePage>(`/chats/${chatId}/messages`, { params })).data;
}

function getCachedMessages(chatId: string): Message[] | undefined {
  return queryClient.getQueryData([...MESSAGES_KEY, chatId]);
}

function mergeWithCache(chatId: string, messages: Message[]): Message[] {
  return mergeMessages(getCachedMessages(chatId) ?? [], messages).slice(-MAX_CACHED_MESSAGE_COUNT);
}

/** Makes room for the messages of `chatId` by removing those of the chats that were updated longest ago. */
function evictOldChats(chatId: string): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: MESSAGES_KEY, predicate: ({ queryKey }) => queryKey.at(-1) !== chatId })
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(MAX_CACHED_CHAT_COUNT - 1)
    .filter((query) => !query.isActive())
    .forEach((query) => cache.remove(query));
}

/** Fetches what follows the cached messages. When more than a page was missed, it skips to the latest page. */
async function fetchLatestMessages(chatId: string): Promise<Message[]> {
  const after = getCachedMessages(chatId)?.at(-1)?.sequence;
  const page = await fetchMessagePage(chatId, { after });
  const { messages } = after !== undefined && page.hasMore ? await fetchMessagePage(chatId, {}) : page;
  evictOldChats(chatId);
  return mergeWithCache(chatId, messages);
}

function createLatestMessagesQuery(chatId: string): UseQueryOptions<Message[], Error, Message[], string[]> {
  return queryOptions({ queryKey: [...MESSAGES_KEY, chatId], queryFn: () => fetchLatestMessages(chatId) });
}

/** The latest messages of a chat, oldest first and without gaps. */
export function useLatestMessages(chatId: string): UseQueryResult<Message[]> {
  return useQuery(createLatestMessagesQuery(chatId));
}

/** Caches the latest messages of a chat that has not been opened, so that it is readable offline. */
export function prefetchLatestMessages(chatId: string): Promise<void> {
  return queryClient.prefetchQuery({ ...createLatestMessagesQuery(chatId), staleTime: Infinity });
}

/** Fetches the page before a sequence number. It is a mutation so that the page stays out of the stored cache. */
export function useFetchEarlierMessages(chatId: string): UseMutationResult<Message[], Error, number> {
  return useMutation({ mutationFn: async (before: number) => (await fetchMessagePage(chatId, { before })).messages });
}

/** Adds a message from the socket to the cache, fetching the chat instead when earlier messages are missing. */
export async function cacheLiveMessage(message: Message): Promise<void> {
  const { chatId, sequence } = message;
  const query = createLatestMessagesQuery(chatId);
  const cachedMessages = getCachedMessages(chatId);
  if (cachedMessages && sequence <= (cachedMessages.at(-1)?.sequence ?? 0) + 1) {
    queryClient.setQueryData(query.queryKey, mergeWithCache(chatId, [message]));
    return;
  }
  // A request in flight may have been answered before the message was stored.
  await queryClient.cancelQueries({ queryKey: query.queryKey });
  await queryClient.prefetchQuery(query);
}

export function useMarkChatRead(chatId: string): UseMutationResult<void, Error, number> {
  return useMutation({
    mutationFn: async (sequence: number) => {
      await apiClient.put(`/chats/${chatId}/read`, { sequence });
    },
    onSuccess: () => invalidateResources('invites'),
  });
}
