import type { Database } from '../db/pool.ts';
import { getSlotBit } from '../profiles/availability.ts';
import type { ProfileEdit } from './exclusionSchemas.ts';

export interface StoredList {
  userId: string;
  date: string;
  partnerIds: string[];
}

// Rows are locked in user_id order, so concurrent batches cannot deadlock.
const UPSERT_LISTS = `
  INSERT INTO suggestion_lists (user_id, date, partner_ids)
  SELECT "userId", date, "partnerIds" FROM json_to_recordset($1) AS list ("userId" uuid, date date, "partnerIds" uuid[])
  ORDER BY "userId"
  ON CONFLICT (user_id) DO UPDATE
  SET date = greatest(suggestion_lists.date, excluded.date), partner_ids = excluded.partner_ids`;

export async function replaceLists(db: Database, lists: readonly StoredList[]): Promise<void> {
  await db.query(`${UPSERT_LISTS} WHERE suggestion_lists IS DISTINCT FROM excluded`, [JSON.stringify(lists)]);
}

/** Writes each list that is its user's first for that date, and returns the users whose new list is not empty. */
export async function advanceLists(db: Database, lists: readonly StoredList[]): Promise<string[]> {
  const { rows } = await db.query<{ userId: string }>(
    `WITH written AS (${UPSERT_LISTS} WHERE suggestion_lists.date < excluded.date RETURNING user_id, partner_ids)
     SELECT user_id AS "userId" FROM written WHERE cardinality(partner_ids) > 0`,
    [JSON.stringify(lists)],
  );
  return rows.map(({ userId }) => userId);
}

export async function upsertDismissal(db: Database, userId: string, dismissedId: string, now: Date): Promise<void> {
  await db.query(
    `INSERT INTO dismissals (user_id, dismissed_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, dismissed_id) DO UPDATE SET created_at = excluded.created_at`,
    [userId, dismissedId, now],
  );
}

export async function deleteDismissal(db: Database, userId: string, dismissedId: string): Promise<void> {
  await db.query('DELETE FROM dismissals WHERE user_id = $1 AND dismissed_id = $2', [userId, dismissedId]);
}

export async function updateProfileWithEdit(db: Database, userId: string, edit: ProfileEdit): Promise<void> {
  if (edit.type === 'add_slot') {
    const sql = 'UPDATE profiles SET availability_mask = availability_mask | $2 WHERE user_id = $1';
    await db.query(sql, [userId, getSlotBit(edit)]);
  } else {
    await db.query('UPDATE profiles SET max_distance_km = $2 WHERE user_id = $1', [userId, edit.maxDistanceKm]);
  }
}
