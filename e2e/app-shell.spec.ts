import type { Page } from '@playwright/test';

import { blockApi, expect, holdRequests, setOffline, test, waitForStoredCache, type Town } from './support';
import type { OpenApp } from './support/fixtures';

const getWelcomeButton = (page: Page) => page.getByRole('button', { name: 'Continue with email' });
const getOfflineBanner = (page: Page) => page.getByText('Offline', { exact: true });
const getMartaCard = (page: Page) => page.getByText('Marta', { exact: true });

/** Opens Today for Ana, and waits until her one suggestion is in the stored cache. */
async function openCachedToday(town: Town, openApp: OpenApp) {
  await town.createPlayer({ displayName: 'Marta Soler' });
  const page = await openApp(await town.createPlayer());
  await waitForStoredCache(page, 'Marta');
  return page;
}

test('shows Today from the stored cache before any request is answered', async ({ town, openApp }) => {
  const page = await openCachedToday(town, openApp);
  await holdRequests(page, /./);

  await page.reload();

  await expect(getMartaCard(page)).toBeVisible();
});

test('shows cached suggestions under the Offline banner after a restart without a network', async ({
  town,
  openApp,
}) => {
  const page = await openCachedToday(town, openApp);
  await setOffline(page, true);

  await page.reload();

  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(getMartaCard(page)).toBeVisible();
});

test('refreshes by itself when an unreachable API answers again', async ({ town, openApp }) => {
  const page = await openCachedToday(town, openApp);
  const unblockApi = await blockApi(page);
  await page.reload();
  await expect(getOfflineBanner(page)).toBeVisible();
  await town.createPlayer({ displayName: 'Diego Prat' });

  await unblockApi();

  await expect(page.getByText('Diego', { exact: true })).toBeVisible();
  await expect(getOfflineBanner(page)).toBeHidden();
});

test('returns to Welcome and erases the stored cache when the token is refused', async ({ town, openApp, sql }) => {
  const page = await openCachedToday(town, openApp);
  await sql('DELETE FROM sessions');

  await page.reload();

  await expect(getWelcomeButton(page)).toBeVisible();
  await expect.poll(() => page.evaluate(() => localStorage.getItem('dupla.cache') ?? '')).not.toContain('Marta');
});

test('opens Welcome for a link to a signed-in screen', async ({ openApp }) => {
  const page = await openApp(null, '/invites');

  await expect(getWelcomeButton(page)).toBeVisible();
});

test('leads a signed-out visitor from an unknown link to Welcome', async ({ openApp }) => {
  const page = await openApp(null, '/no/such/screen');

  await page.getByRole('button', { name: 'Back to the start' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
});

test('leads a signed-out visitor back from a linked legal page to Welcome', async ({ openApp }) => {
  const page = await openApp(null, '/legal/terms');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(getWelcomeButton(page)).toBeVisible();
});

test('goes back to Today from a screen that a link opened', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer(), '/invites');

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: /, Ana$/ })).toBeVisible();
});

test("reports the phone's time zone and language to the server", async ({ town, openApp }) => {
  const ana = await town.createPlayer();

  await openApp(ana, '/', { device: { locale: 'es-MX', timezoneId: 'America/Mexico_City' } });

  await expect
    .poll(async () => (await ana.api.get('/me')).data)
    .toMatchObject({ timeZone: 'America/Mexico_City', language: 'es' });
});

test('switches accounts from the development panel', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer(), '/', { fakes: { isPanelVisible: true } });
  await page.getByRole('button', { name: 'Development panel' }).click();

  await page.getByRole('button', { name: 'A new player' }).click();

  await expect(page.getByText('1 of 4')).toBeVisible();
});
