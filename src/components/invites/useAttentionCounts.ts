import { inviteRequests, useInvites, useInviteSummary, type Invite, type InviteDirection } from '@/api/invites';

function countUnreadMessages(invites: Invite[] = []): number {
  return invites.reduce((count, { chatPreview }) => count + (chatPreview?.unreadCount ?? 0), 0);
}

/** The number of unanswered invites, unsent invites and unread messages in each tab of Invites. */
export function useAttentionCounts(): Record<InviteDirection, number> {
  const waitingCount = useInviteSummary().data?.waitingInviteCount ?? 0;
  const queuedCount = inviteRequests.useRequests().length;
  const incomingInvites = useInvites('incoming').data;
  const outgoingInvites = useInvites('outgoing').data;

  return {
    incoming: waitingCount + countUnreadMessages(incomingInvites),
    outgoing: queuedCount + countUnreadMessages(outgoingInvites),
  };
}
