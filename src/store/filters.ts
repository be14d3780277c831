import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Filters } from '@/lib/filters';

import { createPersistOptions } from './persistence';

interface FiltersState {
  /** The account that chose `filters`. They apply to no other account. */
  userId: string | null;
  filters: Filters;
}

export const useFiltersStore = create<FiltersState>()(
  persist((): FiltersState => ({ userId: null, filters: {} }), createPersistOptions('filters')),
);

export function saveFilters(userId: string, filters: Filters): void {
  useFiltersStore.setState({ userId, filters });
}

export function clearFilters(): void {
  useFiltersStore.setState({ filters: {} });
}
