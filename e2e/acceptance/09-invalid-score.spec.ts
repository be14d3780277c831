import { expect, test } from '../support';
import { createStartedMatch, typeScore } from '../support/results';

test('Invalid score', async ({ town, sql, openApp }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`);

  await typeScore(page, '8-6');
  await page.getByRole('radio', { name: '5 stars' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();

  await expect(page.getByRole('alert')).toHaveText('Set 1: a set can’t go past 7 games.');
  expect(await sql('SELECT id FROM match_results')).toEqual([]);
});
