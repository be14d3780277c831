import type { Schemas } from '@/api/types';

type Invite = Schemas['Invite'];

const PHASES: Invite['phase'][] = ['pending', 'upcoming', 'awaiting_result', 'closed'];

/** Applies the changes that time alone makes, so that an invite that was fetched earlier is still shown correctly. */
export function advanceInvite(invite: Invite, nowMs: number): Invite {
  if (invite.phase === 'pending' && Date.parse(invite.expiresAt) <= nowMs) {
    return { ...invite, status: 'expired', phase: 'closed', compatibility: null };
  }
  if (invite.phase === 'upcoming' && Date.parse(invite.slotStart) <= nowMs) {
    return { ...invite, phase: 'awaiting_result' };
  }
  return invite;
}

/** Returns the invites as of `nowMs`, grouped by phase, and otherwise in their given order. */
export function arrangeInvites(invites: Invite[], nowMs: number): Invite[] {
  const currentInvites = invites.map((invite) => advanceInvite(invite, nowMs));
  return PHASES.flatMap((phase) => currentInvites.filter((invite) => invite.phase === phase));
}
