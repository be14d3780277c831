import type { Coordinates } from '../coordinates.ts';
import { COACHING_NEEDS, COMMUNICATION_PREFERENCES, SIDES, STYLES } from '../profiles/attributes.ts';
import { DECLINE_EXCLUSION_DAYS, INACTIVITY_DAYS } from './eligibility.ts';
import { convertToPosition, type Position } from './geography.ts';
import { PLAYER_STATUSES, type Player, type Relation } from './player.ts';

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

export const PLAYER_COLUMNS = `
  profiles.user_id AS id, level_rating AS "levelRating", style, side, coaching, communication,
  availability_mask AS "availabilityMask", profiles.lat, profiles.lon, ${PLAYER_STATUS_SQL} AS status,
  gender IS NOT DISTINCT FROM 'woman' AS "isWoman", is_women_only AS "isWomenOnly"`;

export type PlayerRow = Omit<Player, keyof Position> & Coordinates;

/** Returns the shared constant equal to `value`. The driver allocates a string per field, and those compare slowly. */
function internValue<Value extends string>(value: Value, constants: readonly Value[]): Value {
  return constants[constants.indexOf(value)] as Value;
}

export function convertToPlayer(row: PlayerRow): Player {
  const { x, y, z } = convertToPosition(row);
  return {
    id: row.id,
    levelRating: row.levelRating,
    availabilityMask: row.availabilityMask,
    x,
    y,
    z,
    style: internValue(row.style, STYLES),
    side: internValue(row.side, SIDES),
    coaching: internValue(row.coaching, COACHING_NEEDS),
    communication: internValue(row.communication, COMMUNICATION_PREFERENCES),
    status: internValue(row.status, PLAYER_STATUSES),
    isWoman: row.isWoman,
    isWomenOnly: row.isWomenOnly,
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
