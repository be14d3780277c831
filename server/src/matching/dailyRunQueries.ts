import type { Database } from '../db/pool.ts';
import type { BoundingBox } from './geography.ts';
import {
  CURRENT_RELATIONS_SQL,
  PLAYER_STATUS_SQL,
  PLAYER_TABLES,
  RELATIONS_AGGREGATE_SQL,
  type RelationRows,
} from './playerRows.ts';

/** The side of a region. One region and its margin are in memory at a time. */
const REGION_SIZE_DEGREES = 2;

export interface RunScope {
  now: Date;
  /** The list date of each time zone that the run covers. */
  datesByTimeZone: Record<string, string>;
  /** Includes the users whose list is up to date. */
  isForced: boolean;
}

export interface DueViewer {
  id: string;
  date: string;
  acceptsPush: boolean;
  maxDistanceKm: number;
  relations: RelationRows;
}

const FROM_DUE_VIEWERS = `
  FROM ${PLAYER_TABLES}
  JOIN json_each_text($2) AS zone (time_zone, date) USING (time_zone)
  LEFT JOIN suggestion_lists USING (user_id)
  WHERE ${PLAYER_STATUS_SQL} NOT IN ('paused', 'suspended')
    AND ($3 OR suggestion_lists.date IS NULL OR suggestion_lists.date < zone.date::date)`;

const IS_IN_REGION_SQL = 'lat BETWEEN $4 AND $5 AND lon BETWEEN $6 AND $7';

export async function findTimeZones(db: Database): Promise<string[]> {
  const { rows } = await db.query<{ timeZone: string }>('SELECT DISTINCT time_zone AS "timeZone" FROM users');
  return rows.map(({ timeZone }) => timeZone);
}

/** Returns the bounding box of the due viewers in each grid cell that contains one. */
export async function findDueRegions(db: Database, scope: RunScope): Promise<BoundingBox[]> {
  const { rows } = await db.query<BoundingBox>(
    `SELECT min(lat) AS south, max(lat) AS north, min(lon) AS west, max(lon) AS east ${FROM_DUE_VIEWERS}
     GROUP BY floor(lat / ${REGION_SIZE_DEGREES}), floor(lon / ${REGION_SIZE_DEGREES})`,
    [scope.now, scope.datesByTimeZone, scope.isForced],
  );
  return rows;
}

/** Returns the due viewers in `region`, keyed by id. */
export async function findDueViewers(
  db: Database,
  scope: RunScope,
  region: BoundingBox,
): Promise<Map<string, DueViewer>> {
  const { rows } = await db.query<DueViewer>(
    `SELECT due.*, relations
     FROM (
       SELECT user_id AS id, zone.date, max_distance_km AS "maxDistanceKm",
         push_token IS NOT NULL AND notifications_enabled AS "acceptsPush"
       ${FROM_DUE_VIEWERS} AND ${IS_IN_REGION_SQL}
     ) due LEFT JOIN (
       SELECT viewer_id AS id, ${RELATIONS_AGGREGATE_SQL} AS relations
       FROM ${CURRENT_RELATIONS_SQL} JOIN profiles ON user_id = viewer_id
       WHERE ${IS_IN_REGION_SQL} GROUP BY viewer_id
     ) related USING (id)`,
    [scope.now, scope.datesByTimeZone, scope.isForced, region.south, region.north, region.west, region.east],
  );
  return new Map(rows.map((row) => [row.id, row]));
}
