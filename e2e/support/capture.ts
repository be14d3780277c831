import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { auditScreen } from './audit';
import { SCREENSHOT_DIRECTORY } from './paths';

export interface CaptureOptions {
  /** Makes the window as tall as the screen's scrolling content. */
  isFullHeight?: boolean;
}

const MAX_FULL_HEIGHT = 3000;

/** Scales text, but not icons or layout, as a phone's text size setting does. Cancelling the animations undoes it. */
function scaleText(textScale: number) {
  const texts = [...document.querySelectorAll('[dir="auto"], [dir="auto"] span, input, textarea')]
    .map((element) => ({ element, style: getComputedStyle(element) }))
    .filter(({ style }) => !/ionicons/i.test(style.fontFamily))
    .map(({ element, style }) => ({
      element,
      fontSize: parseFloat(style.fontSize),
      lineHeight: parseFloat(style.lineHeight),
    }));
  return texts.map(({ element, fontSize, lineHeight }) =>
    element.animate(
      { fontSize: `${fontSize * textScale}px`, lineHeight: lineHeight ? `${lineHeight * textScale}px` : 'normal' },
      { fill: 'forwards' },
    ),
  );
}

function measureHiddenHeight() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

/** Returns a screenshot once two in a row are identical. */
async function takeStableScreenshot(page: Page, options: { scale: 'css' | 'device' }) {
  let screenshot: Buffer = Buffer.alloc(0);
  await expect
    .poll(
      async () => {
        const previous = screenshot;
        screenshot = await page.screenshot({ ...options, animations: 'disabled' });
        return screenshot.equals(previous);
      },
      { intervals: [100], timeout: 30_000, message: 'the screen must stop changing' },
    )
    .toBe(true);
  return screenshot;
}

/** Writes screenshots/<project>/<name>.png, and fails the test afterwards if the audit finds a problem. */
export async function captureScreenshot(
  page: Page,
  name: string,
  { isFullHeight, textScale, projectName }: CaptureOptions & { textScale: number; projectName: string },
) {
  const viewport = page.viewportSize()!;
  await page.mouse.move(0, 0);
  await page.evaluate(() => document.fonts.ready);
  if (textScale !== 1) await takeStableScreenshot(page, { scale: 'css' });
  const textAnimations = textScale === 1 ? null : await page.evaluateHandle(scaleText, textScale);
  if (isFullHeight) {
    const height = Math.min(viewport.height + (await page.evaluate(measureHiddenHeight)), MAX_FULL_HEIGHT);
    await page.setViewportSize({ ...viewport, height });
  }

  const outputDirectory = path.join(SCREENSHOT_DIRECTORY, projectName.replace('screenshots-', ''));
  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, `${name}.png`), await takeStableScreenshot(page, { scale: 'device' }));
  expect.soft(await auditScreen(page), `audit of ${name}`).toEqual([]);

  await textAnimations?.evaluate((animations) => animations.forEach((animation) => animation.cancel()));
  await page.setViewportSize(viewport);
}
