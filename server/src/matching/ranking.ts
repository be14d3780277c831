import { compareIds, insertBounded } from './boundedList.ts';
import { isEligible } from './eligibility.ts';
import { calculateFactorValues } from './factors.ts';
import { countSharedSlots, type Player, type Viewer } from './player.ts';
import { calculateScore } from './score.ts';

export const SUGGESTION_COUNT = 10;
const PREMIUM_PRIORITY_POINTS = 5;

export interface ScoredCandidate<Candidate extends Player = Player> {
  candidate: Candidate;
  score: number;
  sharedSlotCount: number;
}

function compareScored(first: ScoredCandidate, second: ScoredCandidate): number {
  return (
    second.score - first.score ||
    second.sharedSlotCount - first.sharedSlotCount ||
    compareIds(first.candidate.id, second.candidate.id)
  );
}

/** Scores an eligible `candidate`, and inserts it into `top` if it is among the best ten so far. */
export function considerCandidate<Candidate extends Player>(
  top: ScoredCandidate<Candidate>[],
  viewer: Viewer,
  candidate: Candidate,
): void {
  if (!isEligible(viewer, candidate)) return;
  const score = calculateScore(calculateFactorValues(viewer, candidate));
  const sharedSlotCount = countSharedSlots(viewer.availabilityMask, candidate.availabilityMask);
  insertBounded(top, { candidate, score, sharedSlotCount }, SUGGESTION_COUNT, compareScored);
}

/** The full scan: returns the best ten eligible candidates by score, then shared slot count, then id. */
export function selectTopCandidates<Candidate extends Player>(
  viewer: Viewer,
  candidates: readonly Candidate[],
): ScoredCandidate<Candidate>[] {
  const top: ScoredCandidate<Candidate>[] = [];
  for (const candidate of candidates) considerCandidate(top, viewer, candidate);
  return top;
}

export function getCandidateIds(top: readonly ScoredCandidate[]): string[] {
  return top.map(({ candidate }) => candidate.id);
}

/** Reorders a selected list for premium priority. `isPriority` marks the candidates that moved up. */
export function applyPremiumPriority<Candidate extends Player & { isPremium: boolean }>(
  top: readonly ScoredCandidate<Candidate>[],
): { candidate: Candidate; isPriority: boolean }[] {
  const getPriorityScore = ({ candidate, score }: ScoredCandidate<Candidate>): number =>
    candidate.isPremium ? score + PREMIUM_PRIORITY_POINTS : score;
  return top
    .toSorted(
      (first, second) =>
        getPriorityScore(second) - getPriorityScore(first) ||
        Number(second.candidate.isPremium) - Number(first.candidate.isPremium),
    )
    .map((scored, index) => ({ candidate: scored.candidate, isPriority: index < top.indexOf(scored) }));
}
