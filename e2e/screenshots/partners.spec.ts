import { expect, setOffline, test } from '../support';

const ALEX = 'alex@dupla.example';
const PARTNER_PATH = /^\/partners\//;

test('partner detail', async ({ signIn, openApp, capture, t }) => {
  const marta = await signIn('marta@dupla.example');
  const page = await openApp(await signIn(ALEX), `/partners/${marta.id}`);
  await expect(page.getByText(t('partners:slots.next'))).toBeVisible();
  await capture(page, 'partner');
  await capture(page, 'partner-full', { isFullHeight: true });
  await page.getByRole('button', { name: t('partners:dismissal.action') }).click();
  await expect(page.getByText(t('actions.undo'))).toBeVisible();
  await capture(page, 'partner-dismissed');
});

test('partner detail with a planned match', async ({ signIn, openApp, capture, t }) => {
  const diego = await signIn('diego@dupla.example');
  const page = await openApp(await signIn(ALEX), `/partners/${diego.id}`);
  await expect(page.getByText(t('partners:slots.next'))).toBeVisible();
  await capture(page, 'partner-match-planned');
});

test('partner detail with an incoming invite', async ({ signIn, openApp, capture, t }) => {
  const lucia = await signIn('lucia@dupla.example');
  const page = await openApp(await signIn(ALEX), `/partners/${lucia.id}`);
  await expect(page.getByText(t('partners:slots.next'))).toBeVisible();
  await capture(page, 'partner-incoming-invite');
});

test('partner detail offline', async ({ signIn, openApp, capture }) => {
  const page = await openApp(await signIn(ALEX));
  await expect(page.getByTestId('suggestion-card').first()).toBeVisible();
  await setOffline(page, true);
  await page.getByTestId('suggestion-card').first().click();
  await expect(page.getByRole('progressbar')).toHaveCount(6);
  await capture(page, 'partner-offline');
});

test('partner who cannot be invited', async ({ town, openApp, capture, t }) => {
  const pablo = await town.createPlayer({ displayName: 'Pablo', level: 'A' });
  const page = await openApp(await town.createPlayer(), `/partners/${pablo.id}`);
  await expect(page.getByText(t('partners:cannotInvite.level_gap'))).toBeVisible();
  await capture(page, 'partner-cannot-invite');
});

test('partner without a shared slot', async ({ town, openApp, capture, t }) => {
  const pablo = await town.createPlayer({ displayName: 'Pablo', availability: [{ day: 0, slot: 'am' }] });
  const page = await openApp(await town.createPlayer(), `/partners/${pablo.id}`);
  await expect(page.getByText(t('partners:cannotInvite.no_shared_slot'))).toBeVisible();
  await capture(page, 'partner-no-shared-slot');
});

test('partner who is no longer available', async ({ town, openApp, capture, t }) => {
  const page = await openApp(await town.createPlayer(), `/partners/${crypto.randomUUID()}`);
  await expect(page.getByText(t('partners:unavailable.title'))).toBeVisible();
  await capture(page, 'partner-unavailable');
});

test('partner detail while loading', async ({ town, openApp, capture, t }) => {
  const page = await openApp(await town.createPlayer(), `/partners/${crypto.randomUUID()}`, { pending: PARTNER_PATH });
  await expect(page.getByRole('heading', { name: t('partners:title'), exact: true })).toBeVisible();
  await capture(page, 'partner-loading');
});

test('partner detail after an error', async ({ town, openApp, capture, t }) => {
  const page = await openApp(await town.createPlayer(), `/partners/${crypto.randomUUID()}`, { failing: PARTNER_PATH });
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(page, 'partner-error');
});
