import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { evaluatePairs } from '../../src/matching/pairs.ts';
import { createTestBlock, createTestInvite, createTestUser, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createPlayerRowArbitrary, replacePopulation } from './arbitraries.ts';
import { getHomeNorth, getSuggestedIds } from './support.ts';

const server = await startTestServer();
const MONDAY_MORNING = { day: 0, slot: 'am' } as const;
const getResolution = async (user) => (await user.api.get('/exclusions').expect(200)).body;

describe('GET /exclusions', () => {
  it.each([
    ['level_gap', { level: 'A' }, { viewerLevel: 'C', candidateLevel: 'A' }, null],
    ['no_shared_slot', { availability: [MONDAY_MORNING] }, {}, null],
    ['too_far', { home: getHomeNorth(0.17) }, { distanceKm: 19, maxDistanceKm: 15 }, null],
    ['low_skill', { levelRating: 295 }, { ratingGap: 145 }, 22],
    ['low_side', { side: 'left' }, { side: 'left' }, 12],
    [
      'low_logistics',
      { home: getHomeNorth(0.13), availability: [{ day: 1, slot: 'eve' }] },
      { sharedSlotCount: 1, distanceKm: 14 },
      16,
    ],
  ])('explains %s with its parameters', async (code, overrides, detail, downRankedBy) => {
    const viewer = await createTestUser(server, { side: 'left' });
    const candidate = await createTestUser(server, overrides);

    const { exclusions } = await getResolution(viewer);

    expect(exclusions).toMatchObject([{ candidate: { id: candidate.id }, code, detail, downRankedBy }]);
  });

  it('tells a dismissal from a decline, with the end of each', async () => {
    const [viewer, dismissed] = await createTestUsers(server, 2);
    const decliner = await createTestUser(server, { home: getHomeNorth(0.05) });
    await createTestInvite(server, viewer, decliner, { status: 'declined' });
    server.clock.advanceTime({ days: 1 });
    await viewer.api.put(`/partners/${dismissed.id}/dismissal`).expect(204);

    expect((await getResolution(viewer)).exclusions).toMatchObject([
      { code: 'declined_recently', detail: { source: 'dismissed', until: '2027-03-16T09:00:00.000Z' } },
      { code: 'declined_recently', detail: { source: 'declined', until: '2027-03-15T09:00:00.000Z' } },
    ]);
  });

  it.each([
    [29, 0],
    [30, 1],
  ])('after %i days without opening the app, counts %i inactive players', async (days, expectedCount) => {
    await createTestUser(server);
    server.clock.advanceTime({ days });

    expect((await getResolution(await createTestUser(server))).countsByCode.inactive).toBe(expectedCount);
  });

  it('accounts for everybody within 100 km', async () => {
    const viewer = await createTestUser(server, { side: 'left' });
    await createTestUsers(server, 11);
    await createTestUser(server, { side: 'left', levelRating: 295 });
    await createTestUsers(server, 2, { level: 'A' });
    await createTestUser(server, { home: getHomeNorth(0.89) });
    await createTestUser(server, { home: getHomeNorth(0.9) });
    await createTestBlock(server, viewer, await createTestUser(server));

    expect(await getResolution(viewer)).toMatchObject({
      nearbyCount: 16,
      eligibleCount: 12,
      outsideTopTenCount: 2,
      downRankedCount: 1,
      countsByCode: { blocked: 1, level_gap: 2, too_far: 1, inactive: 0, low_skill: 1, low_side: 1 },
    });
  });
});

