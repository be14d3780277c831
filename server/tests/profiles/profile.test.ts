import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createTestClub, createTestUser, createUserWithoutProfile, DEFAULT_PROFILE } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

async function createProfile(overrides = {}) {
  const user = await createUserWithoutProfile(server);
  const club = await createTestClub(server);
  return user.api.put('/me/profile').send({ ...DEFAULT_PROFILE, clubIds: [club.id], ...overrides });
}

function editProfile(user, overrides = {}) {
  return user.api.put('/me/profile').send({ ...DEFAULT_PROFILE, clubIds: [user.clubId], ...overrides });
}

describe('GET /me', () => {
  it('returns a free player without a profile before onboarding', async () => {
    const user = await createUserWithoutProfile(server);

    const { body } = await user.api.get('/me');

    expect(body).toMatchObject({ id: user.id, plan: 'free', premiumSource: 'none', role: 'player', profile: null });
  });
});

describe('creating a profile', () => {
  it.each([
    ['D', 50],
    ['C', 150],
    ['B', 250],
    ['A', 350],
    ['AElite', 450],
  ])('starts level %s at levelRating %i', async (level, levelRating) => {
    const { body } = await createProfile({ level });

    expect(body.profile).toMatchObject({ level, levelRating });
  });

  it('defaults maxDistanceKm to 15', async () => {
    const { body } = await createProfile({ maxDistanceKm: undefined });

    expect(body.profile.maxDistanceKm).toBe(15);
  });

  it('takes countryCode from the first club', async () => {
    const clubs = [await createTestClub(server, { countryCode: 'FR' }), await createTestClub(server)];

    const { body } = await createProfile({ clubIds: clubs.map(({ id }) => id) });

    expect(body.profile.countryCode).toBe('FR');
  });

  it('stores coordinates with 3 decimals', async () => {
    await createProfile({ homeLat: 40.416775, homeLon: -3.70379 });

    const { rows } = await server.pool.query('SELECT home_lat, home_lon, lat, lon FROM profiles');

    expect(rows).toEqual([{ home_lat: 40.417, home_lon: -3.704, lat: 40.42, lon: -3.7 }]);
  });

  it('stores a repeated club once', async () => {
    const club = await createTestClub(server);

    const { body } = await createProfile({ clubIds: [club.id, club.id.toUpperCase()] });

    expect(body.profile.clubIds).toEqual([club.id]);
  });

  it.each([
    ['  Ana   García ', 'Ana García'],
    ['李明', '李明'],
    ['Zoe\u0308', 'Zoë'],
    ['𠮷'.repeat(30), '𠮷'.repeat(30)],
    ["Robert'); DROP TABLE users;--", "Robert'); DROP TABLE users;--"],
  ])('stores displayName %j as %j', async (displayName, expected) => {
    const { body } = await createProfile({ displayName });

    expect(body.displayName).toBe(expected);
  });

  it.each([
    ['displayName', { displayName: 'A' }],
    ['displayName', { displayName: '𠮷' }],
    ['displayName', { displayName: 'A'.repeat(31) }],
    ['displayName', { displayName: '...' }],
    ['displayName', { displayName: 'An\u0000a' }],
    ['availability', { availability: [] }],
    ['availability.0.day', { availability: [{ day: 7, slot: 'am' }] }],
    ['clubIds', { clubIds: [] }],
    ['clubIds', { clubIds: [randomUUID()] }],
    ['maxDistanceKm', { maxDistanceKm: 51 }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['homeLon', { homeLat: 40 }],
    ['isWomenOnly', { gender: 'man', isWomenOnly: true }],
  ])('names the invalid field %s in %j', async (path, overrides) => {
    const { body } = await createProfile(overrides);

    expect(body).toMatchObject({ code: 'invalid_request', fields: [{ path }] });
  });
});

describe('editing a profile', () => {
  it('leaves an earned levelRating alone when the form has a stale level', async () => {
    const user = await createTestUser(server, { levelRating: 206 });

    const { body } = await editProfile(user, { level: 'C' });

    expect(body.profile).toMatchObject({ level: 'B', levelRating: 206 });
  });

  it('keeps the stored position when the body has none', async () => {
    const user = await createTestUser(server, { home: { homeLat: 40.5, homeLon: -3.6 } });

    const { body } = await editProfile(user);

    expect(body.profile).toMatchObject({ homeLat: 40.5, homeLon: -3.6 });
  });

  it('keeps isWomenOnly when the body omits it', async () => {
    const user = await createTestUser(server, { gender: 'woman', isWomenOnly: true });

    const { body } = await editProfile(user);

    expect(body.profile).toMatchObject({ gender: 'woman', isWomenOnly: true });
  });

  it('turns isWomenOnly off when gender is removed', async () => {
    const user = await createTestUser(server, { gender: 'woman', isWomenOnly: true });

    const { body } = await editProfile(user, { gender: null });

    expect(body.profile).toMatchObject({ gender: null, isWomenOnly: false });
  });

  it('changes nothing when one field is refused', async () => {
    const user = await createTestUser(server);

    await editProfile(user, { displayName: 'Berta', clubIds: [randomUUID()] });

    expect((await user.api.get('/me')).body.displayName).toBe('Ana García');
  });
});
