import type { Database } from '../db/pool.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { lockUsers } from '../profiles/userLocks.ts';
import { buildPublishEventSql, publishEvent } from '../realtime/events.ts';
import type { LockedInvite } from './locks.ts';
import { buildIsOpenSql } from './openInvites.ts';
import { updateInviteStatus } from './queries.ts';
import { buildIsParticipantSql, buildPartnerIdSql } from './status.ts';

type CancellableInvite = Pick<LockedInvite, 'id' | 'fromId' | 'toId' | 'partnerId' | 'slotStart'>;

/** The invites of `userId`: those with `partnerId`, or all of them when it is omitted. */
interface InviteScope {
  userId: string;
  partnerId?: string;
}

const IS_IN_SCOPE_SQL = `${buildIsParticipantSql('$1')} AND ($2::uuid IS NULL OR ${buildIsParticipantSql('$2')})`;

/** Cancels a locked invite, and notifies `invite.partnerId` unless the match has already started. */
export async function applyCancellation(db: Database, invite: CancellableInvite, now: Date): Promise<void> {
  await updateInviteStatus(db, invite.id, 'cancelled', now);
  await publishEvent(db, [invite.fromId, invite.toId], { type: 'invite.updated', inviteId: invite.id });
  if (invite.slotStart <= now) return;
  await enqueueNotifications(db, [{ userId: invite.partnerId, type: 'invite_cancelled', inviteId: invite.id }]);
}

/** `conditionSql` reads the acting user's id from $1. The caller holds that user's row lock. */
async function cancelInvitesWhere(db: Database, conditionSql: string, values: unknown[], now: Date): Promise<void> {
  const { rows } = await db.query<CancellableInvite>(
    `SELECT id, from_id AS "fromId", to_id AS "toId", ${buildPartnerIdSql('$1')} AS "partnerId",
       slot_start AS "slotStart"
     FROM invites WHERE ${conditionSql}
     ORDER BY id FOR NO KEY UPDATE`,
    values,
  );
  for (const invite of rows) await applyCancellation(db, invite, now);
}

async function publishReadOnlyChats(db: Database, scope: InviteScope): Promise<void> {
  const eventSql = "json_build_object('type', 'chat.readonly', 'chatId', chats.id)";
  await db.query(
    `SELECT (${buildPublishEventSql('ARRAY[from_id, to_id]', eventSql)})
     FROM invites JOIN chats ON chats.invite_id = invites.id WHERE ${IS_IN_SCOPE_SQL}`,
    [scope.userId, scope.partnerId],
  );
}

/**
 * Cancels the open invites in `scope` and announces that its chats are read-only, for a block, a suspension or an
 * account deletion. It takes the first locks of the lock order, so it precedes the transaction's other writes.
 */
export async function cancelOpenInvites(db: Database, scope: InviteScope, now: Date): Promise<void> {
  await lockUsers(db, scope.partnerId ? [scope.userId, scope.partnerId] : [scope.userId]);
  const conditionSql = `${IS_IN_SCOPE_SQL} AND ${buildIsOpenSql('$3')}`;
  await cancelInvitesWhere(db, conditionSql, [scope.userId, scope.partnerId, now], now);
  await publishReadOnlyChats(db, scope);
}

/** After a profile edit, cancels the user's pending invites that a women-only setting forbids. Accepted matches stay. */
export async function cancelWomenOnlyConflicts(db: Database, userId: string, now: Date): Promise<void> {
  const conditionSql = `${buildIsParticipantSql('$1')} AND status = 'pending' AND expires_at > $2 AND (
    SELECT bool_or(is_women_only) AND bool_or(gender IS DISTINCT FROM 'woman')
    FROM profiles WHERE user_id IN (from_id, to_id)
  )`;
  await cancelInvitesWhere(db, conditionSql, [userId, now], now);
}
