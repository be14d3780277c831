import { expect, test } from '../support';

test('Level gap exclusion', async ({ town, runOperator, openApp }) => {
  const ana = await town.createPlayer({ displayName: 'Ana', level: 'D' });
  await town.createPlayer({ displayName: 'Pablo', level: 'A' });
  await town.createPlayer({ displayName: 'Marta', level: 'C' });
  await runOperator('run-suggestions');

  const page = await openApp(ana);
  await expect(page.getByTestId('suggestion-card')).toHaveText([/Marta/]);
  await page.getByRole('button', { name: 'Why not?' }).click();

  await expect(page.getByRole('heading', { name: 'Level gap' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Pablo/ })).toContainText('Level gap: D vs A');
  const { exclusions } = (await ana.api.get('/exclusions')).data;
  expect(exclusions).toMatchObject([{ candidate: { firstName: 'Pablo' }, code: 'level_gap' }]);
});
