import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs } from '@/api/clubs';
import { Button, FieldError, IconText, Row, SectionLabel, Stack, useDebouncedValue } from '@/components/ui';
import type { Coordinates } from '@/services/types';

import { ClubMap } from './ClubMap';
import { PositionNotice } from './PositionNotice';
import { usePositionRequest } from './usePositionRequest';

/** Madrid: where the map opens when nothing is known about the user's whereabouts. */
const FALLBACK_CENTER = { lat: 40.417, lon: -3.704 };

type ClubPinFieldProps = {
  value: Coordinates | undefined;
  onChange: (position: Coordinates) => void;
  error?: string;
  city: string;
  knownPosition: Coordinates | null;
};

export function ClubPinField({ value, onChange, error, city, knownPosition }: ClubPinFieldProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const [isMapOpen, setIsMapOpen] = useState(false);
  const { status, requestPosition } = usePositionRequest(onChange);
  const clubInCity = useClubs(useDebouncedValue(isMapOpen ? city.trim() : ''), null).data?.[0];

  return (
    <Stack gap="sm">
      <SectionLabel label={t('addClub.position')} />
      <IconText icon="eye" text={t('addClub.publicNote')} color="textSecondary" iconColor="textSecondary" />
      <Row wrap>
        <Button
          variant="secondary"
          size="sm"
          icon="navigate"
          label={t('addClub.atClub')}
          isLoading={status === 'pending'}
          onPress={requestPosition}
        />
        {!isMapOpen && (
          <Button
            variant="secondary"
            size="sm"
            icon="map"
            label={t('addClub.placePin')}
            onPress={() => setIsMapOpen(true)}
          />
        )}
      </Row>
      <FieldError message={error} />
      {!value && <PositionNotice status={status} alternative={t('addClub.pinInstead')} />}
      {value && (
        <IconText icon="checkmark-circle" variant="captionStrong" color="primary" text={t('addClub.positionSet')} />
      )}
      {isMapOpen && !value && <IconText icon="hand-left" text={t('addClub.mapLabel')} />}
      {isMapOpen && (
        <ClubMap
          accessibilityLabel={t('addClub.mapLabel')}
          alternative={t('addClub.atClubInstead')}
          center={value ?? clubInCity ?? knownPosition ?? FALLBACK_CENTER}
          markers={value ? [{ id: 'pin', title: t('addClub.position'), isSelected: true, ...value }] : []}
          onPress={onChange}
        />
      )}
    </Stack>
  );
}
