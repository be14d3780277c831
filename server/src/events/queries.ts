import { type Database, getOnlyRow } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { splitPage } from '../http/paging.ts';
import type { ClubEvent, ClubEventQuery, EventInput, EventPage, NewEvent } from './schemas.ts';

const PAGE_SIZE = 20;

const SIGNUP_COUNT_SQL = '(SELECT count(*)::int FROM event_signups WHERE event_id = club_events.id)';
const SELECT_EVENTS = `
  SELECT club_events.id, title, starts_at AS start, ends_at AS end, min_level AS "minLevel", max_level AS "maxLevel",
    capacity, ${SIGNUP_COUNT_SQL} AS "signupCount",
    CASE WHEN cancelled_at IS NOT NULL THEN 'cancelled' WHEN ${SIGNUP_COUNT_SQL} >= capacity THEN 'full' ELSE 'open' END
      AS status,
    json_build_object('id', clubs.id, 'name', name, 'city', city, 'timeZone', time_zone) AS club
  FROM club_events JOIN clubs ON clubs.id = club_id`;

/** SQL for the events that user $1 sees: those of a preferred, joined or administered club, and their sign-ups. */
const IS_VISIBLE_SQL = `(
  club_id = ANY(ARRAY(
    SELECT unnest(club_ids) FROM profiles WHERE user_id = $1
    UNION SELECT club_id FROM club_memberships WHERE user_id = $1
    UNION SELECT admin_club_id FROM users WHERE id = $1
  ))
  OR club_events.id = ANY(ARRAY(SELECT event_id FROM event_signups WHERE user_id = $1))
)`;

const PERIOD_CLAUSES = {
  upcoming: { condition: 'ends_at > $2', cursorOperator: '>', direction: 'ASC' },
  past: { condition: 'ends_at <= $2', cursorOperator: '<', direction: 'DESC' },
};

/** `filter` is SQL in which $1 is `filterId`. Upcoming events come soonest first, past events latest first. */
async function selectEventPage(
  db: Database,
  filter: string,
  filterId: string,
  { period, cursor }: ClubEventQuery,
  now: Date,
): Promise<EventPage> {
  const { condition, cursorOperator, direction } = PERIOD_CLAUSES[period];
  const { rows } = await db.query<ClubEvent>(
    `${SELECT_EVENTS}
     WHERE ${filter} AND ${condition} AND ($3::uuid IS NULL
       OR (starts_at, club_events.id) ${cursorOperator} (SELECT starts_at, id FROM club_events WHERE id = $3))
     ORDER BY starts_at ${direction}, club_events.id ${direction} LIMIT ${PAGE_SIZE + 1}`,
    [filterId, now, cursor],
  );
  const { pageRows, nextCursor } = splitPage(rows, PAGE_SIZE, ({ id }) => [id]);
  return { events: pageRows, nextCursor };
}

export function getClubEventPage(db: Database, clubId: string, query: ClubEventQuery, now: Date): Promise<EventPage> {
  return selectEventPage(db, 'club_id = $1', clubId, query, now);
}

export function getVisibleEventPage(
  db: Database,
  userId: string,
  cursor: string | undefined,
  now: Date,
): Promise<EventPage> {
  return selectEventPage(db, IS_VISIBLE_SQL, userId, { period: 'upcoming', cursor }, now);
}

async function selectEvent(db: Database, filter: string, filterId: string, eventId: string): Promise<ClubEvent> {
  const { rows } = await db.query<ClubEvent>(`${SELECT_EVENTS} WHERE ${filter} AND club_events.id = $2`, [
    filterId,
    eventId,
  ]);
  if (!rows[0]) throw new ApiError('not_found', `no event of the user's clubs has the id ${eventId}`);
  return rows[0];
}

export function getClubEvent(db: Database, clubId: string, eventId: string): Promise<ClubEvent> {
  return selectEvent(db, 'club_id = $1', clubId, eventId);
}

export function getVisibleEvent(db: Database, userId: string, eventId: string): Promise<ClubEvent> {
  return selectEvent(db, IS_VISIBLE_SQL, userId, eventId);
}

/**
 * Serializes sign-ups and edits of one event. Read the event in a later statement:
 * a statement that waited for the lock would count the sign-ups from before its wait.
 */
export async function lockEvent(db: Database, eventId: string): Promise<void> {
  await db.query('SELECT FROM club_events WHERE id = $1 FOR NO KEY UPDATE', [eventId]);
}

export async function countOpenEvents(db: Database, clubId: string, now: Date): Promise<number> {
  const result = await db.query<{ count: number }>(
    `SELECT count(*)::int FROM (${SELECT_EVENTS} WHERE club_id = $1 AND starts_at > $2) AS events
     WHERE status = 'open'`,
    [clubId, now],
  );
  return getOnlyRow(result).count;
}

/** Returns the id of the new event, or of the club's event that already has `event.requestId`. */
export async function insertEvent(db: Database, clubId: string, event: NewEvent): Promise<string> {
  const result = await db.query<{ id: string }>(
    `INSERT INTO club_events (club_id, request_id, title, starts_at, ends_at, min_level, max_level, capacity)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (club_id, request_id) DO UPDATE SET request_id = $2 RETURNING id`,
    [clubId, event.requestId, event.title, event.start, event.end, event.minLevel, event.maxLevel, event.capacity],
  );
  return getOnlyRow(result).id;
}

export async function updateEvent(db: Database, eventId: string, event: EventInput): Promise<void> {
  await db.query(
    `UPDATE club_events SET title = $2, starts_at = $3, ends_at = $4, min_level = $5, max_level = $6, capacity = $7
     WHERE id = $1`,
    [eventId, event.title, event.start, event.end, event.minLevel, event.maxLevel, event.capacity],
  );
}

export async function markEventCancelled(db: Database, eventId: string, now: Date): Promise<void> {
  await db.query('UPDATE club_events SET cancelled_at = $2 WHERE id = $1', [eventId, now]);
}
