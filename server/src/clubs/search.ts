import type { Database } from '../db/pool.ts';
import type { Position } from './geography.ts';
import { CLUB_COLUMNS } from './queries.ts';
import type { ClubSearchResult } from './schemas.ts';

const MAX_CLUB_COUNT = 40;
const MAX_WORD_COUNT = 8;
const NEARBY_RADIUS_KM = 50;
const SAME_SITE_RADIUS_KM = 0.3;
const MIN_NAME_SIMILARITY = 0.4;
const EARTH_RADIUS_KM = 6371;

/** `condition` is SQL in which $1 and $2 are the position and `parameters` start at $3. */
async function selectClubs(
  db: Database,
  position: Partial<Position>,
  condition: string,
  parameters: unknown[],
): Promise<ClubSearchResult[]> {
  // Without a position every distance is NULL, and the shortest name is the closest match. Both orders are indexed.
  const order =
    position.lat === undefined ? 'length(name), id' : 'get_unit_vector(lat, lon) <-> get_unit_vector($1, $2)';
  const { rows } = await db.query<ClubSearchResult>(
    `SELECT ${CLUB_COLUMNS}, round(distance_km::numeric, 1)::float8 AS "distanceKm"
     FROM (
       SELECT id, CASE WHEN $1::float8 IS NOT NULL THEN calculate_distance_km($1, $2, lat, lon) END AS distance_km
       FROM clubs WHERE ${condition}
       ORDER BY ${order} LIMIT ${MAX_CLUB_COUNT}
     ) AS matches JOIN clubs USING (id)
     ORDER BY distance_km, length(name), id`,
    [position.lat, position.lon, ...parameters],
  );
  return rows;
}

function buildRadiusCondition(radiusKm: number): string {
  return `get_unit_vector(lat, lon) <@ cube_enlarge(get_unit_vector($1, $2), ${radiusKm / EARTH_RADIUS_KM}, 0)
    AND calculate_distance_km($1, $2, lat, lon) <= ${radiusKm}`;
}

function buildSubstringCondition(placeholder: string): string {
  return `search_text LIKE '%' || normalize_search_text(${placeholder}) || '%'`;
}

function buildTypoCondition(placeholder: string): string {
  return `(${buildSubstringCondition(placeholder)} OR typo_keys && get_typo_keys(${placeholder}))`;
}

/** Finds clubs whose name or city has every word of `text`. When none has, each word may have one typo. */
export async function searchClubs(
  db: Database,
  text: string,
  position: Partial<Position>,
): Promise<ClubSearchResult[]> {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu)?.slice(0, MAX_WORD_COUNT);
  if (!words) return [];

  const placeholders = words.map((_word, index) => `$${index + 3}`);
  const exactMatches = await selectClubs(db, position, placeholders.map(buildSubstringCondition).join(' AND '), words);
  if (exactMatches.length > 0) return exactMatches;
  return selectClubs(db, position, placeholders.map(buildTypoCondition).join(' AND '), words);
}

export function findNearbyClubs(db: Database, position: Position): Promise<ClubSearchResult[]> {
  return selectClubs(db, position, buildRadiusCondition(NEARBY_RADIUS_KM), []);
}

/** Finds clubs within 300 m whose name has at least `minSimilarity` (1 is the same name) to `name`. */
export function findSimilarClubs(
  db: Database,
  name: string,
  position: Position,
  minSimilarity: number = MIN_NAME_SIMILARITY,
): Promise<ClubSearchResult[]> {
  const condition = `${buildRadiusCondition(SAME_SITE_RADIUS_KM)}
    AND similarity(normalize_search_text(name), normalize_search_text($3)) >= $4`;
  return selectClubs(db, position, condition, [name, minSimilarity]);
}
