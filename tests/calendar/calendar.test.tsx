import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { CalendarSwitchRow } from '@/components/calendar/CalendarSwitchRow';
import { useAddToCalendar } from '@/components/calendar/useAddToCalendar';
import { Button } from '@/components/ui';

import { fakeCalendar } from '../../dev/fakes/calendar';
import { renderScreen } from '../support';

const findSwitch = () => screen.findByRole('switch', { name: 'Check my calendar' });

function AddButton() {
  const addToCalendar = useAddToCalendar();
  const times = { start: '2027-03-04T18:30:00Z', end: '2027-03-04T20:00:00Z', timeZone: 'Europe/Madrid' };
  return <Button label="Add" onPress={() => addToCalendar({ title: 'Americano', location: 'Club Norte', ...times })} />;
}

describe('CalendarSwitchRow', () => {
  it('asks for the permission only when it is turned on', async () => {
    const requestPermission = jest.fn(fakeCalendar.requestPermission);
    renderScreen(<CalendarSwitchRow />, { services: { calendar: { ...fakeCalendar, requestPermission } } });
    const calendarSwitch = await findSwitch();
    expect(requestPermission).not.toHaveBeenCalled();

    fireEvent.press(calendarSwitch);

    await waitFor(() => expect(calendarSwitch).toBeChecked());
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('stays off and links to the phone’s settings when the permission is denied', async () => {
    const { services } = renderScreen(<CalendarSwitchRow />, { fakes: { calendar: 'denied' } });

    fireEvent.press(await findSwitch());
    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

    expect(await findSwitch()).not.toBeChecked();
    expect(services.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('useAddToCalendar', () => {
  it.each([
    ['granted', 'Added to your calendar'],
    ['denied', 'We couldn’t open your calendar.'],
  ] as const)('when the editor needs a permission that is then %s, shows "%s"', async (permission, expectedText) => {
    const addEvent = jest.fn().mockRejectedValueOnce(new Error('Missing permission')).mockResolvedValue('saved');
    renderScreen(<AddButton />, {
      fakes: { calendar: permission },
      services: { calendar: { ...fakeCalendar, addEvent } },
    });

    fireEvent.press(await screen.findByRole('button', { name: 'Add' }));

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
