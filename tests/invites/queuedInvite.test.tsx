import { act, screen, waitFor } from '@testing-library/react-native';

import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { inviteRequests } from '@/api/invites';

import { apiError, getCurrentUrl, getRequests, mockApi, pressButton, setOffline } from '../support';
import { buildInvite, installTestClock, mockInvites, mockSummary } from './fixtures';
import { renderInvites } from './renderInvites';

installTestClock();
beforeEach(() => {
  mockSummary();
  mockInvites();
});

async function renderQueuedInvite() {
  renderInvites('outgoing');
  await screen.findByText('No invites sent yet');
  setOffline(true);
  const body = { toId: 'marta', clubId: 'club-1', slotStart: '2027-03-04T18:30:00Z' };
  const summary = { firstName: 'Marta', clubName: 'Club Norte', timeZone: 'Europe/Madrid' };
  await act(() => inviteRequests.submit({ path: '/invites', body, summary }));
  await screen.findByText('Queued');
}

async function reconnect() {
  setOffline(false);
  await act(flushOfflineQueue);
}

it('is never sent after Discard', async () => {
  await renderQueuedInvite();

  await pressButton('Discard');
  await reconnect();

  expect(getRequests('POST /invites')).toEqual([]);
});

describe('after the daily limit refused it', () => {
  async function renderRefusedInvite(remainingInviteCount: number) {
    mockSummary({ remainingInviteCount });
    mockApi('POST /invites', apiError(403, 'invite_limit_reached'));
    await renderQueuedInvite();
    await reconnect();
  }

  it('shows the reason', async () => {
    await renderRefusedInvite(0);

    expect(await screen.findByText('You had already used that day’s free invites.')).toBeOnTheScreen();
  });

  it('is removed by Dismiss', async () => {
    await renderRefusedInvite(0);

    await pressButton('Dismiss');

    expect(await screen.findByText('No invites sent yet')).toBeOnTheScreen();
  });

  it('leads to the Paywall while no invite is left', async () => {
    await renderRefusedInvite(0);

    await pressButton('Get Premium');

    expect(getCurrentUrl()).toBe('/paywall?reason=invite_limit');
  });

  it('is sent again once invites are available', async () => {
    await renderRefusedInvite(3);
    mockApi('POST /invites', buildInvite({ direction: 'outgoing' }));

    await pressButton('Send again');

    await waitFor(() => expect(getRequests('POST /invites')).toHaveLength(2));
  });
});
