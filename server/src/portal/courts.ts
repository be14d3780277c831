import type { Pool } from 'pg';
import { getCourts } from '../clubs/queries.ts';
import type { Court } from '../clubs/schemas.ts';
import { type Database, runTransaction } from '../db/pool.ts';
import { createInvalidFieldError } from '../http/errors.ts';
import type { CourtInput } from './schemas.ts';

function validateCourts(courts: CourtInput[], storedCourts: Court[]): void {
  const unusedIds = new Set(storedCourts.map(({ id }) => id));
  const usedLabels = new Set<string>();
  for (const [index, { id, label }] of courts.entries()) {
    if (id && !unusedIds.delete(id)) {
      throw createInvalidFieldError(`courts.${index}.id`, `${id} is repeated or is not a court of this club`);
    }
    if (usedLabels.has(label.toLowerCase())) {
      throw createInvalidFieldError(`courts.${index}.label`, `another court has the label "${label}"`);
    }
    usedLabels.add(label.toLowerCase());
  }
}

async function writeCourts(db: Database, clubId: string, courts: CourtInput[]): Promise<void> {
  const keptIds = courts.flatMap(({ id }) => id ?? []);
  await db.query('DELETE FROM courts WHERE club_id = $1 AND id <> ALL($2)', [clubId, keptIds]);
  await db.query(
    `INSERT INTO courts (id, club_id, label, type, sort_index)
     SELECT coalesce(id, gen_random_uuid()), $1, label, type, sort_index
     FROM unnest($2::uuid[], $3::text[], $4::text[]) WITH ORDINALITY AS court (id, label, type, sort_index)
     ON CONFLICT (id) DO UPDATE SET label = excluded.label, type = excluded.type, sort_index = excluded.sort_index`,
    [clubId, courts.map(({ id }) => id), courts.map(({ label }) => label), courts.map(({ type }) => type)],
  );
}

/** Makes `courts` the club's whole list. A court that keeps its id stays on the invites that name it. */
export function replaceCourts(pool: Pool, clubId: string, courts: CourtInput[]): Promise<Court[]> {
  return runTransaction(pool, async (client) => {
    await client.query('SELECT FROM clubs WHERE id = $1 FOR NO KEY UPDATE', [clubId]);
    validateCourts(courts, await getCourts(client, clubId));
    await writeCourts(client, clubId, courts);
    return getCourts(client, clubId);
  });
}
