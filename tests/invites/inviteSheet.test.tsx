import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { queryClient } from '@/api/queryClient';
import { InviteSheet } from '@/components/invites/InviteSheet';
import { useOfflineQueueStore } from '@/store/offlineQueue';
import { updatePreferences } from '@/store/preferences';

import {
  apiError,
  buildMe,
  device,
  getCurrentUrl,
  getRequests,
  mockApi,
  networkError,
  renderScreen,
  setOffline,
  signIn,
} from '../support';
import { buildDateOption, buildInvite, buildOptions, installTestClock, MARTA, mockSummary } from './fixtures';

const OPTIONS_ROUTE = 'GET /partners/marta/invite-options';

function OpenSheet() {
  const [isVisible, setIsVisible] = useState(true);
  return <InviteSheet partner={MARTA} isVisible={isVisible} onClose={() => setIsVisible(false)} />;
}

const selectRadio = async (name: string | RegExp) => fireEvent.press(await screen.findByRole('radio', { name }));
const pressSend = async () => fireEvent.press(await screen.findByRole('button', { name: /^Send invite/ }));

async function getSentBody() {
  await pressSend();
  await screen.findByText('Invite sent to Marta');
  return getRequests('POST /invites')[0]?.body;
}

installTestClock();
beforeEach(() => {
  mockSummary();
  mockApi(OPTIONS_ROUTE, buildOptions());
  mockApi('POST /invites', buildInvite());
});

describe('choosing', () => {
  it('sends the likeliest choice with one tap', async () => {
    renderScreen(<OpenSheet />);

    expect(await getSentBody()).toEqual({
      requestId: expect.any(String),
      toId: 'marta',
      clubId: 'club-1',
      slotStart: '2027-03-04T18:30:00.000Z',
    });
  });

  it('sends the chosen date, time and court', async () => {
    renderScreen(<OpenSheet />);

    await selectRadio(/Saturday,? 6 March/);
    await selectRadio('21:00');
    await selectRadio('Court 3 · Indoor');

    expect(await getSentBody()).toMatchObject({ slotStart: '2027-03-06T20:00:00.000Z', courtId: 'court-3' });
  });

  it('drops the court when the club changes', async () => {
    renderScreen(<OpenSheet />);

    await selectRadio('Court 3 · Indoor');
    await selectRadio(/La Dehesa/);

    const body = await getSentBody();
    expect([body?.clubId, body?.courtId]).toEqual(['club-2', undefined]);
  });

  it('sends 19:30 in Madrid when it is chosen on a phone set to Dubai', async () => {
    device.timeZone = 'Asia/Dubai';
    renderScreen(<OpenSheet />);

    await selectRadio('19:30');

    expect(screen.getByText('Start · Madrid time')).toBeOnTheScreen();
    expect(await getSentBody()).toMatchObject({ slotStart: '2027-03-04T18:30:00.000Z' });
  });

  it('disables a taken time and a fully booked date', async () => {
    const bookedDate = buildDateOption('2027-03-02', ['19:00', '19:30', '20:00', '21:00']);
    mockApi(OPTIONS_ROUTE, buildOptions([bookedDate, buildDateOption('2027-03-04', ['21:00'])]));
    renderScreen(<OpenSheet />);

    expect(await screen.findByRole('radio', { name: /2 March, Booked/ })).toBeDisabled();
    expect(screen.getByRole('radio', { name: '21:00, Booked' })).toBeDisabled();
  });

  it('skips the dates of cached options that have passed', async () => {
    mockApi(OPTIONS_ROUTE, buildOptions([buildDateOption('2027-02-27'), buildDateOption('2027-03-06')]));
    renderScreen(<OpenSheet />);

    expect(await getSentBody()).toMatchObject({ slotStart: '2027-03-06T18:30:00.000Z' });
  });

  it('explains that nothing can be sent when every time is booked', async () => {
    mockApi(OPTIONS_ROUTE, buildOptions([buildDateOption('2027-03-02', ['19:00', '19:30', '20:00', '21:00'])]));
    renderScreen(<OpenSheet />);

    expect(await screen.findByText(/Every time you share is booked/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Send invite/ })).toBeNull();
  });
});

