import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionSheet, Button, Confirmation, Screen, Sheet, showToast, Text } from '@/components/ui';

import { renderScreen } from '../support';

function Menu({ onShare }: { onShare: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Share', icon: 'share', onPress: onShare }] as const;
  return <ActionSheet isVisible={isVisible} onClose={() => setIsVisible(false)} title="Match" actions={actions} />;
}

function ConsecutiveSheets() {
  const [isFirstOpen, setIsFirstOpen] = useState(true);
  return (
    <>
      <Sheet isVisible={!isFirstOpen} onClose={jest.fn()} title="Block Marta?" />
      <Sheet isVisible={isFirstOpen} onClose={jest.fn()} title="Marta">
        <Button label="Block" onPress={() => setIsFirstOpen(false)} />
      </Sheet>
    </>
  );
}

it('runs a menu action only after its modal has gone', async () => {
  const onShare = jest.fn(() => screen.UNSAFE_queryAllByType(Modal).length);
  renderScreen(<Menu onShare={onShare} />);

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(onShare).toHaveReturnedWith(0));
});

it('closes a sheet on Android back', () => {
  const onClose = jest.fn();
  renderScreen(<Sheet isVisible title="Invite" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('hides a sheet while another screen is above its own', async () => {
  renderScreen(
    <Screen>
      <Sheet isVisible title="Invite" onClose={jest.fn()} />
    </Screen>,
  );

  act(() => router.push('/invites'));

  await waitFor(() => expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(0));
});

it('presents no second modal while the first is exiting', () => {
  renderScreen(<ConsecutiveSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('opens the second sheet once the first has exited', async () => {
  renderScreen(<ConsecutiveSheets />);

  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByRole('heading', { name: 'Block Marta?' })).toBeOnTheScreen();
});

it('runs a toast’s action', () => {
  const onPress = jest.fn();
  renderScreen(<Text>Today</Text>);
  act(() => showToast({ message: 'Marta is hidden', action: { label: 'Undo', onPress } }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('draws a toast inside an open confirmation', () => {
  const action = { label: 'Done', onPress: jest.fn() };
  renderScreen(<Confirmation isVisible title="Game on!" primaryAction={action} onClose={jest.fn()} />);

  act(() => showToast({ message: 'Added to your calendar' }));

  expect(within(screen.UNSAFE_getByType(Modal)).getByText('Added to your calendar')).toBeOnTheScreen();
});
