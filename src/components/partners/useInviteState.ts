import { inviteRequests } from '@/api/invites';
import type { PartnerCard } from '@/api/partners';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export type InviteState = 'queued' | 'refused' | 'outgoing' | 'incoming' | 'accepted';

export const INVITE_STATE_APPEARANCES: Record<InviteState, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'cloud-upload', tone: 'premium' },
  refused: { icon: 'alert-circle', tone: 'danger' },
  outgoing: { icon: 'paper-plane', tone: 'club' },
  incoming: { icon: 'mail-unread', tone: 'solid' },
  accepted: { icon: 'checkmark-circle', tone: 'primary' },
};

/** The state of the open or queued invite between the viewer and a partner, or `null` without one. */
export function useInviteState({ partner, openInvite }: PartnerCard): InviteState | null {
  const requests = inviteRequests.useRequests().filter(({ body }) => body.toId === partner.id);

  if (requests.some(({ refusal }) => !refusal)) return 'queued';
  if (openInvite) return openInvite.status === 'accepted' ? 'accepted' : openInvite.direction;
  return requests.length > 0 ? 'refused' : null;
}
