import { describe, expect, it } from 'vitest';
import { startTestServer } from '../support/testServer.ts';
import { createPair, createPlayedMatch, postResult } from './support.ts';

const server = await startTestServer();
const slotStart = new Date('2027-03-02T18:30:00Z');

describe('GET /invites/:id/result', () => {
  it('shows the result but no level change to a user who has not rated', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { stars: 1 });

    const { body } = await ben.api.get(`/invites/${inviteId}/result`);

    expect(body).toMatchObject({ state: 'open', result: { outcome: 'win' }, levelChange: null });
  });

  it('shows the stars received after 7 days', async () => {
    const { ana, ben, inviteId } = await createPair(server);
    await postResult(ana, inviteId, { stars: 1 });
    server.clock.advanceTime({ days: 7 });

    const { body } = await ben.api.get(`/invites/${inviteId}/result`);

    expect(body).toMatchObject({ state: 'too_late', levelChange: { stars: 1, starsTerm: -8 } });
  });

  it('marks the stars given as final when the partner never rated', async () => {
    const { ana, inviteId } = await createPair(server);
    await postResult(ana, inviteId);
    server.clock.advanceTime({ days: 7 });

    const { body } = await ana.api.get(`/invites/${inviteId}/result`);

    expect(body.levelChange.starsSource).toBe('given');
  });
});

describe('GET /results/pending', () => {
  it('lists unrated matches earliest first, without rated, closed and cancelled ones', async () => {
    const { ana, ben, inviteId: ratedByPartnerId } = await createPair(server);
    await postResult(ben, ratedByPartnerId);
    const upcomingId = await createPlayedMatch(server, ben, ana, { slotStart });
    await postResult(ana, await createPlayedMatch(server, ana, ben));
    await createPlayedMatch(server, ana, ben, { slotStart: new Date('2027-02-20T10:00:00Z') });
    await createPlayedMatch(server, ana, ben, { status: 'cancelled' });

    const { body } = await ana.api.get('/results/pending');

    expect(body.matches).toMatchObject([
      { inviteId: ratedByPartnerId, state: 'open', partner: { firstName: 'Ben' }, levelChange: null },
      { inviteId: upcomingId, state: 'too_early', slotEnd: '2027-03-02T20:00:00.000Z' },
    ]);
  });
});
