import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club, ClubSearchResult } from '@/api/clubs';
import { EmptyState, QueryView, SectionLabel, SkeletonRows, Stack, TextLink } from '@/components/ui';

import { ClubOption } from './ClubOption';

type ClubResultsProps = {
  query: UseQueryResult<ClubSearchResult[]>;
  isSearch: boolean;
  hasDistance: boolean;
  isSelected: (club: Club) => boolean;
  onToggle: (club: Club) => void;
  onAddClub: () => void;
};

export function ClubResults({
  query,
  isSearch,
  hasDistance,
  isSelected,
  onToggle,
  onAddClub,
}: ClubResultsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const source = isSearch ? 'search' : 'nearby';

  function renderClubs(clubs: ClubSearchResult[]): ReactElement {
    if (clubs.length === 0) {
      return (
        <EmptyState
          isBelowContent
          icon="search"
          tone="club"
          title={t(`clubs.empty.${source}`)}
          message={t('clubs.empty.message')}
          action={{ label: t('addClub.open'), icon: 'add', onPress: onAddClub }}
        />
      );
    }
    return (
      <Stack gap="sm">
        <SectionLabel
          label={t(`clubs.results.${source}`)}
          trailing={<TextLink label={t('addClub.missing')} onPress={onAddClub} />}
        />
        {clubs.map((club) => (
          <ClubOption
            key={club.id}
            club={club}
            hasDistance={hasDistance}
            isSelected={isSelected(club)}
            onPress={() => onToggle(club)}
          />
        ))}
      </Stack>
    );
  }

  if (!query.isEnabled) {
    return (
      <EmptyState
        isBelowContent
        icon="location"
        tone="club"
        title={t('clubs.start.title')}
        message={t('clubs.start.message')}
        secondaryAction={{ label: t('addClub.open'), icon: 'add', onPress: onAddClub }}
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={4} />} isBelowContent>
      {renderClubs}
    </QueryView>
  );
}
