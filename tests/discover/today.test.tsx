import { fireEvent, screen } from '@testing-library/react-native';

import { queryClient } from '@/api/queryClient';
import TodayScreen from '@/app/(main)/index';

import { apiError, buildMe, getCurrentUrl, mockApi, pendingResponse, renderScreen, signIn } from '../support';
import { buildPartner, buildSuggestion, mockInviteSummary, mockSuggestions } from './fixtures';

beforeEach(() => {
  mockInviteSummary();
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
