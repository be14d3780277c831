import type { Pool } from 'pg';
import type { Club, Court } from '../clubs/schemas.ts';
import { type Database, lockKey, runTransaction } from '../db/pool.ts';
import { updatePosition } from '../profiles/queries.ts';
import type { ImportedClub } from './clubFile.ts';
import { getClubsBySourceId, getUserIdsLocatedAtClubs, insertNumberedCourts, upsertClubs } from './queries.ts';

const IMPORTED_FIELDS = ['name', 'city', 'countryCode', 'lat', 'lon', 'timeZone'] as const;

export interface ClubChange {
  kind: 'added' | 'updated';
  club: ImportedClub;
  changedFields: (typeof IMPORTED_FIELDS)[number][];
  newCourtTypes: Court['type'][];
}

/** Returns null when the stored club needs no change. Existing courts are kept, since an admin may have edited them. */
function compareClub(club: ImportedClub, storedClub: Club | undefined): ClubChange | null {
  if (!storedClub) return { kind: 'added', club, changedFields: [], newCourtTypes: club.courtTypes };

  const changedFields = IMPORTED_FIELDS.filter((field) => club[field] !== storedClub[field]);
  const newCourtTypes = storedClub.courtCount === 0 ? club.courtTypes : [];
  if (changedFields.length === 0 && newCourtTypes.length === 0) return null;
  return { kind: 'updated', club, changedFields, newCourtTypes };
}

async function writeChanges(db: Database, changes: ClubChange[]): Promise<void> {
  const clubs = changes.map(({ club }) => club);
  const courtLists = changes.map(({ club, newCourtTypes }) => ({ sourceId: club.sourceId, types: newCourtTypes }));
  const movedSourceIds = changes
    .filter(({ changedFields }) => changedFields.includes('lat') || changedFields.includes('lon'))
    .map(({ club }) => club.sourceId);

  await upsertClubs(db, clubs);
  await insertNumberedCourts(db, courtLists);
  for (const userId of await getUserIdsLocatedAtClubs(db, movedSourceIds)) await updatePosition(db, userId, null);
}

/** Adds or updates `clubs` by source id in one transaction, and returns the changes in file order. */
export function importClubs(
  pool: Pool,
  clubs: ImportedClub[],
  { isDryRun }: { isDryRun: boolean },
): Promise<ClubChange[]> {
  return runTransaction(pool, async (client) => {
    await lockKey(client, 'import_clubs');
    const sourceIds = clubs.map(({ sourceId }) => sourceId);
    const storedClubs = await getClubsBySourceId(client, sourceIds);
    const changes = clubs.flatMap((club) => compareClub(club, storedClubs.get(club.sourceId)) ?? []);
    if (!isDryRun) await writeChanges(client, changes);
    return changes;
  });
}
