import type { Pool } from 'pg';
import { runTransaction } from '../db/pool.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { MAX_DISTANCE_KM } from '../profiles/attributes.ts';
import { findPlayersInBox } from './candidateQueries.ts';
import {
  findDueRegions,
  findDueViewers,
  findPushRecipientIds,
  findTimeZones,
  type DueViewerRow,
  type RunScope,
} from './dailyRunQueries.ts';
import { expandBox, type BoundingBox } from './geography.ts';
import { getListDate, isAfterDailyRunHour } from './listDate.ts';
import type { Player } from './player.ts';
import { toRelations } from './playerRows.ts';
import { createPrunedSelector } from './prunedRanking.ts';
import { advanceLists, replaceLists, type StoredList } from './queries.ts';
import { getCandidateIds } from './ranking.ts';

const BATCH_SIZE = 1_000;

function* generateBatches(players: readonly Player[], dueViewers: DueViewerRow[]): Generator<StoredList[]> {
  const dueViewersById = new Map(dueViewers.map((viewer) => [viewer.id, viewer]));
  const selectTop = createPrunedSelector(players);
  let batch: StoredList[] = [];
  for (const player of players) {
    const dueViewer = dueViewersById.get(player.id);
    if (!dueViewer) continue;
    const viewer = { ...player, maxDistanceKm: dueViewer.maxDistanceKm, relations: toRelations(dueViewer.relations) };
    batch.push({ userId: viewer.id, date: dueViewer.date, partnerIds: getCandidateIds(selectTop(viewer)) });
    if (batch.length === BATCH_SIZE) {
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) yield batch;
}

/** A list and its notification commit together, and only the first write for a date notifies. */
async function writeBatch(pool: Pool, scope: RunScope, lists: StoredList[]): Promise<void> {
  await runTransaction(pool, async (client) => {
    const recipientIds = await findPushRecipientIds(client, await advanceLists(client, lists));
    await enqueueNotifications(
      client,
      recipientIds.map((userId) => ({ type: 'daily_suggestions', userId })),
    );
    if (scope.isForced) await replaceLists(client, lists);
  });
}

async function runRegion(pool: Pool, scope: RunScope, region: BoundingBox): Promise<number> {
  const [dueViewers, players] = await Promise.all([
    findDueViewers(pool, scope, region),
    findPlayersInBox(pool, expandBox(region, MAX_DISTANCE_KM), scope.now),
  ]);
  for (const batch of generateBatches(players, dueViewers)) await writeBatch(pool, scope, batch);
  return dueViewers.length;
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
