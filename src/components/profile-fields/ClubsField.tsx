import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/clubs';
import { AddClubSheet } from '@/components/clubs/AddClubSheet';
import { ClubMap } from '@/components/clubs/ClubMap';
import { ClubResults } from '@/components/clubs/ClubResults';
import { OpenStreetMapCredit } from '@/components/clubs/OpenStreetMapCredit';
import { PositionNotice } from '@/components/clubs/PositionNotice';
import { SelectedClubs } from '@/components/clubs/SelectedClubs';
import { useClubSearch } from '@/components/clubs/useClubSearch';
import { usePositionRequest } from '@/components/clubs/usePositionRequest';
import { Button, Row, SearchField, showToast } from '@/components/ui';
import { MAX_CLUB_COUNT } from '@/lib/profileForm';
import type { Coordinates } from '@/services/types';

import { FieldGroup, type FieldProps } from './FieldGroup';

type ClubsFieldProps = FieldProps<Club[]> & {
  /** The user's position, when they have shared it. */
  position: Coordinates | null;
  onPositionChange: (position: Coordinates) => void;
};

export function ClubsField({ value = [], onChange, error, position, onPositionChange }: ClubsFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [isAddingClub, setIsAddingClub] = useState(false);
  const search = useClubSearch(position, value[0]);
  const { status, requestPosition } = usePositionRequest(onPositionChange);
  const mapCenter = (search.isSearch ? search.clubs[0] : undefined) ?? search.origin;
  const isMapVisible = isMapOpen && mapCenter !== null;
  const isSelected = (club: Club): boolean => value.some(({ id }) => id === club.id);

  function selectClub(club: Club): void {
    if (isSelected(club)) return;
    if (value.length < MAX_CLUB_COUNT) onChange([...value, club]);
    else showToast({ tone: 'info', message: t('clubs.limit', { max: MAX_CLUB_COUNT }) });
  }

  function toggleClub(club: Club): void {
    if (isSelected(club)) onChange(value.filter(({ id }) => id !== club.id));
    else selectClub(club);
  }

  function showNearbyClubs(): void {
    search.setSearchText('');
    search.setMapCenter(null);
    void requestPosition();
  }

  function toggleMap(): void {
    setIsMapOpen(!isMapVisible);
    search.setMapCenter(null);
    if (!isMapVisible && mapCenter === null) void requestPosition();
  }

  return (
    <FieldGroup error={error}>
      <SearchField label={t('clubs.search')} value={search.searchText} onChangeText={search.setSearchText} />
      <Row>
        <Button
          flex
          variant="card"
          size="sm"
          icon="navigate"
          label={t('clubs.nearMe')}
          isLoading={status === 'pending'}
          onPress={showNearbyClubs}
        />
        <Button
          flex
          variant="card"
          size="sm"
          icon={isMapVisible ? 'list' : 'map'}
          label={isMapVisible ? t('clubs.hideMap') : t('clubs.showMap')}
          onPress={toggleMap}
        />
      </Row>
      <PositionNotice status={status} alternative={t('clubs.searchInstead')} />
      {isMapVisible && (
        <ClubMap
          accessibilityLabel={t('clubs.mapLabel')}
          alternative={t('clubs.listInstead')}
          center={mapCenter}
          markers={search.clubs.map((club) => ({
            id: club.id,
            title: club.name,
            lat: club.lat,
            lon: club.lon,
            isSelected: isSelected(club),
          }))}
          onMarkerPress={(clubId) => search.clubs.filter(({ id }) => id === clubId).forEach(toggleClub)}
          onCenterChange={search.setMapCenter}
        />
      )}
      <SelectedClubs clubs={value} onRemove={toggleClub} />
      <ClubResults
        query={search.query}
        isSearch={search.isSearch}
        hasDistance={search.hasDistance}
        isSelected={isSelected}
        onToggle={toggleClub}
        onAddClub={() => setIsAddingClub(true)}
      />
      <OpenStreetMapCredit clubs={[...value, ...search.clubs]} />
      <AddClubSheet
        isVisible={isAddingClub}
        onClose={() => setIsAddingClub(false)}
        knownPosition={search.origin}
        onSelect={selectClub}
      />
    </FieldGroup>
  );
}
