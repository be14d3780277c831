import { fireEvent, screen } from '@testing-library/react-native';

import PaywallScreen from '@/app/(main)/paywall';

import { apiError, buildMe, getRequests, mockApi, pressButton, renderScreen, setOffline } from '../support';

const PURCHASE_ROUTE = 'POST /me/subscription/purchase';
const RESTORE_ROUTE = 'POST /me/subscription/restore';
const FREE_STATUS = { premiumSource: 'none', subscription: null, grantingClubs: [], isStoreAvailable: true };
const PAID_STATUS = {
  ...FREE_STATUS,
  premiumSource: 'store',
  subscription: { productId: 'premium_yearly', expiresAt: '2028-03-01T09:00:00.000Z' },
};

function renderPaywall(options: Parameters<typeof renderScreen>[1] = {}, status: object = FREE_STATUS) {
  mockApi('GET /me/subscription', status);
  renderScreen(<PaywallScreen />, { route: 'paywall', ...options });
}

describe('the offer', () => {
  it.each([
    ['invite_limit', 'You’ve used today’s three invites'],
    ['filters', 'Find the exact partner you’re after'],
    ['history', 'See how your game is growing'],
    ['unknown', 'Play more, with better partners'],
  ])('for the reason %s is headed "%s"', async (reason, name) => {
    renderPaywall({ url: `/paywall?reason=${reason}` });

    await screen.findByText('Yearly');
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  it('preselects the yearly plan, with its saving and price per month', async () => {
    renderPaywall();

    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent('YearlySave 40%€49.99€4.17 a month');
  });

  it.each([
    ['the store', { fakes: { billing: 'unavailable' } }, FREE_STATUS],
    ['the server', {}, { ...FREE_STATUS, isStoreAvailable: false }],
  ] as const)('points to clubs when %s takes no purchases', async (_name, options, status) => {
    renderPaywall(options, status);

    expect(await screen.findByText(/Your club can grant you Premium/)).toBeOnTheScreen();
  });

  it('loads the prices on Retry', async () => {
    renderPaywall({}, apiError(500, 'internal_error'));
    await screen.findByText(/couldn’t load the prices/);
    mockApi('GET /me/subscription', FREE_STATUS);

    await pressButton('Retry');

    expect(await screen.findByText('€49.99')).toBeOnTheScreen();
  });

  it('disables the purchase offline', async () => {
    renderPaywall();
    await screen.findByText('Yearly');

    setOffline(true);

    expect(screen.getByRole('button', { name: /^Get Premium/ })).toBeDisabled();
  });

  it('gives way to the source of Premium for a Premium user', async () => {
    const status = { ...FREE_STATUS, premiumSource: 'club', grantingClubs: [{ id: 'club-1', name: 'Club Norte' }] };

    renderPaywall({ me: buildMe({ plan: 'premium', premiumSource: 'club' }) }, status);

    expect(await screen.findByText('Granted by Club Norte while you’re a member.')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it("sends the chosen plan's receipt and confirms", async () => {
    mockApi(PURCHASE_ROUTE, PAID_STATUS);
    renderPaywall();
    fireEvent.press(await screen.findByRole('radio', { name: /Monthly/ }));

    await pressButton('Get Premium · €6.99 a month');

    await screen.findByText('Welcome to Premium');
    expect(getRequests(PURCHASE_ROUTE)[0]?.body?.receipt).toMatch(/premium_monthly/);
  });

  it.each([
    ['cancels', 'Purchase cancelled. You weren’t charged.'],
    ['fails', 'The store couldn’t complete the purchase. Try again.'],
  ] as const)('that the store %s says "%s"', async (billing, expectedText) => {
    renderPaywall({ fakes: { billing } });

    await pressButton(/^Get Premium/);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('is kept and confirmed on Retry when the server fails', async () => {
    mockApi(PURCHASE_ROUTE, apiError(500, 'internal_error'));
    renderPaywall();
    await pressButton(/^Get Premium/);
    await screen.findByText('Your purchase is safe');
    mockApi(PURCHASE_ROUTE, PAID_STATUS);
    mockApi('GET /me', buildMe({ plan: 'premium', premiumSource: 'store' }));

    await pressButton('Retry');

    expect(await screen.findByRole('heading', { name: 'You have Premium' })).toBeOnTheScreen();
  });

  it('says why the server refused the receipt', async () => {
    mockApi(PURCHASE_ROUTE, apiError(409, 'receipt_in_use'));
    renderPaywall();

    await pressButton(/^Get Premium/);

    expect(await screen.findByText(/belongs to another Dupla account/)).toBeOnTheScreen();
  });
});

it.each([
  [PAID_STATUS, /Premium is back/],
  [FREE_STATUS, /no active subscription to restore/],
  [apiError(409, 'receipt_in_use'), /belongs to another Dupla account/],
])('a restore answered with %j shows %s', async (response, expectedText) => {
  mockApi(RESTORE_ROUTE, response);
  renderPaywall();

  await pressButton('Restore purchase');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
