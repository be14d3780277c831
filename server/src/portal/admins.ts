import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { getUser } from '../profiles/queries.ts';

/** Returns the id of the club that the user administers. No portal route takes a club id from the request. */
export async function requireAdminClubId(db: Database, userId: string): Promise<string> {
  const { adminClubId } = await getUser(db, userId);
  if (!adminClubId) throw new ApiError('club_admin_required', 'the user is not the admin of a club');
  return adminClubId;
}

export async function getAdminIds(db: Database, clubId: string): Promise<string[]> {
  const { rows } = await db.query<{ id: string }>('SELECT id FROM users WHERE admin_club_id = $1', [clubId]);
  return rows.map(({ id }) => id);
}
