import { existsSync } from 'node:fs';
import path from 'node:path';

import type { Browser, Page, Route } from '@playwright/test';

import type { FakeSettings } from '../../dev/fakes/switches';
import { failRequests, holdRequests, type ApiPath } from './network';
import { BUNDLE_DIRECTORY } from './paths';
import type { Player } from './players';

export interface OpenAppOptions {
  fakes?: Partial<FakeSettings>;
  /** Never answered, for a loading state. */
  pending?: ApiPath;
  /** Answered with a 500, for an error state. */
  failing?: ApiPath;
  /** The phone's language and time zone, where they differ from the project's. */
  device?: { locale?: string; timezoneId?: string };
}

const NOTCHED_PHONE_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const MIN_NOTCHED_PHONE_HEIGHT = 800;

function serveBundle(route: Route) {
  const { pathname } = new URL(route.request().url());
  const filePath = path.join(BUNDLE_DIRECTORY, decodeURIComponent(pathname));
  const isAsset = path.extname(pathname) !== '' && existsSync(filePath);
  return route.fulfill({ path: isAsset ? filePath : path.join(BUNDLE_DIRECTORY, 'index.html') });
}

function createStoreEntry(storeName: string, state: object) {
  return { name: `dupla.${storeName}`, value: JSON.stringify({ state, version: 0 }) };
}

async function emulateSafeArea(page: Page) {
  const isNotched = (page.viewportSize()?.height ?? 0) >= MIN_NOTCHED_PHONE_HEIGHT;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: isNotched ? NOTCHED_PHONE_INSETS : SMALL_PHONE_INSETS,
  });
}

/** Creates a browser context that acts as one phone, with the session of `player` already stored. */
export async function createAppPage(browser: Browser, appUrl: string, player: Player | null, options: OpenAppOptions) {
  const localStorage = [
    createStoreEntry('session', { token: player?.token ?? null }),
    createStoreEntry('fakes', { isPanelVisible: false, ...options.fakes }),
  ];
  const context = await browser.newContext({
    ...options.device,
    baseURL: appUrl,
    permissions: ['local-network-access', 'clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
  });
  await context.route(`${appUrl}/**`, serveBundle);
  const page = await context.newPage();
  await emulateSafeArea(page);
  if (options.pending) await holdRequests(page, options.pending);
  if (options.failing) await failRequests(page, options.failing);
  return page;
}
