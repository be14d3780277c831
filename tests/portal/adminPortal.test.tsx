import { screen, waitFor } from '@testing-library/react-native';

import PortalScreen from '@/app/(main)/portal';

import { buildEvent, buildEventPage } from '../events/builders';
import { apiError, getRequests, mockApi, networkError, pendingResponse, renderScreen } from '../support';
import { ADMIN, fillField, mockOverview, pressControl } from './support';

const DIEGO = { id: 'diego', firstName: 'Diego', level: 'C', premiumGranted: false, joinedAt: '2026-10-05T10:00:00Z' };
const INES = { ...DIEGO, id: 'ines', firstName: 'Inés' };

const mockMembers = (...members: object[]) => mockApi('GET /portal/members', { members, nextCursor: null });

function renderPortal() {
  mockOverview();
  renderScreen(<PortalScreen />, { route: 'portal', me: ADMIN });
}

async function submitCode(code: string) {
  await pressControl('Add by invite code');
  await fillField('Invite code', code);
  await pressControl('Add member');
}

beforeEach(() => mockMembers(DIEGO, INES));

describe('Members', () => {
  it('shows the matches of a search', async () => {
    mockApi('GET /portal/members', ({ params }) => ({
      members: params.q === 'ines' ? [INES] : [DIEGO, INES],
      nextCursor: null,
    }));
    renderPortal();
    await screen.findByText('Diego');

    await fillField('Search members', 'ines');

    await waitFor(() => expect(screen.queryByText('Diego')).not.toBeOnTheScreen());
    expect(screen.getByText('Inés')).toBeOnTheScreen();
  });

  it('turns a grant on before the server answers', async () => {
    mockApi('PATCH /portal/members/diego', pendingResponse);
    renderPortal();

    await pressControl('Premium for Diego', 'switch');

    expect(await screen.findByRole('switch', { name: 'Premium for Diego', checked: true })).toBeOnTheScreen();
    expect(getRequests('PATCH /portal/members/diego')[0]?.body).toEqual({ premiumGranted: true });
  });

  it('turns a grant back off and says why when the request fails', async () => {
    mockApi('PATCH /portal/members/ines', networkError());
    renderPortal();

    await pressControl('Premium for Inés', 'switch');

    expect(await screen.findByText(/reach Dupla/)).toBeOnTheScreen();
    expect(await screen.findByRole('switch', { name: 'Premium for Inés', checked: false })).toBeOnTheScreen();
  });

  it('removes a member after a confirmation', async () => {
    mockApi('DELETE /portal/members/diego', () => mockMembers(INES));
    renderPortal();

    await pressControl('Remove Diego');
    await pressControl('Remove from club');

    expect(await screen.findByText('Diego is no longer a member')).toBeOnTheScreen();
    expect(screen.queryByText('Diego')).toBeNull();
  });

  it('lists a member added by code', async () => {
    const omar = { ...DIEGO, id: 'omar', firstName: 'Omar' };
    mockApi('POST /portal/members', () => {
      mockMembers(DIEGO, INES, omar);
      return omar;
    });
    renderPortal();

    await submitCode('7k2m 9qxa');

    expect(await screen.findByText('Omar')).toBeOnTheScreen();
  });

  it('keeps a refused code and explains the refusal', async () => {
    mockApi('POST /portal/members', apiError(400, 'membership_code_invalid'));
    renderPortal();

    await submitCode('7K2M-9QXA');

    expect(await screen.findByText(/That code doesn’t work/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('7K2M-9QXA');
  });
});

describe('Events', () => {
  it('cancels an event after saying who will be told', async () => {
    mockApi('GET /portal/events', buildEventPage(buildEvent()));
    mockApi('POST /portal/events/event-1/cancel', () =>
      mockApi('GET /portal/events', buildEventPage(buildEvent({ status: 'cancelled' }))),
    );
    renderPortal();
    await pressControl('Events', 'tab');

    await pressControl('Cancel Americano');
    await screen.findByText(/We’ll tell the 5 players/);
    await pressControl('Cancel event');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  it('opens the sign-ups of the chosen event', async () => {
    const clinic = buildEvent({ id: 'event-2', title: 'Clinic' });
    mockApi('GET /portal/events', buildEventPage(buildEvent(), clinic));
    mockApi('GET /portal/events/event-2', {
      event: clinic,
      signups: [{ id: 'marta', firstName: 'Marta', level: 'B', createdAt: '2027-01-05T10:00:00Z' }],
    });
    renderPortal();
    await pressControl('Events', 'tab');

    await pressControl('Sign-ups for Clinic');

    expect(await screen.findByText('Marta')).toBeOnTheScreen();
  });
});
