import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useMe } from '@/api/me';
import { SearchField, Stack, useDebouncedValue } from '@/components/ui';
import type { Filters } from '@/lib/filters';

import { ChoiceChips } from './ChoiceChips';
import { ClubSearchResults } from './ClubSearchResults';

const MAX_SEARCH_LENGTH = 120;

type ClubFilterProps = { value: Filters['club']; onChange: (club: Filters['club']) => void };

/** Offers the player's own clubs, and a search for any other. */
export function ClubFilter({ value, onChange }: ClubFilterProps): ReactElement {
  const { t } = useTranslation('filters');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useDebouncedValue(searchText.trim());
  const ownClubs = useMe().data?.profile?.clubs ?? [];
  const clubs = value && !ownClubs.some(({ id }) => id === value.id) ? [...ownClubs, value] : ownClubs;

  function selectClub(club: Filters['club']): void {
    setSearchText('');
    onChange(club && { id: club.id, name: club.name });
  }

  return (
    <Stack gap="sm">
      <ChoiceChips
        label={t('names.club')}
        anyLabel={t('any.club')}
        options={clubs.map(({ id, name }) => ({ value: id, label: name }))}
        value={value?.id}
        onChange={(clubId) => selectClub(clubs.find(({ id }) => id === clubId))}
      />
      <SearchField
        label={t('clubSearch.label')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_SEARCH_LENGTH}
      />
      {searchText !== '' && debouncedText !== '' && (
        <ClubSearchResults searchText={debouncedText} origin={ownClubs[0]} onSelect={selectClub} />
      )}
    </Stack>
  );
}
