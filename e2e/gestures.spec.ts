import type { Locator } from '@playwright/test';

import { expect, test } from './support';

test.use({ contextOptions: { reducedMotion: 'no-preference' } });

async function dragFromCenter(locator: Locator, offset: { x: number; y: number }) {
  await locator.hover();
  const { x, y, width, height } = (await locator.boundingBox())!;
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 10 });
  await mouse.up();
}

test('closes a sheet that is dragged down', async ({ signIn, openApp }) => {
  const page = await openApp(await signIn());
  await page.getByRole('button', { name: 'Sign out' }).click();

  await dragFromCenter(page.getByRole('heading', { name: 'Sign out?' }), { x: 0, y: 160 });

  await expect(page.getByText('Sign out?')).toHaveCount(0);
});

test('moves a slider inside a sheet to its maximum', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer());
  await page.getByRole('button', { name: /15 km/ }).click();

  await dragFromCenter(page.getByRole('slider'), { x: 150, y: 0 });

  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuenow', '50');
});
