import { expect, failRequests, test } from './support';
import { exhaustInviteLimit, exhaustInviteLimitOnSend, pressInvite } from './support/invites';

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

test.describe('with no invite left', () => {
  test.beforeEach(({ town }) => town.createPlayer({ displayName: 'Marta' }));

  test('a purchase returns to the invite in progress', async ({ town, openApp, sql }) => {
    const ana = await town.createPlayer();
    const page = await openApp(ana);
    await pressInvite(page, 'Marta');
    await page.getByRole('radio', { name: '21:00' }).click();
    await exhaustInviteLimitOnSend(page, sql, ana);
    await page.getByRole('button', { name: /^Send invite/ }).click();

    await page.getByRole('button', { name: /^Get Premium/ }).click();
    await page.getByRole('button', { name: 'Continue' }).click();
    await page.getByRole('button', { name: /^Send invite.*21:00/ }).click();

    await expect(page.getByText('Invite sent to Marta')).toBeVisible();
  });

  test('closing the Paywall returns to Partner detail', async ({ town, openApp, sql }) => {
    const ana = await town.createPlayer();
    await exhaustInviteLimit(sql, ana);
    const page = await openApp(ana);
    await pressInvite(page, 'Marta');

    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('button', { name: 'Invite', exact: true })).toBeVisible();
    await expect(page.getByRole('dialog')).toBeHidden();
  });
});
