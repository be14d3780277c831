import { expect, test } from '../support';

test('Locked filters', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer());

  await page.getByRole('button', { name: 'Style, Premium filter' }).click();

  await expect(page).toHaveURL('/paywall?reason=filters');
  await expect(page.getByRole('button', { name: /Get Premium/ })).toBeVisible();
});
