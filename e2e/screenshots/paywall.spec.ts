import { expect, failRequests, setOffline, test } from '../support';

const ALEX = 'alex@dupla.example';
const PURCHASE_BUTTON = { name: /49\.99/ };

test('offer, restore and purchase', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/paywall?reason=invite_limit');
  await expect(page.getByRole('button', PURCHASE_BUTTON)).toBeVisible();
  await capture(page, 'paywall', { isFullHeight: true });

  await page.getByRole('button', { name: t('paywall:restore') }).click();
  await expect(page.getByText(t('paywall:feedback.nothingToRestore'))).toBeVisible();
  await capture(page, 'paywall-nothing-to-restore');

  await page.getByRole('button', PURCHASE_BUTTON).click();
  await expect(page.getByRole('heading', { name: t('paywall:confirmation.purchased') })).toBeVisible();
  await capture(page, 'paywall-confirmation');

  await page.reload();
  await expect(page.getByRole('heading', { name: t('paywall:active.title') })).toBeVisible();
  await capture(page, 'paywall-already-premium');
});

for (const [billing, feedback, reason] of [
  ['cancels', 'cancelled', 'filters'],
  ['fails', 'purchaseFailed', 'history'],
] as const) {
  test(`store that ${billing}`, async ({ signIn, openApp, capture, t }) => {
    const page = await openApp(await signIn(ALEX), `/paywall?reason=${reason}`, { fakes: { billing } });
    await page.getByRole('button', PURCHASE_BUTTON).click();
    await expect(page.getByText(t(`paywall:feedback.${feedback}`))).toBeVisible();
    await capture(page, `paywall-store-${billing}`);
  });
}

test('offline', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/paywall?reason=profile');
  await expect(page.getByRole('button', PURCHASE_BUTTON)).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('paywall:offline'))).toBeVisible();
  await capture(page, 'paywall-offline', { isFullHeight: true });
});

test('unconfirmed purchase', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/paywall?reason=profile');
  await failRequests(page, '/me/subscription/purchase');
  await page.getByRole('button', PURCHASE_BUTTON).click();
  await expect(page.getByText(t('paywall:unconfirmed.title'))).toBeVisible();
  await capture(page, 'paywall-unconfirmed');
});

for (const [name, options, textKey] of [
  ['unavailable', { fakes: { billing: 'unavailable' } }, 'unavailable.title'],
  ['loading', { pending: '/me/subscription' }, 'prices.loading'],
  ['error', { failing: '/me/subscription' }, 'prices.failed'],
] as const) {
  test(`prices: ${name}`, async ({ signIn, openApp, capture, t }) => {
    const page = await openApp(await signIn(ALEX), '/paywall?reason=profile', options);
    await expect(page.getByText(t(`paywall:${textKey}`))).toBeVisible();
    await capture(page, `paywall-${name}`);
  });
}
