import { getClubs } from '../clubs/queries.ts';
import type { Database } from '../db/pool.ts';
import { countOpenEvents } from '../events/queries.ts';
import { ApiError } from '../http/errors.ts';
import { countMembers } from './memberQueries.ts';
import type { PortalOverview } from './schemas.ts';

export async function getPortalOverview(db: Database, clubId: string, now: Date): Promise<PortalOverview> {
  const [club] = await getClubs(db, [clubId]);
  if (!club) throw new ApiError('not_found', `no club has the id ${clubId}`);
  return { club, ...(await countMembers(db, clubId)), openEventCount: await countOpenEvents(db, clubId, now) };
}
