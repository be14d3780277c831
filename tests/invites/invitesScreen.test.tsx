import { fireEvent, screen } from '@testing-library/react-native';

import { apiError, device, mockApi, pressButton } from '../support';
import { buildInvite, buildMatch, installTestClock, mockInvites, mockSummary } from './fixtures';
import { renderInvites } from './renderInvites';

installTestClock();
beforeEach(() => {
  mockSummary();
  mockInvites(buildInvite());
});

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

it('counts the unread messages of a sent invite in the Outgoing tab', async () => {
  const chatPreview = { chatId: 'chat-1', lastMessage: { text: 'Hola', isOwn: false }, unreadCount: 2 };
  mockInvites(buildMatch({ direction: 'outgoing', chatPreview }));
  renderInvites();

  expect(await screen.findByRole('tab', { name: 'Outgoing · 2' })).toBeOnTheScreen();
});
