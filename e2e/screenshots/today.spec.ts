import { expect, setOffline, test } from '../support';

const ALEX = 'alex@dupla.example';

test('today', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX));
  await expect(page.getByTestId('suggestion-card').first()).toBeVisible();
  await capture(page, 'today');
  await capture(page, 'today-full', { isFullHeight: true });
  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.bannerHint'))).toBeVisible();
  await capture(page, 'today-offline');
});

test('today with a result to enter', async ({ signIn, openApp, sql, capture, t }) => {
  const diego = await signIn('diego@dupla.example');
  await sql("UPDATE invites SET slot_start = now() - interval '3 hours' WHERE from_id = $1 AND slot_start > now()", [
    diego.id,
  ]);
  const page = await openApp(await signIn(ALEX));
  await expect(page.getByText(t('results:prompt.enter.title'))).toBeVisible();
  await expect(page.getByTestId('suggestion-card').first()).toBeVisible();
  await capture(page, 'today-result-prompt');
});

test('today with Premium', async ({ signIn, openApp, capture }) => {
  const page = await openApp(await signIn('sam@dupla.example'));
  await expect(page.getByTestId('suggestion-card').first()).toBeVisible();
  await capture(page, 'today-premium');
});

test('today with long names', async ({ town, openApp, capture }) => {
  await town.createPlayer({ displayName: 'Maximiliana-Guadalupe-Fernanda', level: 'AElite' });
  const page = await openApp(await town.createPlayer({ displayName: 'Bartholomeus-Alexander-Ludovic', level: 'A' }));
  await expect(page.getByTestId('suggestion-card')).toBeVisible();
  await capture(page, 'today-long-names');
  await page.getByTestId('suggestion-card').click();
  await expect(page.getByRole('progressbar')).toHaveCount(6);
  await capture(page, 'partner-long-name');
});

test('today while loading', async ({ signIn, openApp, capture }) => {
  const page = await openApp(await signIn(ALEX), '/', { pending: '/suggestions' });
  await expect(page.getByRole('heading').first()).toBeVisible();
  await capture(page, 'today-loading');
});

test('today after an error', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/', { failing: '/suggestions' });
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(page, 'today-error');
});

test('today without suggestions', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('noor@dupla.example'));
  await expect(page.getByText(t('today:empty.action'))).toBeVisible();
  await capture(page, 'today-empty');
});

test('today while paused', async ({ signIn, openApp, capture, t }) => {
  const alex = await signIn(ALEX);
  await alex.api.put('/me/pause', { until: null });
  const page = await openApp(alex);
  await expect(page.getByText(t('today:shortcuts.events'))).toBeVisible();
  await capture(page, 'today-paused');
});
