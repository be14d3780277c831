import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createPair, createPlayedMatch, getLevelRatings, postResult } from './support.ts';

const server = await startTestServer();
const slotStart = new Date('2027-03-02T18:30:00Z');

describe('POST /invites/:id/result', () => {
  it('returns the level change with a provisional stars term', async () => {
    const { ana, inviteId } = await createPair(server);

    const { body } = await postResult(ana, inviteId);

    expect(body.levelChange).toEqual({
      levelRatingBefore: 150,
      levelRatingAfter: 166,
      levelBefore: 'C',
      levelAfter: 'C',
      outcomeTerm: 8,
      starsTerm: 8,
      clampTerm: 0,
      stars: 5,
      starsSource: 'provisional',
    });
  });

  it('completes the invite', async () => {
    const { ana, ben, inviteId } = await createPair(server);

    await postResult(ana, inviteId);

    expect((await ben.api.get(`/invites/${inviteId}`)).body.status).toBe('completed');
  });

  it('keeps the first result when the second conflicts', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { score: '6-3' });

    const { body } = await postResult(ben, inviteId, { score: '3-6 4-6' });

    expect(body.result).toEqual({ sets: [{ us: 6, them: 3 }], outcome: 'win', isSubmittedByViewer: false });
  });

  it('accepts a second rating without sets', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { stars: 2 });

    const { body } = await postResult(ben, inviteId, { sets: undefined, sidePlayed: 'left' });

    expect(body).toMatchObject({
      sidePlayed: 'left',
      levelChange: { stars: 2, starsTerm: -4, starsSource: 'received' },
    });
  });

  it('returns the original success for a replayed requestId, even after the deadline', async () => {
    const { ana, inviteId } = await createPair(server);
    const requestId = randomUUID();
    await postResult(ana, inviteId, { requestId });
    server.clock.advanceTime({ days: 8 });

    await postResult(ana, inviteId, { requestId }).expect(200);

    expect(await getLevelRatings(ana)).toEqual([166]);
  });

  it('refuses a second rating by the same user', async () => {
    const { ana, inviteId } = await createPair(server);
    await postResult(ana, inviteId);

    const { body } = await postResult(ana, inviteId).expect(409);

    expect(body.code).toBe('already_rated');
  });

  it.each([
    ['2027-03-02T18:29:59Z', 409, 'result_too_early'],
    ['2027-03-02T18:30:00Z', 200, undefined],
    ['2027-03-09T18:30:00Z', 200, undefined],
    ['2027-03-09T18:30:01Z', 409, 'result_too_late'],
  ])('at %s answers %i %s for a match on 2 March at 18:30', async (time, expectedStatus, expectedCode) => {
    const { ana, inviteId } = await createPair(server, {}, { slotStart });
    server.clock.setTime(time);

    const { status, body } = await postResult(ana, inviteId);

    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
  });

  it.each(['pending', 'declined', 'cancelled', 'expired'])('refuses an invite that is %s', async (status) => {
    const { ana, inviteId } = await createPair(server, {}, { status });

    const { body } = await postResult(ana, inviteId).expect(409);

    expect(body.code).toBe('match_not_confirmed');
  });

  it('returns 404 to a user outside the match', async () => {
    const { inviteId } = await createPair(server);

    const { status } = await postResult(await createTestUser(server), inviteId);

    expect(status).toBe(404);
  });

  it.each([
    ['8-6', 'sets.0', 'set 1 is 8-6: each game count must be between 0 and 7'],
    ['6-6', 'sets.0', 'set 1 is 6-6: the game counts must differ'],
    ['6-3 7-7', 'sets.1', 'set 2 is 7-7: the game counts must differ'],
    ['6-7 5-3 7-5', 'sets.1', 'set 2 is 5-3: the winner must have at least 6 games'],
    ['4-7 6-4 6-1', 'sets.0', 'set 1 is 4-7: 7 games are allowed only against 5 or 6'],
  ])('refuses %s and names %s', async (score, path, message) => {
    const { ana, inviteId } = await createPair(server);

    const { body } = await postResult(ana, inviteId, { score }).expect(400);

    expect(body.fields).toEqual([{ path, message }]);
  });

  it.each([
    [{ sets: undefined }, 'sets'],
    [{ sets: [] }, 'sets'],
    [{ score: '6-0 0-6 6-0 6-0' }, 'sets'],
    [{ stars: 0 }, 'stars'],
    [{ stars: 6 }, 'stars'],
    [{ tags: ['tall'] }, 'tags.0'],
    [{ sidePlayed: 'either' }, 'sidePlayed'],
  ])('refuses %j', async (overrides, expectedPath) => {
    const { ana, inviteId } = await createPair(server);

    const { body } = await postResult(ana, inviteId, overrides).expect(400);

    expect(body.fields[0].path).toBe(expectedPath);
  });
});

describe("after the partner's account is deleted", () => {
  it('still counts the stars received when the user rates', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ben, inviteId, { stars: 2 });
    await ben.api.delete('/me').expect(204);

    const { body } = await postResult(ana, inviteId, { stars: 5 });

    expect(body).toMatchObject({ partner: { firstName: null }, levelChange: { levelRatingAfter: 154, stars: 2 } });
  });

  it('keeps the shared match in a later replay', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { stars: 5 });
    await postResult(ben, inviteId, { stars: 4 });
    await ben.api.delete('/me').expect(204);

    await postResult(ana, await createPlayedMatch(server, ana, await createTestUser(server)), { stars: 3 });

    expect(await getLevelRatings(ana)).toEqual([170]);
  });
});
