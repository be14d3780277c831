import { setImmediate } from 'node:timers/promises';
import type { Pool } from 'pg';
import { runTransaction } from '../db/pool.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { MAX_DISTANCE_KM } from '../profiles/attributes.ts';
import { createCandidateIndex } from './candidateIndex.ts';
import { findPlayersInBox } from './candidateQueries.ts';
import { findDueRegions, findDueViewers, findTimeZones, type DueViewer, type RunScope } from './dailyRunQueries.ts';
import { expandBox, type BoundingBox } from './geography.ts';
import { getListDate, isAfterDailyRunHour } from './listDate.ts';
import type { Player } from './player.ts';
import { convertToRelations } from './playerRows.ts';
import { createPrunedSelector, type Selector } from './prunedRanking.ts';
import { advanceLists, replaceLists, type StoredList } from './queries.ts';
import { getCandidateIds } from './ranking.ts';

const BATCH_SIZE = 1_000;

interface DailyList extends StoredList {
  acceptsPush: boolean;
}

async function rankBatch(
  players: readonly Player[],
  dueViewers: ReadonlyMap<string, DueViewer>,
  selectTop: Selector,
): Promise<DailyList[]> {
  const lists: DailyList[] = [];
  for (const player of players) {
    const { date, acceptsPush, maxDistanceKm, relations } = dueViewers.get(player.id) as DueViewer;
    const top = selectTop({ maxDistanceKm, relations: convertToRelations(relations), ...player });
    lists.push({ userId: player.id, date, acceptsPush, partnerIds: getCandidateIds(top) });
    // Lets the write of the previous batch and the worker's other jobs proceed.
    await setImmediate();
  }
  return lists;
}

/** A list and its notification commit together, and only the first write for a date notifies. */
async function writeBatch(pool: Pool, scope: RunScope, lists: readonly DailyList[]): Promise<void> {
  if (lists.length === 0) return;
  await runTransaction(pool, async (client) => {
    const advancedIds = await advanceLists(client, lists);
    const notifications = lists
      .filter(({ userId, acceptsPush, partnerIds }) => advancedIds.has(userId) && acceptsPush && partnerIds.length > 0)
      .map(({ userId }) => ({ type: 'daily_suggestions' as const, userId }));
    await enqueueNotifications(client, notifications);
    if (scope.isForced) await replaceLists(client, lists);
  });
}

async function runRegion(pool: Pool, scope: RunScope, region: BoundingBox): Promise<number> {
  const [dueViewers, candidates] = await Promise.all([
    findDueViewers(pool, scope, region),
    findPlayersInBox(pool, expandBox(region, MAX_DISTANCE_KM), scope.now),
  ]);
  const candidateIndex = createCandidateIndex(candidates);
  const selectTop = createPrunedSelector(candidateIndex);
  // In tile order, consecutive viewers read the same candidates, which then stay in the CPU cache.
  const duePlayers = candidateIndex.tiles.flatMap(({ members }) => members.filter(({ id }) => dueViewers.has(id)));

  let lists: DailyList[] = [];
  for (let index = 0; index < duePlayers.length; index += BATCH_SIZE) {
    const batch = duePlayers.slice(index, index + BATCH_SIZE);
    [, lists] = await Promise.all([writeBatch(pool, scope, lists), rankBatch(batch, dueViewers, selectTop)]);
  }
  await writeBatch(pool, scope, lists);
  return duePlayers.length;
}

/**
 * Generates the list of every user whose 05:00 has passed today and who has none yet, or of everybody
 * when `isForced`. Progress lives in the lists' dates, so a run can be repeated, interrupted or doubled.
 * Returns the number of lists generated.
 */
export async function runDailySuggestions(pool: Pool, now: Date, { isForced = false } = {}): Promise<number> {
  const timeZones = (await findTimeZones(pool)).filter((timeZone) => isForced || isAfterDailyRunHour(now, timeZone));
  const datesByTimeZone = Object.fromEntries(timeZones.map((timeZone) => [timeZone, getListDate(now, timeZone)]));
  const scope = { now, datesByTimeZone, isForced };
  let listCount = 0;
  for (const region of await findDueRegions(pool, scope)) listCount += await runRegion(pool, scope, region);
  return listCount;
}
