import { fireEvent, screen } from '@testing-library/react-native';

import InvitesScreen from '@/app/(main)/invites';

import { renderScreen } from '../support';

export function renderInvites(tab = 'incoming', options: Parameters<typeof renderScreen>[1] = {}) {
  return renderScreen(<InvitesScreen />, { route: 'invites', url: `/invites?tab=${tab}`, ...options });
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function selectMenuAction(name: string) {
  await pressButton('More options for Marta');
  await pressButton(name);
}