describe('the daily limit', () => {
  it('shows the invites left', async () => {
    renderScreen(<OpenSheet />);

    expect(await screen.findByText('2 of 3 invites left today. An invite doesn’t book the court.')).toBeOnTheScreen();
  });

  it('opens the Paywall when none are left', async () => {
    mockSummary({ remainingInviteCount: 0 });
    renderScreen(<OpenSheet />);

    await waitFor(() => expect(getCurrentUrl()).toBe('/paywall?reason=invite_limit'));
  });

  it('does not open the Paywall for sending the last invite', async () => {
    mockSummary({ remainingInviteCount: 1 });
    mockApi('POST /invites', () => {
      mockSummary({ remainingInviteCount: 0 });
      return buildInvite();
    });
    renderScreen(<OpenSheet />);

    await getSentBody();
    await waitFor(() => expect(screen.queryByText('Invite Marta', { includeHiddenElements: true })).toBeNull());

    expect(getCurrentUrl()).toBe('/');
  });

  it('opens the Paywall on a 403 invite_limit_reached', async () => {
    mockApi('POST /invites', apiError(403, 'invite_limit_reached'));
    renderScreen(<OpenSheet />);

    await pressSend();

    await waitFor(() => expect(getCurrentUrl()).toBe('/paywall?reason=invite_limit'));
  });

  it('ignores a count that was cached yesterday', async () => {
    signIn();
    const summary = { remainingInviteCount: 0, dailyInviteLimit: 3 };
    queryClient.setQueryData(['invites', 'summary'], summary, { updatedAt: Date.parse('2027-02-28T12:00:00Z') });
    mockApi('GET /invites/summary', apiError(500, 'internal_error'));
    renderScreen(<OpenSheet />);

    expect(await screen.findByText(/^3 of 3 invites left today/)).toBeOnTheScreen();
  });

  it('shows no count to a premium user', async () => {
    renderScreen(<OpenSheet />, { me: buildMe({ plan: 'premium' }) });

    expect(await screen.findByText('An invite doesn’t book the court.')).toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each([
    [409, 'invite_already_pending', /already have an invite waiting/],
    [403, 'partner_not_eligible', /isn’t among your matches/],
  ])('shows a %i %s in the sheet and queues nothing', async (status, code, expectedText) => {
    mockApi('POST /invites', apiError(status, code));
    renderScreen(<OpenSheet />);

    await pressSend();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(useOfflineQueueStore.getState().requests).toEqual([]);
  });

  it('queues the invite while offline', async () => {
    renderScreen(<OpenSheet />);
    await selectRadio('20:00');
    setOffline(true);

    await pressSend();

    expect(await screen.findByText(/^Invite queued/)).toBeOnTheScreen();
    expect(getRequests('POST /invites')).toEqual([]);
  });

  it('asks for a connection when no options are cached', async () => {
    mockApi(OPTIONS_ROUTE, networkError());
    renderScreen(<OpenSheet />);

    expect(await screen.findByText('Connect to see free times')).toBeOnTheScreen();
  });
});

describe('the phone’s calendar', () => {
  const busyIntervals = [{ start: '2027-03-04T18:00:00Z', end: '2027-03-04T19:00:00Z' }];

  it('marks a clash only after the user opts in', async () => {
    renderScreen(<OpenSheet />, { fakes: { busyIntervals } });
    await screen.findByRole('radio', { name: '19:30' });
    expect(screen.queryByRole('radio', { name: /Clashes/ })).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Check my calendar' }));

    expect(await screen.findByRole('radio', { name: '19:30, Clashes with your calendar' })).toBeEnabled();
  });

  it('preselects the nearest time without a clash, and sends no calendar data', async () => {
    updatePreferences({ isCalendarCheckEnabled: true });
    renderScreen(<OpenSheet />, { fakes: { busyIntervals } });
    await screen.findByRole('radio', { name: /^19:30, Clashes/ });

    expect(await getSentBody()).toEqual({
      requestId: expect.any(String),
      toId: 'marta',
      clubId: 'club-1',
      slotStart: '2027-03-04T19:00:00.000Z',
    });
  });
});
