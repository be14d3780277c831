import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { getNextFreeSlot } from '../invites/options.ts';
import { hasInviteBetween, hasPastMatch } from '../invites/queries.ts';
import { getReputation } from '../results/reputation.ts';
import { RESOLUTION_RADIUS_KM } from './classification.ts';
import { getExclusionCode, getVisibility } from './eligibility.ts';
import { calculateDistanceKm } from './geography.ts';
import { getPairs, type DetailedCandidate, type DetailedViewer } from './pairQueries.ts';
import { convertToPartnerCard } from './partnerCard.ts';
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
  const exclusionCode = getExclusionCode(viewer, candidate);
  const isAllowedRecipient = exclusionCode === null || (await hasPastMatch(db, userId, partnerId, now));
  return {
    ...convertToPartnerCard(viewer, candidate),
    exclusionCode,
    canInvite: isAllowedRecipient && viewer.status !== 'paused',
    nextFreeSlot: await getNextFreeSlot(db, userId, partnerId, now),
    reputation: await getReputation(db, partnerId, now),
  };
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
