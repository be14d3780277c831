import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Club } from '@/api/clubs';
import { Chip, ChipRow } from '@/components/ui';

type SelectedClubsProps = { clubs: readonly Club[]; onRemove: (club: Club) => void };

export function SelectedClubs({ clubs, onRemove }: SelectedClubsProps): ReactElement | null {
  const { t } = useTranslation('onboarding');
  if (clubs.length === 0) return null;

  return (
    <ChipRow>
      {clubs.map((club) => (
        <Chip
          key={club.id}
          label={club.name}
          aria-label={t('clubs.remove', { name: club.name })}
          trailingIcon="close"
          isSelected
          onPress={() => onRemove(club)}
        />
      ))}
    </ChipRow>
  );
}
