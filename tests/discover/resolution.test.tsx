import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import type { Schemas } from '@/api/types';
import ExclusionListScreen from '@/app/(main)/resolution/[code]';
import ResolutionScreen from '@/app/(main)/resolution/index';
import ScoringScreen from '@/app/(main)/scoring';

import { buildMe, getCurrentUrl, getRequests, mockApi, pressButton, renderScreen, timeoutError } from '../support';
import { buildPartner } from './fixtures';

const NO_COUNTS = {
  blocked: 0,
  level_gap: 0,
  no_shared_slot: 0,
  too_far: 0,
  declined_recently: 0,
  inactive: 0,
  low_skill: 0,
  low_side: 0,
  low_logistics: 0,
};
const TIPS: Schemas['Tip'][] = [
  { edit: { type: 'add_slot', day: 2, slot: 'eve' }, addedCount: 17, topTenCount: 3 },
  { edit: { type: 'set_distance', maxDistanceKm: 20 }, addedCount: 9, topTenCount: 0 },
];
const UNTIL = '2031-01-21T12:00:00.000Z';

function buildExclusion(code: string, detail = {}, firstName = 'Pablo') {
  const downRankedBy = code.startsWith('low_') ? 12 : null;
  return { candidate: buildPartner(firstName), distanceKm: 3, code, detail, downRankedBy } as Schemas['Exclusion'];
}

function renderResolution(overrides: Partial<Schemas['Resolution']> = {}) {
  mockApi('GET /exclusions', {
    nearbyCount: 212,
    eligibleCount: 64,
    outsideTopTenCount: 54,
    downRankedCount: 0,
    countsByCode: { ...NO_COUNTS, no_shared_slot: 71, level_gap: 49, too_far: 28 },
    exclusions: [],
    tips: TIPS,
    ...overrides,
  });
  return renderScreen(<ResolutionScreen />, { route: 'resolution/index', url: '/resolution' });
}

function renderExclusion(exclusion: Schemas['Exclusion']) {
  renderResolution({ countsByCode: { ...NO_COUNTS, [exclusion.code]: 1 }, exclusions: [exclusion] });
}

const renderList = (code: string) =>
  renderScreen(<ExclusionListScreen />, { route: 'resolution/[code]', url: `/resolution/${code}` });

it('accounts for every nearby player', async () => {
  renderResolution();

  expect(await screen.findByText('212 players near you')).toBeOnTheScreen();
  for (const text of [
    '10 in your top ten',
    '54 fit, scored lower',
    '49 level gap',
    '71 no shared time',
    '28 too far',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it.each([
  ['level_gap', { viewerLevel: 'C', candidateLevel: 'AElite' }, 'Level gap: C vs A-Elite'],
  ['no_shared_slot', {}, 'No shared availability'],
  ['too_far', { distanceKm: 19, maxDistanceKm: 15 }, 'About 19 km, your limit is 15'],
  ['too_far', { distanceKm: 15, maxDistanceKm: 15 }, 'Just past your 15 km limit'],
  ['declined_recently', { source: 'dismissed', until: UNTIL }, /^Not interested, until .*21 Jan$/],
  ['declined_recently', { source: 'declined', until: UNTIL }, /^Invite declined, back on .*21 Jan$/],
  ['inactive', {}, 'Hasn’t opened Dupla for 30 days'],
  ['blocked', {}, 'You blocked this player'],
])('explains %s with %j', async (code, detail, expected) => {
  renderExclusion(buildExclusion(code, detail));

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('shows the lost points under Ranked lower', async () => {
  renderExclusion(buildExclusion('low_side', { side: 'left' }));

  fireEvent.press(await screen.findByRole('tab', { name: 'Ranked lower' }));

  expect(screen.getByText('Same side: −12 points')).toBeOnTheScreen();
});

it('undoes "Not interested"', async () => {
  mockApi('DELETE /partners/pablo/dismissal');
  renderExclusion(buildExclusion('declined_recently', { source: 'dismissed', until: UNTIL }));

  await pressButton('Undo Not interested for Pablo');

  expect(await screen.findByText('Pablo can be suggested again')).toBeOnTheScreen();
});

it('offers no Undo for a declined invite', async () => {
  renderExclusion(buildExclusion('declined_recently', { source: 'declined', until: UNTIL }));

  await screen.findByText('Pablo');

  expect(screen.queryByText('Undo')).toBeNull();
});

it.each([
  ['Add this slot', { type: 'add_slot', day: 2, slot: 'eve' }, 'Wednesday evening added to your week'],
  ['Go up to 20 km', { type: 'set_distance', maxDistanceKm: 20 }, 'You now see players up to 20 km away'],
])('applies a tip with one tap on "%s"', async (name, expectedEdit, expectedText) => {
  mockApi('POST /tips/apply', buildMe());
  renderResolution();

  await pressButton(name);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(getRequests('POST /tips/apply').map(({ body }) => body)).toEqual([expectedEdit]);
});

it('says why a tip was not applied', async () => {
  mockApi('POST /tips/apply', timeoutError());
  renderResolution();

  await pressButton('Add this slot');

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

it('shares the app when no edit helps', async () => {
  const { services } = renderResolution({ tips: [] });

  await pressButton('Share Dupla');

  await waitFor(() => expect(services.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('on Dupla')));
});

it('links a code to its full list', async () => {
  renderResolution();

  fireEvent.press(await screen.findByLabelText('Level gap: See all 49'));

  expect(getCurrentUrl()).toBe('/resolution/level_gap');
});

it('loads the next page at the end of a list', async () => {
  mockApi('GET /exclusions/inactive', ({ params }) =>
    params.cursor === 'page-2'
      ? { exclusions: [buildExclusion('inactive', {}, 'Nora')], nextCursor: null }
      : { exclusions: [buildExclusion('inactive')], nextCursor: 'page-2' },
  );
  renderList('inactive');
  await screen.findByText('Pablo');

  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');

  expect(await screen.findByText('Nora')).toBeOnTheScreen();
});

it('redirects an unknown code to the resolution center', async () => {
  renderList('nonsense');

  await waitFor(() => expect(getCurrentUrl()).toBe('/resolution'));
});

it('lists the six weights in "How scoring works"', () => {
  renderScreen(<ScoringScreen />, { route: 'scoring' });

  expect(screen.getAllByText(/ · \d+ points$/).map((text) => text.props.children)).toEqual([
    'Skill · 30 points',
    'Playing style · 15 points',
    'Communication · 10 points',
    'Coaching · 10 points',
    'Side · 15 points',
    'Logistics · 20 points',
  ]);
});
