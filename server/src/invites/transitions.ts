import { insertChat } from '../chat/chatQueries.ts';
import type { Database } from '../db/pool.ts';
import { ApiError } from '../http/errors.ts';
import { enqueueNotifications } from '../notifications/queue.ts';
import { publishEvent } from '../realtime/events.ts';
import { applyCancellation } from './cancellation.ts';
import { requireVisiblePartner } from './eligibility.ts';
import type { LockedInvite } from './locks.ts';
import { hasOverlappingMatch, updateInviteStatus } from './queries.ts';
import type { InviteStatus } from './status.ts';

/** Changes a locked invite. One that already has the target status is left as it is, so a retry succeeds. */
export type InviteTransition = (db: Database, invite: LockedInvite, now: Date) => Promise<void>;

function requireStatus({ id, status }: LockedInvite, expectedStatus: InviteStatus): void {
  if (status === expectedStatus) return;
  const code = status === 'expired' ? 'invite_expired' : 'invite_not_open';
  throw new ApiError(code, `invite ${id} is ${status}: expected ${expectedStatus}`);
}

function requireRole(invite: LockedInvite, expectedRole: 'sender' | 'recipient'): void {
  const role = invite.partnerId === invite.toId ? 'sender' : 'recipient';
  if (role !== expectedRole)
    throw new ApiError('forbidden', `only the ${expectedRole} of invite ${invite.id} may do this`);
}

async function recordAnswer(
  db: Database,
  invite: LockedInvite,
  status: 'accepted' | 'declined',
  now: Date,
): Promise<void> {
  await updateInviteStatus(db, invite.id, status, now);
  await publishEvent(db, [invite.fromId, invite.toId], { type: 'invite.updated', inviteId: invite.id });
  await enqueueNotifications(db, [{ userId: invite.fromId, type: `invite_${status}`, inviteId: invite.id }]);
}

async function cancelLockedInvite(db: Database, invite: LockedInvite, now: Date): Promise<void> {
  const { chatId, fromId, toId } = invite;
  await applyCancellation(db, invite, now);
  if (chatId) await publishEvent(db, [fromId, toId], { type: 'chat.readonly', chatId });
}

export async function acceptInvite(db: Database, invite: LockedInvite, now: Date): Promise<void> {
  requireRole(invite, 'recipient');
  if (invite.status === 'accepted') return;
  requireStatus(invite, 'pending');
  await requireVisiblePartner(db, invite.toId, invite.fromId, now);
  if (await hasOverlappingMatch(db, [invite.fromId, invite.toId], invite.slotStart)) {
    throw new ApiError('match_overlap', `slotStart ${invite.slotStart.toISOString()} overlaps an accepted match`);
  }
  await insertChat(db, invite.id);
  await recordAnswer(db, invite, 'accepted', now);
}

export async function declineInvite(db: Database, invite: LockedInvite, now: Date): Promise<void> {
  requireRole(invite, 'recipient');
  if (invite.status === 'declined') return;
  requireStatus(invite, 'pending');
  await recordAnswer(db, invite, 'declined', now);
}

export async function cancelInvite(db: Database, invite: LockedInvite, now: Date): Promise<void> {
  if (invite.status === 'cancelled') return;
  if (invite.status === 'pending') requireRole(invite, 'sender');
  else requireStatus(invite, 'accepted');
  if (invite.slotStart <= now) {
    throw new ApiError('match_started', `invite ${invite.id} has started: call POST /invites/:id/not-played instead`);
  }
  await cancelLockedInvite(db, invite, now);
}

export async function markNotPlayed(db: Database, invite: LockedInvite, now: Date): Promise<void> {
  if (invite.status === 'cancelled') return;
  requireStatus(invite, 'accepted');
  await cancelLockedInvite(db, invite, now);
}
