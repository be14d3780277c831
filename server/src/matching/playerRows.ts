import type { Coordinates } from '../coordinates.ts';
import { COACHING_NEEDS, COMMUNICATION_PREFERENCES, SIDES, STYLES } from '../profiles/attributes.ts';
import { DECLINE_EXCLUSION_DAYS, INACTIVITY_DAYS } from './eligibility.ts';
import { convertToPosition } from './geography.ts';
import { PLAYER_STATUSES, type Player, type Relation, type Traits } from './player.ts';

// Every fragment in this file reads the current instant from $1. Intervals are in hours, because
// an interval in days depends on the connection's time zone.

export const PLAYER_TABLES = 'profiles JOIN users ON users.id = profiles.user_id';

export const PLAYER_STATUS_SQL = `
  CASE
    WHEN suspended_at IS NOT NULL THEN 'suspended'
    WHEN paused_until > $1 THEN 'paused'
    WHEN last_active_at <= $1::timestamptz - interval '${INACTIVITY_DAYS * 24} hours' THEN 'inactive'
    ELSE 'active'
  END`;

// The driver's cost is per field, so the seven fields with few distinct values travel as one.
export const PLAYER_COLUMNS = `
  profiles.user_id AS id, level_rating AS "levelRating", availability_mask AS "availabilityMask",
  profiles.lat, profiles.lon,
  concat_ws(' ', style, side, coaching, communication, ${PLAYER_STATUS_SQL},
    gender IS NOT DISTINCT FROM 'woman', is_women_only) AS categories`;

export type PlayerRow = Pick<Player, 'id' | 'levelRating' | 'availabilityMask'> & Coordinates & { categories: string };

type Categories = Traits & Pick<Player, 'status' | 'isWoman' | 'isWomenOnly'>;

/** Holds at most one entry per combination of values: 1,296. */
const categoriesByText = new Map<string, Categories>();

/** Returns the shared constant equal to `value`, which compares faster than a string from the driver. */
function internValue<Value extends string>(value: string | undefined, constants: readonly Value[]): Value {
  return constants.find((constant) => constant === value) as Value;
}

function parseCategories(text: string): Categories {
  const [style, side, coaching, communication, status, isWoman, isWomenOnly] = text.split(' ');
  return {
    style: internValue(style, STYLES),
    side: internValue(side, SIDES),
    coaching: internValue(coaching, COACHING_NEEDS),
    communication: internValue(communication, COMMUNICATION_PREFERENCES),
    status: internValue(status, PLAYER_STATUSES),
    isWoman: isWoman === 't',
    isWomenOnly: isWomenOnly === 't',
  };
}

function getCategories(text: string): Categories {
  if (!categoriesByText.has(text)) categoriesByText.set(text, parseCategories(text));
  return categoriesByText.get(text) as Categories;
}

export function convertToPlayer(row: PlayerRow): Player {
  const { id, levelRating, availabilityMask } = row;
  const { x, y, z } = convertToPosition(row);
  const { style, side, coaching, communication, status, isWoman, isWomenOnly } = getCategories(row.categories);
  return {
    id,
    levelRating,
    availabilityMask,
    x,
    y,
    z,
    style,
    side,
    coaching,
    communication,
    status,
    isWoman,
    isWomenOnly,
  };
}

const DECLINE_INTERVAL_SQL = `interval '${DECLINE_EXCLUSION_DAYS * 24} hours'`;

export const CURRENT_RELATIONS_SQL = `(
  SELECT * FROM relations WHERE started_at IS NULL OR started_at > $1::timestamptz - ${DECLINE_INTERVAL_SQL}
) current_relations`;

/** Aggregates one viewer's `CURRENT_RELATIONS_SQL` in ascending precedence. NULL when there is none. */
export const RELATIONS_AGGREGATE_SQL = `json_agg(
  json_build_object('candidateId', candidate_id, 'type', type, 'until', started_at + ${DECLINE_INTERVAL_SQL})
  ORDER BY precedence, started_at
)`;

export type RelationRows = (Relation & { candidateId: string })[] | null;

/** A later row replaces an earlier one, which leaves each candidate's highest precedence. */
export function convertToRelations(rows: RelationRows): ReadonlyMap<string, Relation> {
  return new Map(rows?.map((row) => [row.candidateId, row]));
}
