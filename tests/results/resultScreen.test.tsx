import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { invalidateResources } from '@/api/queryClient';
import type { Match } from '@/api/results';
import ResultScreen from '@/app/(main)/result/[inviteId]';

import {
  apiError,
  buildMe,
  getCurrentUrl,
  getRequests,
  mockApi,
  pendingResponse,
  renderScreen,
  setOffline,
} from '../support';
import { buildMatch, buildRatedMatch, WON_RESULT } from './fixtures';

const POST_ROUTE = 'POST /invites/invite-1/result';

async function renderResult(match = buildMatch(), me = buildMe()) {
  mockApi('GET /invites/invite-1/result', match);
  renderScreen(<ResultScreen />, { route: 'result/[inviteId]', url: '/result/invite-1', me });
  await screen.findByText(/With Diego/);
}

function mockSavedMatch(ratedMatch: Match) {
  mockApi(POST_ROUTE, () => {
    mockApi('GET /invites/invite-1/result', ratedMatch);
    return ratedMatch;
  });
}

function enterScore(score: string) {
  score.split(' ').forEach((set, index) => {
    fireEvent.changeText(screen.getByLabelText(`Set ${index + 1}, your games`), set[0]);
    fireEvent.changeText(screen.getByLabelText(`Set ${index + 1}, opponents’ games`), set[2]);
  });
}

async function pressSave() {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: /^Save/ })));
}

async function saveResult(score = '6-3 6-4') {
  enterScore(score);
  fireEvent.press(screen.getByRole('radio', { name: '5 stars' }));
  await pressSave();
}

describe('the result form', () => {
  it('sends the sets, the preferred side, the stars and the tags', async () => {
    mockSavedMatch(buildRatedMatch());
    await renderResult();
    fireEvent.press(screen.getByRole('checkbox', { name: 'Punctual' }));

    await saveResult('7-5');

    await screen.findByText('Result saved');
    expect(getRequests(POST_ROUTE)[0]?.body).toEqual({
      requestId: expect.any(String),
      sets: [{ us: 7, them: 5 }],
      sidePlayed: 'left',
      stars: 5,
      tags: ['punctual'],
    });
  });

  it.each([
    ['8-6', 'Set 1: a set can’t go past 7 games.'],
    ['6-7 5-3 7-5', 'Set 2: the winners need at least 6 games.'],
    ['4-7 6-4 6-1', 'Set 1: 7 games only happen at 7-5 or 7-6.'],
  ])('blocks %s with "%s"', async (score, expectedMessage) => {
    await renderResult();

    await saveResult(score);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(getRequests(POST_ROUTE)).toEqual([]);
  });

  it('names everything that is missing when it is saved empty', async () => {
    await renderResult(buildMatch(), buildMe({ profile: { side: 'either' } }));

    await pressSave();

    expect(screen.getByText('Set 1: enter the games of both teams.')).toBeOnTheScreen();
    expect(screen.getByText('Choose the side you played.')).toBeOnTheScreen();
    expect(screen.getByText('Give your partner 1 to 5 stars.')).toBeOnTheScreen();
  });

  it('keeps the score when the server refuses it', async () => {
    mockApi(POST_ROUTE, apiError(409, 'result_too_early'));
    await renderResult();

    await saveResult();

    expect(await screen.findByText('The match hasn’t started yet.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Set 2, opponents’ games')).toHaveDisplayValue('4');
  });

  it('lets the second player rate without entering a score', async () => {
    const result = { ...WON_RESULT!, isSubmittedByViewer: false };
    mockSavedMatch(buildRatedMatch({ starsSource: 'received' }, { result }));
    await renderResult(buildMatch({ result }));
    fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));

    await pressSave();

    expect(await screen.findByText('Rating saved')).toBeOnTheScreen();
  });

  it("drops a half-typed score when the partner's result arrives", async () => {
    const result = { ...WON_RESULT!, isSubmittedByViewer: false };
    mockSavedMatch(buildRatedMatch({ starsSource: 'received' }, { result }));
    await renderResult();
    enterScore('5-3');
    fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));
    await pressSave();
    mockApi('GET /invites/invite-1/result', buildMatch({ result }));
    await act(() => invalidateResources('results'));
    await screen.findByText('Diego entered this score. The first result stands.');

    await pressSave();

    expect(await screen.findByText('Rating saved')).toBeOnTheScreen();
  });

  it('opens for a match that was cached before it started', async () => {
    await renderResult(buildMatch({ state: 'too_early' }));

    expect(screen.getByRole('button', { name: 'Save result' })).toBeOnTheScreen();
  });
});

