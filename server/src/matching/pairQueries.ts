import type { Coordinates } from '../coordinates.ts';
import { createBatchedQuery } from '../db/batchedQuery.ts';
import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { buildOpenInvitesSql, type OpenInvite } from '../invites/openInvites.ts';
import type { Player, Viewer } from './player.ts';
import {
  CURRENT_RELATIONS_SQL,
  PLAYER_COLUMNS,
  PLAYER_TABLES,
  RELATIONS_AGGREGATE_SQL,
  convertToPlayer,
  convertToRelations,
  type PlayerRow,
  type RelationRows,
} from './playerRows.ts';
import type { SharedClub } from './suggestionSchemas.ts';

/** A candidate with the columns that only a card needs. */
export interface DetailedCandidate extends Player {
  displayName: string;
  clubIds: string[];
  isPremium: boolean;
}

export interface DetailedViewer extends Viewer, Coordinates {
  timeZone: string;
  isPremium: boolean;
  clubs: SharedClub[];
  /** The date of the stored list, or null when there is none. */
  listDate: string | null;
  counter: { date: string; count: number } | null;
  openInvites: OpenInvite[];
}

interface Pairs {
  viewer: DetailedViewer;
  candidates: DetailedCandidate[];
}

type CandidateRow = PlayerRow & Omit<DetailedCandidate, keyof Player>;
type PairsRow = PlayerRow &
  Omit<DetailedViewer, keyof Player | 'relations'> & { relations: RelationRows; candidates: CandidateRow[] | null };

const IS_PREMIUM_COLUMN = `
  EXISTS (SELECT FROM premium_entitlements WHERE user_id = profiles.user_id AND expires_at > $1) AS "isPremium"`;

const SELECT_PAIRS = `
  SELECT ${PLAYER_COLUMNS}, ${IS_PREMIUM_COLUMN},
    (SELECT ${RELATIONS_AGGREGATE_SQL} FROM ${CURRENT_RELATIONS_SQL} WHERE viewer_id = key.viewer_id) AS relations,
    max_distance_km AS "maxDistanceKm", time_zone AS "timeZone", suggestion_lists.date::text AS "listDate",
    (SELECT row_to_json(counter) FROM invite_counters counter WHERE user_id = key.viewer_id) AS counter,
    ${buildOpenInvitesSql('key.viewer_id', '$1')} AS "openInvites",
    (
      SELECT json_agg(club) FROM (SELECT id, name, city FROM clubs WHERE id = ANY (club_ids) ORDER BY name) club
    ) AS clubs,
    (
      SELECT json_agg(candidate) FROM (
        SELECT ${PLAYER_COLUMNS}, ${IS_PREMIUM_COLUMN}, display_name AS "displayName", club_ids AS "clubIds"
        FROM ${PLAYER_TABLES}
        WHERE profiles.user_id = ANY (coalesce(key.candidate_ids, partner_ids))
      ) candidate
    ) AS candidates
  FROM ${PLAYER_TABLES} LEFT JOIN suggestion_lists USING (user_id)
  WHERE profiles.user_id = key.viewer_id`;

const findPairsRow = createBatchedQuery<{ viewer_id: string; candidate_ids: readonly string[] | null }, PairsRow>({
  name: 'find_pairs',
  keyColumns: 'viewer_id uuid, candidate_ids uuid[]',
  text: SELECT_PAIRS,
});

function convertToDetailedCandidate(row: CandidateRow): DetailedCandidate {
  return Object.assign(convertToPlayer(row), {
    displayName: row.displayName,
    clubIds: row.clubIds,
    isPremium: row.isPremium,
  });
}

function convertToDetailedViewer(row: PairsRow): DetailedViewer {
  const { lat, lon, maxDistanceKm, timeZone, isPremium, clubs, listDate, counter, openInvites } = row;
  const details = { lat, lon, timeZone, isPremium, clubs, listDate, counter, openInvites };
  return Object.assign(convertToPlayer(row), { maxDistanceKm, relations: convertToRelations(row.relations) }, details);
}

/**
 * Loads the viewer and the candidates in one round trip. `'stored'` selects the candidates of the stored list.
 * Returns null when the viewer has no profile, and omits a candidate who has none.
 */
export async function findPairs(
  db: Database,
  viewerId: string,
  candidateIds: readonly string[] | 'stored',
  now: Date,
): Promise<Pairs | null> {
  const key = { viewer_id: viewerId, candidate_ids: candidateIds === 'stored' ? null : candidateIds };
  const row = await findPairsRow(db, key, now);
  if (!row) return null;
  return { viewer: convertToDetailedViewer(row), candidates: (row.candidates ?? []).map(convertToDetailedCandidate) };
}

export async function getPairs(
  db: Database,
  viewerId: string,
  candidateIds: readonly string[] | 'stored',
  now: Date,
): Promise<Pairs> {
  const pairs = await findPairs(db, viewerId, candidateIds, now);
  if (!pairs) throw new ApiError('profile_required', `user ${viewerId} has no profile`);
  return pairs;
}
