import type { DetailedCandidate, DetailedViewer } from './pairQueries.ts';
import { convertToPairView } from './pairs.ts';
import type { PartnerCard } from './suggestionSchemas.ts';

/** Builds what a suggestion and Partner detail have in common, so that the two never disagree. */
export function convertToPartnerCard(viewer: DetailedViewer, candidate: DetailedCandidate): PartnerCard {
  const { partner, compatibility, sharedSlots, sharedClubs, distanceKm } = convertToPairView(viewer, candidate);
  const { score, factors, reasons } = compatibility;
  const openInvite = viewer.openInvites.findLast(({ partnerId }) => partnerId === candidate.id) ?? null;
  return { partner, score, factors, reasons, sharedSlots, sharedClubs, distanceKm, openInvite };
}
