import { randomUUID } from 'node:crypto';

import { expect, setOffline, test } from './support';
import { createStartedMatch, getLevelRating, typeScore } from './support/results';

test('the second player sees the result that stands and rates', async ({ town, sql, openApp }) => {
  const { ana, ben, inviteId } = await createStartedMatch(town, sql);
  const result = { requestId: randomUUID(), sets: [{ us: 6, them: 3 }], sidePlayed: 'right', stars: 5 };
  await ana.api.post(`/invites/${inviteId}/result`, result);
  const page = await openApp(ben);

  await page.getByRole('button', { name: /^Rate your partner/ }).click();
  await expect(page.getByText('Ana entered this score. The first result stands.')).toBeVisible();
  await page.getByRole('radio', { name: '3 stars' }).click();
  await page.getByRole('button', { name: 'Save rating' }).click();

  await expect(page.getByRole('dialog').getByText('5 stars from Ana')).toBeVisible();
  expect([await getLevelRating(ana), await getLevelRating(ben)]).toEqual([158, 166]);
});

test('a result entered offline is sent on reconnect', async ({ town, sql, openApp }) => {
  const { ana } = await createStartedMatch(town, sql);
  const page = await openApp(ana);
  const prompt = page.getByRole('button', { name: /^Enter the result/ });
  await expect(prompt).toBeVisible();
  await setOffline(page, true);

  await prompt.click();
  await typeScore(page, '6-3 4-6 7-6');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Save result' }).click();
  await expect(page.getByText('Queued on this phone')).toBeVisible();
  await setOffline(page, false);

  await expect(page.getByRole('img', { name: 'Level rating from 150 to 162' })).toBeVisible();
});

test('a typed score survives the loss of the connection', async ({ town, sql, openApp }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`);
  await typeScore(page, '6-3 6-4');

  await setOffline(page, true);

  await expect(page.getByText('Offline', { exact: true }).last()).toBeVisible();
  await expect(page.getByText('Won 6-3 6-4')).toBeVisible();
});

test('"We didn’t play" closes the match without a level change', async ({ town, sql, openApp }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`);

  await page.getByRole('button', { name: 'We didn’t play' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'We didn’t play' }).click();

  await expect(page.getByRole('heading', { name: 'No result to enter' })).toBeVisible();
  expect(await getLevelRating(ana)).toBe(150);
});

test('"Play again" in the history opens the invite sheet', async ({ town, sql, openApp }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const result = { requestId: randomUUID(), sets: [{ us: 6, them: 3 }], sidePlayed: 'right', stars: 5 };
  await ana.api.post(`/invites/${inviteId}/result`, result);
  await ana.api.post('/me/subscription/purchase', { receipt: 'dev-receipt:premium_monthly:1' });
  const page = await openApp(ana, '/history');

  await page.getByRole('button', { name: /^Won 6-3/ }).click();
  await page.getByRole('button', { name: 'Play again' }).click();

  await expect(page.getByRole('dialog').getByRole('heading', { name: /Invite Ben/ })).toBeVisible();
});
