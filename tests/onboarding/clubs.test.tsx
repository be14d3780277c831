import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import type { Club } from '@/api/clubs';
import { ClubsField } from '@/components/profile-fields';
import type { Coordinates } from '@/services/types';

import type { FakeSettings } from '../../dev/fakes/switches';
import { apiError, getRequests, mockApi, pressButton, renderScreen, TEST_CLUB } from '../support';

const NEARBY_CLUB = { ...TEST_CLUB, distanceKm: 3.8 };
const NEW_CLUB = { ...TEST_CLUB, id: 'club-2', name: 'Norte Pádel' };

const searchClubs = (text: string) => fireEvent.changeText(screen.getByRole('searchbox'), text);

function ClubsForm({ initialClubs }: { initialClubs: Club[] }) {
  const [clubs, setClubs] = useState(initialClubs);
  const [position, setPosition] = useState<Coordinates | null>(null);
  return <ClubsField value={clubs} onChange={setClubs} position={position} onPositionChange={setPosition} />;
}

function renderClubs(fakes: Partial<FakeSettings> = {}, initialClubs: Club[] = []) {
  return renderScreen(<ClubsForm initialClubs={initialClubs} />, { fakes });
}

async function submitNewClub() {
  await pressButton('Add your club');
  fireEvent.changeText(screen.getByLabelText('Club name'), ' Norte  Pádel ');
  fireEvent.changeText(screen.getByLabelText('City'), 'Madrid');
  await pressButton('I’m at the club');
  await screen.findByText('Location set');
  await pressButton('Add club');
}

beforeEach(() => {
  mockApi('GET /clubs', { clubs: [{ ...TEST_CLUB, distanceKm: null }] });
  mockApi('GET /clubs/nearby', { clubs: [NEARBY_CLUB] });
  mockApi('GET /clubs/similar', { clubs: [] });
  mockApi('POST /clubs', NEW_CLUB);
});

describe('finding a club', () => {
  it('lists nearby clubs with their distance', async () => {
    renderClubs();

    await pressButton('Near me');

    expect(await screen.findByText('Madrid · 4 courts · 4 km')).toBeOnTheScreen();
  });

  it('selects a club from its map marker', async () => {
    renderClubs();
    await pressButton('Map');

    await pressButton('Club Norte');

    expect(screen.getByRole('checkbox', { name: /Club Norte/ })).toBeChecked();
  });

  it('searches without a position when location is denied', async () => {
    renderClubs({ location: 'denied' });
    await pressButton('Map');
    await screen.findByText('Location is off');

    searchClubs(' norte ');

    await screen.findByRole('checkbox', { name: /Club Norte/ });
    expect(getRequests('GET /clubs')[0]?.params).toEqual({ q: 'norte' });
  });

  it('links to the phone’s settings when location is denied', async () => {
    const { services } = renderClubs({ location: 'denied' });
    await pressButton('Near me');

    await pressButton('Open settings');

    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });

  it('keeps the list when the map tiles fail', async () => {
    renderClubs({ map: 'fails' });

    await pressButton('Map');

    await screen.findByText('The map didn’t load');
    expect(await screen.findByRole('checkbox', { name: /Club Norte/ })).toBeOnTheScreen();
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with isImported %s, shows %i OpenStreetMap credits', async (isImported, expectedCount) => {
    mockApi('GET /clubs', { clubs: [{ ...NEARBY_CLUB, isImported }] });
    renderClubs();

    searchClubs('norte');

    await screen.findByRole('checkbox');
    expect(screen.queryAllByRole('link', { name: /OpenStreetMap/ })).toHaveLength(expectedCount);
  });

  it('refuses an eleventh club', async () => {
    renderClubs(
      {},
      Array.from({ length: 10 }, (_, index) => ({ ...TEST_CLUB, id: `selected-${index}` })),
    );

    fireEvent.press(await screen.findByRole('checkbox', { checked: false }));

    expect(screen.getByRole('alert')).toHaveTextContent('You can choose up to 10 clubs.');
  });
});

describe('adding a club', () => {
  it('requires a position', async () => {
    renderClubs();
    await pressButton('Add your club');

    await pressButton('Add club');

    expect(await screen.findByText('Show us where the club is.')).toBeOnTheScreen();
  });

  it('creates the club at the phone’s position and selects it', async () => {
    renderClubs();

    await submitNewClub();

    await screen.findByRole('button', { name: 'Remove Norte Pádel' });
    expect(getRequests('POST /clubs')[0]?.body).toEqual({
      name: 'Norte Pádel',
      city: 'Madrid',
      lat: 40.417,
      lon: -3.704,
    });
  });

  it('selects a similar club instead of creating a duplicate', async () => {
    mockApi('GET /clubs/similar', { clubs: [NEARBY_CLUB] });
    renderClubs();
    await submitNewClub();

    fireEvent.press(await screen.findByRole('checkbox', { name: /Club Norte/ }));

    await screen.findByRole('button', { name: 'Remove Club Norte' });
    expect(getRequests('POST /clubs')).toEqual([]);
  });

  it('creates the club when the user rejects the similar ones', async () => {
    mockApi('GET /clubs/similar', { clubs: [NEARBY_CLUB] });
    renderClubs();
    await submitNewClub();

    await pressButton('No, add my club');

    expect(await screen.findByRole('button', { name: 'Remove Norte Pádel' })).toBeOnTheScreen();
  });

  it('keeps the typed name when the server refuses the position', async () => {
    mockApi('POST /clubs', apiError(400, 'club_location_invalid'));
    renderClubs();

    await submitNewClub();

    await screen.findByText(/isn’t in any country/);
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue(' Norte  Pádel ');
  });
});
