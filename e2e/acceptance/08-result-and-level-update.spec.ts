import { expect, test } from '../support';
import { createStartedMatch, getLevelRating, typeScore } from '../support/results';

test('Result and level update', async ({ town, sql, openApp }) => {
  const { ana } = await createStartedMatch(town, sql);
  const page = await openApp(ana);

  await page.getByRole('button', { name: /^Enter the result\. With Ben/ }).click();
  await typeScore(page, '6-3 6-4');
  await expect(page.getByText('You won in 2 sets')).toBeVisible();
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();

  await expect(page.getByRole('img', { name: 'Level rating from 150 to 166' })).toBeVisible();
  expect(await getLevelRating(ana)).toBe(166);

  await page.getByRole('dialog').getByRole('button', { name: 'Back to Today' }).click();
  await expect(page.getByRole('heading', { name: 'Today’s partners' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Enter the result/ })).toBeHidden();
});
