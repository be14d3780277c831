import { screen, waitFor } from '@testing-library/react-native';

import { updatePreferences } from '@/store/preferences';

import { apiError, getCurrentUrl, getRequests, mockApi, pressButton } from '../support';
import { buildInvite, buildMatch, installTestClock, mockInvites, mockSummary } from './fixtures';
import { renderInvites, selectMenuAction } from './renderInvites';

installTestClock();
beforeEach(() => {
  mockSummary();
  mockInvites(buildInvite());
});

it('shows the six factors before it is accepted', async () => {
  renderInvites();

  await pressButton(/12 rating points/);

  expect(await screen.findByText('28 + 15 + 10 + 8 + 15 + 19')).toBeOnTheScreen();
});

it('leads from its menu to the chat screen', async () => {
  renderInvites();

  await selectMenuAction('Open chat');

  await waitFor(() => expect(getCurrentUrl()).toBe('/chat/invite-1'));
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
  renderInvites('incoming', {
    fakes: { busyIntervals: [{ start: '2027-03-04T19:45:00Z', end: '2027-03-04T21:00:00Z' }] },
  });

  expect(await screen.findByText('Clashes with your calendar')).toBeOnTheScreen();
});
