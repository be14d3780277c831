import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { calculateRemainingInviteCount } from '../invites/limit.ts';
import { getListDate } from './listDate.ts';
import { getPairs, type DetailedCandidate, type DetailedViewer } from './pairQueries.ts';
import { convertToPartnerCard } from './partnerCard.ts';
import { applyPremiumPriority, selectTopCandidates, SUGGESTION_COUNT, type ScoredCandidate } from './ranking.ts';
import { generateList, selectPartnerIds } from './suggestionLists.ts';
import { ADVANCED_FILTER_NAMES, type Filters, type SuggestionList } from './suggestionSchemas.ts';

type Selection = ScoredCandidate<DetailedCandidate>[];

function requireAllowedFilters(viewer: DetailedViewer, filters: Filters): void {
  const lockedName = ADVANCED_FILTER_NAMES.find((name) => filters[name] !== undefined);
  if (lockedName && !viewer.isPremium) throw new ApiError('premium_required', `the ${lockedName} filter needs Premium`);
}

async function loadSelection(db: Database, viewer: DetailedViewer, ids: string[], now: Date): Promise<Selection> {
  return selectTopCandidates(viewer, (await getPairs(db, viewer.id, ids, now)).candidates);
}

/** Scores the stored candidates again, and generates a new list when it is out of date or fewer than ten remain. */
async function selectDailyList(
  db: Database,
  viewer: DetailedViewer,
  storedCandidates: DetailedCandidate[],
  now: Date,
): Promise<Selection> {
  const selection = selectTopCandidates(viewer, storedCandidates);
  const isCurrent = viewer.listDate !== null && viewer.listDate >= getListDate(now, viewer.timeZone);
  if (isCurrent && selection.length === SUGGESTION_COUNT) return selection;
  return loadSelection(db, viewer, await generateList(db, viewer, now), now);
}

function convertToSuggestionList(viewer: DetailedViewer, selection: Selection, now: Date): SuggestionList {
  return {
    remainingInviteCount: calculateRemainingInviteCount(viewer, now),
    suggestions: applyPremiumPriority(selection).map(({ candidate, isPriority }, index) => ({
      rank: index + 1,
      isPriority,
      ...convertToPartnerCard(viewer, candidate),
    })),
  };
}

export async function getSuggestions(
  db: Database,
  userId: string,
  filters: Filters,
  now: Date,
): Promise<SuggestionList> {
  const { viewer, candidates } = await getPairs(db, userId, 'stored', now);
  requireAllowedFilters(viewer, filters);
  if (viewer.status === 'paused') return convertToSuggestionList(viewer, [], now);
  const selection =
    Object.keys(filters).length > 0
      ? await loadSelection(db, viewer, await selectPartnerIds(db, viewer, filters, now), now)
      : await selectDailyList(db, viewer, candidates, now);
  return convertToSuggestionList(viewer, selection, now);
}
