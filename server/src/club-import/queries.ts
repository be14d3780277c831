import { CLUB_COLUMNS } from '../clubs/queries.ts';
import type { Club, Court } from '../clubs/schemas.ts';
import type { Database } from '../db/pool.ts';
import type { ImportedClub } from './clubFile.ts';

export async function getClubsBySourceId(db: Database, sourceIds: string[]): Promise<Map<string, Club>> {
  const { rows } = await db.query<Club & { sourceId: string }>(
    `SELECT ${CLUB_COLUMNS}, source_id AS "sourceId" FROM clubs WHERE source_id = ANY($1)`,
    [sourceIds],
  );
  return new Map(rows.map((club) => [club.sourceId, club]));
}

export async function upsertClubs(db: Database, clubs: ImportedClub[]): Promise<void> {
  await db.query(
    `INSERT INTO clubs (source_id, name, city, country_code, lat, lon, time_zone)
     SELECT * FROM json_to_recordset($1)
       AS club ("sourceId" text, name text, city text, "countryCode" text, lat float8, lon float8, "timeZone" text)
     ON CONFLICT (source_id) DO UPDATE SET name = excluded.name, city = excluded.city,
       country_code = excluded.country_code, lat = excluded.lat, lon = excluded.lon, time_zone = excluded.time_zone`,
    [JSON.stringify(clubs)],
  );
}

/** Inserts one court per entry of `types`, labelled from 1. */
export async function insertNumberedCourts(
  db: Database,
  courtLists: { sourceId: string; types: Court['type'][] }[],
): Promise<void> {
  await db.query(
    `INSERT INTO courts (club_id, label, type, sort_index)
     SELECT clubs.id, number::text, type, number
     FROM json_to_recordset($1) AS court_list ("sourceId" text, types text[])
       JOIN clubs ON source_id = "sourceId", unnest(types) WITH ORDINALITY AS court (type, number)`,
    [JSON.stringify(courtLists)],
  );
}

/** Returns the users without a home position whose distances are measured from one of these clubs. */
export async function getUserIdsLocatedAtClubs(db: Database, sourceIds: string[]): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `SELECT user_id AS "userId" FROM profiles JOIN clubs ON clubs.id = club_ids[1]
     WHERE home_lat IS NULL AND source_id = ANY($1) FOR NO KEY UPDATE OF profiles`,
    [sourceIds],
  );
  return rows.map(({ userId }) => userId);
}
