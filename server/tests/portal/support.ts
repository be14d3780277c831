import { randomUUID } from 'node:crypto';
import type { PlayerFixture } from '../../dev/fixtures.ts';
import { createTestClub, createTestUser, type TestUser } from '../support/factories.ts';
import type { TestServer } from '../support/testServer.ts';

/** A valid body for PUT /portal/events/:id: Saturday 6 March, 10:00 to 12:00 in Madrid. */
export const DEFAULT_EVENT = {
  title: 'Saturday americano',
  start: '2027-03-06T09:00:00.000Z',
  end: '2027-03-06T11:00:00.000Z',
  minLevel: 'C',
  maxLevel: 'B',
  capacity: 8,
};

/** Creates a club and its signed-in admin. */
export async function createTestAdmin(server: TestServer, club: Parameters<typeof createTestClub>[1] = {}) {
  const { id: clubId, courtIds } = await createTestClub(server, { name: `Club ${randomUUID()}`, ...club });
  const admin = await createTestUser(server, { clubIds: [clubId], displayName: 'Carmen Vidal' });
  await server.pool.query('UPDATE users SET admin_club_id = $1 WHERE id = $2', [clubId, admin.id]);
  return { ...admin, courtIds };
}

export async function createMembershipCode(user: TestUser): Promise<string> {
  return (await user.api.post('/me/membership-code').expect(200)).body.code;
}

export async function joinClub(admin: TestUser, user: TestUser, premiumGranted = false) {
  const code = await createMembershipCode(user);
  await admin.api.post('/portal/members').send({ code }).expect(200);
  if (premiumGranted) await admin.api.patch(`/portal/members/${user.id}`).send({ premiumGranted }).expect(200);
  return user;
}

export async function createTestEvent(admin: TestUser, overrides = {}): Promise<string> {
  const body = { ...DEFAULT_EVENT, requestId: randomUUID(), ...overrides };
  return (await admin.api.post('/portal/events').send(body).expect(200)).body.id;
}

/** Creates a player who prefers the admin's club. */
export function createClubPlayer(server: TestServer, admin: TestUser, overrides: Partial<PlayerFixture> = {}) {
  return createTestUser(server, { clubIds: [admin.clubId], ...overrides });
}

export async function createSignedUpPlayer(server: TestServer, admin: TestUser, eventId: string) {
  const player = await createClubPlayer(server, admin);
  await player.api.put(`/events/${eventId}/signup`).expect(204);
  return player;
}
