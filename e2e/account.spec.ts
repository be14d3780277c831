import { expect, test } from './support';

test('an availability edit brings a new partner to Today', async ({ town, openApp }) => {
  const ana = await town.createPlayer({ availability: [{ day: 0, slot: 'am' }] });
  await town.createPlayer({ displayName: 'Berta', availability: [{ day: 2, slot: 'eve' }] });
  const page = await openApp(ana, '/');

  await page.getByRole('button', { name: /profile/i }).click();
  await page.getByRole('button', { name: 'Availability' }).click();
  await page.getByRole('checkbox', { name: 'Wednesday evening' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Mon morning, Wed evening')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Berta')).toBeVisible();
});

test('resuming from Today brings the suggestions back', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  await town.createPlayer({ displayName: 'Berta' });
  await ana.api.put('/me/pause', { until: null });
  const page = await openApp(ana, '/');

  await page.getByRole('button', { name: 'Resume' }).click();

  await expect(page.getByText('Berta')).toBeVisible();
});

test('the language override survives a restart', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer(), '/profile/settings');
  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'Español' }).click();

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible();
});

test('deleting the account returns to Welcome and ends the session', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  const page = await openApp(ana, '/profile/settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();

  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
  await expect(ana.api.get('/me')).rejects.toThrow(/401/);
});
