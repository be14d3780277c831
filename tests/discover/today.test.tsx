import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import TodayScreen from '@/app/(main)/index';
import { appendRequest } from '@/store/offlineQueue';

import { buildMatch, buildOptions, mockSummary } from '../invites/fixtures';
import {
  apiError,
  buildMe,
  getCurrentUrl,
  getRequests,
  mockApi,
  pendingResponse,
  renderScreen,
  signIn,
} from '../support';
import { buildPartner, buildSuggestion, mockSuggestions } from './fixtures';

const UNRATED_MATCH = {
  inviteId: 'invite-2',
  partner: { id: 'diego', firstName: 'Diego' },
  clubName: 'Club Norte',
  timeZone: 'Europe/Madrid',
  slotStart: '2020-01-14T18:30:00.000Z',
  slotEnd: '2020-01-14T20:00:00.000Z',
  state: 'open',
  result: null,
};

function queueInvite(refusal: { code: string } | null) {
  return appendRequest({
    requestId: 'request-1',
    userId: 'user-ana',
    kindName: 'invite',
    path: '/invites',
    body: { toId: 'marta' },
    summary: {},
    invalidates: [],
    createdAt: '2020-01-14T10:00:00.000Z',
    refusal,
  });
}

beforeEach(() => {
  mockSummary();
  mockSuggestions(buildSuggestion());
});

it('describes a card with its score, attributes and top two reasons', async () => {
  renderScreen(<TodayScreen />);

  expect(await screen.findByRole('button', { name: /^Marta/ })).toHaveAccessibleName(
    'Marta. Score 95 out of 100. Level C. Net player · Left side. Net game completes your baseline. Plays left, you play right',
  );
});

it('tags only the card that priority moved up', async () => {
  mockSuggestions(buildSuggestion({ partner: buildPartner('Jonas'), isPriority: true }), buildSuggestion());
  renderScreen(<TodayScreen />);

  expect(await screen.findByRole('button', { name: /Priority/ })).toHaveAccessibleName(/^Jonas/);
});

it.each([
  ['pending', 'outgoing', 'Invite sent'],
  ['pending', 'incoming', 'Invited you'],
  ['accepted', 'outgoing', 'Match planned'],
] as const)('labels a card with a %s %s invite "%s"', async (status, direction, expected) => {
  mockSuggestions(buildSuggestion({ openInvite: { id: 'invite-1', partnerId: 'marta', status, direction } }));
  renderScreen(<TodayScreen />);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it.each([
  [/^Marta/, '/partners/marta'],
  ['Profile', '/profile'],
  ['Invites', '/invites'],
  ['Events', '/events'],
  ['History', '/history'],
  ['Why not?', '/resolution'],
  ['All filters', '/filters'],
])('navigates from %s to %s', async (name, expected) => {
  renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name }));

  expect(getCurrentUrl()).toBe(expected);
});

it('renders the cached cards before any request is answered', () => {
  signIn();
  queryClient.setQueryData(['suggestions', {}], { suggestions: [buildSuggestion()] });
  mockApi('GET /suggestions', pendingResponse);
  mockApi('GET /invites/summary', pendingResponse);

  renderScreen(<TodayScreen />);

  expect(screen.getByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

it('keeps the cached cards and reports a refresh that failed', async () => {
  signIn();
  queryClient.setQueryData(['suggestions', {}], { suggestions: [buildSuggestion()] });
  mockApi('GET /suggestions', apiError(500, 'internal_error'));

  renderScreen(<TodayScreen />);

  expect(await screen.findByRole('alert')).toHaveTextContent(/Something went wrong/);
  expect(screen.getByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

it('shows the cards after Retry', async () => {
  mockApi('GET /suggestions', apiError(500, 'internal_error'));
  renderScreen(<TodayScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  mockSuggestions(buildSuggestion());

  fireEvent.press(retryButton);

  expect(await screen.findByRole('button', { name: /^Marta/ })).toBeOnTheScreen();
});

it('links an empty list to the resolution center', async () => {
  mockSuggestions();
  renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'No matches today — see why' }));

  expect(getCurrentUrl()).toBe('/resolution');
});

it('offers Resume instead of the list while matching is paused', async () => {
  renderScreen(<TodayScreen />, { me: buildMe({ profile: { pause: { until: null } } }) });

  expect(await screen.findByRole('button', { name: /Resume/ })).toBeOnTheScreen();
  expect(screen.queryByText('Today’s partners')).toBeNull();
});

it('shows the next match as the hero', async () => {
  mockSummary({ nextMatch: buildMatch() });
  renderScreen(<TodayScreen />);

  expect(await screen.findByText('19:30 with Marta')).toBeOnTheScreen();
});

it('shows a result to enter instead of the next match', async () => {
  mockSummary({ nextMatch: buildMatch() });
  mockApi('GET /results/pending', { matches: [UNRATED_MATCH] });
  renderScreen(<TodayScreen />);

  await screen.findByText('2 of 3 left');

  expect(await screen.findByText('How did it go?')).toBeOnTheScreen();
  expect(screen.queryByText('19:30 with Marta')).toBeNull();
});

it('counts waiting invites and unread messages in the badge', async () => {
  mockSummary({ waitingInviteCount: 2, unreadMessageCount: 1 });
  renderScreen(<TodayScreen />);

  expect(await screen.findByRole('button', { name: 'Invites, 3 new' })).toBeOnTheScreen();
});

it('shows no invite limit to a premium player', async () => {
  renderScreen(<TodayScreen />, { me: buildMe({ plan: 'premium' }) });

  expect(await screen.findByLabelText('Unlimited invites')).toBeOnTheScreen();
});

it('labels the card of a queued invite', async () => {
  await queueInvite(null);
  renderScreen(<TodayScreen />);

  expect(await screen.findByText('Invite queued')).toBeOnTheScreen();
});

it('counts a queued invite against the limit', async () => {
  await queueInvite(null);
  renderScreen(<TodayScreen />);

  expect(await screen.findByText('1 of 3 left')).toBeOnTheScreen();
});

it('leads from the badge to a queued invite that was refused', async () => {
  await queueInvite({ code: 'invite_limit_reached' });
  renderScreen(<TodayScreen />);

  fireEvent.press(await screen.findByRole('button', { name: 'Invites, 1 new' }));

  expect(getCurrentUrl()).toBe('/invites?tab=outgoing');
});

it('fetches the invite options of a card ahead of time', async () => {
  mockApi('GET /partners/marta/invite-options', buildOptions());
  renderScreen(<TodayScreen />);

  await waitFor(() => expect(getRequests('GET /partners/marta/invite-options')).toHaveLength(1));
});
