import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { Chip, OptionCard, SectionLabel, Stack } from '@/components/ui';
import type { InviteChoice, InviteSelection } from '@/lib/inviteChoice';

import { RadioScroller } from './RadioScroller';

const ANY_COURT_KEY = 'any';

type InviteVenuePickerProps = {
  clubs: Schemas['InviteClubOption'][];
  choice: InviteChoice;
  partnerName: string;
  onChange: (selection: InviteSelection) => void;
};

export function InviteVenuePicker({ clubs, choice, partnerName, onChange }: InviteVenuePickerProps): ReactElement {
  const { t } = useTranslation(['invites', 'player']);

  function getClubSubtitle({ preferredBy, courtCount, distanceKm }: Schemas['InviteClubOption']): string {
    const hasCourtCount = preferredBy !== 'partner' && courtCount > 0;
    return [
      t(`sheet.preferredBy.${preferredBy}`, { name: partnerName }),
      hasCourtCount && t('player:courtCount', { count: courtCount }),
      preferredBy === 'partner' && t('sheet.distance', { distance: Math.max(1, distanceKm) }),
    ]
      .filter(Boolean)
      .join(' · ');
  }

  function getCourtLabel(court: Schemas['Court'] | undefined): string {
    if (!court) return t('sheet.anyCourt');
    const label = t('court', { label: court.label });
    return court.type ? `${label} · ${t(`sheet.courtTypes.${court.type}`)}` : label;
  }

  return (
    <>
      <Stack gap="sm" role="radiogroup" aria-label={t('sheet.club')}>
        <SectionLabel label={t('sheet.club')} />
        {clubs.map((club) => (
          <OptionCard
            key={club.id}
            icon={club.id === choice.club.id ? 'location' : 'location-outline'}
            title={club.name}
            subtitle={getClubSubtitle(club)}
            isSelected={club.id === choice.club.id}
            onPress={() => onChange({ clubId: club.id })}
          />
        ))}
      </Stack>
      {choice.club.courts.length > 0 && (
        <Stack gap="xs">
          <SectionLabel label={t('sheet.court')} />
          <RadioScroller
            key={choice.club.id}
            label={t('sheet.court')}
            items={[undefined, ...choice.club.courts]}
            getKey={(court) => court?.id ?? ANY_COURT_KEY}
            selectedKey={choice.courtId ?? ANY_COURT_KEY}
            renderItem={(court, isSelected) => (
              <Chip
                role="radio"
                label={getCourtLabel(court)}
                isSelected={isSelected}
                onPress={() => onChange({ courtId: court?.id })}
              />
            )}
          />
        </Stack>
      )}
    </>
  );
}
