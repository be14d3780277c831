import { expect, failRequests, test } from './support';

test('a purchase unlocks the screen that led to the Paywall', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  const page = await openApp(ana, '/history');

  await page.getByRole('button', { name: 'Unlock your history' }).click();
  await page.getByRole('button', { name: 'Get Premium · €49.99 a year' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'No matches yet' })).toBeVisible();
  expect((await ana.api.get('/me')).data).toMatchObject({ plan: 'premium', premiumSource: 'store' });
});

test('a purchase that the server failed to confirm is confirmed after a restart', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer(), '/paywall');
  const stopFailing = await failRequests(page, '/me/subscription/purchase');
  await page.getByRole('button', { name: /^Get Premium/ }).click();
  await expect(page.getByText('Your purchase is safe')).toBeVisible();

  await stopFailing();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'You have Premium' })).toBeVisible();
});
