import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import BlockedPlayersScreen from '@/app/(main)/profile/blocked';
import SettingsScreen from '@/app/(main)/profile/settings';
import { getSessionToken } from '@/store/session';

import { buildMe, getRequests, mockApi, networkError, renderScreen } from '../support';

function renderSettings(options = {}) {
  return renderScreen(<SettingsScreen />, { route: 'profile/settings', ...options });
}

function pressSwitch(name: string) {
  fireEvent.press(screen.getByRole('switch', { name }));
}

async function confirmDeletion() {
  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete my account' }));
}

it('turns notifications off', async () => {
  mockApi('PATCH /me/settings', buildMe({ notificationsEnabled: false }));
  renderSettings();

  pressSwitch('Notifications');

  await waitFor(() =>
    expect(getRequests('PATCH /me/settings')).toMatchObject([{ body: { notificationsEnabled: false } }]),
  );
});

it('says that push is off when notifications are turned on without the permission', async () => {
  mockApi('PATCH /me/settings', buildMe());
  renderSettings({ me: buildMe({ notificationsEnabled: false }), fakes: { push: 'denied' } });

  pressSwitch('Notifications');

  expect(await screen.findByText('Push is off on this phone')).toBeOnTheScreen();
});

it('stores the position when location is turned on', async () => {
  mockApi('PUT /me/location', buildMe({ profile: { homeLat: 40.417, homeLon: -3.704 } }));
  renderSettings();

  pressSwitch('Location');

  await waitFor(() =>
    expect(getRequests('PUT /me/location')).toMatchObject([{ body: { homeLat: 40.417, homeLon: -3.704 } }]),
  );
});

it('erases the position when location is turned off', async () => {
  mockApi('DELETE /me/location', buildMe());
  renderSettings({ me: buildMe({ profile: { homeLat: 40.417, homeLon: -3.704 } }) });

  pressSwitch('Location');

  await waitFor(() => expect(getRequests('DELETE /me/location')).toHaveLength(1));
});

it('links to the phone’s settings when the location permission is denied', async () => {
  renderSettings({ fakes: { location: 'denied' } });

  pressSwitch('Location');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});

it('shares the export as a JSON file', async () => {
  mockApi('GET /me/export', { invites: [] });
  const { services } = renderSettings();

  fireEvent.press(screen.getByRole('button', { name: /Export my data/ }));

  await waitFor(() =>
    expect(services.sharing.shareFile).toHaveBeenCalledWith({
      fileName: 'dupla-data.json',
      mimeType: 'application/json',
      content: '{\n  "invites": []\n}',
    }),
  );
});

it('warns that deletion does not stop store billing', async () => {
  renderSettings();

  fireEvent.press(screen.getByRole('button', { name: 'Delete account' }));

  expect(await screen.findByText(/keeps billing until you cancel it/)).toBeOnTheScreen();
});

it('ends the session once the account is deleted', async () => {
  mockApi('DELETE /me', null);
  renderSettings();

  await confirmDeletion();

  await waitFor(() => expect(getSessionToken()).toBeNull());
});

it('keeps the session when the deletion fails', async () => {
  mockApi('DELETE /me', networkError());
  renderSettings();

  await confirmDeletion();

  await screen.findByText(/can.t reach Dupla/);
  expect(getSessionToken()).not.toBeNull();
});

it('unblocks a blocked player', async () => {
  const players = [{ id: 'user-bruno', firstName: 'Bruno', blockedAt: '2027-01-05T10:00:00Z' }];
  mockApi('GET /blocks', { players, nextCursor: null });
  mockApi('DELETE /blocks/user-bruno', null);
  renderScreen(<BlockedPlayersScreen />, { route: 'profile/blocked' });

  fireEvent.press(await screen.findByRole('button', { name: 'Unblock Bruno' }));

  await waitFor(() => expect(getRequests('DELETE /blocks/user-bruno')).toHaveLength(1));
});
