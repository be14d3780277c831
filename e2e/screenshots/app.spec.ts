import { expect, test } from '../support';

test('unknown link', async ({ openApp, capture, t }) => {
  const page = await openApp(null, '/no/such/screen');
  await expect(page.getByRole('heading', { name: t('notFound.title') })).toBeVisible();
  await capture(page, 'app-not-found');
});

test('account while loading', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(), '/', { pending: '/me' });
  await expect(page.getByRole('heading', { name: t('accountLoading.label') })).toBeVisible();
  await capture(page, 'app-account-loading');
});

test('account that cannot be loaded', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(), '/', { failing: '/me' });
  await expect(page.getByRole('heading', { name: t('accountLoading.errorTitle') })).toBeVisible();
  await capture(page, 'app-account-error');
});
