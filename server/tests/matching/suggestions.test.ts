import { describe, expect, it } from 'vitest';
import {
  createTestClub,
  createTestInvite,
  createTestUser,
  createTestUsers,
  createUserWithoutProfile,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { getHomeNorth, getStoredList, getSuggestedIds } from './support.ts';

const server = await startTestServer();

describe('GET /suggestions', () => {
  it('returns a card with the public attributes, the points, and only the shared slots and clubs', async () => {
    const viewer = await createTestUser(server, { style: 'aggressive_baseliner', side: 'right' });
    const otherClub = await createTestClub(server, { name: 'Club Sur' });
    const candidate = await createTestUser(server, {
      displayName: 'Marta Ruiz',
      levelRating: 162,
      style: 'net_player',
      side: 'left',
      availability: [
        { day: 1, slot: 'eve' },
        { day: 6, slot: 'am' },
      ],
      clubIds: [otherClub.id, viewer.clubId],
      home: getHomeNorth(0.03),
    });

    const { body } = await viewer.api.get('/suggestions');

    expect(body.suggestions).toEqual([
      {
        rank: 1,
        isPriority: false,
        partner: {
          id: candidate.id,
          firstName: 'Marta',
          level: 'C',
          style: 'net_player',
          side: 'left',
          coaching: 'none',
          communication: 'moderate',
        },
        score: 86,
        factors: { skill: 28, style: 15, communication: 10, coaching: 8, side: 15, logistics: 10 },
        reasons: expect.objectContaining({ length: 6 }),
        sharedSlots: [{ day: 1, slot: 'eve' }],
        sharedClubs: [{ id: viewer.clubId, name: 'Pádel Norte', city: 'Madrid' }],
        distanceKm: 3,
        openInvite: null,
      },
    ]);
  });

  it('answers profile_required before onboarding', async () => {
    const user = await createUserWithoutProfile(server);

    expect((await user.api.get('/suggestions')).body.code).toBe('profile_required');
  });

  it('moves a premium candidate up within five points without changing the score', async () => {
    const viewer = await createTestUser(server);
    const free = await createTestUser(server);
    const premium = await createTestUser(server, { levelRating: 170, isPremium: true });

    const { body } = await viewer.api.get('/suggestions');

    expect(body.suggestions).toMatchObject([
      { partner: { id: premium.id }, score: 92, rank: 1, isPriority: true },
      { partner: { id: free.id }, score: 95, rank: 2, isPriority: false },
    ]);
  });

  it('does not let priority bring an eleventh candidate into the ten', async () => {
    const [viewer] = await createTestUsers(server, 11);
    const premium = await createTestUser(server, { levelRating: 160, isPremium: true });

    expect(await getSuggestedIds(viewer)).not.toContain(premium.id);
  });

  it('returns no suggestions to a paused viewer', async () => {
    const [viewer] = await createTestUsers(server, 2);
    await viewer.api.put('/me/pause').send({ until: null }).expect(200);

    expect(await getSuggestedIds(viewer)).toEqual([]);
  });

  it('finds a newcomer while the list is shorter than ten', async () => {
    const viewer = await createTestUser(server);
    await getSuggestedIds(viewer);
    const newcomer = await createTestUser(server);

    expect(await getSuggestedIds(viewer)).toEqual([newcomer.id]);
  });

  it.each([
    ['keeps a full list until 04:59', '2027-03-02T03:59:00Z', false],
    ['replaces a full list at 05:00 without the worker', '2027-03-02T04:00:00Z', true],
  ])('%s', async (_title, time, isNewcomerListed) => {
    const viewer = await createTestUser(server);
    await createTestUsers(server, 10, { levelRating: 190 });
    await getSuggestedIds(viewer);
    const newcomer = await createTestUser(server);
    server.clock.setTime(time);

    expect((await getSuggestedIds(viewer)).includes(newcomer.id)).toBe(isNewcomerListed);
  });

  it.each([
    [13, 0],
    [14, 1],
  ])('%i days after a decline, lists %i partners on each side', async (days, expectedCount) => {
    const [sender, recipient] = await createTestUsers(server, 2);
    await createTestInvite(server, sender, recipient, { status: 'declined' });
    server.clock.advanceTime({ days });

    expect(await getSuggestedIds(sender)).toHaveLength(expectedCount);
    expect(await getSuggestedIds(recipient)).toHaveLength(expectedCount);
  });
});

describe('filters', () => {
  it('finds a player who is outside the stored ten, and leaves the stored list alone', async () => {
    const [viewer] = await createTestUsers(server, 11);
    const club = await createTestClub(server, { name: 'Club Sur' });
    const outsider = await createTestUser(server, { levelRating: 250, clubIds: [club.id] });
    await getSuggestedIds(viewer);

    expect(await getSuggestedIds(viewer, { clubId: club.id })).toEqual([outsider.id]);
    expect((await getStoredList(server, viewer)).partnerIds).not.toContain(outsider.id);
  });

  it('keeps candidates with a preferred club that has the court type', async () => {
    const [viewer] = await createTestUsers(server, 2);
    const indoorClub = await createTestClub(server, { name: 'Indoor', courtTypes: ['indoor'] });
    const outdoorClub = await createTestClub(server, { name: 'Outdoor', courtTypes: ['outdoor', null] });
    const candidate = await createTestUser(server, { clubIds: [outdoorClub.id, indoorClub.id] });
    await createTestUser(server, { clubIds: [outdoorClub.id] });

    expect(await getSuggestedIds(viewer, { courtType: 'indoor' })).toEqual([candidate.id]);
  });

  it.each([
    [{ day: 1 }, 1],
    [{ slot: 'eve' }, 1],
    [{ day: 1, slot: 'eve' }, 1],
    [{ day: 3, slot: 'eve' }, 0],
    [{ day: 0, slot: 'am' }, 0],
  ])('matches the time filter %o against shared slots only', async (filters, expectedCount) => {
    const viewer = await createTestUser(server);
    await createTestUser(server, {
      availability: [
        { day: 0, slot: 'am' },
        { day: 1, slot: 'eve' },
      ],
    });

    expect(await getSuggestedIds(viewer, filters)).toHaveLength(expectedCount);
  });

  describe.each([{ style: 'defender' }, { coaching: 'coaches' }, { side: 'left' }])('the filter %o', (filter) => {
    it('applies for a premium viewer', async () => {
      const viewer = await createTestUser(server, { isPremium: true });
      const candidate = await createTestUser(server, filter);
      await createTestUser(server);

      expect(await getSuggestedIds(viewer, filter)).toEqual([candidate.id]);
    });

    it('is refused for a free viewer', async () => {
      const viewer = await createTestUser(server);

      const { status, body } = await viewer.api.get('/suggestions').query(filter);

      expect([status, body.code]).toEqual([403, 'premium_required']);
    });
  });

  it.each(['clubId=1', 'courtType=clay', 'day=7', 'day=', 'slot=am&slot=pm'])('answers 400 to %s', async (query) => {
    const viewer = await createTestUser(server);

    expect((await viewer.api.get(`/suggestions?${query}`)).status).toBe(400);
  });
});
