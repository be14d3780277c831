import { expect, test } from '../support';

const ALEX = 'alex@dupla.example';

test('resolution center', async ({ signIn, openApp, capture, t }) => {
  const alex = await signIn(ALEX);
  await alex.api.put(`/partners/${(await signIn('ines@dupla.example')).id}/dismissal`);
  const page = await openApp(alex, '/resolution');
  await expect(page.getByText(t('resolution:tips.overline'))).toBeVisible();
  await capture(page, 'resolution');
  await capture(page, 'resolution-full', { isFullHeight: true });
  await page.getByRole('tab', { name: t('resolution:tabs.downRanked') }).click();
  await capture(page, 'resolution-ranked-lower', { isFullHeight: true });
});

test('resolution list of one code', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/resolution/level_gap');
  await expect(page.getByRole('button', { name: t('resolution:codes.level_gap') }).first()).toBeVisible();
  await capture(page, 'resolution-list');
});

test('resolution center of the first player in a town', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('noor@dupla.example'), '/resolution');
  await expect(page.getByText(t('resolution:share.action'))).toBeVisible();
  await capture(page, 'resolution-first-player');
});

test('resolution center without a tip', async ({ town, openApp, capture, t }) => {
  await town.createPlayer({ displayName: 'Pablo', level: 'A' });
  const page = await openApp(await town.createPlayer(), '/resolution');
  await expect(page.getByText(t('resolution:share.action'))).toBeVisible();
  await capture(page, 'resolution-no-tip');
});

test('resolution center while loading', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/resolution', { pending: '/exclusions' });
  await expect(page.getByText(t('resolution:title'))).toBeVisible();
  await capture(page, 'resolution-loading');
});

test('resolution center after an error', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/resolution', { failing: '/exclusions' });
  await expect(page.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(page, 'resolution-error');
});

test('how scoring works', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/scoring');
  await expect(page.getByText(t('resolution:scoring.headline'))).toBeVisible();
  await capture(page, 'scoring', { isFullHeight: true });
});
