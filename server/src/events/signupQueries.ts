import type { Database } from '../db/pool.ts';
import { type ClubPlayerRow, convertToClubPlayer } from '../portal/clubPlayer.ts';
import type { Signup } from './schemas.ts';

export async function getSignups(db: Database, eventId: string): Promise<Signup[]> {
  const { rows } = await db.query<ClubPlayerRow & { createdAt: Date }>(
    `SELECT users.id, display_name AS "displayName", level_rating AS "levelRating", event_signups.created_at AS "createdAt"
     FROM event_signups JOIN users ON users.id = user_id JOIN profiles USING (user_id)
     WHERE event_id = $1 ORDER BY event_signups.created_at, users.id`,
    [eventId],
  );
  return rows.map((row) => ({ ...convertToClubPlayer(row), createdAt: row.createdAt }));
}

/** Returns those of `eventIds` that the user has signed up for. */
export async function getSignedUpEventIds(db: Database, userId: string, eventIds: string[]): Promise<Set<string>> {
  const { rows } = await db.query<{ eventId: string }>(
    'SELECT event_id AS "eventId" FROM event_signups WHERE user_id = $1 AND event_id = ANY($2)',
    [userId, eventIds],
  );
  return new Set(rows.map(({ eventId }) => eventId));
}

export async function insertSignup(db: Database, eventId: string, userId: string, now: Date): Promise<void> {
  await db.query('INSERT INTO event_signups (event_id, user_id, created_at) VALUES ($1, $2, $3)', [
    eventId,
    userId,
    now,
  ]);
}

export async function deleteSignup(db: Database, eventId: string, userId: string): Promise<void> {
  await db.query('DELETE FROM event_signups WHERE event_id = $1 AND user_id = $2', [eventId, userId]);
}

export async function deleteUpcomingSignups(db: Database, userId: string, now: Date): Promise<void> {
  await db.query(
    'DELETE FROM event_signups USING club_events WHERE user_id = $1 AND id = event_id AND starts_at > $2',
    [userId, now],
  );
}
