import { expect, test } from '../support';
import { createNamedPlayers, pressInvite, sendInviteFromToday } from '../support/invites';

test('Free invite limit', async ({ town, openApp, sql }) => {
  await createNamedPlayers(town, ['Marta', 'Diego', 'Omar', 'Sofia']);
  const page = await openApp(await town.createPlayer());
  for (const firstName of ['Marta', 'Diego', 'Omar']) await sendInviteFromToday(page, firstName);
  await expect(page.getByText('0 of 3 left')).toBeVisible();

  await pressInvite(page, 'Sofia');

  await expect(page.getByRole('heading', { name: 'You’ve used today’s three invites' })).toBeVisible();
  expect(await sql('SELECT id FROM invites')).toHaveLength(3);
});
