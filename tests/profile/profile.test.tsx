import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import ProfileScreen from '@/app/(main)/profile';

import { buildMe, getCurrentUrl, getRequests, mockApi, pressButton, renderScreen } from '../support';

function renderProfile(me = buildMe()) {
  renderScreen(<ProfileScreen />, { route: 'profile', me });
}

describe('the level card', () => {
  it.each([
    ['C', 199, '1 point to B'],
    ['A', 350, '50 points to A-Elite'],
    ['AElite', 500, 'The top level'],
  ] as const)('describes level %s at %i as "%s"', async (level, levelRating, expected) => {
    renderProfile(buildMe({ profile: { level, levelRating } }));

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  it('states the new rating before a level change', async () => {
    renderProfile(buildMe({ profile: { levelRating: 166 } }));

    await pressButton('Change level');
    fireEvent.press(await screen.findByRole('radio', { name: /Level B/ }));

    expect(screen.getByText(/from 166 to 250/)).toBeOnTheScreen();
  });

  it('sends the level once it is confirmed', async () => {
    mockApi('PUT /me/level', buildMe({ profile: { level: 'B', levelRating: 250 } }));
    renderProfile();
    await pressButton('Change level');
    fireEvent.press(await screen.findByRole('radio', { name: /Level B/ }));

    await pressButton('Change to Level B');

    await waitFor(() => expect(getRequests('PUT /me/level')).toMatchObject([{ body: { level: 'B' } }]));
  });
});

describe('the plan', () => {
  it('leads a free player to the Paywall', async () => {
    renderProfile();

    await pressButton(/Free plan/);

    await waitFor(() => expect(getCurrentUrl()).toBe('/paywall?reason=profile'));
  });

  it('shows when a store subscription ends', async () => {
    const subscription = { productId: 'premium_yearly', expiresAt: '2028-01-14T10:00:00Z' };
    mockApi('GET /me/subscription', { premiumSource: 'store', subscription, grantingClubs: [] });

    renderProfile(buildMe({ plan: 'premium', premiumSource: 'store' }));

    expect(await screen.findByText('Paid until 14 Jan 2028')).toBeOnTheScreen();
  });

  it('names the club that grants Premium', async () => {
    const grantingClubs = [{ id: 'club-2', name: 'La Dehesa' }];
    mockApi('GET /me/subscription', { premiumSource: 'club', subscription: null, grantingClubs });

    renderProfile(buildMe({ plan: 'premium', premiumSource: 'club' }));

    expect(await screen.findByText('La Dehesa')).toBeOnTheScreen();
  });
});

describe('pausing', () => {
  it('sends no date for "Until I resume"', async () => {
    mockApi('PUT /me/pause', buildMe({ profile: { pause: { until: null } } }));
    renderProfile();
    await pressButton(/Pause matching/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Until I resume' }));

    await pressButton('Pause');

    await waitFor(() => expect(getRequests('PUT /me/pause')).toMatchObject([{ body: { until: null } }]));
  });

  it('shows the date when matching resumes', async () => {
    renderProfile(buildMe({ profile: { pause: { until: '2027-03-08' } } }));

    expect(await screen.findByText(/Paused until Mon,? 8 Mar/)).toBeOnTheScreen();
  });
});
