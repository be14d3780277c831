import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { buildIsParticipantSql, buildPartnerIdSql, buildStatusSql, type InviteStatus } from './status.ts';

export interface LockedInvite {
  id: string;
  fromId: string;
  toId: string;
  partnerId: string;
  status: InviteStatus;
  slotStart: Date;
  chatId: string | null;
}

export function createInviteNotFoundError(inviteId: string): ApiError {
  return new ApiError('not_found', `the user has no invite with the id ${inviteId}`);
}

/** Locks both users and the invite. Throws `not_found` unless `userId` is its sender or recipient. */
export async function lockInvite(db: Database, inviteId: string, userId: string, now: Date): Promise<LockedInvite> {
  await db.query(
    `SELECT FROM invites JOIN users ON users.id IN (from_id, to_id)
     WHERE invites.id = $1 AND ${buildIsParticipantSql('$2')}
     ORDER BY users.id FOR NO KEY UPDATE OF users`,
    [inviteId, userId],
  );
  const { rows } = await db.query<LockedInvite>(
    `SELECT invites.id, from_id AS "fromId", to_id AS "toId", ${buildPartnerIdSql('$2')} AS "partnerId",
       ${buildStatusSql('$3')} AS status, slot_start AS "slotStart", chats.id AS "chatId"
     FROM invites LEFT JOIN chats ON chats.invite_id = invites.id
     WHERE invites.id = $1 AND ${buildIsParticipantSql('$2')}
     FOR NO KEY UPDATE OF invites`,
    [inviteId, userId, now],
  );
  const [invite] = rows;
  if (!invite) throw createInviteNotFoundError(inviteId);
  return invite;
}
