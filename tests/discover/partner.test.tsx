import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import PartnerScreen from '@/app/(main)/partners/[id]';

import { buildOptions, mockSummary } from '../invites/fixtures';
import {
  apiError,
  getCurrentUrl,
  getRequests,
  mockApi,
  networkError,
  pendingResponse,
  pressButton,
  renderScreen,
} from '../support';
import { buildPartnerDetail, buildSuggestion, mockSuggestions } from './fixtures';

const renderPartner = (url = '/partners/marta') => renderScreen(<PartnerScreen />, { route: 'partners/[id]', url });

beforeEach(() => {
  mockSummary();
  mockSuggestions(buildSuggestion());
  mockApi('GET /partners/marta', buildPartnerDetail());
  mockApi('GET /partners/marta/invite-options', buildOptions());
});

it('shows six bars whose points add up to the score', async () => {
  renderPartner();

  expect(await screen.findByRole('heading', { name: 'Why 95?' })).toBeOnTheScreen();
  expect(screen.getByText('28 + 15 + 10 + 8 + 15 + 19')).toBeOnTheScreen();
  expect(screen.getAllByRole('progressbar').map((bar) => bar.props['aria-label'])).toEqual([
    'Skill: 28 of 30 points',
    'Playing style: 15 of 15 points',
    'Communication: 10 of 10 points',
    'Coaching: 8 of 10 points',
    'Side: 15 of 15 points',
    'Logistics: 19 of 20 points',
  ]);
});

it.each([
  'Almost your level, 12 rating points apart',
  'You both just want to play',
  '3 shared slots, about 3 km away',
  'Sat morning',
  'Club Norte',
])('shows "%s" from the card while the detail request is unanswered', async (expected) => {
  mockApi('GET /partners/marta', pendingResponse);
  renderPartner();

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('keeps the score of the card when the detail differs', async () => {
  mockApi('GET /partners/marta', buildPartnerDetail({ score: 80 }));
  renderPartner();

  await screen.findByText('Self-assessed');

  expect(await screen.findByRole('heading', { name: 'Why 95?' })).toBeOnTheScreen();
});

it('shows a partner who is not among the suggestions', async () => {
  mockSuggestions();
  renderPartner();

  expect(await screen.findByRole('heading', { name: 'Why 95?' })).toBeOnTheScreen();
});

it('shows the next free time in the zone of the club', async () => {
  renderPartner();

  expect(await screen.findByText(/14 Jan · 19:30$/)).toBeOnTheScreen();
});

it('shows the match count, average stars and tags of a rated partner', async () => {
  const ratings = { count: 9, averageStars: 4.6, tags: [{ tag: 'punctual' as const, count: 7 }] };
  mockApi('GET /partners/marta', buildPartnerDetail({ reputation: { matchCount: 14, ratings } }));
  renderPartner();

  expect(await screen.findByText('Level from 14 matches')).toBeOnTheScreen();
  expect(screen.getByText('4.6')).toBeOnTheScreen();
  expect(screen.getByText('Punctual · 7')).toBeOnTheScreen();
});

it('gives the reason in place of Invite when the partner cannot be invited', async () => {
  mockApi('GET /partners/marta', buildPartnerDetail({ canInvite: false, exclusionCode: 'level_gap' }));
  renderPartner();

  expect(await screen.findByText('You are more than one level apart.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Invite' })).toBeNull();
});

it.each([
  ['no_shared_slot', 'Add a slot', '/profile/availability'],
  ['too_far', 'Widen it', '/profile/clubs'],
] as const)('leads from the exclusion %s to the field that lifts it', async (exclusionCode, name, expectedUrl) => {
  mockApi('GET /partners/marta', buildPartnerDetail({ canInvite: false, exclusionCode }));
  renderPartner();

  await pressButton(name);

  expect(getCurrentUrl()).toBe(expectedUrl);
});

it('says that a player is no longer available, although a card is cached', async () => {
  mockApi('GET /partners/marta', apiError(404, 'not_found'));
  renderPartner();

  expect(await screen.findByText('This player is no longer available')).toBeOnTheScreen();
});

it('leads to an incoming invite instead of offering a second one', async () => {
  const openInvite = { id: 'invite-1', partnerId: 'marta', status: 'pending', direction: 'incoming' } as const;
  mockSuggestions(buildSuggestion({ openInvite }));
  renderPartner();

  await pressButton('Answer invite');

  expect(getCurrentUrl()).toBe('/invites?tab=incoming');
});

it('deletes the dismissal on Undo, after the screen has closed', async () => {
  mockApi('PUT /partners/marta/dismissal');
  mockApi('DELETE /partners/marta/dismissal');
  renderPartner();
  await pressButton('Not interested');
  await waitFor(() => expect(getCurrentUrl()).toBe('/'));

  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Marta can be suggested again')).toBeOnTheScreen();
  expect(getRequests('DELETE /partners/marta/dismissal')).toHaveLength(1);
});

it('stays open and says why when "Not interested" fails', async () => {
  mockApi('PUT /partners/marta/dismissal', networkError());
  renderPartner();

  await pressButton('Not interested');

  expect(await screen.findByText(/reach Dupla/)).toBeOnTheScreen();
  expect(getCurrentUrl()).toBe('/partners/marta');
});

it('opens the invite sheet from Invite', async () => {
  renderPartner();

  await pressButton('Invite');

  expect(await screen.findByText('Invite Marta')).toBeOnTheScreen();
});

it('opens with the invite sheet when the link asks for it', async () => {
  renderPartner('/partners/marta?invite=1');

  expect(await screen.findByText('Invite Marta')).toBeOnTheScreen();
});

it('opens the Paywall from Invite when none are left', async () => {
  mockSummary({ remainingInviteCount: 0 });
  renderPartner();

  await pressButton('Invite');

  await waitFor(() => expect(getCurrentUrl()).toBe('/paywall?reason=invite_limit'));
});

it('closes after the partner is blocked from the menu', async () => {
  mockApi('PUT /blocks/marta');
  renderPartner();
  await pressButton('More options');
  await pressButton('Block Marta');

  await pressButton('Block');

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
});
