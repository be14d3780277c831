import {
  skipToken,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { EventForm } from '@/lib/eventForm';

import { apiClient } from './client';
import { CURSOR_PAGING } from './paging';
import { refreshAfterWrite } from './refreshAfterWrite';
import type { Schemas } from './types';

export type ClubEvent = Schemas['ClubEvent'];
export type PlayerEvent = Schemas['PlayerEvent'];
export type EventPeriod = 'upcoming' | 'past';
type EventDetail = Schemas['ClubEventDetail'];

// A sign-up takes its time out of the slots that invites offer.
const refreshSignups = refreshAfterWrite('events', 'portal', 'partners', 'invites');

export function usePlayerEvents(): UseInfiniteQueryResult<PlayerEvent[]> {
  return useInfiniteQuery({
    queryKey: ['events', 'player'],
    queryFn: async ({ pageParam }) =>
      (await apiClient.get<Schemas['PlayerEventPage']>('/events', { params: { cursor: pageParam } })).data,
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.events),
  });
}

export function useSignUp(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (eventId: string) => apiClient.put(`/events/${eventId}/signup`),
    ...refreshSignups,
  });
}

export function useWithdraw(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (eventId: string) => apiClient.delete(`/events/${eventId}/signup`),
    ...refreshSignups,
  });
}

export function useClubEvents(period: EventPeriod): UseInfiniteQueryResult<ClubEvent[]> {
  return useInfiniteQuery({
    queryKey: ['events', 'club', period],
    queryFn: async ({ pageParam }) => {
      const params = { period, cursor: pageParam };
      return (await apiClient.get<Schemas['ClubEventPage']>('/portal/events', { params })).data;
    },
    ...CURSOR_PAGING,
    select: ({ pages }) => pages.flatMap((page) => page.events),
  });
}

/** An event of the admin's club with its sign-ups. Disabled without `eventId`. */
export function useEventDetail(eventId: string | undefined): UseQueryResult<EventDetail> {
  return useQuery({
    queryKey: ['events', 'detail', eventId],
    queryFn: eventId ? async () => (await apiClient.get<EventDetail>(`/portal/events/${eventId}`)).data : skipToken,
  });
}

/** Edits `eventId`, or creates an event without it. Retries share one `requestId`, so they create no duplicate. */
export function useSaveEvent(eventId: string | undefined): UseMutationResult<unknown, Error, EventForm> {
  const [requestId] = useState(() => randomUUID());
  return useMutation({
    mutationFn: (event: EventForm) =>
      eventId
        ? apiClient.put(`/portal/events/${eventId}`, event)
        : apiClient.post('/portal/events', { ...event, requestId }),
    ...refreshAfterWrite('events', 'portal'),
  });
}

export function useCancelEvent(): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (eventId: string) => apiClient.post(`/portal/events/${eventId}/cancel`),
    ...refreshAfterWrite('events', 'portal'),
  });
}
