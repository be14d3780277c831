import { expect, test } from '../support';
import { createNamedPlayers, openOutgoingInvites, sendInviteFromToday } from '../support/invites';

test('Premium invites', async ({ town, openApp, sql }) => {
  const firstNames = ['Marta', 'Diego', 'Omar', 'Sofia', 'Jonas'];
  await createNamedPlayers(town, firstNames);
  const ana = await town.createPlayer();
  await ana.api.post('/me/subscription/purchase', { receipt: 'dev-receipt:premium_monthly:1' });
  const page = await openApp(ana);

  for (const firstName of firstNames) await sendInviteFromToday(page, firstName);

  await openOutgoingInvites(page);
  await expect(page.getByRole('button', { name: 'Cancel invite' })).toHaveCount(5);
  expect(await sql('SELECT status FROM invites')).toEqual(Array(5).fill({ status: 'pending' }));
});
