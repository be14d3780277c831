import { fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { SafetySheet } from '@/components/safety/SafetySheet';

import { getRequests, mockApi, networkError, pressButton, renderScreen } from '../support';

function OpenSheet({ onBlocked }: { onBlocked?: () => void }) {
  const [isVisible, setIsVisible] = useState(true);
  const player = { id: 'omar', firstName: 'Omar' };
  return (
    <SafetySheet player={player} isVisible={isVisible} onClose={() => setIsVisible(false)} onBlocked={onBlocked} />
  );
}

async function submitReport() {
  await pressButton('Report Omar');
  fireEvent.press(await screen.findByRole('radio', { name: 'Didn’t show up' }));
  fireEvent.changeText(screen.getByLabelText('What happened? (optional)'), 'I waited an hour');
  await pressButton('Send report');
}

describe('Block', () => {
  it('blocks after a confirmation', async () => {
    mockApi('PUT /blocks/omar');
    const onBlocked = jest.fn();
    renderScreen(<OpenSheet onBlocked={onBlocked} />);

    await pressButton('Block Omar');
    await pressButton('Block');

    expect(await screen.findByText('You blocked Omar')).toBeOnTheScreen();
    expect(onBlocked).toHaveBeenCalledTimes(1);
  });

  it('says why it failed while offline', async () => {
    mockApi('PUT /blocks/omar', networkError());
    renderScreen(<OpenSheet />);

    await pressButton('Block Omar');
    await pressButton('Block');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Check your connection/);
  });
});

describe('Report', () => {
  it('sends the reason and the note', async () => {
    mockApi('POST /reports');
    renderScreen(<OpenSheet />);

    await submitReport();

    await screen.findByText('Report sent. Thank you.');
    expect(getRequests('POST /reports')[0]?.body).toEqual({
      reportedId: 'omar',
      reason: 'no_show',
      note: 'I waited an hour',
    });
  });

  it('requires a reason', async () => {
    renderScreen(<OpenSheet />);

    await pressButton('Report Omar');
    await pressButton('Send report');

    expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
    expect(getRequests('POST /reports')).toEqual([]);
  });

  it('keeps the note when sending fails', async () => {
    mockApi('POST /reports', networkError());
    renderScreen(<OpenSheet />);

    await submitReport();

    await screen.findByText(/Check your connection/);
    expect(screen.getByDisplayValue('I waited an hour')).toBeOnTheScreen();
  });

  it('offers Block afterwards', async () => {
    mockApi('POST /reports');
    renderScreen(<OpenSheet />);

    await submitReport();
    await pressButton('Block');

    expect(await screen.findByText('Block Omar?')).toBeOnTheScreen();
  });
});
