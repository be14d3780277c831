import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';
import type { WorkerOptions } from './e2e/support/fixtures';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };
const SCENES = { testDir: 'e2e/screenshots' };
const SCENE_OPTIONS = { isSeeded: true, deviceScaleFactor: 2 };

export default defineConfig<object, WorkerOptions>({
  globalSetup: './e2e/support/buildBrowserBundle.ts',
  // Each worker runs a browser and an API, which together keep two cores busy.
  workers: Math.min(Math.ceil(availableParallelism() / 2), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    // Hinting rounds each glyph to whole pixels, which spaces and wraps text unlike a phone.
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--font-render-hinting=none'] },
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Madrid',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'bench/**'] },
    { name: 'bench', testDir: 'e2e/bench', use: { isSeeded: true } },
    { name: 'screenshots-en', ...SCENES, use: SCENE_OPTIONS },
    { name: 'screenshots-fr-small', ...SCENES, use: { ...SCENE_OPTIONS, locale: 'fr-FR', viewport: SMALL_PHONE } },
    { name: 'screenshots-large-text', ...SCENES, use: { ...SCENE_OPTIONS, textScale: 1.3 } },
  ],
});
