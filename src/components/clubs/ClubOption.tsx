import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClubSearchResult } from '@/api/clubs';
import { OptionCard } from '@/components/ui';

type ClubOptionProps = { club: ClubSearchResult; isSelected: boolean; hasDistance?: boolean; onPress: () => void };

export function ClubOption({ club, isSelected, hasDistance = false, onPress }: ClubOptionProps): ReactElement {
  const { t } = useTranslation('player');
  const details = [
    club.city,
    club.courtCount > 0 && t('courtCount', { count: club.courtCount }),
    hasDistance && club.distanceKm !== null && t('distanceKm', { distance: Math.max(1, Math.round(club.distanceKm)) }),
  ];

  return (
    <OptionCard
      role="checkbox"
      icon={isSelected ? 'location' : 'location-outline'}
      title={club.name}
      subtitle={details.filter(Boolean).join(' · ')}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}
