import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal } from 'react-native';

import { ActionSheet, ConfirmSheet, Sheet, showToast, Text } from '@/components/ui';

import { renderScreen } from '../support';

function MenuWithConfirmation() {
  const [openSheet, setOpenSheet] = useState<'menu' | 'confirmation' | null>('menu');
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <ConfirmSheet
        isVisible={openSheet === 'confirmation'}
        onClose={closeSheet}
        title="Block Marta?"
        message="She will not be told."
        confirmLabel="Confirm"
        onConfirm={closeSheet}
      />
      <ActionSheet
        isVisible={openSheet === 'menu'}
        onClose={closeSheet}
        title="Marta"
        actions={[{ label: 'Block', icon: 'ban', onPress: () => setOpenSheet('confirmation') }]}
      />
    </>
  );
}

it('closes a sheet on Android back', () => {
  const onClose = jest.fn();
  renderScreen(<Sheet isVisible title="Invite" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

it('presents no second modal while the first is exiting', () => {
  renderScreen(<MenuWithConfirmation />);

  fireEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
});

it('opens the second sheet once the first has exited', async () => {
  renderScreen(<MenuWithConfirmation />);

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
