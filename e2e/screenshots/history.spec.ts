import { randomUUID } from 'node:crypto';

import { expect, test, type Player } from '../support';
import { createStartedMatch } from '../support/results';

function subscribePlayer(player: Player) {
  return player.api.post('/me/subscription/purchase', { receipt: `dev-receipt:premium_yearly:${player.id}` });
}

function submitResult(player: Player, inviteId: string, isWin: boolean, stars: number) {
  const sets = [isWin ? { us: 6, them: 3 } : { us: 4, them: 6 }];
  return player.api.post(`/invites/${inviteId}/result`, { requestId: randomUUID(), sets, sidePlayed: 'right', stars });
}

test('history', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('sam@dupla.example'), '/history');
  const row = page.getByRole('button', { name: /6-3 6-4.*Diego/ });
  await expect(row).toBeAttached();
  await expect(page.getByRole('heading', { name: t('history:winRate.heading') })).toBeVisible();
  await capture(page, 'history');

  await row.click();
  await expect(page.getByRole('button', { name: t('history:matches.playAgain') })).toBeVisible();
  await capture(page, 'history-match');
});

test('history without a match, then with one', async ({ town, sql, openApp, capture, t }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  await subscribePlayer(ana);
  const page = await openApp(ana, '/history');
  await expect(page.getByText(t('history:level.emptyChart'))).toBeVisible();
  await expect(page.getByText(t('history:empty.title'))).toBeVisible();
  await capture(page, 'history-empty', { isFullHeight: true });

  await submitResult(ana, inviteId, true, 5);
  await expect(page.getByText(t('history:matches.heading', { count: 1 }))).toBeVisible();
  await capture(page, 'history-one-match', { isFullHeight: true });
});

test('history of 200 matches', async ({ town, sql, openApp, capture, t }) => {
  const { ana, inviteId } = await createStartedMatch(town, sql);
  await subscribePlayer(ana);
  const invites = await sql<{ id: string }>(
    `INSERT INTO invites (request_id, from_id, to_id, club_id, slot_start, status, created_at, expires_at,
       status_changed_at)
     SELECT gen_random_uuid(), from_id, to_id, club_id, slot_start, status, created_at, expires_at, status_changed_at
     FROM invites, generate_series(1, 200) WHERE id = $1 RETURNING id`,
    [inviteId],
  );
  for (const [index, { id }] of invites.entries()) {
    await submitResult(ana, id, Math.sin(index / 9) + Math.sin(index * 2.3) > -0.2, 3);
  }
  await sql(
    `UPDATE level_adjustments SET created_at = now() - ((SELECT max(id) FROM level_adjustments) - id) * interval '1 day'
     WHERE user_id = $1`,
    [ana.id],
  );
  await sql(`UPDATE profiles SET created_at = now() - interval '405 days' WHERE user_id = $1`, [ana.id]);
  const page = await openApp(ana, '/history');
  await expect(page.getByText(t('history:matches.heading', { count: 200 }))).toBeVisible();
  await capture(page, 'history-200-matches');
});

test('history preview', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('alex@dupla.example'), '/history');
  await expect(page.getByText(t('history:preview.exampleLabel'))).toBeVisible();
  await capture(page, 'history-locked', { isFullHeight: true });
});

test('history that is loading or has failed', async ({ signIn, openApp, capture, t }) => {
  const sam = await signIn('sam@dupla.example');
  const loadingPage = await openApp(sam, '/history', { pending: /^\/history/ });
  await expect(loadingPage.getByRole('heading', { name: t('history:title') })).toBeVisible();
  await capture(loadingPage, 'history-loading');

  const failedPage = await openApp(sam, '/history', { failing: /^\/history/ });
  await expect(failedPage.getByText(t('errors.unknown'))).toBeVisible();
  await capture(failedPage, 'history-error');
});
