import { expect, test } from './support';
import { postInvite } from './support/invites';

test('blocking from an invite cancels the match and hides the players from each other', async ({ town, openApp }) => {
  const [ana, omar] = [await town.createPlayer(), await town.createPlayer({ displayName: 'Omar' })];
  const invite = await postInvite(omar, ana);
  await ana.api.post(`/invites/${invite.id}/accept`);
  const omarPage = await openApp(omar, '/invites?tab=outgoing');
  const page = await openApp(ana, '/invites');

  await page.getByRole('button', { name: 'More options for Omar' }).click();
  await page.getByRole('button', { name: 'Block Omar' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  for (const playerPage of [page, omarPage]) {
    await expect(playerPage.getByTestId('invite-card')).toContainText('Cancelled');
    await playerPage.goto('/');
    await expect(playerPage.getByText('No matches today — see why')).toBeVisible();
  }
});

test('blocking from Partner detail removes the card from Today', async ({ town, openApp }) => {
  await town.createPlayer({ displayName: 'Omar' });
  const page = await openApp(await town.createPlayer());

  await page.getByRole('button', { name: /^Omar/ }).click();
  await page.getByRole('button', { name: /^More/ }).click();
  await page.getByRole('button', { name: 'Block Omar' }).click();
  await page.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(page.getByText('No matches today — see why')).toBeVisible();
});

test('a report is stored with its reason and note', async ({ town, openApp, sql }) => {
  const [ana, omar] = [await town.createPlayer(), await town.createPlayer({ displayName: 'Omar' })];
  await postInvite(omar, ana);
  const page = await openApp(ana, '/invites');

  await page.getByRole('button', { name: 'More options for Omar' }).click();
  await page.getByRole('button', { name: 'Report Omar' }).click();
  await page.getByRole('radio', { name: 'Spam or selling' }).click();
  await page.getByLabel('What happened? (optional)').fill('Sells rackets');
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Report sent. Thank you.')).toBeVisible();
  expect(await sql('SELECT reported_id, reason, note FROM reports')).toEqual([
    { reported_id: omar.id, reason: 'spam', note: 'Sells rackets' },
  ]);
});
