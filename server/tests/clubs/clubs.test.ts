import { beforeEach, describe, expect, it } from 'vitest';
import { createTestClub, createUserWithoutProfile } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
const TROMSO_CLUB = { name: 'Pádel Tromsø', city: 'Tromsø', lat: 69.6492, lon: 18.9553 };
let user;

beforeEach(async () => {
  user = await createUserWithoutProfile(server);
});

async function getClubNames(path: string, query: object) {
  const { body } = await user.api.get(path).query(query).expect(200);
  return body.clubs.map(({ name }) => name);
}

describe('GET /clubs', () => {
  it.each([
    ['padel tromso', 'Pádel Tromsø', 'Tromsø'],
    ['  TROMSO   padel ', 'Pádel Tromsø', 'Tromsø'],
    ['pad trom', 'Pádel Tromsø', 'Tromsø'],
    ['padel tormso', 'Pádel Tromsø', 'Tromsø'],
    ['padl tromsso', 'Pádel Tromsø', 'Tromsø'],
    ['lodz', 'Arena', 'Łódź'],
    ['weissensee', 'Halle Weißensee', 'Berlin'],
    ['l’etoile', "Club de l'Étoile", 'Lyon'],
    ['падел', 'Падел Клуб', 'София'],
    ['パデル', '東京パデルクラブ', '東京'],
  ])('finds %j as %j in %j', async (q, name, city) => {
    await createTestClub(server, { name, city });
    await createTestClub(server, { name: 'Pádel Norte' });

    expect(await getClubNames('/clubs', { q })).toEqual([name]);
  });

  it.each(['', '%', '_', "' OR 1=1 --"])('finds nothing for %j', async (q) => {
    await createTestClub(server);

    expect(await getClubNames('/clubs', { q })).toEqual([]);
  });

  it('corrects a typo to whole words only', async () => {
    await createTestClub(server, { name: 'Pádel Alba' });
    await createTestClub(server, { name: 'Pádel Villalba' });

    expect(await getClubNames('/clubs', { q: 'alab' })).toEqual(['Pádel Alba']);
  });

  it('corrects a typo in the new name of a renamed club', async () => {
    await createTestClub(server, { name: 'Pádel Norte' });
    await server.pool.query("UPDATE clubs SET name = 'Pádel Retiro'");

    expect(await getClubNames('/clubs', { q: 'retrio' })).toEqual(['Pádel Retiro']);
  });

  it.each([
    ['padel', ['Padel 700', 'Padel 699']],
    ['padel 100', ['Padel 100']],
  ])('lists the nearest of 700 clubs first for %j', async (q, expectedNames) => {
    await server.pool.query(
      `INSERT INTO clubs (name, city, lat, lon, country_code, time_zone)
       SELECT 'Padel ' || number, 'Madrid', 40 + number / 1000.0, -3.7, 'ES', 'Europe/Madrid'
       FROM generate_series(1, 700) AS number`,
    );

    const names = await getClubNames('/clubs', { q, lat: 41, lon: -3.7 });

    expect(names.slice(0, 2)).toEqual(expectedNames);
  });

  it('lists the nearest club first when a position is given', async () => {
    await createTestClub(server, { name: 'Padel A', lat: 41.4, lon: 2.2 });
    await createTestClub(server, { name: 'Padel Nearest', lat: 40.4, lon: -3.7 });

    expect(await getClubNames('/clubs', { q: 'padel', lat: 40.42, lon: -3.7 })).toEqual(['Padel Nearest', 'Padel A']);
  });

  it('lists the closest name first without a position', async () => {
    await createTestClub(server, { name: 'Club Pàdel Vallès Indoor' });
    await createTestClub(server, { name: 'Pàdel Vallès' });

    expect(await getClubNames('/clubs', { q: 'padel valles' })).toEqual(['Pàdel Vallès', 'Club Pàdel Vallès Indoor']);
  });
});

describe('GET /clubs/nearby', () => {
  it('lists the clubs within 50 km, across the antimeridian', async () => {
    await createTestClub(server, { name: 'East', lat: -16.8, lon: -179.95 });
    await createTestClub(server, { name: 'Distant', lat: -16.8, lon: 179.2 });

    expect(await getClubNames('/clubs/nearby', { lat: -16.8, lon: 179.95 })).toEqual(['East']);
  });
});

describe('GET /clubs/similar', () => {
  it('lists similar names within 300 m', async () => {
    await createTestClub(server, { name: 'Club Pádel Norte', lat: 40.422 });
    await createTestClub(server, { name: 'Pádel Norte II', lat: 40.424 });
    await createTestClub(server, { name: 'La Dehesa', lat: 40.42 });

    const names = await getClubNames('/clubs/similar', { name: 'padel norte', lat: 40.42, lon: -3.7 });

    expect(names).toEqual(['Club Pádel Norte']);
  });
});

describe('POST /clubs', () => {
  it('derives the country and time zone from the position', async () => {
    const { body } = await user.api.post('/clubs').send(TROMSO_CLUB);

    expect(body).toMatchObject({ ...TROMSO_CLUB, countryCode: 'NO', timeZone: 'Europe/Oslo', isImported: false });
  });

  it('returns the existing club when the same name is added at the same site', async () => {
    const { body: firstClub } = await user.api.post('/clubs').send(TROMSO_CLUB);

    const { body } = await user.api.post('/clubs').send({ ...TROMSO_CLUB, name: 'padel tromso' });

    expect(body.id).toBe(firstClub.id);
  });

  it('refuses a position on the open sea', async () => {
    const { body } = await user.api.post('/clubs').send({ ...TROMSO_CLUB, lat: 0, lon: -30 });

    expect(body.code).toBe('club_location_invalid');
  });

  it('refuses the eleventh club in a day', async () => {
    for (let index = 0; index < 10; index += 1) {
      await user.api.post('/clubs').send({ ...TROMSO_CLUB, name: `Club ${index}` });
    }

    const response = await user.api.post('/clubs').send(TROMSO_CLUB);

    expect(response.status).toBe(429);
  });
});
