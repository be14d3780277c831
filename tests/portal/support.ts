import { screen, userEvent } from '@testing-library/react-native';

import { buildMe, mockApi, TEST_CLUB } from '../support';

export const ADMIN = buildMe({ role: 'clubAdmin', adminClubId: TEST_CLUB.id });

export function mockOverview(club = TEST_CLUB) {
  mockApi('GET /portal', { club, memberCount: 2, premiumMemberCount: 0, openEventCount: 1 });
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
