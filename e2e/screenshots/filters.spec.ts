import { expect, test } from '../support';

const ALEX = 'alex@dupla.example';

test('filters', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/filters');
  await page.getByRole('radio', { name: t('player:dayParts.eve') }).click();
  await capture(page, 'filters', { isFullHeight: true });
  await page.getByLabel(t('filters:clubSearch.label')).fill('dehesa');
  await expect(page.getByRole('button', { name: /Dehesa/ })).toBeVisible();
  await capture(page, 'filters-club-search');
});

test('filters with Premium', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('sam@dupla.example'), '/filters');
  await page.getByRole('radio', { name: t('player:styles.net_player') }).click();
  await capture(page, 'filters-premium', { isFullHeight: true });
});

test('distance sheet', async ({ signIn, openApp, capture }) => {
  const page = await openApp(await signIn(ALEX));
  await page.getByRole('button', { name: /^Distance/ }).click();
  await expect(page.getByRole('slider')).toBeVisible();
  await capture(page, 'filter-sheet-distance');
});

test('time sheet and a list that the filters emptied', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX));
  await page.getByRole('button', { name: t('filters:names.time'), exact: true }).click();
  await page.getByRole('radio', { name: t('player:weekdays.tue') }).click();
  await page.getByRole('radio', { name: t('player:dayParts.am') }).click();
  await capture(page, 'filter-sheet-time');
  await page.getByRole('button', { name: t('filters:apply') }).click();
  await expect(page.getByText(t('today:filteredOut.title'))).toBeVisible();
  await capture(page, 'today-filtered-out');
});
