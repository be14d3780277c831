import { expect, setOffline, test, waitForStoredCache } from './support';
import {
  exhaustInviteLimit,
  exhaustInviteLimitOnSend,
  openOutgoingInvites,
  postInvite,
  pressInvite,
  sendInviteFromToday,
} from './support/invites';

test('19:30 at a Spanish club is 19:30 there when chosen on a phone set to Dubai', async ({ town, openApp }) => {
  const marta = await town.createPlayer({ displayName: 'Marta' });
  const page = await openApp(await town.createPlayer(), '/', { device: { timezoneId: 'Asia/Dubai' } });

  await pressInvite(page, 'Marta');
  await page.getByRole('radio', { name: '19:30' }).click();
  await page.getByRole('button', { name: /^Send invite/ }).click();

  const martaPage = await openApp(marta, '/invites');
  await expect(martaPage.getByTestId('invite-card').getByText(/· 19:30$/)).toBeVisible();
});

test('an invite whose response was lost is created and counted once', async ({ town, openApp, sql }) => {
  await town.createPlayer({ displayName: 'Marta' });
  const page = await openApp(await town.createPlayer());
  await pressInvite(page, 'Marta');
  await page.route(
    ({ pathname }) => pathname === '/invites',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

  await page.getByRole('button', { name: /^Send invite/ }).click();
  await expect(page.getByText('Invite queued until you’re back online')).toBeVisible();
  await page.goto('/invites?tab=outgoing');

  await expect(page.getByTestId('invite-card')).toHaveCount(1);
  await expect(page.getByTestId('queued-invite-card')).toBeHidden();
  expect(await sql('SELECT count FROM invite_counters')).toEqual([{ count: 1 }]);
});

test('cancelling an accepted match reaches the partner', async ({ town, openApp }) => {
  const [ana, marta] = [await town.createPlayer(), await town.createPlayer({ displayName: 'Marta' })];
  await postInvite(marta, ana);
  const martaPage = await openApp(marta, '/invites?tab=outgoing');
  const page = await openApp(ana, '/invites');
  await page.getByRole('button', { name: 'Accept Marta’s invite' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await expect(martaPage.getByTestId('invite-card')).toContainText('Accepted');

  await page.getByRole('button', { name: 'More options for Marta' }).click();
  await page.getByRole('button', { name: 'Cancel match' }).click();
  await page.getByRole('dialog', { name: 'Cancel this match?' }).getByRole('button', { name: 'Cancel match' }).click();

  await expect(martaPage.getByTestId('invite-card')).toContainText('Cancelled');
});

test('the server’s refusal opens the Paywall when the app’s count is outdated', async ({ town, openApp, sql }) => {
  await town.createPlayer({ displayName: 'Marta' });
  const ana = await town.createPlayer();
  const page = await openApp(ana);
  await pressInvite(page, 'Marta');
  await exhaustInviteLimitOnSend(page, sql, ana);

  await page.getByRole('button', { name: /^Send invite/ }).click();

  await expect(page.getByRole('heading', { name: 'You’ve used today’s three invites' })).toBeVisible();
  expect(await sql('SELECT id FROM invites')).toEqual([]);
});

test('a queued invite that exceeds the limit shows why it was not sent', async ({ town, openApp, sql }) => {
  await town.createPlayer({ displayName: 'Marta' });
  const ana = await town.createPlayer();
  const page = await openApp(ana);
  await waitForStoredCache(page, 'likeliestStart');
  await setOffline(page, true);
  await sendInviteFromToday(page, 'Marta');
  await openOutgoingInvites(page);
  await exhaustInviteLimit(sql, ana);

  await setOffline(page, false);

  await expect(page.getByTestId('queued-invite-card')).toContainText('You had already used that day’s free invites');
  expect(await sql('SELECT id FROM invites')).toEqual([]);
});
