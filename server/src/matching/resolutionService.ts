import type { Database } from '../db/pool.ts';
import { splitPage } from '../http/paging.ts';
import { requireProfile } from '../profiles/queries.ts';
import { findPlayersInBox } from './candidateQueries.ts';
import {
  classifyPlayers,
  RESOLUTION_RADIUS_KM,
  selectNearest,
  type Classification,
  type ListKey,
} from './classification.ts';
import { convertToExclusion } from './exclusionEntry.ts';
import {
  createRecordByCode,
  RESOLUTION_CODES,
  type Exclusion,
  type ExclusionPage,
  type ProfileEdit,
  type Resolution,
  type ResolutionCode,
} from './exclusionSchemas.ts';
import { getBoxAround } from './geography.ts';
import { getPairs, type DetailedViewer } from './pairQueries.ts';
import { updateProfileWithEdit } from './queries.ts';
import { SUGGESTION_COUNT } from './ranking.ts';
import { regenerateSuggestions } from './suggestionLists.ts';
import { calculateTips } from './tips.ts';

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 50;

async function classifyNearbyPlayers(db: Database, viewer: DetailedViewer, now: Date): Promise<Classification> {
  return classifyPlayers(viewer, await findPlayersInBox(db, getBoxAround(viewer, RESOLUTION_RADIUS_KM), now));
}

async function loadExclusions(
  db: Database,
  viewer: DetailedViewer,
  entries: readonly { id: string; code: ResolutionCode }[],
  now: Date,
): Promise<Exclusion[]> {
  const candidateIds = entries.map(({ id }) => id);
  const { candidates } = await getPairs(db, viewer.id, candidateIds, now);
  return entries.flatMap(({ id, code }) =>
    candidates
      .filter((candidate) => candidate.id === id)
      .map((candidate) => convertToExclusion(viewer, candidate, code)),
  );
}

export async function getResolution(db: Database, userId: string, now: Date): Promise<Resolution> {
  const { viewer } = await getPairs(db, userId, [], now);
  const classification = await classifyNearbyPlayers(db, viewer, now);
  const { eligiblePlayers, excludedPlayers, downRankedCount, playersByCode } = classification;
  const entries = RESOLUTION_CODES.flatMap((code) =>
    selectNearest(viewer, playersByCode[code], FIRST_PAGE_SIZE).map(({ id }) => ({ id, code })),
  );
  return {
    nearbyCount: eligiblePlayers.length + excludedPlayers.length,
    eligibleCount: eligiblePlayers.length,
    outsideTopTenCount: Math.max(0, eligiblePlayers.length - SUGGESTION_COUNT),
    downRankedCount,
    countsByCode: createRecordByCode((code) => playersByCode[code].length),
    exclusions: await loadExclusions(db, viewer, entries, now),
    tips: calculateTips(viewer, eligiblePlayers, playersByCode.no_shared_slot.concat(playersByCode.too_far)),
  };
}

export async function getExclusionPage(
  db: Database,
  userId: string,
  { code, cursor }: { code: ResolutionCode; cursor?: ListKey },
  now: Date,
): Promise<ExclusionPage> {
  const { viewer } = await getPairs(db, userId, [], now);
  const { playersByCode } = await classifyNearbyPlayers(db, viewer, now);
  const keys = selectNearest(viewer, playersByCode[code], PAGE_SIZE + 1, cursor);
  const { pageRows, nextCursor } = splitPage(keys, PAGE_SIZE, ({ distanceKm, id }) => [distanceKm, id]);
  const entries = pageRows.map(({ id }) => ({ id, code }));
  return { exclusions: await loadExclusions(db, viewer, entries, now), nextCursor };
}

export async function applyProfileEdit(db: Database, userId: string, edit: ProfileEdit, now: Date): Promise<void> {
  await requireProfile(db, userId);
  await updateProfileWithEdit(db, userId, edit);
  await regenerateSuggestions(db, userId, now);
}
