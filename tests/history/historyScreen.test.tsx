import { fireEvent, screen } from '@testing-library/react-native';

import type { Analytics, HistoryEntry } from '@/api/history';
import type { Match } from '@/api/results';
import HistoryScreen from '@/app/(main)/history';

import { buildMatch, buildRatedMatch, WON_RESULT } from '../results/fixtures';
import { apiError, buildMe, getCurrentUrl, getRequests, mockApi, renderScreen } from '../support';

const START_POINT = { time: '2025-03-01T10:00:00.000Z', levelRating: 150 };
const NO_MATCHES = { winCount: 0, matchCount: 0 };
const ANALYTICS: Analytics = {
  levelRating: 166,
  level: 'C',
  points: [START_POINT, { time: '2025-03-04T21:00:00.000Z', levelRating: 166 }],
  overall: { winCount: 2, matchCount: 3 },
  left: { winCount: 2, matchCount: 3 },
  right: NO_MATCHES,
};

function renderPremiumScreen() {
  renderScreen(<HistoryScreen />, { route: 'history', me: buildMe({ plan: 'premium', premiumSource: 'store' }) });
}

function renderHistory(matches: Match[], analytics = ANALYTICS) {
  const entries = matches.map((match): HistoryEntry => ({ type: 'match', id: match.inviteId, match }));
  mockApi('GET /history', { entries, nextCursor: null });
  mockApi('GET /history/analytics', analytics);
  renderPremiumScreen();
}

describe('for a Premium user', () => {
  it.each([
    'Chart: level rating from 150 on 1 Mar 2025 to 166 on 4 Mar 2025, over 3 matches.',
    'Left: 67% won, 2 of 3',
    'Right: no matches yet',
  ])('gives screen readers "%s"', async (name) => {
    renderHistory([buildRatedMatch()]);

    expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
  });

  it('says what to do without matches', async () => {
    renderHistory([], { ...ANALYTICS, points: [START_POINT], overall: NO_MATCHES, left: NO_MATCHES });

    expect(await screen.findByRole('button', { name: 'Find a partner' })).toBeOnTheScreen();
  });

  it("shows a match's terms", async () => {
    renderHistory([buildRatedMatch({ starsSource: 'received' })]);

    fireEvent.press(await screen.findByRole('button', { name: /^Won 6-3 6-4.*Level rating \+16$/ }));

    expect(await screen.findByText('5 stars from Diego')).toBeOnTheScreen();
  });

  it('opens the invite sheet from "Play again"', async () => {
    renderHistory([buildRatedMatch()]);
    fireEvent.press(await screen.findByRole('button', { name: /^Won/ }));

    fireEvent.press(await screen.findByRole('button', { name: 'Play again' }));

    expect(getCurrentUrl()).toBe('/partners/user-diego?invite=1');
  });

  it('offers no "Play again" with a deleted player', async () => {
    renderHistory([buildRatedMatch({}, { partner: { id: 'user-diego', firstName: null } })]);

    fireEvent.press(await screen.findByRole('button', { name: /With Deleted player/ }));

    await screen.findByText('From 150 to 166');
    expect(screen.queryByRole('button', { name: 'Play again' })).toBeNull();
  });

  it('opens the form for a match that is still to be rated', async () => {
    renderHistory([buildMatch({ result: WON_RESULT })]);

    fireEvent.press(await screen.findByRole('button', { name: /Rate$/ }));

    expect(getCurrentUrl()).toBe('/result/invite-1');
  });

  it('falls back to the preview when the server says that Premium has ended', async () => {
    mockApi('GET /history', apiError(403, 'premium_required'));

    renderPremiumScreen();

    expect(await screen.findByText('Example, not your data')).toBeOnTheScreen();
  });
});

describe('for a free user', () => {
  it('shows an example without requesting the history', () => {
    renderScreen(<HistoryScreen />, { route: 'history' });

    expect(screen.getByText('Example, not your data')).toBeOnTheScreen();
    expect(getRequests('GET /history')).toEqual([]);
  });

  it('leads to the Paywall', () => {
    renderScreen(<HistoryScreen />, { route: 'history' });

    fireEvent.press(screen.getByRole('button', { name: 'Unlock your history' }));

    expect(getCurrentUrl()).toBe('/paywall?reason=history');
  });
});
