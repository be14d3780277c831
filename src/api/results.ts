import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { Level } from '@/lib/playerAttributes';
import { removeRequest, type QueuedRequest } from '@/store/offlineQueue';

import { apiClient } from './client';
import { setCachedMe, type Me } from './me';
import { invalidateResources, queryClient } from './queryClient';
import { defineRequestKind } from './queuedRequests';
import type { Resource, Schemas } from './types';

export type Match = Schemas['Match'];
export type LevelChange = Schemas['LevelChange'];
export type ResultBody = Omit<Schemas['ResultInput'], 'requestId'>;
export type QueuedResult = QueuedRequest<ResultBody, Match>;

export interface PendingResult {
  match: Match;
  status: 'refused' | 'due' | 'queued';
}

const LEVEL_RESOURCES: Resource[] = ['history', 'suggestions', 'partners', 'exclusions', 'invites', 'events'];

const resultRequests = defineRequestKind<ResultBody, Match, Match>({
  name: 'result',
  invalidates: ['me', 'results', ...LEVEL_RESOURCES],
});

const unratedMatchesQuery = queryOptions({
  queryKey: ['results', 'pending'],
  queryFn: async () => (await apiClient.get<Schemas['PendingResults']>('/results/pending')).data.matches,
});

function getMatchKey(inviteId: string): string[] {
  return ['results', 'match', inviteId];
}

function hasPassed(instant: string): boolean {
  return Date.parse(instant) <= Date.now();
}

/** Opens a match that was cached before it started, so that its result can be entered offline. */
function openStartedMatch(match: Match): Match {
  return match.state === 'too_early' && hasPassed(match.slotStart) ? { ...match, state: 'open' } : match;
}

function listPendingResults(unratedMatches: Match[], requests: QueuedResult[]): PendingResult[] {
  const submittedIds = requests.map(({ summary }) => summary.inviteId);
  const dueMatches = unratedMatches.filter(
    ({ inviteId, slotEnd, result }) => (result !== null || hasPassed(slotEnd)) && !submittedIds.includes(inviteId),
  );
  return [
    ...requests.filter(({ refusal }) => refusal).map(({ summary }) => ({ match: summary, status: 'refused' as const })),
    ...dueMatches.map((match) => ({ match, status: 'due' as const })),
    ...requests.filter(({ refusal }) => !refusal).map(({ summary }) => ({ match: summary, status: 'queued' as const })),
  ];
}

/** The results that need the user's attention, most urgent first. */
export function usePendingResults(): UseQueryResult<PendingResult[]> {
  const requests = resultRequests.useRequests();
  return useQuery({ ...unratedMatchesQuery, select: (matches) => listPendingResults(matches, requests) });
}

export function useMatch(inviteId: string): UseQueryResult<Match> {
  return useQuery({
    queryKey: getMatchKey(inviteId),
    queryFn: async () => (await apiClient.get<Match>(`/invites/${encodeURIComponent(inviteId)}/result`)).data,
    initialData: () =>
      queryClient.getQueryData(unratedMatchesQuery.queryKey)?.find((match) => match.inviteId === inviteId),
    select: openStartedMatch,
  });
}

export function useQueuedResult(inviteId: string): QueuedResult | undefined {
  return resultRequests.useRequests().find(({ summary }) => summary.inviteId === inviteId);
}

/** Resolves to the rated match, or to `null` when the request waits in the offline queue. */
export function useSubmitResult(match: Match): UseMutationResult<Match | null, Error, ResultBody> {
  return useMutation({
    mutationFn: async (body: ResultBody) => {
      const outcome = await resultRequests.submit({ path: `/invites/${match.inviteId}/result`, body, summary: match });
      if (outcome.status === 'queued') return null;
      if (outcome.status === 'refused') {
        await removeRequest(outcome.requestId);
        throw outcome.error;
      }
      queryClient.setQueryData(getMatchKey(match.inviteId), outcome.response);
      return outcome.response;
    },
  });
}

export function useChangeLevel(): UseMutationResult<Me, Error, Level> {
  return useMutation({
    mutationFn: async (level: Level) => (await apiClient.put<Me>('/me/level', { level })).data,
    onSuccess: (me) => {
      setCachedMe(me);
      void invalidateResources(...LEVEL_RESOURCES);
    },
  });
}
