import { describe, expect, it } from 'vitest';
import { getReputation } from '../../src/results/reputation.ts';
import { createTestUser } from '../support/factories.ts';
import { START_TIME, startTestServer } from '../support/testServer.ts';
import { createPair, createPlayedMatch, postResult } from './support.ts';

const server = await startTestServer();

async function createPlayerWithResults(results: Record<string, unknown>[]) {
  const ana = await createTestUser(server, { isPremium: true });
  const ben = await createTestUser(server);
  for (const result of results) await postResult(ana, await createPlayedMatch(server, ana, ben), result).expect(200);
  return ana;
}

async function createPlayerWithRatings(ratings: Record<string, unknown>[]) {
  const ana = await createTestUser(server);
  const ben = await createTestUser(server);
  const inviteIds = [];
  for (const rating of ratings) {
    const inviteId = await createPlayedMatch(server, ana, ben);
    await postResult(ben, inviteId, rating).expect(200);
    inviteIds.push(inviteId);
  }
  return { ana, inviteIds };
}

it.each(['/history', '/history/analytics'])('GET %s returns premium_required to a free user', async (path) => {
  const user = await createTestUser(server);

  const { body } = await user.api.get(path).expect(403);

  expect(body.code).toBe('premium_required');
});

describe('GET /history', () => {
  it('lists matches and manual changes, newest first', async () => {
    const ana = await createPlayerWithResults([{ stars: 5 }, { score: '3-6 4-6', stars: 4 }]);
    await ana.api.put('/me/level').send({ level: 'B' });

    const { body } = await ana.api.get('/history');

    expect(body.entries).toMatchObject([
      { type: 'manual', change: { levelRatingBefore: 162, levelRatingAfter: 250 } },
      { type: 'match', match: { levelChange: { levelRatingBefore: 166, outcomeTerm: -8, starsTerm: 4 } } },
      { type: 'match', match: { levelChange: { levelRatingBefore: 150, levelRatingAfter: 166 } } },
    ]);
  });

  it('continues from nextCursor until the oldest match', async () => {
    const ana = await createPlayerWithResults(Array(21).fill({ stars: 3 }));
    const firstPage = await ana.api.get('/history');

    const { body } = await ana.api.get('/history').query({ cursor: firstPage.body.nextCursor });

    expect(body).toMatchObject({ entries: [{ match: { levelChange: { levelRatingAfter: 158 } } }], nextCursor: null });
  });

  it('hides the terms of a match that the user has yet to rate', async () => {
    const { ana, ben, inviteId } = await createPair(server, { isPremium: true });
    await postResult(ben, inviteId, { stars: 1 });

    const { body } = await ana.api.get('/history');

    expect(body.entries[0].match).toMatchObject({ state: 'open', levelChange: null });
  });

  it('refuses a malformed cursor', async () => {
    const ana = await createPlayerWithResults([]);

    const { status } = await ana.api.get('/history').query({ cursor: '99999999999999999999' });

    expect(status).toBe(400);
  });
});

describe('GET /history/analytics', () => {
  it('returns only the starting point without matches', async () => {
    const ana = await createPlayerWithResults([]);

    const { body } = await ana.api.get('/history/analytics');

    expect(body.points).toEqual([{ time: START_TIME, levelRating: 150 }]);
  });

  it('counts wins by side, with a draw as a match not won', async () => {
    const ana = await createPlayerWithResults([
      { score: '6-3', sidePlayed: 'left' },
      { score: '6-3 3-6', sidePlayed: 'left' },
      { score: '3-6', sidePlayed: 'right' },
    ]);

    const { body } = await ana.api.get('/history/analytics');

    expect(body).toMatchObject({
      overall: { winCount: 1, matchCount: 3 },
      left: { winCount: 1, matchCount: 2 },
      right: { winCount: 0, matchCount: 1 },
    });
  });

  it('samples 200 matches to 80 points that keep the first and the last', async () => {
    const draws = Array(199).fill({ score: '6-3 3-6', stars: 3 });
    const ana = await createPlayerWithResults([...draws, { stars: 5 }]);

    const { points } = (await ana.api.get('/history/analytics')).body;

    expect([points.length, points[0].levelRating, points.at(-1).levelRating]).toEqual([80, 150, 166]);
  }, 60_000);
});

describe('getReputation', () => {
  const ratings = [
    { stars: 5, tags: ['punctual', 'punctual', 'fair_level'] },
    { stars: 4, tags: ['punctual'] },
    { stars: 4, tags: [] },
  ];

  it('omits the ratings while fewer than three are visible to their receiver', async () => {
    const { ana, inviteIds } = await createPlayerWithRatings(ratings);
    for (const inviteId of inviteIds.slice(1)) await postResult(ana, inviteId);

    expect(await getReputation(server.pool, ana.id, server.clock.now())).toEqual({ matchCount: 3, ratings: null });
  });

  it('averages the stars and counts the tags after 7 days', async () => {
    const { ana } = await createPlayerWithRatings(ratings);
    server.clock.advanceTime({ days: 7 });

    expect((await getReputation(server.pool, ana.id, server.clock.now())).ratings).toEqual({
      count: 3,
      averageStars: 4.3,
      tags: [
        { tag: 'punctual', count: 2 },
        { tag: 'fair_level', count: 1 },
      ],
    });
  });

  it('counts no match from before a manual level change', async () => {
    const { ana } = await createPlayerWithRatings(ratings);
    await ana.api.put('/me/level').send({ level: 'A' });

    expect((await getReputation(server.pool, ana.id, server.clock.now())).matchCount).toBe(0);
  });
});
