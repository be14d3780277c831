import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestUser } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { createSignedUpPlayer, createTestAdmin, createTestEvent, DEFAULT_EVENT, joinClub } from './support.ts';

const server = await startTestServer();
const id = randomUUID();

async function createActiveClub() {
  const admin = await createTestAdmin(server, { courtTypes: ['indoor'] });
  const eventId = await createTestEvent(admin);
  const member = await joinClub(admin, await createSignedUpPlayer(server, admin, eventId), true);
  return { admin, eventId, memberId: member.id, courtId: admin.courtIds[0] };
}

async function getPortalState(admin) {
  const paths = ['/portal', '/portal/members', '/portal/events', '/portal/courts'];
  return Promise.all(paths.map(async (path) => (await admin.api.get(path)).body));
}

describe('a player who is not an admin', () => {
  it.each([
    ['get', '/portal', undefined],
    ['get', '/portal/members', undefined],
    ['post', '/portal/members', { code: 'K0M17XYZ' }],
    ['patch', `/portal/members/${id}`, { premiumGranted: true }],
    ['delete', `/portal/members/${id}`, undefined],
    ['get', '/portal/courts', undefined],
    ['put', '/portal/courts', { courts: [] }],
    ['get', '/portal/events', undefined],
    ['post', '/portal/events', { ...DEFAULT_EVENT, requestId: id }],
    ['get', `/portal/events/${id}`, undefined],
    ['put', `/portal/events/${id}`, DEFAULT_EVENT],
    ['post', `/portal/events/${id}/cancel`, undefined],
  ])('is refused route %#', async (method, path, body) => {
    const player = await createTestUser(server);

    const response = await player.api[method](path).send(body);

    expect([response.status, response.body.code]).toEqual([403, 'club_admin_required']);
  });
});

describe("another club's admin", () => {
  it.each([
    ['end a grant', 404, (api, club) => api.patch(`/portal/members/${club.memberId}`).send({ premiumGranted: false })],
    ['remove a member', 404, (api, club) => api.delete(`/portal/members/${club.memberId}`)],
    ['read sign-ups', 404, (api, club) => api.get(`/portal/events/${club.eventId}`)],
    [
      'edit an event',
      404,
      (api, club) => api.put(`/portal/events/${club.eventId}`).send({ ...DEFAULT_EVENT, capacity: 2 }),
    ],
    ['cancel an event', 404, (api, club) => api.post(`/portal/events/${club.eventId}/cancel`)],
    [
      'edit a court',
      400,
      (api, club) => api.put('/portal/courts').send({ courts: [{ id: club.courtId, label: 'X', type: null }] }),
    ],
  ])('cannot %s', async (_action, expectedStatus, sendRequest) => {
    const club = await createActiveClub();
    const stateBefore = await getPortalState(club.admin);

    const { status } = await sendRequest((await createTestAdmin(server)).api, club);

    expect(status).toBe(expectedStatus);
    expect(await getPortalState(club.admin)).toEqual(stateBefore);
  });

  it('sees none of the members, events or courts', async () => {
    await createActiveClub();

    expect(await getPortalState(await createTestAdmin(server))).toMatchObject([
      { memberCount: 0, premiumMemberCount: 0, openEventCount: 0 },
      { members: [] },
      { events: [] },
      { courts: [] },
    ]);
  });
});

describe('GET /portal', () => {
  it('counts members, grants and the events that still take sign-ups', async () => {
    const { admin } = await createActiveClub();
    await joinClub(admin, await createSignedUpPlayer(server, admin, await createTestEvent(admin, { capacity: 1 })));
    await admin.api.post(`/portal/events/${await createTestEvent(admin)}/cancel`);

    const { body } = await admin.api.get('/portal');

    expect(body).toMatchObject({ memberCount: 2, premiumMemberCount: 1, openEventCount: 1 });
  });
});
