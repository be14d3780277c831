import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { RESOLUTION_RADIUS_KM } from './classification.ts';
import { getVisibility, isEligible } from './eligibility.ts';
import { calculateDistanceKm } from './geography.ts';
import { getPairs, hasInviteBetween, type DetailedCandidate, type DetailedViewer } from './pairQueries.ts';
import { toPartnerCard } from './partnerCard.ts';
import { deleteDismissal, upsertDismissal } from './queries.ts';
import { regenerateSuggestions } from './suggestionLists.ts';
import type { PartnerDetail } from './suggestionSchemas.ts';

/** Loads a visible candidate who is nearby or shares an invite. Every other case gets the same 404. */
async function getViewablePair(
  db: Database,
  userId: string,
  partnerId: string,
  now: Date,
): Promise<{ viewer: DetailedViewer; candidate: DetailedCandidate }> {
  const { viewer, candidates } = await getPairs(db, userId, [partnerId], now);
  const [candidate] = candidates;
  if (candidate && getVisibility(viewer, candidate) === 'visible') {
    const isNearby = calculateDistanceKm(viewer, candidate) <= RESOLUTION_RADIUS_KM;
    if (isNearby || (await hasInviteBetween(db, userId, partnerId))) return { viewer, candidate };
  }
  throw new ApiError('not_found', `no player has the id ${partnerId}`);
}

export async function getPartnerDetail(
  db: Database,
  userId: string,
  partnerId: string,
  now: Date,
): Promise<PartnerDetail> {
  const { viewer, candidate } = await getViewablePair(db, userId, partnerId, now);
  return { ...toPartnerCard(viewer, candidate), canInvite: isEligible(viewer, candidate) };
}

/** The stored list needs no write: its next read drops the dismissed partner and refills. */
export async function dismissPartner(db: Database, userId: string, partnerId: string, now: Date): Promise<void> {
  await getViewablePair(db, userId, partnerId, now);
  await upsertDismissal(db, userId, partnerId, now);
}

export async function undoDismissal(db: Database, userId: string, partnerId: string, now: Date): Promise<void> {
  await deleteDismissal(db, userId, partnerId);
  await regenerateSuggestions(db, userId, now);
}
