import type { Database } from '../db/pool.ts';
import { findFilteredCandidates } from './candidateQueries.ts';
import { getListDate } from './listDate.ts';
import { findPairs, type DetailedViewer } from './pairQueries.ts';
import { replaceLists } from './queries.ts';
import { getCandidateIds, selectTopCandidates } from './ranking.ts';
import type { Filters } from './suggestionSchemas.ts';

/** Ranks every eligible candidate who passes `filters`, and returns the ids of the best ten. */
export async function selectPartnerIds(
  db: Database,
  viewer: DetailedViewer,
  filters: Filters,
  now: Date,
): Promise<string[]> {
  return getCandidateIds(selectTopCandidates(viewer, await findFilteredCandidates(db, viewer, filters, now)));
}

export async function generateList(db: Database, viewer: DetailedViewer, now: Date): Promise<string[]> {
  const partnerIds = await selectPartnerIds(db, viewer, {}, now);
  await replaceLists(db, [{ userId: viewer.id, date: getListDate(now, viewer.timeZone), partnerIds }]);
  return partnerIds;
}

/** Replaces the user's stored list. Call it after any change to what their ranking depends on. */
export async function regenerateSuggestions(db: Database, userId: string, now: Date): Promise<void> {
  const pairs = await findPairs(db, userId, [], now);
  if (pairs) await generateList(db, pairs.viewer, now);
}
