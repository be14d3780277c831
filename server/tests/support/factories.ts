import { randomUUID } from 'node:crypto';
import {
  type InviteFixture,
  insertCourts,
  insertInviteFixture,
  insertPlayer,
  type PlayerFixture,
} from '../../dev/fixtures.ts';
import { upsertUserByEmail } from '../../src/auth/queries.ts';
import { createSession } from '../../src/auth/sessions.ts';
import { insertClub } from '../../src/clubs/queries.ts';
import type { Club, Court } from '../../src/clubs/schemas.ts';
import type { ProfileInput } from '../../src/profiles/schemas.ts';
import { insertBlock } from '../../src/safety/queries.ts';
import { createApiClient, type TestServer } from './testServer.ts';

const DEFAULT_CLUB = {
  name: 'Pádel Norte',
  city: 'Madrid',
  lat: 40.42,
  lon: -3.7,
  countryCode: 'ES',
  timeZone: 'Europe/Madrid',
};

/** A valid body for PUT /me/profile, but for `clubIds`. Free on Tuesday, Thursday and Saturday evenings. */
export const DEFAULT_PROFILE: Omit<ProfileInput, 'clubIds'> = {
  displayName: 'Ana García',
  level: 'C',
  style: 'all_court',
  side: 'either',
  coaching: 'none',
  communication: 'moderate',
  availability: [
    { day: 1, slot: 'eve' },
    { day: 3, slot: 'eve' },
    { day: 5, slot: 'eve' },
  ],
  maxDistanceKm: 15,
  timeZone: 'Europe/Madrid',
};

export async function createTestClub(
  server: TestServer,
  { courtTypes = [], ...overrides }: Partial<Club> & { courtTypes?: Court['type'][] } = {},
) {
  const club = await insertClub(server.pool, { ...DEFAULT_CLUB, ...overrides });
  return { ...club, courtIds: await insertCourts(server.pool, club.id, courtTypes) };
}

async function getDefaultClubId(server: TestServer): Promise<string> {
  const { rows } = await server.pool.query('SELECT id FROM clubs WHERE name = $1', [DEFAULT_CLUB.name]);
  return rows[0]?.id ?? (await createTestClub(server)).id;
}

async function signInUser(server: TestServer, id: string, email: string) {
  const token = await createSession(server.pool, id, server.clock.now());
  return { id, email, token, api: createApiClient(server.url, token) };
}

/** Creates a signed-in user who has not completed onboarding. */
export async function createUserWithoutProfile(server: TestServer, email = `${randomUUID()}@example.com`) {
  return signInUser(server, await upsertUserByEmail(server.pool, email, server.clock.now()), email);
}

/** Creates a signed-in user with a profile. By default all users prefer one club and are eligible for each other. */
export async function createTestUser(server: TestServer, overrides: Partial<PlayerFixture> = {}) {
  const clubIds = overrides.clubIds ?? [await getDefaultClubId(server)];
  const player = { ...DEFAULT_PROFILE, email: `${randomUUID()}@example.com`, clubIds, ...overrides };
  const id = await insertPlayer(server.pool, player, server.clock.now());
  return { ...(await signInUser(server, id, player.email)), clubId: clubIds[0] };
}

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** Inserts an invite directly. By default it is pending, for Tuesday 2 March at 19:30 in Madrid. */
export function createTestInvite(
  server: TestServer,
  sender: TestUser,
  recipient: TestUser,
  overrides: Partial<InviteFixture> = {},
) {
  return insertInviteFixture(server.pool, {
    fromId: sender.id,
    toId: recipient.id,
    clubId: sender.clubId,
    slotStart: new Date('2027-03-02T18:30:00Z'),
    status: 'pending',
    createdAt: server.clock.now(),
    ...overrides,
  });
}

export async function createTestUsers(server: TestServer, userCount: number, overrides: Partial<PlayerFixture> = {}) {
  const users: TestUser[] = [];
  while (users.length < userCount) users.push(await createTestUser(server, overrides));
  return users;
}

/** Inserts a block directly, without cancelling the pair's invites. */
export function createTestBlock(server: TestServer, blocker: { id: string }, blocked: { id: string }) {
  return insertBlock(server.pool, blocker.id, blocked.id, server.clock.now());
}
