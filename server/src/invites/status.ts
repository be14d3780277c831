import { MATCH_DURATION_MINUTES, RESULT_WINDOW_DAYS } from './timing.ts';

export const INVITE_STATUSES = ['pending', 'accepted', 'declined', 'cancelled', 'expired', 'completed'] as const;
export const INVITE_DIRECTIONS = ['incoming', 'outgoing'] as const;
/** In the order of a list. */
export const INVITE_PHASES = ['pending', 'upcoming', 'awaiting_result', 'closed'] as const;

export type InviteStatus = (typeof INVITE_STATUSES)[number];

// SQL fragments over the `invites` table. Each parameter is an SQL expression, such as '$1'.

export const MATCH_INTERVAL_SQL = `interval '${MATCH_DURATION_MINUTES} minutes'`;

/** The status with expiry applied, which is why no job has to write 'expired'. */
export function buildStatusSql(nowSql: string): string {
  return `CASE WHEN invites.status = 'pending' AND invites.expires_at <= ${nowSql} THEN 'expired' ELSE invites.status END`;
}

export function buildPhaseSql(nowSql: string): string {
  return `CASE
    WHEN invites.status = 'pending' AND invites.expires_at > ${nowSql} THEN 'pending'
    WHEN invites.status <> 'accepted' THEN 'closed'
    WHEN invites.slot_start > ${nowSql} THEN 'upcoming'
    WHEN invites.slot_start + interval '${RESULT_WINDOW_DAYS * 24} hours' >= ${nowSql} THEN 'awaiting_result'
    ELSE 'closed'
  END`;
}

export function buildPartnerIdSql(userIdSql: string): string {
  return `CASE WHEN invites.from_id = ${userIdSql} THEN invites.to_id ELSE invites.from_id END`;
}

export function buildDirectionSql(userIdSql: string): string {
  return `CASE WHEN invites.from_id = ${userIdSql} THEN 'outgoing' ELSE 'incoming' END`;
}

export function buildIsParticipantSql(userIdSql: string): string {
  return `(invites.from_id = ${userIdSql} OR invites.to_id = ${userIdSql})`;
}

export function buildIsPairSql(firstIdSql: string, secondIdSql: string): string {
  return `(invites.from_id, invites.to_id) IN ((${firstIdSql}, ${secondIdSql}), (${secondIdSql}, ${firstIdSql}))`;
}
