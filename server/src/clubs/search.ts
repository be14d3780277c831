import { type Coordinates, EARTH_RADIUS_KM } from '../coordinates.ts';
import type { Database } from '../db/pool.ts';
import { CLUB_COLUMNS } from './queries.ts';
import type { ClubSearchResult } from './schemas.ts';

const MAX_CLUB_COUNT = 40;
const FIRST_PASS_CLUB_COUNT = 600;
const MAX_WORD_COUNT = 8;
const NEARBY_RADIUS_KM = 50;
const SAME_SITE_RADIUS_KM = 0.3;
const MIN_NAME_SIMILARITY = 0.4;

/** `source` and `condition` are SQL in which $1 and $2 are the position and `parameters` start at $3. */
async function selectClubs(
  db: Database,
  position: Partial<Coordinates>,
  condition: string,
  parameters: unknown[],
  source: string = 'clubs',
): Promise<ClubSearchResult[]> {
  // Without a position every distance is NULL, and the shortest name is the closest match.
  // OFFSET 0 makes the planner filter before it sorts: a scan in result order reads every club when few match.
  const { rows } = await db.query<ClubSearchResult>(
    `SELECT ${CLUB_COLUMNS}, round(distance_km::numeric, 1)::float8 AS "distanceKm"
     FROM (
       SELECT id, CASE WHEN $1::float8 IS NOT NULL THEN calculate_distance_km($1, $2, lat, lon) END AS distance_km
       FROM (SELECT id, name, lat, lon FROM ${source} WHERE ${condition} OFFSET 0) AS candidates
       ORDER BY distance_km, length(name), id LIMIT ${MAX_CLUB_COUNT}
     ) AS matches JOIN clubs USING (id)
     ORDER BY distance_km, length(name), id`,
    [position.lat, position.lon, ...parameters],
  );
  return rows;
}

/** A word as common as "padel" fills the page from the first clubs in result order, without reading its other matches. */
async function selectMatchingClubs(
  db: Database,
  position: Partial<Coordinates>,
  words: string[],
  buildWordCondition: (placeholder: string) => string,
): Promise<ClubSearchResult[]> {
  const condition = words.map((_word, index) => buildWordCondition(`$${index + 3}`)).join(' AND ');
  const order =
    position.lat === undefined ? 'length(name), id' : 'get_unit_vector(lat, lon) <-> get_unit_vector($1, $2)';
  const firstClubs = `(SELECT * FROM clubs ORDER BY ${order} LIMIT ${FIRST_PASS_CLUB_COUNT}) AS clubs`;
  const firstMatches = await selectClubs(db, position, condition, words, firstClubs);
  return firstMatches.length === MAX_CLUB_COUNT ? firstMatches : selectClubs(db, position, condition, words);
}

function buildRadiusCondition(radiusKm: number): string {
  return `get_unit_vector(lat, lon) <@ cube_enlarge(get_unit_vector($1, $2), ${radiusKm / EARTH_RADIUS_KM}, 0)
    AND calculate_distance_km($1, $2, lat, lon) <= ${radiusKm}`;
}

function buildSubstringCondition(placeholder: string): string {
  return `search_text LIKE '%' || normalize_search_text(${placeholder}) || '%'`;
}

function buildTypoCondition(placeholder: string): string {
  const corrections = `SELECT '% ' || word || ' %' FROM club_words WHERE get_typo_keys(word) && get_typo_keys(${placeholder})`;
  return `(${buildSubstringCondition(placeholder)} OR search_text LIKE ANY (ARRAY(${corrections})))`;
}

/** Finds clubs whose name or city has every word of `text`. When none has, each word may have one typo. */
export async function searchClubs(
  db: Database,
  text: string,
  position: Partial<Coordinates>,
): Promise<ClubSearchResult[]> {
  const words = text.match(/[\p{L}\p{M}\p{N}]+/gu)?.slice(0, MAX_WORD_COUNT);
  if (!words) return [];

  const exactMatches = await selectMatchingClubs(db, position, words, buildSubstringCondition);
  return exactMatches.length > 0 ? exactMatches : selectMatchingClubs(db, position, words, buildTypoCondition);
}

export function findNearbyClubs(db: Database, position: Coordinates): Promise<ClubSearchResult[]> {
  return selectClubs(db, position, buildRadiusCondition(NEARBY_RADIUS_KM), []);
}

/** Finds clubs within 300 m whose name has at least `minSimilarity` (1 is the same name) to `name`. */
export function findSimilarClubs(
  db: Database,
  name: string,
  position: Coordinates,
  minSimilarity: number = MIN_NAME_SIMILARITY,
): Promise<ClubSearchResult[]> {
  const condition = `${buildRadiusCondition(SAME_SITE_RADIUS_KM)}
    AND similarity(normalize_search_text(name), normalize_search_text($3)) >= $4`;
  return selectClubs(db, position, condition, [name, minSimilarity]);
}
