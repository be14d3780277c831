import { screen, waitFor } from '@testing-library/react-native';

import { getCurrentUrl, mockApi, pressButton } from '../support';
import { buildMatch, installTestClock, mockInvites, mockSummary } from './fixtures';
import { renderInvites, selectMenuAction } from './renderInvites';

installTestClock();
beforeEach(() => {
  mockSummary();
  mockInvites(buildMatch());
});

const startedMatch = buildMatch({ slotStart: '2027-03-01T08:59:00Z' });

it('states its unread messages', async () => {
  mockInvites(
    buildMatch({ chatPreview: { chatId: 'chat-1', lastMessage: { text: 'Hola', isOwn: false }, unreadCount: 2 } }),
  );
  renderInvites();

  expect(await screen.findByRole('button', { name: 'Chat with Marta, 2 unread messages, Hola' })).toBeOnTheScreen();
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
