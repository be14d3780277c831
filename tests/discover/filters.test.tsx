import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import FiltersScreen from '@/app/(main)/filters';
import TodayScreen from '@/app/(main)/index';
import { saveFilters, useFiltersStore } from '@/store/filters';

import { mockSummary } from '../invites/fixtures';
import {
  apiError,
  buildMe,
  getCurrentUrl,
  getRequests,
  mockApi,
  networkError,
  pressButton,
  renderScreen,
  TEST_CLUB,
} from '../support';
import { buildSuggestion, mockSuggestions } from './fixtures';

const PREMIUM_ME = buildMe({ plan: 'premium', premiumSource: 'store' });

const getLastParams = () => getRequests('GET /suggestions').at(-1)?.params;
const pressRadio = async (name: string) => fireEvent.press(await screen.findByRole('radio', { name }));

beforeEach(() => {
  mockSummary();
  mockSuggestions(buildSuggestion());
});

describe('the filter bar', () => {
  it.each([
    ['Club', 'Club Norte', { clubId: 'club-1' }],
    ['Time', 'Monday', { day: 0 }],
    ['Time', 'Evening', { slot: 'eve' }],
    ['Court', 'Indoor', { courtType: 'indoor' }],
    ['Style', 'Defender', { style: 'defender' }],
    ['Coaching', 'Wants tips', { coaching: 'wants_tips' }],
    ['Side', 'Right side', { side: 'right' }],
  ])('applies and shows %s: %s', async (filter, option, expected) => {
    renderScreen(<TodayScreen />, { me: PREMIUM_ME });
    await pressButton(filter);
    await pressRadio(option);

    await pressButton('Show partners');

    await waitFor(() => expect(getLastParams()).toEqual(expected));
    expect(screen.getByRole('button', { name: `${filter}: ${option}` })).toBeOnTheScreen();
  });

  it.each(['Style', 'Coaching', 'Side'])('opens the Paywall for a free player who taps %s', async (filter) => {
    renderScreen(<TodayScreen />);

    await pressButton(`${filter}, Premium filter`);

    expect(getCurrentUrl()).toBe('/paywall?reason=filters');
  });

  it('clears every filter in one tap', async () => {
    saveFilters('user-ana', { day: 0, courtType: 'indoor' });
    renderScreen(<TodayScreen />);

    await pressButton('Clear filters');

    await waitFor(() => expect(getLastParams()).toEqual({}));
  });

  it('says that the filters caused an empty list', async () => {
    saveFilters('user-ana', { day: 0 });
    mockSuggestions();
    renderScreen(<TodayScreen />);

    expect(await screen.findByText('Nobody fits these filters')).toBeOnTheScreen();
  });
});

describe('saved filters', () => {
  it('do not apply to another account', async () => {
    saveFilters('user-other', { courtType: 'indoor' });
    renderScreen(<TodayScreen />);

    await screen.findByRole('button', { name: /^Marta/ });

    expect(getLastParams()).toEqual({});
  });

  it('lose their advanced part on the free plan', async () => {
    saveFilters('user-ana', { courtType: 'indoor', style: 'defender' });
    renderScreen(<TodayScreen />);

    await screen.findByRole('button', { name: /^Marta/ });

    expect(getLastParams()).toEqual({ courtType: 'indoor' });
  });

  it('cause no error when Premium has ended on the server only', async () => {
    saveFilters('user-ana', { style: 'defender' });
    mockApi('GET /suggestions', ({ params }) =>
      params.style ? apiError(403, 'premium_required') : { suggestions: [buildSuggestion()] },
    );
    renderScreen(<TodayScreen />, { me: PREMIUM_ME });
    mockApi('GET /me', buildMe());

    expect(await screen.findByRole('button', { name: 'Style, Premium filter' })).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
  });
});

describe('the Filters screen', () => {
  it('saves the distance to the profile', async () => {
    mockApi('POST /tips/apply', buildMe({ profile: { maxDistanceKm: 16 } }));
    renderScreen(<FiltersScreen />, { route: 'filters' });
    await pressButton(/^Increase/);

    await pressButton('Show partners');

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
    expect(getRequests('POST /tips/apply')[0]?.body).toEqual({ type: 'set_distance', maxDistanceKm: 16 });
  });

  it('keeps the choices when the distance cannot be saved', async () => {
    mockApi('POST /tips/apply', networkError());
    renderScreen(<FiltersScreen />, { route: 'filters' });
    await pressButton(/^Increase/);
    await pressRadio('Indoor');

    await pressButton('Show partners');

    expect(await screen.findByRole('alert')).toHaveTextContent(/reach Dupla/);
    expect(screen.getByRole('radio', { name: 'Indoor' })).toBeChecked();
  });

  it('filters by a club found by search', async () => {
    mockApi('GET /clubs', { clubs: [{ ...TEST_CLUB, id: 'club-2', name: 'La Dehesa', distanceKm: 4 }] });
    renderScreen(<FiltersScreen />, { route: 'filters' });
    fireEvent.changeText(screen.getByLabelText('Search another club'), 'dehesa');
    await pressButton(/La Dehesa/);

    await pressButton('Show partners');

    expect(useFiltersStore.getState().filters).toEqual({ club: { id: 'club-2', name: 'La Dehesa' } });
  });

  it('opens the Paywall from a locked row', async () => {
    renderScreen(<FiltersScreen />, { route: 'filters' });

    await pressButton('Side, Premium filter');

    expect(getCurrentUrl()).toBe('/paywall?reason=filters');
  });
});
