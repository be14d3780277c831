import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs, type Club } from '@/api/clubs';
import { OpenStreetMapCredit } from '@/components/clubs/OpenStreetMapCredit';
import { ErrorNotice, ListRow, Notice, RowGroup, SkeletonRows } from '@/components/ui';

const MAX_RESULT_COUNT = 4;

type ClubSearchResultsProps = {
  searchText: string;
  /** Results nearer to this club come first. */
  origin: Club | undefined;
  onSelect: (club: Club) => void;
};

export function ClubSearchResults({ searchText, origin, onSelect }: ClubSearchResultsProps): ReactElement {
  const { t } = useTranslation('filters');
  const query = useClubs(searchText, origin ? { lat: origin.lat, lon: origin.lon } : null);
  const clubs = query.data?.slice(0, MAX_RESULT_COUNT);

  if (query.error) return <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />;
  if (!clubs) return <SkeletonRows count={2} />;
  if (clubs.length === 0) return <Notice icon="search" message={t('clubSearch.empty')} />;
  return (
    <>
      <RowGroup>
        {clubs.map((club) => (
          <ListRow
            key={club.id}
            icon="location"
            tone="club"
            title={club.name}
            subtitle={club.city}
            hasChevron={false}
            onPress={() => onSelect(club)}
          />
        ))}
      </RowGroup>
      <OpenStreetMapCredit clubs={clubs} />
    </>
  );
}
