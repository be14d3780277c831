import { screen, waitFor } from '@testing-library/react-native';

import type { PlayerEvent } from '@/api/events';
import EventsScreen from '@/app/(main)/events';

import { pressControl } from '../portal/support';
import { apiError, getCurrentUrl, mockApi, renderScreen, TEST_CLUB } from '../support';
import { buildEvent, buildEventPage, EVENT_DATE } from './builders';

const mockEvent = (overrides: Partial<PlayerEvent> = {}) =>
  mockApi('GET /events', buildEventPage(buildEvent(overrides)));
const renderEvents = () => renderScreen(<EventsScreen />, { route: 'events' });

describe('Club events', () => {
  it('shows the places left and the level range', async () => {
    mockEvent();

    renderEvents();

    expect(await screen.findByText('3 places left')).toBeOnTheScreen();
    expect(screen.getByText('Levels C to B')).toBeOnTheScreen();
  });

  it("shows the time on the club's clock and names a zone that differs from the phone's", async () => {
    mockEvent({ club: { ...TEST_CLUB, timeZone: 'Europe/Lisbon' } });

    renderEvents();

    expect(await screen.findByText(/18:00 – 20:00 \(Lisbon time\)/)).toBeOnTheScreen();
  });

  it.each([
    ['event_full', 'Every place is taken. One opens if somebody withdraws.'],
    ['event_cancelled', 'The club cancelled this event.'],
    ['event_level_mismatch', 'Your level, C, is outside this event’s range.'],
    ['event_started', 'Sign-ups closed when it started.'],
  ] as const)('explains %s instead of offering a sign-up', async (signupRefusal, expectedText) => {
    mockEvent({ signupRefusal });

    renderEvents();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Sign up/ })).toBeNull();
  });

  it('marks the event after a sign-up', async () => {
    mockEvent();
    mockApi('PUT /events/event-1/signup', () => mockEvent({ isSignedUp: true, signupCount: 6 }));
    renderEvents();

    await pressControl('Sign up: Americano');

    expect(await screen.findByText('You’re in')).toBeOnTheScreen();
  });

  it('explains and refreshes when somebody else took the last place', async () => {
    mockEvent({ signupCount: 7 });
    mockApi('PUT /events/event-1/signup', () => {
      mockEvent({ signupCount: 8, status: 'full', signupRefusal: 'event_full' });
      return apiError(409, 'event_full');
    });
    renderEvents();

    await pressControl('Sign up: Americano');

    expect(await screen.findByText('The last place has just been taken.')).toBeOnTheScreen();
    expect(await screen.findByText('Full')).toBeOnTheScreen();
  });

  it('lets a player withdraw from a full event after confirming', async () => {
    mockEvent({ isSignedUp: true, signupCount: 8, status: 'full', signupRefusal: 'event_full' });
    mockApi('DELETE /events/event-1/signup', () => mockEvent({ signupCount: 7 }));
    renderEvents();

    await pressControl('Withdraw: Americano');
    await pressControl('Give up my place');

    expect(await screen.findByText('1 place left')).toBeOnTheScreen();
  });

  it("adds a joined event to the phone's calendar", async () => {
    mockEvent({ isSignedUp: true });
    const { services } = renderEvents();

    await pressControl('Add to calendar: Americano');

    expect(services.calendar.addEvent).toHaveBeenCalledWith({
      title: 'Americano',
      location: 'Club Norte, Madrid',
      start: new Date(`${EVENT_DATE}T18:00:00Z`),
      end: new Date(`${EVENT_DATE}T20:00:00Z`),
      timeZone: 'Europe/Madrid',
    });
  });

  it('leads to the club portal from the empty state', async () => {
    mockApi('GET /events', buildEventPage());
    renderEvents();
    await screen.findByText('No events coming up');

    await pressControl(/Club portal/);

    await waitFor(() => expect(getCurrentUrl()).toBe('/portal'));
  });
});
