import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useClubs } from '@/api/clubs';
import { Button, FieldError, IconText, Row, SectionLabel, Stack, useDebouncedValue } from '@/components/ui';
import { useDeviceTimeZone } from '@/i18n/useDateFormat';
import { getTimeZoneArea } from '@/lib/mapArea';
import type { Coordinates } from '@/services/types';

import { ClubMap } from './ClubMap';
import { PositionNotice } from './PositionNotice';
import { usePositionRequest } from './usePositionRequest';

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
  const timeZoneArea = getTimeZoneArea(useDeviceTimeZone());
  const cityCenter = clubInCity ?? knownPosition;
  const isCityKnown = cityCenter !== null || status === 'granted';

  return (
    <Stack gap="sm">
      <SectionLabel label={t('addClub.position')} />
      <FieldError message={error} />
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
      {!value && <PositionNotice status={status} alternative={t('addClub.pinInstead')} />}
      {value && (
        <IconText icon="checkmark-circle" variant="captionStrong" color="primary" text={t('addClub.positionSet')} />
      )}
      {isMapOpen && !value && <IconText icon="hand-left" text={t('addClub.mapLabel')} />}
      {isMapOpen && (
        <ClubMap
          // A new key applies the new initial span.
          key={String(isCityKnown)}
          accessibilityLabel={t('addClub.mapLabel')}
          alternative={t('addClub.atClubInstead')}
          center={value ?? cityCenter ?? timeZoneArea.center}
          initialSpanDegrees={isCityKnown ? undefined : timeZoneArea.spanDegrees}
          markers={value ? [{ id: 'pin', title: t('addClub.position'), isSelected: true, ...value }] : []}
          onPress={onChange}
        />
      )}
    </Stack>
  );
}
