import type { Database } from '../db/pool.ts';
import { buildIsParticipantSql, buildPartnerIdSql } from '../invites/status.ts';
import { LEVEL_RATING_BEFORE_SQL } from './adjustmentQueries.ts';
import { getClosedSlotCutoff } from './ratingRules.ts';
import type { Match } from './schemas.ts';

const MAX_PENDING_COUNT = 30;

export interface AdjustmentTerms {
  outcomeTerm: number;
  starsTerm: number;
  levelRatingBefore: number;
  levelRatingAfter: number;
}

/** An invite as one of its two users sees it. It holds `receivedStars` whether or not they may be shown. */
export interface MatchRow extends Pick<
  Match,
  'inviteId' | 'clubName' | 'timeZone' | 'slotStart' | 'result' | 'sidePlayed'
> {
  isConfirmed: boolean;
  partnerId: string;
  partnerName: string | null;
  isPartnerDeleted: boolean;
  givenRequestId: string | null;
  givenStars: number | null;
  receivedStars: number | null;
  adjustment: AdjustmentTerms | null;
}

// $1 is the viewer. Ratings are joined by ratee, because a deleted rater's id is NULL.
const SELECT_MATCHES = `
  SELECT invites.id AS "inviteId", invites.status IN ('accepted', 'completed') AS "isConfirmed",
    invites.slot_start AS "slotStart", clubs.name AS "clubName", clubs.time_zone AS "timeZone",
    partner.id AS "partnerId", partner.display_name AS "partnerName",
    partner.deleted_at IS NOT NULL AS "isPartnerDeleted",
    given.request_id AS "givenRequestId", given.stars AS "givenStars", received.stars AS "receivedStars",
    adjustment.side_played AS "sidePlayed",
    CASE WHEN result.id IS NOT NULL THEN json_build_object(
      'sets', result.sets, 'outcome', result.outcome, 'isSubmittedByViewer', result.submitted_by = $1
    ) END AS result,
    CASE WHEN adjustment.id IS NOT NULL THEN json_build_object(
      'outcomeTerm', adjustment.outcome_term, 'starsTerm', adjustment.stars_term,
      'levelRatingBefore', ${LEVEL_RATING_BEFORE_SQL}, 'levelRatingAfter', adjustment.level_rating_after
    ) END AS adjustment
  FROM invites
  JOIN clubs ON clubs.id = invites.club_id
  JOIN users partner ON partner.id = ${buildPartnerIdSql('$1')}
  LEFT JOIN match_results result ON result.invite_id = invites.id
  LEFT JOIN ratings given ON given.invite_id = invites.id AND given.ratee_id = partner.id
  LEFT JOIN ratings received ON received.invite_id = invites.id AND received.ratee_id = $1
  LEFT JOIN level_adjustments adjustment ON adjustment.invite_id = invites.id AND adjustment.user_id = $1
  WHERE ${buildIsParticipantSql('$1')}`;

export async function findMatchRows(db: Database, viewerId: string, inviteIds: string[]): Promise<MatchRow[]> {
  const { rows } = await db.query<MatchRow>(`${SELECT_MATCHES} AND invites.id = ANY($2)`, [viewerId, inviteIds]);
  return rows;
}

/** Returns the confirmed matches that the viewer can still rate or will be able to, earliest first. */
export async function findUnratedMatchRows(db: Database, viewerId: string, now: Date): Promise<MatchRow[]> {
  const { rows } = await db.query<MatchRow>(
    `${SELECT_MATCHES} AND invites.status IN ('accepted', 'completed') AND invites.slot_start >= $2
       AND given.id IS NULL AND partner.deleted_at IS NULL
     ORDER BY invites.slot_start, invites.id LIMIT $3`,
    [viewerId, getClosedSlotCutoff(now), MAX_PENDING_COUNT],
  );
  return rows;
}
