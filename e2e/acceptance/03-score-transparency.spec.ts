import { expect, test } from '../support';

test('Score transparency', async ({ town, openApp }) => {
  const availability = [{ day: 1, slot: 'eve' as const }];
  const ana = await town.createPlayer({ style: 'defender', side: 'left', availability });
  await town.createPlayer({
    displayName: 'Marta',
    level: 'B',
    style: 'defender',
    side: 'left',
    communication: 'talkative',
    coaching: 'coaches',
  });
  const page = await openApp(ana);

  await page.getByRole('button', { name: /^Marta\. Score 52 out of 100/ }).click();

  await expect(page.getByRole('heading', { name: 'Why 52?' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Score 52 out of 100' })).toBeVisible();
  const barLabels = await page.getByRole('progressbar').evaluateAll((bars) => bars.map((bar) => bar.ariaLabel));
  // The weighted values are 15, 10.5, 6, 5, 3 and 12: 51.5, which rounds up.
  expect(barLabels).toEqual([
    'Skill: 15 of 30 points',
    'Playing style: 11 of 15 points',
    'Communication: 6 of 10 points',
    'Coaching: 5 of 10 points',
    'Side: 3 of 15 points',
    'Logistics: 12 of 20 points',
  ]);
  await expect(page.getByText('15 + 11 + 6 + 5 + 3 + 12')).toBeVisible();
});