describe('GET /exclusions/:code', () => {
  it('pages through every player once, nearest first', async () => {
    const viewer = await createTestUser(server);
    await createTestUsers(server, 5, { level: 'A', home: getHomeNorth(0.1) });
    await createTestUsers(server, 48, { level: 'A' });

    const first = (await viewer.api.get('/exclusions/level_gap')).body;
    const second = (await viewer.api.get('/exclusions/level_gap').query({ cursor: first.nextCursor })).body;

    const entries = [...first.exclusions, ...second.exclusions];
    expect(entries.map(({ distanceKm }) => distanceKm)).toEqual([...Array(48).fill(0), ...Array(5).fill(11)]);
    expect(new Set(entries.map(({ candidate }) => candidate.id)).size).toBe(53);
    expect(second.nextCursor).toBeNull();
  });

  it.each(['/exclusions/paused', '/exclusions/too_far?cursor=abc'])('answers 400 to %s', async (path) => {
    expect((await (await createTestUser(server)).api.get(path)).status).toBe(400);
  });
});

describe('tips', () => {
  it('lists the best three edits, counting only players whom the edit alone would add', async () => {
    const viewer = await createTestUser(server);
    await createTestUsers(server, 4, { availability: [MONDAY_MORNING] });
    await createTestUsers(server, 3, { home: getHomeNorth(0.2) });
    await createTestUsers(server, 2, { availability: [{ day: 2, slot: 'pm' }] });
    await createTestUser(server, { availability: [{ day: 6, slot: 'pm' }] });
    await createTestUser(server, { availability: [MONDAY_MORNING], home: getHomeNorth(0.2) });
    await createTestUser(server, { availability: [MONDAY_MORNING], level: 'A' });
    await createTestUsers(server, 7);

    expect((await getResolution(viewer)).tips).toEqual([
      { edit: { type: 'add_slot', day: 0, slot: 'am' }, addedCount: 4, topTenCount: 3 },
      { edit: { type: 'set_distance', maxDistanceKm: 25 }, addedCount: 3, topTenCount: 3 },
      { edit: { type: 'add_slot', day: 2, slot: 'pm' }, addedCount: 2, topTenCount: 2 },
    ]);
  });

  it('has none for the first player in a town', async () => {
    expect((await getResolution(await createTestUser(server))).tips).toEqual([]);
  });

  it('returns the edited profile', async () => {
    const viewer = await createTestUser(server);

    const { body } = await viewer.api.post('/tips/apply').send({ type: 'set_distance', maxDistanceKm: 3 });

    expect(body.profile.maxDistanceKm).toBe(3);
  });

  it('adds exactly the promised number of players, overall and to the top ten', async () => {
    const rowArbitrary = createPlayerRowArbitrary({ lat: 40.42, lon: -3.7 }, 30);
    const rowsArbitrary = fc.uniqueArray(rowArbitrary, {
      minLength: 30,
      maxLength: 150,
      size: 'max',
      selector: ({ id }) => id,
    });
    const appliedTypes = new Set();

    const property = fc.asyncProperty(rowsArbitrary, fc.nat(2), async (rows, tipIndex) => {
      await replacePopulation(server, rows);
      const viewer = await createTestUser(server);
      const before = await getResolution(viewer);
      const tip = before.tips[tipIndex];
      fc.pre(tip !== undefined);
      const pairsBefore = await evaluatePairs(
        server.pool,
        viewer.id,
        rows.map(({ id }) => id),
        server.clock.now(),
      );

      await viewer.api.post('/tips/apply').send(tip.edit).expect(200);

      const newlyEligibleIds = (await getSuggestedIds(viewer)).filter((id) => pairsBefore.get(id).exclusionCode);
      expect((await getResolution(viewer)).eligibleCount - before.eligibleCount).toBe(tip.addedCount);
      expect(newlyEligibleIds).toHaveLength(tip.topTenCount);
      appliedTypes.add(tip.edit.type);
    });
    await fc.assert(property, { seed: 1, numRuns: 25, endOnFailure: true });

    expect(appliedTypes).toEqual(new Set(['add_slot', 'set_distance']));
  });
});

it('refuses a user’s 61st resolution request in a minute', async () => {
  const viewer = await createTestUser(server);
  await Promise.all(Array.from({ length: 60 }, () => viewer.api.get('/exclusions').expect(200)));

  const { body } = await viewer.api.get('/exclusions/level_gap');

  expect(body.code).toBe('rate_limited');
});
