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

test('a queued invite that exceeds the limit shows why it was not sent', async ({ town, openApp, sql }) => {
  await town.createPlayer({ displayName: 'Marta' });
  const ana = await town.createPlayer();
  const page = await openApp(ana);
  await waitForStoredCache(page, 'likeliestStart');
  await setOffline(page, true);
  await sendInviteFromToday(page, 'Marta');
  await openOutgoingInvites(page);
  await sql('INSERT INTO invite_counters (user_id, date, count) VALUES ($1, current_date + 1, 3)', [ana.id]);

  await setOffline(page, false);

  await expect(page.getByTestId('queued-invite-card')).toContainText('You’ve used today’s free invites');
  expect(await sql('SELECT id FROM invites')).toEqual([]);
});
