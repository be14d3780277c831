import InvitesScreen from '@/app/(main)/invites';

import { pressButton, renderScreen } from '../support';

export function renderInvites(tab = 'incoming', options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(<InvitesScreen />, { route: 'invites', url: `/invites?tab=${tab}`, ...options });
}

export async function selectMenuAction(name: string) {
  await pressButton('More options for Marta');
  await pressButton(name);
}
