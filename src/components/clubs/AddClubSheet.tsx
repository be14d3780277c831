import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAddClub, type Club, type ClubSearchResult } from '@/api/clubs';
import { Button, ErrorNotice, Sheet } from '@/components/ui';
import { clubFormSchema, type ClubForm } from '@/lib/clubForm';
import type { Coordinates } from '@/services/types';

import { ClubFormFields } from './ClubFormFields';
import { ClubOption } from './ClubOption';
import { OpenStreetMapCredit } from './OpenStreetMapCredit';

type AddClubSheetProps = {
  isVisible: boolean;
  onClose: () => void;
  knownPosition: Coordinates | null;
  /** Receives the new club, or the existing one that the user recognized. */
  onSelect: (club: Club) => void;
};

/** The form outlives the sheet, so closing it by accident loses nothing. */
export function AddClubSheet({ isVisible, onClose, knownPosition, onSelect }: AddClubSheetProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useForm<ClubForm>({ resolver: zodResolver(clubFormSchema), defaultValues: { name: '', city: '' } });
  const addClub = useAddClub();
  const [similarClubs, setSimilarClubs] = useState<ClubSearchResult[] | null>(null);

  function closeSheet(): void {
    addClub.reset();
    setSimilarClubs(null);
    onClose();
  }

  function selectClub(club: Club): void {
    onSelect(club);
    form.reset();
    closeSheet();
  }

  const submit = form.handleSubmit((values) =>
    addClub.mutate(
      { ...values, shouldCheckSimilar: similarClubs === null },
      {
        onSuccess: (outcome) => {
          if (outcome.status === 'added') selectClub(outcome.club);
          else setSimilarClubs(outcome.clubs);
        },
      },
    ),
  );

  return (
    <Sheet
      isVisible={isVisible}
      onClose={closeSheet}
      title={similarClubs ? t('addClub.similarTitle') : t('addClub.title')}
      subtitle={similarClubs ? t('addClub.similarSubtitle') : t('addClub.subtitle')}
      footer={
        <>
          <ErrorNotice error={addClub.error} />
          <Button
            variant={similarClubs ? 'secondary' : 'primary'}
            label={similarClubs ? t('addClub.addAnyway') : t('addClub.submit')}
            isLoading={addClub.isPending}
            onPress={submit}
          />
        </>
      }
    >
      {similarClubs ? (
        <>
          {similarClubs.map((club) => (
            <ClubOption key={club.id} club={club} isSelected={false} onPress={() => selectClub(club)} />
          ))}
          <OpenStreetMapCredit clubs={similarClubs} />
        </>
      ) : (
        <ClubFormFields control={form.control} knownPosition={knownPosition} />
      )}
    </Sheet>
  );
}
