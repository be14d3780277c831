import { expect, failRequests, setOffline, test, type Player } from '../support';
import { createStartedMatch, typeScore } from '../support/results';

async function getPendingInviteIds(player: Player): Promise<string[]> {
  const { matches } = (await player.api.get('/results/pending')).data;
  return matches.map(({ inviteId }: { inviteId: string }) => inviteId);
}

test('first result', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('sam@dupla.example'));
  const prompt = page.getByRole('button', { name: t('results:prompt.enter.label') });
  await expect(prompt).toBeVisible();
  await capture(page, 'result-prompt');

  await prompt.click();
  await expect(page.getByRole('button', { name: t('results:notPlayed') })).toBeVisible();
  await capture(page, 'result-empty');

  await typeScore(page, '6-7 5-3');
  await page.getByRole('button', { name: t('results:bar.saveResult') }).click();
  await expect(page.getByText(t('results:rating.required'))).toBeVisible();
  await capture(page, 'result-invalid', { isFullHeight: true });

  await typeScore(page, '7-5 6-4');
  await page.getByRole('radio', { name: t('ui:stars', { count: 5 }) }).click();
  await page.getByRole('checkbox', { name: t('results:tags.punctual') }).click();
  await page.getByRole('checkbox', { name: t('results:tags.good_communication') }).click();
  await capture(page, 'result-filled', { isFullHeight: true });

  await page.getByRole('button', { name: t('results:bar.saveResult') }).click();
  await expect(page.getByRole('heading', { name: t('results:confirmation.resultSaved') })).toBeVisible();
  await capture(page, 'result-confirmation');

  await page.reload();
  await expect(page.getByText(t('results:states.rated.title'))).toBeVisible();
  await capture(page, 'result-rated', { isFullHeight: true });
});

test('second rating', async ({ signIn, openApp, capture, t }) => {
  const sam = await signIn('sam@dupla.example');
  const [, inviteId] = await getPendingInviteIds(sam);
  const page = await openApp(sam, `/result/${inviteId}`);
  await page.getByRole('radio', { name: t('ui:stars', { count: 4 }) }).click();
  await capture(page, 'result-second-player', { isFullHeight: true });

  await page.getByRole('button', { name: t('results:bar.saveRating') }).click();
  await expect(page.getByRole('heading', { name: t('results:confirmation.ratingSaved') })).toBeVisible();
  await capture(page, 'result-second-confirmation');
});

test('queued, then refused', async ({ town, sql, openApp, capture, t }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`);
  await typeScore(page, '6-3 3-6');
  await page.getByRole('radio', { name: t('ui:stars', { count: 4 }) }).click();
  await setOffline(page, true);
  await page.getByRole('button', { name: t('results:bar.saveResult') }).click();
  await expect(page.getByText(t('results:queue.queuedTitle'))).toBeVisible();
  await capture(page, 'result-queued');

  await failRequests(page, `/invites/${inviteId}/result`, { status: 409, code: 'result_too_late' });
  await setOffline(page, false);
  await expect(page.getByText(t('results:queue.refusedTitle'))).toBeVisible();
  await capture(page, 'result-refused');
});

for (const [state, hoursAgo] of [
  ['too_early', -30],
  ['too_late', 200],
] as const) {
  test(`match that is ${state}`, async ({ town, sql, openApp, capture, t }) => {
    const { ana, inviteId } = await createStartedMatch(town, sql, hoursAgo);
    const page = await openApp(ana, `/result/${inviteId}`);
    await expect(page.getByRole('heading', { name: t(`results:states.${state}.title`) })).toBeVisible();
    await capture(page, `result-${state.replace('_', '-')}`);
  });
}

test('match that was not played', async ({ town, sql, openApp, capture, t }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`);
  await page.getByRole('button', { name: t('results:notPlayed') }).click();
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: t('invites:cancel.notPlayed.action') });
  await expect(confirmButton).toBeVisible();
  await capture(page, 'result-not-played-sheet');

  await confirmButton.click();
  await expect(page.getByRole('heading', { name: t('results:states.not_confirmed.title') })).toBeVisible();
  await capture(page, 'result-not-played');
});

test('result that is loading', async ({ town, sql, openApp, capture, t }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  const page = await openApp(ana, `/result/${inviteId}`, { pending: /result/ });
  await expect(page.getByRole('heading', { name: t('results:statusTitle') })).toBeVisible();
  await capture(page, 'result-loading');
});
