import fc from 'fast-check';
import { convertToPosition } from '../../src/matching/geography.ts';
import { COACHING_NEEDS, COMMUNICATION_PREFERENCES, SIDES, STYLES } from '../../src/profiles/attributes.ts';
import { deleteAllRows } from '../support/testDatabase.ts';
import type { TestServer } from '../support/testServer.ts';

/** Few distinct ratings, slots and positions, so that ties are common. Spreads are in hundredths of a degree. */
export function createPlayerRowArbitrary(
  center: { lat: number; lon: number },
  latSpread: number,
  lonSpread = latSpread,
) {
  const createOffset = (spread: number) =>
    fc.oneof(fc.constantFrom(0, 5, -5), fc.integer({ min: -spread, max: spread }));
  const wrapLon = (lon: number) => ((lon + 540) % 360) - 180;
  return fc
    .record(
      {
        id: fc.noBias(fc.uuid({ version: 4 })),
        levelRating: fc.oneof(fc.constantFrom(150, 160, 250), fc.integer({ min: 0, max: 500 })),
        availabilityMask: fc.oneof(fc.constantFrom(0b1, 0b111, 0b11110), fc.integer({ min: 1, max: 2 ** 21 - 1 })),
        lat: createOffset(latSpread).map((hundredths) =>
          Number(Math.min(90, center.lat + hundredths / 100).toFixed(2)),
        ),
        lon: createOffset(lonSpread).map((hundredths) => Number(wrapLon(center.lon + hundredths / 100).toFixed(2))),
        style: fc.constantFrom(...STYLES),
        side: fc.constantFrom(...SIDES),
        coaching: fc.constantFrom(...COACHING_NEEDS),
        communication: fc.constantFrom(...COMMUNICATION_PREFERENCES),
        status: fc.constantFrom(...Array(9).fill('active'), 'inactive', 'paused', 'suspended'),
        gender: fc.constantFrom('man', 'man', 'man', 'woman', 'woman', 'women_only'),
        maxDistanceKm: fc.integer({ min: 1, max: 50 }),
      },
      { noNullPrototype: true },
    )
    .map(({ gender, ...row }) => ({ ...row, isWoman: gender !== 'man', isWomenOnly: gender === 'women_only' }));
}

export function convertToPlayer(row) {
  return { ...row, ...convertToPosition(row) };
}

export function convertToViewer(row, relations = new Map()) {
  return { ...convertToPlayer(row), relations };
}

/** Empties the database, then inserts a user and a profile for each generated row. */
export async function replacePopulation(server: TestServer, rows) {
  await deleteAllRows(server.pool);
  await server.pool.query(
    `WITH player AS (
       SELECT * FROM json_to_recordset($1) AS player (
         id uuid, lat float8, lon float8, "levelRating" int, style text, side text, coaching text, communication text,
         "availabilityMask" int, "maxDistanceKm" int, status text, "isWoman" boolean, "isWomenOnly" boolean
       )
     ), new_users AS (
       INSERT INTO users (id, display_name, created_at, last_active_at, suspended_at)
       SELECT id, 'Player', $2, CASE status WHEN 'inactive' THEN '2020-01-01' ELSE $2::timestamptz END,
         CASE status WHEN 'suspended' THEN $2 END
       FROM player
     )
     INSERT INTO profiles (user_id, level_rating, initial_level_rating, style, side, coaching, communication,
       availability_mask, club_ids, lat, lon, max_distance_km, country_code, gender, is_women_only, paused_until, created_at)
     SELECT id, "levelRating", "levelRating", style, side, coaching, communication, "availabilityMask", ARRAY[id],
       lat, lon, "maxDistanceKm", 'ES', CASE WHEN "isWoman" THEN 'woman' END, "isWomenOnly",
       CASE status WHEN 'paused' THEN 'infinity'::timestamptz END, $2
     FROM player`,
    [JSON.stringify(rows), server.clock.now()],
  );
}
