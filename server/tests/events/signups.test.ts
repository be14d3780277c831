import { describe, expect, it } from 'vitest';
import {
  createClubPlayer,
  createSignedUpPlayer,
  createTestAdmin,
  createTestEvent,
  DEFAULT_EVENT,
  joinClub,
} from '../portal/support.ts';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const signUp = (player, eventId) => player.api.put(`/events/${eventId}/signup`);
const withdraw = (player, eventId) => player.api.delete(`/events/${eventId}/signup`);
const getEvents = async (player) => (await player.api.get('/events')).body.events;

async function createClubEvent(overrides = {}) {
  const admin = await createTestAdmin(server);
  return { admin, eventId: await createTestEvent(admin, overrides) };
}

describe('GET /events', () => {
  it('lists the events of preferred and joined clubs only, soonest first', async () => {
    const preferred = await createClubEvent({ title: 'Preferred' });
    const joined = await createClubEvent({ title: 'Joined', start: '2027-03-06T08:00:00Z' });
    await createClubEvent({ title: 'Unrelated' });
    const player = await joinClub(joined.admin, await createClubPlayer(server, preferred.admin));

    expect(await getEvents(player)).toMatchObject([{ title: 'Joined' }, { title: 'Preferred' }]);
  });

  it('keeps an event that the player signed up for before leaving its club', async () => {
    const { admin, eventId } = await createClubEvent();
    const player = await joinClub(admin, await createTestUser(server));
    await signUp(player, eventId);

    await player.api.delete(`/me/memberships/${admin.clubId}`).expect(204);

    expect(await getEvents(player)).toMatchObject([{ id: eventId, isSignedUp: true }]);
  });

  it('omits an event that has ended', async () => {
    const { admin } = await createClubEvent();
    server.clock.setTime(DEFAULT_EVENT.end);

    expect(await getEvents(await createClubPlayer(server, admin))).toEqual([]);
  });
});

describe('signing up', () => {
  it('admits 8 of 30 concurrent players for a capacity of 8', async () => {
    const { admin, eventId } = await createClubEvent({ capacity: 8 });
    const players = await Promise.all(Array.from({ length: 30 }, () => createClubPlayer(server, admin)));

    const responses = await Promise.all(players.map((player) => signUp(player, eventId)));

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(8);
    expect(responses.filter(({ body }) => body.code === 'event_full')).toHaveLength(22);
    expect(await getEvents(admin)).toMatchObject([{ signupCount: 8, status: 'full' }]);
  });

  it('accepts a repeated sign-up that filled the event, and counts it once', async () => {
    const { admin, eventId } = await createClubEvent({ capacity: 1 });
    const player = await createSignedUpPlayer(server, admin, eventId);

    await signUp(player, eventId).expect(204);

    expect(await getEvents(player)).toMatchObject([{ signupCount: 1, isSignedUp: true }]);
  });

  it.each([
    [99, 409],
    [100, 204],
    [299, 204],
    [300, 409],
  ])('for levels C to B, answers levelRating %i with %i', async (levelRating, status) => {
    const { admin, eventId } = await createClubEvent();

    expect((await signUp(await createClubPlayer(server, admin, { levelRating }), eventId)).status).toBe(status);
  });

  it.each([
    ['event_cancelled', (admin, eventId) => admin.api.post(`/portal/events/${eventId}/cancel`)],
    ['event_started', () => server.clock.setTime(DEFAULT_EVENT.start)],
    ['event_full', (admin, eventId) => createSignedUpPlayer(server, admin, eventId)],
    [
      'event_level_mismatch',
      (admin, eventId) => admin.api.put(`/portal/events/${eventId}`).send({ ...DEFAULT_EVENT, minLevel: 'B' }),
    ],
  ])('is refused with %s, as the list announces', async (code, arrangeRefusal) => {
    const { admin, eventId } = await createClubEvent({ capacity: 1 });
    const player = await createClubPlayer(server, admin);
    await arrangeRefusal(admin, eventId);

    const { body } = await signUp(player, eventId);

    expect(body.code).toBe(code);
    expect(await getEvents(player)).toMatchObject([{ signupRefusal: code, isSignedUp: false }]);
  });

  it('returns 404 for a club that the player neither prefers nor belongs to', async () => {
    const { eventId } = await createClubEvent();

    expect((await signUp(await createTestUser(server), eventId)).status).toBe(404);
  });
});

describe('withdrawing', () => {
  it('reopens a full event', async () => {
    const { admin, eventId } = await createClubEvent({ capacity: 1 });
    const player = await createSignedUpPlayer(server, admin, eventId);

    await withdraw(player, eventId);

    expect(await getEvents(player)).toMatchObject([{ status: 'open', signupCount: 0, isSignedUp: false }]);
  });

  it('is refused after the start', async () => {
    const { admin, eventId } = await createClubEvent();
    const player = await createSignedUpPlayer(server, admin, eventId);
    server.clock.setTime(DEFAULT_EVENT.start);

    expect((await withdraw(player, eventId)).body.code).toBe('event_started');
  });
});