describe('the confirmation', () => {
  it.each([
    [{}, 'Provisional: your stars count until Diego rates you, and never against you.'],
    [{ levelRatingBefore: 190, levelRatingAfter: 206, levelAfter: 'B' }, 'You moved up to Level B'],
    [{ levelRatingBefore: 495, levelRatingAfter: 500, clampTerm: -11 }, 'Ratings stop at 500'],
  ] as const)('for %j says "%s"', async (change, expectedText) => {
    mockSavedMatch(buildRatedMatch(change));
    await renderResult();

    await saveResult();

    await screen.findByText('Result saved');
    expect(screen.getAllByText(expectedText).at(-1)).toBeOnTheScreen();
  });

  it('gives the current rating when later matches have moved it', async () => {
    const result = { ...WON_RESULT!, isSubmittedByViewer: false };
    mockSavedMatch(buildRatedMatch({ starsSource: 'received' }, { result }));
    await renderResult(buildMatch({ result }), buildMe({ profile: { levelRating: 174 } }));
    fireEvent.press(screen.getByRole('radio', { name: '3 stars' }));

    await pressSave();

    expect(await screen.findByText(/you’re now at 174/)).toBeOnTheScreen();
  });

  it('returns to Today', async () => {
    mockSavedMatch(buildRatedMatch());
    await renderResult();
    await saveResult();
    await screen.findByText('Result saved');

    fireEvent.press(screen.getAllByRole('button', { name: 'Back to Today' }).at(-1)!);

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
  });
});

describe('a result saved offline', () => {
  async function queueResult() {
    await renderResult();
    setOffline(true);
    await saveResult();
    return screen.findByText('Queued on this phone');
  }

  it('shows as queued', async () => {
    expect(await queueResult()).toBeOnTheScreen();
  });

  it('does not return to the form between its delivery and the refetch of the match', async () => {
    await queueResult();
    mockApi(POST_ROUTE, buildRatedMatch());
    mockApi('GET /invites/invite-1/result', pendingResponse);

    setOffline(false);
    await act(flushOfflineQueue);

    expect(screen.queryByRole('button', { name: 'Save result' })).toBeNull();
  });

  it('is confirmed once it has been delivered', async () => {
    await queueResult();
    mockSavedMatch(buildRatedMatch());

    setOffline(false);
    await act(flushOfflineQueue);

    expect(await screen.findByText('Result saved')).toBeOnTheScreen();
  });

  it('shows why the server refused it later', async () => {
    await queueResult();
    mockApi(POST_ROUTE, apiError(409, 'result_too_late'));

    setOffline(false);
    await act(flushOfflineQueue);

    expect(await screen.findByText('Results and ratings close 7 days after a match.')).toBeOnTheScreen();
  });
});

it.each([
  [buildMatch({ state: 'too_early', slotStart: '2099-03-04T18:30:00.000Z' }), 'Play first, score later'],
  [buildMatch({ state: 'too_late' }), 'This match is closed'],
  [buildMatch({ state: 'not_confirmed' }), 'No result to enter'],
  [buildRatedMatch(), 'You’ve rated this match'],
])('explains a match that takes no input (%#)', async (match, expectedText) => {
  await renderResult(match);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
