import { describe, expect, it } from 'vitest';
import { createTestInvite, createTestUser, createTestUsers } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { getHomeNorth, getSuggestedIds } from './support.ts';

const server = await startTestServer();
const PAST_MATCH = { status: 'completed', slotStart: new Date('2027-02-20T18:00:00Z') } as const;

describe('GET /partners/:id', () => {
  it('agrees with the card after the partner has changed since the list was stored', async () => {
    const [viewer, partner] = await createTestUsers(server, 11);
    await getSuggestedIds(viewer);
    await server.pool.query('UPDATE profiles SET level_rating = 190 WHERE user_id = $1', [partner.id]);

    const { rank, isPriority, ...card } = (await viewer.api.get('/suggestions')).body.suggestions[9];
    const { body } = await viewer.api.get(`/partners/${partner.id}`);

    expect(card.score).toBe(89);
    expect(body).toMatchObject(card);
  });

  it('adds the next free slot, the reputation and whether an invite is possible', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);

    const { body } = await viewer.api.get(`/partners/${partner.id}`);

    expect(body).toMatchObject({
      canInvite: true,
      exclusionCode: null,
      nextFreeSlot: { slotStart: expect.stringMatching(/^2027-03-02T/), timeZone: 'Europe/Madrid' },
      reputation: { matchCount: 0, ratings: null },
    });
  });

  it('shows an excluded player nearby, who cannot be invited', async () => {
    const viewer = await createTestUser(server);
    const partner = await createTestUser(server, { level: 'A' });

    const { body } = await viewer.api.get(`/partners/${partner.id}`);

    expect(body).toMatchObject({ canInvite: false, exclusionCode: 'level_gap' });
  });

  it('shows a past partner who moved away, who can be invited', async () => {
    const viewer = await createTestUser(server);
    const partner = await createTestUser(server, { home: getHomeNorth(2) });
    await createTestInvite(server, partner, viewer, PAST_MATCH);

    const { body } = await viewer.api.get(`/partners/${partner.id}`);

    expect(body).toMatchObject({ canInvite: true, exclusionCode: 'too_far', distanceKm: 222 });
  });

  it('does not let a paused viewer invite', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await viewer.api.put('/me/pause').send({ until: null }).expect(200);

    expect((await viewer.api.get(`/partners/${partner.id}`)).body.canInvite).toBe(false);
  });

  it('answers 404 for a stranger beyond 100 km and for the viewer', async () => {
    const viewer = await createTestUser(server);
    const stranger = await createTestUser(server, { home: getHomeNorth(2) });

    expect((await viewer.api.get(`/partners/${stranger.id}`)).status).toBe(404);
    expect((await viewer.api.get(`/partners/${viewer.id}`)).status).toBe(404);
  });
});

describe('invite state on Today', () => {
  it('shows the open invite on both cards, and counts it for the sender', async () => {
    const [sender, recipient] = await createTestUsers(server, 2);
    const invite = { requestId: crypto.randomUUID(), toId: recipient.id, clubId: sender.clubId };
    await sender.api.post('/invites').send({ ...invite, slotStart: '2027-03-02T18:30:00Z' });

    expect((await sender.api.get('/suggestions')).body).toMatchObject({
      remainingInviteCount: 2,
      suggestions: [{ openInvite: { direction: 'outgoing', status: 'pending' } }],
    });
    expect((await recipient.api.get('/suggestions')).body).toMatchObject({
      remainingInviteCount: 3,
      suggestions: [{ openInvite: { direction: 'incoming', status: 'pending' } }],
    });
  });

  it('has no invite limit for a premium viewer', async () => {
    const viewer = await createTestUser(server, { isPremium: true });

    expect((await viewer.api.get('/suggestions')).body.remainingInviteCount).toBeNull();
  });
});

describe('"Not interested"', () => {
  it('removes the card for the viewer only', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);

    await viewer.api.put(`/partners/${partner.id}/dismissal`).expect(204);

    expect(await getSuggestedIds(viewer)).toEqual([]);
    expect(await getSuggestedIds(partner)).toEqual([viewer.id]);
  });

  it('ends after 14 days', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await viewer.api.put(`/partners/${partner.id}/dismissal`).expect(204);
    server.clock.advanceTime({ days: 14 });

    expect(await getSuggestedIds(viewer)).toEqual([partner.id]);
  });

  it('is undone even after the list has refilled', async () => {
    const [viewer, partner] = await createTestUsers(server, 2);
    await createTestUsers(server, 10, { levelRating: 190 });
    await viewer.api.put(`/partners/${partner.id}/dismissal`).expect(204);
    await getSuggestedIds(viewer);

    await viewer.api.delete(`/partners/${partner.id}/dismissal`).expect(204);

    expect((await getSuggestedIds(viewer))[0]).toBe(partner.id);
  });
});
