import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useServices } from '@/services/context';
import type { Coordinates } from '@/services/types';
import { removeAccountRequests } from '@/store/offlineQueue';
import { endSession } from '@/store/session';

import { apiClient } from './client';
import { setCachedMe, type Me } from './me';
import { invalidateResources } from './queryClient';
import type { Schemas } from './types';

function applyMatchingChange({ data }: { data: Me }): void {
  setCachedMe(data);
  void invalidateResources('suggestions', 'partners', 'exclusions');
}

/** `null` resumes matching. */
export function useSetPause(): UseMutationResult<unknown, Error, Schemas['Pause'] | null> {
  return useMutation({
    mutationFn: (pause: Schemas['Pause'] | null) =>
      pause ? apiClient.put<Me>('/me/pause', pause) : apiClient.delete<Me>('/me/pause'),
    onSuccess: applyMatchingChange,
  });
}

/** `null` erases the stored position. */
export function useSetHomePosition(): UseMutationResult<unknown, Error, Coordinates | null> {
  return useMutation({
    mutationFn: (position: Coordinates | null) =>
      position
        ? apiClient.put<Me>('/me/location', { homeLat: position.lat, homeLon: position.lon })
        : apiClient.delete<Me>('/me/location'),
    onSuccess: applyMatchingChange,
  });
}

/** Downloads the account's data and opens the share sheet with it. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { sharing } = useServices();
  return useMutation({
    mutationFn: async () => {
      const { data } = await apiClient.get<Schemas['DataExport']>('/me/export');
      const content = JSON.stringify(data, null, 2);
      await sharing.shareFile({ fileName: 'dupla-data.json', mimeType: 'application/json', content });
    },
  });
}

export function useDeleteAccount(userId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: async () => {
      await apiClient.delete('/me');
      await removeAccountRequests(userId);
      endSession();
    },
  });
}
