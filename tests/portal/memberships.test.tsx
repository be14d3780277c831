import { screen } from '@testing-library/react-native';

import { MembershipsSection } from '@/components/portal/MembershipsSection';
import { moment } from '@/lib/moment';

import { mockApi, renderScreen, TEST_CLUB } from '../support';
import { pressControl } from './support';

const MEMBERSHIP = { club: TEST_CLUB, premiumGranted: true, joinedAt: '2026-10-05T10:00:00Z' };

const buildCode = (remainingHours: number) => ({
  code: '7K2M9QXA',
  expiresAt: moment().add(remainingHours, 'hours').toISOString(),
});
const mockMemberships = (overrides = {}) =>
  mockApi('GET /me/memberships', { memberships: [], activeCode: null, ...overrides });

describe('MembershipsSection', () => {
  it('creates a code and shares it in two groups', async () => {
    mockMemberships();
    mockApi('POST /me/membership-code', () => mockMemberships({ activeCode: buildCode(24) }));
    const { services } = renderScreen(<MembershipsSection />);

    await pressControl(/Your invite code/);
    await pressControl('Create my code');
    await pressControl('Share code');

    expect(services.sharing.shareText).toHaveBeenCalledWith('My Dupla invite code: 7K2M-9QXA');
  });

  it('does not show a cached code that has expired', async () => {
    mockMemberships({ activeCode: buildCode(-1) });
    renderScreen(<MembershipsSection />);

    await pressControl(/Your invite code/);

    expect(await screen.findByRole('button', { name: 'Create my code' })).toBeOnTheScreen();
    expect(screen.queryByText('7K2M-9QXA')).toBeNull();
  });

  it('leaves a club after a warning that its Premium ends', async () => {
    mockMemberships({ memberships: [MEMBERSHIP] });
    mockApi('DELETE /me/memberships/club-1', () => mockMemberships());
    renderScreen(<MembershipsSection />);

    await pressControl('Leave Club Norte');
    await screen.findByText(/The Premium that this club gives you ends now/);
    await pressControl('Leave club');

    expect(await screen.findByText('You’ve left Club Norte')).toBeOnTheScreen();
    expect(screen.queryByText('Club Norte')).toBeNull();
  });
});
