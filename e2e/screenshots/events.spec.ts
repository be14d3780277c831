import { expect, setOffline, test } from '../support';

const PLAYER_EMAIL = 'alex@dupla.example';

test('club events', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(PLAYER_EMAIL), '/events');
  await expect(page.getByText('Sunrise mix-in')).toBeVisible();
  await capture(page, 'events', { isFullHeight: true });

  await page.getByRole('button', { name: t('events:withdraw.action') }).click();
  await capture(page, 'events-withdraw');
});

test('club events offline', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(PLAYER_EMAIL), '/events');
  await expect(page.getByText('Sunrise mix-in')).toBeVisible();
  await setOffline(page, true);
  await expect(page.getByText(t('ui:offline.banner')).last()).toBeVisible();
  await capture(page, 'events-offline');
});

test('no club events', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('noor@dupla.example'), '/events');
  await expect(page.getByText(t('events:empty.title'))).toBeVisible();
  await capture(page, 'events-empty');
});

test('club events loading and error', async ({ signIn, openApp, capture, t }) => {
  const player = await signIn(PLAYER_EMAIL);
  const loadingPage = await openApp(player, '/events', { pending: '/events' });
  await expect(loadingPage.getByText(t('events:subtitle'))).toBeVisible();
  await capture(loadingPage, 'events-loading');

  const errorPage = await openApp(player, '/events', { failing: '/events' });
  await expect(errorPage.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(errorPage, 'events-error');
});
