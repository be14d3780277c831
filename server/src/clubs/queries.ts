import { type Database, getOnlyRow } from '../db/pool.ts';
import type { Club, Court, NewClub } from './schemas.ts';

/** The select list of a `Club`, for a query with `clubs` in its FROM clause. */
export const CLUB_COLUMNS = `
  clubs.id, clubs.name, clubs.city, clubs.lat, clubs.lon, clubs.country_code AS "countryCode",
  clubs.time_zone AS "timeZone", clubs.is_partner AS "isPartner", clubs.source_id IS NOT NULL AS "isImported",
  (SELECT count(*)::int FROM courts WHERE courts.club_id = clubs.id) AS "courtCount"`;

/** Returns the clubs that exist, in the order of `clubIds`. */
export async function getClubs(db: Database, clubIds: string[]): Promise<Club[]> {
  const { rows } = await db.query<Club>(
    `SELECT ${CLUB_COLUMNS} FROM clubs WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [clubIds],
  );
  return rows;
}

export async function getCourts(db: Database, clubId: string): Promise<Court[]> {
  const { rows } = await db.query<Court>('SELECT id, label, type FROM courts WHERE club_id = $1 ORDER BY sort_index', [
    clubId,
  ]);
  return rows;
}

export async function insertClub(db: Database, club: NewClub & Pick<Club, 'countryCode' | 'timeZone'>): Promise<Club> {
  const result = await db.query<Club>(
    `INSERT INTO clubs (name, city, lat, lon, country_code, time_zone) VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${CLUB_COLUMNS}`,
    [club.name, club.city, club.lat, club.lon, club.countryCode, club.timeZone],
  );
  return getOnlyRow(result);
}
