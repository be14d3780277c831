import { expect, setOffline, test, waitForStoredCache } from '../support';
import { openOutgoingInvites, sendInviteFromToday } from '../support/invites';

test('Offline invite', async ({ town, openApp, sql }) => {
  const marta = await town.createPlayer({ displayName: 'Marta' });
  const page = await openApp(await town.createPlayer());
  const martaPage = await openApp(marta, '/invites');
  await waitForStoredCache(page, 'likeliestStart');
  await setOffline(page, true);

  await sendInviteFromToday(page, 'Marta');
  await openOutgoingInvites(page);
  await page.reload();
  await expect(page.getByTestId('queued-invite-card')).toContainText('Queued');
  expect(await sql('SELECT id FROM invites')).toEqual([]);
  await setOffline(page, false);

  await expect(page.getByRole('button', { name: 'Cancel invite' })).toBeVisible();
  await expect(page.getByTestId('queued-invite-card')).toBeHidden();
  await expect(martaPage.getByRole('button', { name: 'Accept Ana’s invite' })).toBeVisible();
  expect(await sql('SELECT status FROM invites')).toEqual([{ status: 'pending' }]);
});
