import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SectionLabel, usePlayerLabels } from '@/components/ui';

import type { Player } from './PlayerView';

const MAX_LISTED_SLOT_COUNT = 3;

export function GameSection({ player: { displayName, profile } }: { player: Player }): ReactElement {
  const { t } = useTranslation(['profile', 'player', 'onboarding']);
  const { getPlayLabel, getShortSlotLabel } = usePlayerLabels();
  const { availability, clubs, isWomenOnly, maxDistanceKm } = profile;
  const availabilitySummary =
    availability.length <= MAX_LISTED_SLOT_COUNT
      ? availability.map(getShortSlotLabel).join(', ')
      : t('sections.slotsPerWeek', { count: availability.length });
  const clubNames = clubs.map(({ name }) => name).join(', ');

  return (
    <>
      <SectionLabel label={t('sections.label')} />
      <RowGroup>
        <ListRow
          icon="person"
          title={t('sections.identity')}
          subtitle={isWomenOnly ? `${displayName} · ${t('sections.womenOnly')}` : displayName}
          onPress={() => router.push('/profile/identity')}
        />
        <ListRow
          icon="tennisball"
          title={t('sections.style')}
          subtitle={getPlayLabel(profile)}
          onPress={() => router.push('/profile/style')}
        />
        <ListRow
          icon="calendar"
          title={t('sections.availability')}
          subtitle={availabilitySummary}
          onPress={() => router.push('/profile/availability')}
        />
        <ListRow
          icon="location"
          title={t('sections.clubs')}
          subtitle={`${clubNames} · ${t('player:distanceKm', { distance: maxDistanceKm })}`}
          onPress={() => router.push('/profile/clubs')}
        />
      </RowGroup>
    </>
  );
}
