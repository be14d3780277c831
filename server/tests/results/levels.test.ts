import { describe, expect, it } from 'vitest';
import { createTestUser, createUserWithoutProfile, DEFAULT_PROFILE } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createPair, createPlayedMatch, getLevelRatings, postResult } from './support.ts';

const server = await startTestServer();

describe('the level update', () => {
  it.each([
    ['6-3 6-4', 5, [166, 166]],
    ['4-6 4-6', 1, [142, 134]],
    ['6-3 4-6', 3, [150, 150]],
    ['6-3 4-6', 4, [154, 154]],
    ['4-6 7-5 7-6', 2, [158, 154]],
    ['6-5', 3, [158, 158]],
  ])('moves both users from 150 after %s with %i stars to %j', async (score, stars, expectedRatings) => {
    const { ana, ben, inviteId } = await createPair(server);

    await postResult(ana, inviteId, { score, stars });

    expect(await getLevelRatings(ana, ben)).toEqual(expectedRatings);
  });

  it("replaces the provisional stars term with the partner's rating", async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { score: '6-3 6-4', stars: 5 });

    await postResult(ben, inviteId, { score: '3-6 4-6', stars: 3 });

    expect(await getLevelRatings(ana, ben)).toEqual([158, 166]);
  });

  it.each([
    [495, '6-3 6-4', 5, { levelRatingAfter: 500, clampTerm: -11 }],
    [3, '3-6 4-6', 3, { levelRatingAfter: 0, clampTerm: 5 }],
    [190, '6-3 6-4', 5, { levelRatingAfter: 206, levelBefore: 'C', levelAfter: 'B', clampTerm: 0 }],
  ])('from %i after %s with %i stars returns %j', async (levelRating, score, stars, expectedChange) => {
    const { ana, inviteId } = await createPair(server, { levelRating });

    const { body } = await postResult(ana, inviteId, { score, stars });

    expect(body.levelChange).toMatchObject(expectedChange);
  });

  it('keeps 495 at 500 when +16 is corrected to +8', async () => {
    const { ana, ben, inviteId } = await createPair(server, { levelRating: 495 });
    await postResult(ana, inviteId, { stars: 5 });

    await postResult(ben, inviteId, { stars: 3 });

    expect(await getLevelRatings(ana)).toEqual([500]);
  });

  it('replays later matches when an earlier term is corrected', async () => {
    const { ana, ben, inviteId } = await createPair(server, { levelRating: 495 });
    await postResult(ana, inviteId, { stars: 5 });
    await postResult(ana, await createPlayedMatch(server, ana, ben), { score: '3-6 4-6', stars: 3 });

    await postResult(ben, inviteId, { stars: 1 });

    expect(await getLevelRatings(ana)).toEqual([487]);
  });

  it('adjusts each level once when both users submit at once', async () => {
    const { ana, ben, inviteId } = await createPair(server);

    await Promise.all([postResult(ana, inviteId, { stars: 5 }), postResult(ben, inviteId, { stars: 3 })]);

    expect(await getLevelRatings(ana, ben)).toEqual([158, 166]);
  });

  it('applies every one of several matches submitted at once', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    const reverseInviteId = await createPlayedMatch(server, ben, ana);
    const otherInviteId = await createPlayedMatch(server, await createTestUser(server), ana);

    await Promise.all([postResult(ana, inviteId), postResult(ben, reverseInviteId), postResult(ana, otherInviteId)]);

    expect(await getLevelRatings(ana, ben)).toEqual([198, 182]);
  });

  it('keeps an earned levelRating when a stale profile form is saved', async () => {
    const { ana, inviteId } = await createPair(server, { levelRating: 190 });
    await postResult(ana, inviteId);

    await ana.api
      .put('/me/profile')
      .send({ ...DEFAULT_PROFILE, level: 'C', clubIds: [ana.clubId] })
      .expect(200);

    expect(await getLevelRatings(ana)).toEqual([206]);
  });
});

describe('PUT /me/level', () => {
  it("sets levelRating to the band's midpoint", async () => {
    const user = await createTestUser(server, { levelRating: 171 });

    const { body } = await user.api.put('/me/level').send({ level: 'A' });

    expect(body.profile).toMatchObject({ level: 'A', levelRating: 350 });
  });

  it('keeps levelRating when the level is the current one', async () => {
    const user = await createTestUser(server, { levelRating: 171 });

    const { body } = await user.api.put('/me/level').send({ level: 'C' });

    expect(body.profile.levelRating).toBe(171);
  });

  it('applies later matches from the new midpoint', async () => {
    const { ana, inviteId } = await createPair(server);
    await ana.api.put('/me/level').send({ level: 'B' });

    await postResult(ana, inviteId);

    expect(await getLevelRatings(ana)).toEqual([266]);
  });

  it('is not moved by a late rating of an earlier match', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId);
    await ana.api.put('/me/level').send({ level: 'B' });

    await postResult(ben, inviteId, { stars: 1 });

    expect(await getLevelRatings(ana)).toEqual([250]);
  });

  it('returns profile_required before onboarding', async () => {
    const user = await createUserWithoutProfile(server);

    const { body } = await user.api.put('/me/level').send({ level: 'B' });

    expect(body.code).toBe('profile_required');
  });
});
