import { act, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { router } from 'expo-router';

import { queryClient } from '@/api/queryClient';
import EditEventScreen from '@/app/(main)/portal/events/[id]';
import NewEventScreen from '@/app/(main)/portal/events/new';

import { buildEvent, EVENT_DATE } from '../events/builders';
import { getCurrentUrl, getRequests, mockApi, renderScreen, TEST_CLUB, timeoutError } from '../support';
import { ADMIN, fillField, mockOverview, pressControl } from './support';

async function chooseLevel(groupLabel: string, level: string) {
  await userEvent.press(within(screen.getByLabelText(groupLabel)).getByRole('radio', { name: level }));
}

describe('a new event', () => {
  async function renderTitledForm(club = TEST_CLUB) {
    mockOverview(club);
    mockApi('POST /portal/events', buildEvent());
    renderScreen(<NewEventScreen />, { route: 'portal/events/new', url: '/', me: ADMIN });
    act(() => router.push('/portal/events/new'));
    await fillField('Event name', 'Americano');
  }

  it("is sent with the times of the club's zone, and closes the form", async () => {
    await renderTitledForm({ ...TEST_CLUB, timeZone: 'America/Argentina/Cordoba' });
    await fillField('Date', EVENT_DATE);
    await fillField('Starts', '10:30');

    await pressControl('Publish event');

    await waitFor(() => expect(getCurrentUrl()).toBe('/'));
    expect(getRequests('POST /portal/events')[0]?.body).toMatchObject({
      title: 'Americano',
      start: `${EVENT_DATE}T13:30:00.000Z`,
      end: `${EVENT_DATE}T15:30:00.000Z`,
    });
  });

  it('moves the lowest level down with the highest', async () => {
    await renderTitledForm();
    await chooseLevel('Lowest level', 'B');
    await chooseLevel('Highest level', 'C');

    await pressControl('Publish event');

    await screen.findByText('Event published');
    expect(getRequests('POST /portal/events')[0]?.body).toMatchObject({ minLevel: 'C', maxLevel: 'C' });
  });

  it('is refused with a start in the past', async () => {
    await renderTitledForm();
    await fillField('Date', '2025-01-15');

    await pressControl('Publish event');

    expect(await screen.findByText('Choose a start that hasn’t passed yet.')).toBeOnTheScreen();
    expect(getRequests('POST /portal/events')).toEqual([]);
  });

  it('is retried with the same requestId after a timeout', async () => {
    await renderTitledForm();
    mockApi('POST /portal/events', timeoutError());
    await pressControl('Publish event');
    await screen.findByText(/taking too long/);

    await pressControl('Publish event');

    await waitFor(() => expect(getRequests('POST /portal/events')).toHaveLength(2));
    const [firstId, secondId] = getRequests('POST /portal/events').map(({ body }) => body?.requestId);
    expect([firstId, secondId]).toEqual([expect.any(String), firstId]);
  });

  it('is not discarded without a question', async () => {
    await renderTitledForm();

    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('editing an event', () => {
  function renderForm(overrides = {}) {
    mockApi('GET /portal/events/event-1', { event: buildEvent(overrides), signups: [] });
    renderScreen(<EditEventScreen />, { route: 'portal/events/[id]', url: '/portal/events/event-1', me: ADMIN });
  }

  it('does not lower the capacity below the sign-up count', async () => {
    renderForm({ capacity: 6, signupCount: 5 });

    await pressControl('Decrease: Places');

    expect(screen.getByRole('button', { name: 'Decrease: Places' })).toBeDisabled();
  });

  it('says that a new time notifies the signed-up players', async () => {
    renderForm();

    await fillField('Starts', '20:00');

    expect(await screen.findByText('We’ll tell the 5 signed-up players about the new time.')).toBeOnTheScreen();
  });

  it('keeps typed text when a sign-up refreshes the event', async () => {
    renderForm();
    await fillField('Event name', 'Winter americano');
    mockApi('GET /portal/events/event-1', { event: buildEvent({ signupCount: 6, capacity: 12 }), signups: [] });

    await act(() => queryClient.invalidateQueries());

    await screen.findByText(/6 places are already taken/);
    expect(screen.getByLabelText('Event name')).toHaveDisplayValue('Winter americano');
  });
});
