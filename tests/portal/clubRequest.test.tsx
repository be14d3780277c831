import { screen } from '@testing-library/react-native';

import PortalScreen from '@/app/(main)/portal';

import { getRequests, mockApi, renderScreen, timeoutError } from '../support';
import { fillField, pressControl } from './support';

const REQUEST = {
  id: 'request-1',
  clubName: 'Los Olmos',
  city: 'Montealba',
  message: '',
  createdAt: '2027-01-05T10:00:00Z',
};

function renderPortal(request: object | null = null) {
  mockApi('GET /club-requests/latest', { request });
  renderScreen(<PortalScreen />, { route: 'portal' });
}

async function sendRequest() {
  await fillField('Club name', ' Los  Olmos ');
  await fillField('City', 'Montealba');
  await pressControl('Send request');
}

describe('the portal of a player', () => {
  it('sends the trimmed request and then shows its status', async () => {
    mockApi('POST /club-requests', () =>
      mockApi('GET /club-requests/latest', { request: { ...REQUEST, status: 'new' } }),
    );
    renderPortal();

    await sendRequest();

    expect(await screen.findByText('In review')).toBeOnTheScreen();
    expect(getRequests('POST /club-requests')[0]?.body).toEqual({
      clubName: 'Los Olmos',
      city: 'Montealba',
      message: '',
    });
  });

  it('names the empty fields and sends nothing', async () => {
    renderPortal();

    await pressControl('Send request');

    expect(await screen.findByText('Enter the club’s name.')).toBeOnTheScreen();
    expect(screen.getByText('Enter the club’s city.')).toBeOnTheScreen();
    expect(getRequests('POST /club-requests')).toEqual([]);
  });

  it('keeps the typed text after a timeout', async () => {
    mockApi('POST /club-requests', timeoutError());
    renderPortal();

    await sendRequest();

    expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Montealba');
  });

  it('offers a rejected request for editing', async () => {
    renderPortal({ ...REQUEST, status: 'rejected' });

    expect(await screen.findByText('We couldn’t approve Los Olmos')).toBeOnTheScreen();
    expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Los Olmos');
  });
});
