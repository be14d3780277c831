import { CLUB_COLUMNS } from '../clubs/queries.ts';
import type { ClubSummary, Court } from '../clubs/schemas.ts';
import { type Database, getOnlyRow } from '../db/pool.ts';
import type { TimeRange } from './dateOptions.ts';
import type { CLUB_PREFERENCES } from './schemas.ts';
import { MATCH_INTERVAL_SQL } from './status.ts';

interface ClubOption extends ClubSummary {
  preferredBy: (typeof CLUB_PREFERENCES)[number];
  distanceKm: number;
  courts: Court[];
}

interface PairSchedule {
  viewerMask: number;
  sharedMask: number;
  busyRanges: TimeRange[];
  /** Shared clubs first, then nearest to the viewer first. */
  clubs: ClubOption[];
}

async function getBusyRanges(db: Database, userIds: string[], now: Date): Promise<TimeRange[]> {
  const { rows } = await db.query<TimeRange>(
    `SELECT slot_start AS start, slot_start + ${MATCH_INTERVAL_SQL} AS end FROM invites
     WHERE (from_id = ANY($1) OR to_id = ANY($1)) AND status = 'accepted'
       AND slot_start > $2::timestamptz - ${MATCH_INTERVAL_SQL}
     UNION ALL
     SELECT starts_at, ends_at FROM event_signups JOIN club_events ON club_events.id = event_id
     WHERE user_id = ANY($1) AND cancelled_at IS NULL AND ends_at > $2`,
    [userIds, now],
  );
  return rows;
}

async function getClubOptions(db: Database, viewerId: string, partnerId: string): Promise<ClubOption[]> {
  const { rows } = await db.query<ClubOption>(
    `SELECT ${CLUB_COLUMNS},
       CASE WHEN clubs.id <> ALL(partner.club_ids) THEN 'viewer' WHEN clubs.id <> ALL(viewer.club_ids) THEN 'partner'
         ELSE 'both' END AS "preferredBy",
       round(distance_km) AS "distanceKm",
       (SELECT coalesce(json_agg(json_build_object('id', id, 'label', label, 'type', type) ORDER BY sort_index), '[]')
        FROM courts WHERE club_id = clubs.id) AS courts
     FROM profiles viewer, profiles partner, clubs,
       calculate_distance_km(viewer.lat, viewer.lon, clubs.lat, clubs.lon) AS distance_km
     WHERE viewer.user_id = $1 AND partner.user_id = $2 AND clubs.id = ANY(viewer.club_ids || partner.club_ids)
     ORDER BY (clubs.id = ANY(viewer.club_ids) AND clubs.id = ANY(partner.club_ids)) DESC, distance_km, clubs.id`,
    [viewerId, partnerId],
  );
  return rows;
}

/** Both users must have a profile. */
export async function getPairSchedule(
  db: Database,
  viewerId: string,
  partnerId: string,
  now: Date,
): Promise<PairSchedule> {
  const masks = await db.query<Pick<PairSchedule, 'viewerMask' | 'sharedMask'>>(
    `SELECT bit_or(availability_mask) FILTER (WHERE user_id = $1) AS "viewerMask",
       bit_and(availability_mask) AS "sharedMask"
     FROM profiles WHERE user_id IN ($1, $2)`,
    [viewerId, partnerId],
  );
  return {
    ...getOnlyRow(masks),
    busyRanges: await getBusyRanges(db, [viewerId, partnerId], now),
    clubs: await getClubOptions(db, viewerId, partnerId),
  };
}
