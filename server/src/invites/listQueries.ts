import type { Database } from '../db/pool.ts';
import { buildIsOpenSql } from './openInvites.ts';
import type { Invite, InviteListQuery } from './schemas.ts';
import {
  buildDirectionSql,
  buildIsParticipantSql,
  buildPartnerIdSql,
  buildPhaseSql,
  buildStatusSql,
  INVITE_PHASES,
  MATCH_INTERVAL_SQL,
} from './status.ts';

export type InviteRow = Omit<Invite, 'partner' | 'compatibility' | 'chatPreview'>;

// Every query in this file reads the viewer's id from $1 and the current instant from $2.

const INVITE_COLUMNS = `
  invites.id, from_id AS "fromId", to_id AS "toId", club_id AS "clubId", court_id AS "courtId",
  ${buildDirectionSql('$1')} AS direction, ${buildPartnerIdSql('$1')} AS "partnerId",
  ${buildStatusSql('$2')} AS status, ${buildPhaseSql('$2')} AS phase,
  slot_start AS "slotStart", slot_start + ${MATCH_INTERVAL_SQL} AS "slotEnd",
  created_at AS "createdAt", expires_at AS "expiresAt",
  (SELECT id FROM chats WHERE invite_id = invites.id) AS "chatId",
  (SELECT json_build_object('id', id, 'name', name, 'city', city, 'timeZone', time_zone)
   FROM clubs WHERE id = invites.club_id) AS club,
  (SELECT json_build_object('id', id, 'label', label, 'type', type) FROM courts WHERE id = invites.court_id) AS court`;

export async function findInviteRow(
  db: Database,
  userId: string,
  inviteId: string,
  now: Date,
): Promise<InviteRow | undefined> {
  const { rows } = await db.query<InviteRow>(
    `SELECT ${INVITE_COLUMNS} FROM invites WHERE id = $3 AND ${buildIsParticipantSql('$1')}`,
    [userId, now, inviteId],
  );
  return rows[0];
}

export async function findNextMatchRow(db: Database, userId: string, now: Date): Promise<InviteRow | undefined> {
  const { rows } = await db.query<InviteRow>(
    `SELECT ${INVITE_COLUMNS} FROM invites
     WHERE ${buildIsParticipantSql('$1')} AND status = 'accepted' AND ${buildIsOpenSql('$2')}
     ORDER BY slot_start LIMIT 1`,
    [userId, now],
  );
  return rows[0];
}

/** Orders by phase. Within one, the invite that needs attention soonest comes first; closed ones run backwards. */
export async function listInviteRows(
  db: Database,
  userId: string,
  { direction, cursor, limit }: InviteListQuery & { limit: number },
  now: Date,
): Promise<(InviteRow & { sortKey: string[] })[]> {
  const { rows } = await db.query<InviteRow & { sortKey: string[] }>(
    `SELECT ${INVITE_COLUMNS}, ARRAY[phase_index::text, sort_value::text, invites.id::text] AS "sortKey"
     FROM invites,
       LATERAL (SELECT ${buildPhaseSql('$2')} AS name) phase,
       LATERAL (
         SELECT array_position($3::text[], phase.name) AS phase_index,
           CASE phase.name
             WHEN 'pending' THEN extract(epoch FROM expires_at)
             WHEN 'closed' THEN -extract(epoch FROM slot_start)
             ELSE extract(epoch FROM slot_start)
           END::bigint AS sort_value
       ) sort_key
     WHERE ${direction === 'incoming' ? 'to_id' : 'from_id'} = $1
       AND ($5::int IS NULL OR (phase_index, sort_value, invites.id) > ($5, $6, $7))
     ORDER BY phase_index, sort_value, invites.id LIMIT $4`,
    [userId, now, INVITE_PHASES, limit, ...(cursor ?? [null, null, null])],
  );
  return rows;
}
