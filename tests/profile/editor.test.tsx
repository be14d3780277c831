import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import EditIdentityScreen from '@/app/(main)/profile/identity';

import { buildMe, getCurrentUrl, getRequests, mockApi, pressButton, renderScreen, timeoutError } from '../support';

function editName(name: string) {
  renderScreen(<EditIdentityScreen />, { route: 'profile/identity' });
  fireEvent.changeText(screen.getByDisplayValue('Ana Ruiz'), name);
}

it('saves the edited field with the rest of the profile', async () => {
  mockApi('PUT /me/profile', buildMe());
  editName('Anita');

  await pressButton('Save');

  await waitFor(() =>
    expect(getRequests('PUT /me/profile')).toMatchObject([
      { body: { displayName: 'Anita', side: 'left', clubIds: ['club-1'] } },
    ]),
  );
});

it('closes without a question after a save', async () => {
  mockApi('PUT /me/profile', buildMe());
  editName('Anita');

  await pressButton('Save');

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
});

it('shows an error for a one-character name', async () => {
  editName('A');

  await pressButton('Save');

  expect(await screen.findByRole('alert')).toHaveTextContent(/2.*30/);
});

it('keeps the typed name when the save times out', async () => {
  mockApi('PUT /me/profile', timeoutError());
  editName('Anita');

  await pressButton('Save');

  await screen.findByText(/taking too long/);
  expect(screen.getByDisplayValue('Anita')).toBeOnTheScreen();
});

it('asks before leaving with unsaved input', async () => {
  editName('Anita');

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it('leaves once the input is discarded', async () => {
  editName('Anita');
  await pressButton('Back');

  await pressButton('Discard');

  await waitFor(() => expect(getCurrentUrl()).toBe('/'));
});
