import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { i18n } from '@/i18n';
import type { Namespace } from '@/i18n/resources';

import type { SentEmail } from '../../dev/devApi';
import { startBackend, type Backend } from './backend';
import { captureScreenshot, type CaptureOptions } from './capture';
import { runSql } from './database';
import { createAppPage, type OpenAppOptions } from './openApp';
import { createApiClient, createTown, signIn, type Player, type Town } from './players';

export interface WorkerOptions {
  isSeeded: boolean;
  textScale: number;
}

export type OpenApp = (player: Player | null, path?: string, options?: OpenAppOptions) => Promise<Page>;

interface Fixtures {
  cleanDatabase: void;
  town: Town;
  signIn: (email?: string) => Promise<Player>;
  openApp: OpenApp;
  sql: <Row extends object = Record<string, unknown>>(text: string, values?: unknown[]) => Promise<Row[]>;
  runOperator: Backend['runOperator'];
  /** Starts the job worker for the rest of the test. Emails and push messages need it. */
  startWorker: () => Promise<void>;
  /** Waits for an email to the address, and returns all of them, newest first. */
  waitForEmails: (address: string) => Promise<SentEmail[]>;
  /** Translates into the project's language: `t('invites:title')`. */
  t: TFunction<['common', ...Namespace[]]>;
  capture: (page: Page, name: string, options?: CaptureOptions) => Promise<void>;
}

export const test = baseTest.extend<Fixtures, WorkerOptions & { backend: Backend }>({
  isSeeded: [false, { scope: 'worker', option: true }],
  textScale: [1, { scope: 'worker', option: true }],

  backend: [
    async ({ isSeeded }, provide, { parallelIndex }) => {
      const backend = await startBackend(parallelIndex, isSeeded);
      await provide(backend);
      await backend.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  cleanDatabase: [
    async ({ backend }, provide) => {
      // A request left over from the previous test can deadlock with the TRUNCATE.
      await expect(backend.restoreDatabase).toPass({ timeout: 30_000 });
      await provide();
    },
    { auto: true },
  ],

  town: async ({ backend }, provide) => provide(await createTown(backend.apiUrl)),
  signIn: ({ backend }, provide) => provide((email) => signIn(backend.apiUrl, email)),
  sql: ({ backend }, provide) => provide((text, values) => runSql(backend.databaseUrl, text, values)),
  runOperator: ({ backend }, provide) => provide(backend.runOperator),
  t: ({ locale }, provide) => provide(i18n.getFixedT(locale!.slice(0, 2)) as Fixtures['t']),
  capture: ({ textScale }, provide, testInfo) =>
    provide((page, name, options) =>
      captureScreenshot(page, name, { ...options, textScale, projectName: testInfo.project.name }),
    ),

  openApp: async ({ browser, backend }, provide) => {
    const pages: Page[] = [];
    const uncaughtErrors: Error[] = [];
    await provide(async (player, path = '/', options = {}) => {
      const page = await createAppPage(browser, backend.appUrl, player, options);
      pages.push(page);
      page.on('pageerror', (error) => uncaughtErrors.push(error));
      await page.goto(path);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  startWorker: async ({ backend }, provide) => {
    let stopWorker: (() => Promise<void>) | undefined;
    await provide(async () => {
      stopWorker ??= await backend.startWorker();
    });
    await stopWorker?.();
  },

  waitForEmails: async ({ backend }, provide) => {
    const api = createApiClient(backend.apiUrl);
    const fetchEmails = async (to: string) => (await api.get('/dev/emails', { params: { to } })).data.emails;
    await provide(async (address) => {
      await expect.poll(() => fetchEmails(address)).not.toEqual([]);
      return fetchEmails(address);
    });
  },
});
