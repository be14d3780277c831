import { getCountryCode, getTimeZone } from '../../src/clubs/geography.ts';
import { insertClub } from '../../src/clubs/queries.ts';
import type { Club } from '../../src/clubs/schemas.ts';
import type { Coordinates } from '../../src/coordinates.ts';
import type { Database } from '../../src/db/pool.ts';
import { insertCourts } from '../fixtures.ts';
import { offsetPosition } from '../random.ts';

// Invented clubs and towns. `outpost` is far from every other club and has one player.
const CLUBS = {
  norte: { name: 'Pádel Norte', city: 'Valdeluna', northKm: 2, eastKm: 0.5, indoor: 4, outdoor: 4 },
  dehesa: { name: 'Club La Dehesa', city: 'Valdeluna', northKm: 3.5, eastKm: -3, indoor: 0, outdoor: 6 },
  fabrica: { name: 'La Fábrica Indoor', city: 'Valdeluna', northKm: -2, eastKm: 2, indoor: 10, outdoor: 0 },
  bandeja: { name: 'Bandeja Social Club', city: 'Valdeluna', northKm: 0.3, eastKm: -1, indoor: 2, outdoor: 3 },
  azotea: { name: 'Azotea Pádel', city: 'Valdeluna', northKm: -0.8, eastKm: 0.2, indoor: 0, outdoor: 3 },
  ribera: { name: 'Ribera Racket Club', city: 'Valdeluna', northKm: -3.5, eastKm: -2.5, indoor: 3, outdoor: 5 },
  vibora: { name: 'Víbora Arena', city: 'Valdeluna', northKm: 1, eastKm: 5, indoor: 8, outdoor: 0 },
  olmos: { name: 'Los Olmos', city: 'Montealba', northKm: 7, eastKm: 3, indoor: 0, outdoor: 4 },
  municipal: {
    name: 'Polideportivo Municipal Virgen de las Encinas',
    city: 'Montealba',
    northKm: 6,
    eastKm: 6,
    indoor: 2,
    outdoor: 2,
  },
  globo: { name: 'El Globo', city: 'Puente Claro', northKm: -7, eastKm: 1, indoor: 4, outdoor: 2 },
  sierra: { name: 'Pádel Sierra Alta', city: 'Peñaverde', northKm: 17, eastKm: -10, indoor: 2, outdoor: 4 },
  outpost: { name: 'Pistas del Molino', city: 'Villasola', northKm: 170, eastKm: 0, indoor: 0, outdoor: 2 },
};

export type ClubKey = keyof typeof CLUBS;
export type SeedClub = Club & { courtIds: string[] };

export async function seedClubs(db: Database, center: Coordinates): Promise<Record<ClubKey, SeedClub>> {
  const countryCode = getCountryCode(center);
  if (!countryCode) throw new Error(`DEV_CITY_CENTER ${center.lat},${center.lon} is in no country`);
  const timeZone = getTimeZone(center);

  const entries: [string, SeedClub][] = [];
  for (const [key, { name, city, northKm, eastKm, indoor, outdoor }] of Object.entries(CLUBS)) {
    const position = offsetPosition(center, northKm, eastKm);
    const club = await insertClub(db, { name, city, ...position, countryCode, timeZone });
    const courtTypes = [...Array(indoor).fill('indoor'), ...Array(outdoor).fill('outdoor')];
    entries.push([key, { ...club, courtIds: await insertCourts(db, club.id, courtTypes) }]);
  }
  return Object.fromEntries(entries) as Record<ClubKey, SeedClub>;
}
