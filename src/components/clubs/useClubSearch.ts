import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useClubs, type Club, type ClubSearchResult } from '@/api/clubs';
import { useDebouncedValue } from '@/components/ui';
import type { Coordinates } from '@/services/types';

type ClubSearch = {
  searchText: string;
  setSearchText: (text: string) => void;
  isSearch: boolean;
  query: UseQueryResult<ClubSearchResult[]>;
  clubs: ClubSearchResult[];
  /** The user's position, or else that of the first selected club. */
  origin: Coordinates | null;
  /** True when the distances of `clubs` are measured from the user's position. */
  hasDistance: boolean;
  setMapCenter: (center: Coordinates | null) => void;
};

/** Searches by text; without text, lists the clubs around the map's centre or else the origin. */
export function useClubSearch(position: Coordinates | null, firstClub: Club | undefined): ClubSearch {
  const [searchText, setSearchText] = useState('');
  const [mapCenter, setMapCenter] = useState<Coordinates | null>(null);
  const debouncedText = useDebouncedValue(searchText.trim());
  const isSearch = debouncedText !== '';
  const origin = position ?? (firstClub ? { lat: firstClub.lat, lon: firstClub.lon } : null);
  const queryPosition = isSearch ? position : (mapCenter ?? origin);
  const query = useClubs(debouncedText, queryPosition);

  return {
    searchText,
    setSearchText,
    isSearch,
    query,
    clubs: query.isEnabled ? (query.data ?? []) : [],
    origin,
    hasDistance: position !== null && queryPosition === position,
    setMapCenter,
  };
}
