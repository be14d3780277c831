import { expect, test } from '../support';
import { createNamedPlayers, postInvite, pressInvite, sendInviteFromToday } from '../support/invites';

const PAYWALL_TITLE = 'You’ve used today’s three invites';

test('Free invite limit', async ({ town, openApp, sql }) => {
  await createNamedPlayers(town, ['Marta', 'Diego', 'Omar', 'Sofia']);
  const page = await openApp(await town.createPlayer());
  for (const firstName of ['Marta', 'Diego', 'Omar']) await sendInviteFromToday(page, firstName);
  await expect(page.getByText('0 of 3 left')).toBeVisible();

  await pressInvite(page, 'Sofia');

  await expect(page.getByRole('heading', { name: PAYWALL_TITLE })).toBeVisible();
  expect(await sql('SELECT id FROM invites')).toHaveLength(3);
});

test('the server’s refusal opens the Paywall when the app’s count is outdated', async ({ town, openApp, sql }) => {
  const recipients = await createNamedPlayers(town, ['Marta', 'Diego', 'Omar', 'Sofia']);
  const ana = await town.createPlayer();
  await postInvite(ana, recipients[0]!);
  const page = await openApp(ana);
  await pressInvite(page, 'Sofia');
  await expect(page.getByText('2 of 3 invites left today.')).toBeVisible();
  await sql('UPDATE invite_counters SET count = 3');

  await page.getByRole('button', { name: /^Send invite/ }).click();

  await expect(page.getByRole('heading', { name: PAYWALL_TITLE })).toBeVisible();
  expect(await sql('SELECT id FROM invites')).toHaveLength(1);
});
