import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { flushOfflineQueue } from '@/api/flushOfflineQueue';
import { inviteRequests } from '@/api/invites';
import InvitesScreen from '@/app/(main)/invites';
import { updatePreferences } from '@/store/preferences';

import { apiError, device, getCurrentUrl, getRequests, mockApi, renderScreen, setOffline } from '../support';
import { buildInvite, buildMatch, installTestClock, mockInvites, mockSummary } from './fixtures';

const renderInvites = (tab = 'incoming', fakes = {}) =>
  renderScreen(<InvitesScreen />, { route: 'invites', url: `/invites?tab=${tab}`, fakes });
const pressButton = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('button', { name }));

async function selectMenuAction(name: string) {
  await pressButton('More options for Marta');
  await pressButton(name);
}

installTestClock();
beforeEach(() => {
  mockSummary();
  mockInvites(buildInvite());
});

describe('the list', () => {
  it.each([
    ['Pending · 30 h left', buildInvite()],
    ['5 h left', buildInvite({ expiresAt: '2027-03-01T14:20:00Z' })],
    ['Expired', buildInvite({ expiresAt: '2027-03-01T08:59:00Z' })],
    ['Accepted', buildMatch()],
    ['Completed', buildMatch({ status: 'completed', phase: 'closed' })],
    ['Declined', buildInvite({ status: 'declined', phase: 'closed' })],
    ['Cancelled', buildInvite({ status: 'cancelled', phase: 'closed' })],
    ['Deleted player', buildInvite({ status: 'cancelled', phase: 'closed', partner: null })],
  ])('shows "%s"', async (expectedText, invite) => {
    mockInvites(invite);
    renderInvites();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('names the club’s time zone on a phone set to Dubai', async () => {
    device.timeZone = 'Asia/Dubai';
    renderInvites();

    expect(await screen.findByText(/4 Mar · 19:30 \(Madrid time\)/)).toBeOnTheScreen();
  });

  it('shows the empty state of the other tab', async () => {
    renderInvites();

    fireEvent.press(await screen.findByRole('tab', { name: 'Outgoing' }));

    expect(await screen.findByText('Send your first invite from Today')).toBeOnTheScreen();
  });

  it('loads the list on Retry after an error', async () => {
    mockApi('GET /invites', apiError(500, 'internal_error'));
    renderInvites();
    await screen.findByRole('button', { name: 'Retry' });
    mockInvites(buildInvite());

    await pressButton('Retry');

    expect(await screen.findByText('Marta')).toBeOnTheScreen();
  });
});

describe('a pending invite', () => {
  it('shows the six factors before it is accepted', async () => {
    renderInvites();

    await pressButton(/Why 95\?/);

    expect(await screen.findByText('28 + 15 + 10 + 8 + 15 + 19')).toBeOnTheScreen();
  });

  it('leads from its Chat button to the chat screen', async () => {
    renderInvites();

    await pressButton('Chat with Marta');

    expect(getCurrentUrl()).toBe('/chat/invite-1');
  });

  it('leads from Accept through the confirmation to the chat', async () => {
    mockApi('POST /invites/invite-1/accept', buildMatch());
    renderInvites();

    await pressButton('Accept Marta’s invite');
    await screen.findByRole('heading', { name: 'Game on!' });
    await pressButton('Open chat');

    expect(getCurrentUrl()).toBe('/chat/invite-1');
  });

  it('explains a refused Accept', async () => {
    mockApi('POST /invites/invite-1/accept', apiError(409, 'match_overlap'));
    renderInvites();

    await pressButton('Accept Marta’s invite');

    expect(await screen.findByText('One of you already has a match at that time.')).toBeOnTheScreen();
  });

  it('shows Declined after Decline', async () => {
    const declinedInvite = buildInvite({ status: 'declined', phase: 'closed' });
    mockApi('POST /invites/invite-1/decline', () => {
      mockInvites(declinedInvite);
      return declinedInvite;
    });
    renderInvites();

    await pressButton('Decline Marta’s invite');

    expect(await screen.findByText('Declined')).toBeOnTheScreen();
  });

  it('asks its sender before cancelling', async () => {
    mockInvites(buildInvite({ direction: 'outgoing' }));
    renderInvites('outgoing');

    await pressButton('Cancel invite');

    expect(await screen.findByText('Cancel this invite?')).toBeOnTheScreen();
    expect(getRequests('POST /invites/invite-1/cancel')).toEqual([]);
  });

  it('is marked when it clashes with the phone’s calendar', async () => {
    updatePreferences({ isCalendarCheckEnabled: true });
    renderInvites('incoming', { busyIntervals: [{ start: '2027-03-04T19:45:00Z', end: '2027-03-04T21:00:00Z' }] });

    expect(await screen.findByText('Clashes with your calendar')).toBeOnTheScreen();
  });
});

describe('an accepted match', () => {
  const startedMatch = buildMatch({ slotStart: '2027-03-01T08:59:00Z' });

  beforeEach(() => mockInvites(buildMatch()));

  it('states its unread messages', async () => {
    mockInvites(
      buildMatch({ chatPreview: { chatId: 'chat-1', lastMessage: { text: 'Hola', isOwn: false }, unreadCount: 2 } }),
    );
    renderInvites();

    expect(await screen.findByRole('button', { name: 'Chat with Marta, 2 unread messages, Hola' })).toBeOnTheScreen();
  });

  it('counts its unread messages on the other tab', async () => {
    mockInvites(
      buildMatch({ direction: 'outgoing', chatPreview: { chatId: 'chat-1', lastMessage: null, unreadCount: 2 } }),
    );
    renderInvites('incoming');

    expect(await screen.findByRole('tab', { name: 'Outgoing · 2' })).toBeOnTheScreen();
  });

  it('offers the result form from slotStart', async () => {
    mockInvites(startedMatch);
    renderInvites();

    await pressButton('Enter result');

    expect(getCurrentUrl()).toBe('/result/invite-1');
  });

  it.each([
    ['Cancel match', 'Cancel this match?', 'cancel', 'Match cancelled', buildMatch()],
    ['We didn’t play', 'Didn’t play?', 'not-played', 'Marked as not played', startedMatch],
  ])('applies "%s" after a confirmation', async (label, title, action, expectedText, match) => {
    mockInvites(match);
    mockApi(`POST /invites/invite-1/${action}`, { ...match, status: 'cancelled', phase: 'closed' });
    renderInvites();

    await selectMenuAction(label);
    await screen.findByText(title);
    await pressButton(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is added to the calendar in the club’s time zone', async () => {
    const { services } = renderInvites();

    await selectMenuAction('Add to calendar');

    await screen.findByText('Added to your calendar');
    expect(services.calendar.addEvent).toHaveBeenCalledWith({
      title: 'Padel with Marta',
      start: new Date('2027-03-04T18:30:00Z'),
      end: new Date('2027-03-04T20:00:00Z'),
      timeZone: 'Europe/Madrid',
      location: 'Club Norte, Madrid',
    });
  });

  it('is shared with its time and club', async () => {
    const { services } = renderInvites();

    await selectMenuAction('Share match');

    await waitFor(() =>
      expect(services.sharing.shareText).toHaveBeenCalledWith(
        'Padel on Thursday 4 March, 19:30 – 21:00, at Club Norte, Madrid.',
      ),
    );
  });
});

describe('a queued invite', () => {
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

  it('shows the reason of a refusal until it is dismissed', async () => {
    mockApi('POST /invites', apiError(403, 'invite_limit_reached'));
    await renderQueuedInvite();

    await reconnect();
    expect(await screen.findByText(/used today’s free invites/)).toBeOnTheScreen();
    await pressButton('Dismiss');

    expect(await screen.findByText('No invites sent yet')).toBeOnTheScreen();
  });
});
