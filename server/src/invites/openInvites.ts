import { z } from 'zod';
import {
  buildDirectionSql,
  buildIsParticipantSql,
  buildPartnerIdSql,
  INVITE_DIRECTIONS,
  MATCH_INTERVAL_SQL,
} from './status.ts';

export const openInviteSchema = z
  .object({
    id: z.string(),
    partnerId: z.string(),
    direction: z.enum(INVITE_DIRECTIONS),
    status: z.enum(['pending', 'accepted']),
  })
  .meta({ id: 'OpenInvite', description: 'An invite that is pending, or accepted for a match that is not over.' });

export type OpenInvite = z.infer<typeof openInviteSchema>;

/** Selects the invites that are pending, or accepted for a match that is not over. */
export function buildIsOpenSql(nowSql: string): string {
  return `(
    invites.slot_start > ${nowSql}::timestamptz - ${MATCH_INTERVAL_SQL}
    AND (invites.status = 'accepted' OR (invites.status = 'pending' AND invites.expires_at > ${nowSql}))
  )`;
}

/** A subquery that yields the user's `OpenInvite[]` as JSON. A partner's pending invite follows their matches. */
export function buildOpenInvitesSql(userIdSql: string, nowSql: string): string {
  return `(
    SELECT coalesce(json_agg(
      json_build_object('id', invites.id, 'partnerId', ${buildPartnerIdSql(userIdSql)},
        'direction', ${buildDirectionSql(userIdSql)}, 'status', invites.status)
      ORDER BY invites.status = 'pending', invites.slot_start DESC
    ), '[]')
    FROM invites WHERE ${buildIsParticipantSql(userIdSql)} AND ${buildIsOpenSql(nowSql)}
  )`;
}
