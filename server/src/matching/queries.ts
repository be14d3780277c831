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
  SELECT user_id, date, string_to_array(partner_ids, ',')::uuid[]
  FROM json_to_recordset($1) AS list (user_id uuid, date date, partner_ids text)
  ORDER BY user_id
  ON CONFLICT (user_id) DO UPDATE
  SET date = greatest(suggestion_lists.date, excluded.date), partner_ids = excluded.partner_ids`;

/** The ids travel as one string per list, which PostgreSQL parses faster than a JSON array. */
function serializeLists(lists: readonly StoredList[]): string {
  return JSON.stringify(
    lists.map((list) => ({ user_id: list.userId, date: list.date, partner_ids: list.partnerIds.join() })),
  );
}

export async function replaceLists(db: Database, lists: readonly StoredList[]): Promise<void> {
  await db.query(`${UPSERT_LISTS} WHERE suggestion_lists IS DISTINCT FROM excluded`, [serializeLists(lists)]);
}

/** Writes each list that is its user's first for that date, and returns the ids of those users. */
export async function advanceLists(db: Database, lists: readonly StoredList[]): Promise<Set<string>> {
  const { rows } = await db.query<{ userId: string }>(
    `${UPSERT_LISTS} WHERE suggestion_lists.date < excluded.date RETURNING user_id AS "userId"`,
    [serializeLists(lists)],
  );
  return new Set(rows.map(({ userId }) => userId));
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
