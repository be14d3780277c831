import { expect, test } from '../support';
import { postInvite } from '../support/invites';

test('Expiry', async ({ town, openApp, sql }) => {
  const ana = await town.createPlayer();
  await postInvite(await town.createPlayer({ displayName: 'Marta' }), ana);
  const page = await openApp(ana, '/invites');
  const acceptButton = page.getByRole('button', { name: /^Accept/ });
  await expect(acceptButton).toBeVisible();
  await sql(`UPDATE invites SET slot_start = now() - interval '1 hour', expires_at = now() - interval '1 hour'`);

  await page.reload();

  await expect(page.getByTestId('invite-card')).toContainText('Expired');
  await expect(acceptButton).toBeHidden();
});
