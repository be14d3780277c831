import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { advanceInvite } from '@/lib/inviteTimeline';
import { moment } from '@/lib/moment';
import type { QueuedRequest } from '@/store/offlineQueue';

import { prefetchLatestMessages } from './chats';
import { apiClient } from './client';
import { useMe } from './me';
import { CURSOR_PAGING } from './paging';
import { invalidateResources, queryClient } from './queryClient';
import { defineRequestKind } from './queuedRequests';
import type { Resource, Schemas } from './types';

export type Invite = Schemas['Invite'];
export type InviteDirection = Invite['direction'];
type InvitePage = Schemas['InvitePage'];
type InviteOptions = Schemas['InviteOptions'];
type InviteBody = Omit<Schemas['NewInvite'], 'requestId'>;

type InviteListQuery = typeof CURSOR_PAGING & {
  queryKey: string[];
  queryFn: (context: { pageParam: string | null }) => Promise<InvitePage>;
};

interface QueuedInviteSummary {
  firstName: string;
  clubName: string;
  timeZone: string;
}

export type QueuedInvite = QueuedRequest<InviteBody, QueuedInviteSummary>;

interface InviteActionRequest {
  inviteId: string;
  action: 'accept' | 'decline' | 'cancel' | 'not-played';
}

const LIST_PREFETCH_STALE_TIME_MS = moment.duration(1, 'hour').asMilliseconds();

/** The resources whose screens change with an invite. */
export const INVITE_RESOURCES: Resource[] = ['invites', 'suggestions', 'partners', 'exclusions', 'chats', 'results'];

export const inviteRequests = defineRequestKind<InviteBody, QueuedInviteSummary, Invite>({
  name: 'invite',
  invalidates: INVITE_RESOURCES,
});

/** Stores an invite under its own key, so that its chat and result form open offline. */
function cacheInvite(invite: Invite): void {
  queryClient.setQueryData(['invites', 'detail', invite.id], invite);
}

async function fetchInvitePage(direction: InviteDirection, cursor: string | null): Promise<InvitePage> {
  const { data } = await apiClient.get<InvitePage>('/invites', { params: { direction, cursor } });
  data.invites.filter(({ phase, chatId }) => phase === 'pending' || chatId).forEach(cacheInvite);
  return data;
}

function createListQuery(direction: InviteDirection): InviteListQuery {
  return {
    queryKey: ['invites', 'list', direction],
    queryFn: ({ pageParam }) => fetchInvitePage(direction, pageParam),
    ...CURSOR_PAGING,
  };
}

/** Also caches both invite lists and the next match's chat, so that they open offline without an earlier visit. */
async function fetchInviteSummary(): Promise<Schemas['InviteSummary']> {
  const { data } = await apiClient.get<Schemas['InviteSummary']>('/invites/summary');
  if (data.nextMatch) cacheInvite(data.nextMatch);
  if (data.nextMatch?.chatId) void prefetchLatestMessages(data.nextMatch.chatId);
  for (const direction of ['incoming', 'outgoing'] as const) {
    void queryClient.prefetchInfiniteQuery({ ...createListQuery(direction), staleTime: LIST_PREFETCH_STALE_TIME_MS });
  }
  return data;
}

export function useInvites(direction: InviteDirection): UseInfiniteQueryResult<Invite[]> {
  return useInfiniteQuery({
    ...createListQuery(direction),
    select: ({ pages }) => pages.flatMap((page) => page.invites),
  });
}

export function useInvite(inviteId: string): UseQueryResult<Invite> {
  return useQuery({
    queryKey: ['invites', 'detail', inviteId],
    queryFn: async () => (await apiClient.get<Invite>(`/invites/${encodeURIComponent(inviteId)}`)).data,
    select: (invite) => advanceInvite(invite, Date.now()),
  });
}

export function useInviteSummary(): UseQueryResult<Schemas['InviteSummary']> {
  return useQuery({ queryKey: ['invites', 'summary'], queryFn: fetchInviteSummary });
}

function createOptionsQuery(partnerId: string): { queryKey: string[]; queryFn: () => Promise<InviteOptions> } {
  return {
    queryKey: ['invites', 'options', partnerId],
    queryFn: async () => (await apiClient.get<InviteOptions>(`/partners/${partnerId}/invite-options`)).data,
  };
}

export function useInviteOptions(partnerId: string): UseQueryResult<InviteOptions> {
  return useQuery(createOptionsQuery(partnerId));
}

/** Caches each partner's options once a day, one request at a time, so that an invite can be queued offline. */
export async function prefetchInviteOptions(partnerIds: string[]): Promise<void> {
  for (const query of partnerIds.map(createOptionsQuery)) {
    const updatedAt = queryClient.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0;
    if (!moment().isSame(updatedAt, 'day')) await queryClient.prefetchQuery(query);
  }
}

/** Today's free invites, less those in the offline queue. Null for a premium user, and until the count is known. */
export function useInviteAllowance(): { remainingCount: number; limit: number } | null {
  const isPremium = useMe().data?.plan === 'premium';
  const { data: summary, dataUpdatedAt } = useInviteSummary();
  const queuedCount = inviteRequests.useRequests().filter(({ refusal }) => !refusal).length;
  if (isPremium || !summary || summary.remainingInviteCount === null) return null;

  const limit = summary.dailyInviteLimit;
  // A count that was cached before local midnight has since been reset on the server.
  const serverCount = moment().isSame(dataUpdatedAt, 'day') ? summary.remainingInviteCount : limit;
  return { remainingCount: Math.max(0, serverCount - queuedCount), limit };
}

export function useInviteAction(): UseMutationResult<Invite, Error, InviteActionRequest> {
  return useMutation({
    mutationFn: async ({ inviteId, action }: InviteActionRequest) =>
      (await apiClient.post<Invite>(`/invites/${inviteId}/${action}`)).data,
    onSuccess: cacheInvite,
    // A refusal means that the invite has changed on the server, so it is fetched again as well.
    onSettled: () => void invalidateResources(...INVITE_RESOURCES),
  });
}
