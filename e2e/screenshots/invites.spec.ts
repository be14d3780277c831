import type { Page } from '@playwright/test';

import { expect, setOffline, test } from '../support';
import { createNamedPlayers, postInvite } from '../support/invites';

const ALEX = 'alex@dupla.example';
const OPTIONS_PATH = /invite-options$/;

const pressButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name }).last().click();
const waitForCards = (page: Page) => expect(page.getByTestId('invite-card').first()).toBeVisible();
const waitForSheet = (page: Page, name: string) => expect(page.getByRole('dialog', { name })).toBeVisible();

test('incoming invites, their score and the confirmation', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/invites');
  await waitForCards(page);
  await capture(page, 'invites-incoming', { isFullHeight: true });

  await page.getByTestId('invite-card').first().getByRole('button').first().click();
  await waitForSheet(page, 'Lucía');
  await capture(page, 'invites-score');

  await pressButton(page, t('invites:answer.acceptLabel', { name: 'Lucía' }));
  await waitForSheet(page, t('invites:accepted.title'));
  await capture(page, 'invites-accepted');
});

test('outgoing invites, the menu and cancelling', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/invites?tab=outgoing');
  await waitForCards(page);
  await capture(page, 'invites-outgoing', { isFullHeight: true });

  await page
    .getByRole('button', { name: t('invites:menu.open', { name: 'Maximiliana-Guadalupe' }) })
    .first()
    .click();
  await waitForSheet(page, 'Maximiliana-Guadalupe');
  await capture(page, 'invites-menu');

  await pressButton(page, t('invites:cancel.match.action'));
  await waitForSheet(page, t('invites:cancel.match.title'));
  await capture(page, 'invites-cancel');
});

test('a started match and a deleted partner', async ({ town, openApp, capture, sql, t }) => {
  const ana = await town.createPlayer();
  const [marta, omar] = await createNamedPlayers(town, ['Marta', 'Omar']);
  await ana.api.post(`/invites/${(await postInvite(marta!, ana)).id}/accept`);
  await sql(`UPDATE invites SET slot_start = date_trunc('hour', now()) WHERE to_id = $1`, [ana.id]);
  await postInvite(omar!, ana);
  await omar!.api.delete('/me');

  const page = await openApp(ana, '/invites');
  await expect(page.getByRole('button', { name: t('invites:match.enterResult') })).toBeVisible();
  await capture(page, 'invites-awaiting-result');
});

test('empty, loading and failed lists', async ({ town, openApp, capture, t }) => {
  const player = await town.createPlayer();
  const emptyPage = await openApp(player, '/invites');
  await expect(emptyPage.getByText(t('invites:empty.message'))).toBeVisible();
  await capture(emptyPage, 'invites-empty');

  const loadingPage = await openApp(player, '/invites', { pending: '/invites' });
  await expect(loadingPage.getByRole('tablist')).toBeVisible();
  await capture(loadingPage, 'invites-loading');

  const errorPage = await openApp(player, '/invites', { failing: '/invites' });
  await expect(errorPage.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(errorPage, 'invites-error');
});

test('the invite sheet, offline, queued and refused', async ({ signIn, openApp, capture, sql, t }) => {
  const [alex, marta] = [await signIn(ALEX), await signIn('marta@dupla.example')];
  const page = await openApp(alex, `/partners/${marta.id}?invite=1`);
  await expect(page.getByRole('radio').first()).toBeVisible();
  await capture(page, 'invite-sheet');

  await setOffline(page, true);
  await expect(page.getByText(t('invites:sheet.willQueue'))).toBeVisible();
  await capture(page, 'invite-sheet-offline');

  await page.getByRole('dialog').getByRole('button').last().click();
  await pressButton(page, t('partners:inviteStates.queued.action'));
  await expect(page.getByTestId('queued-invite-card')).toBeVisible();
  await capture(page, 'invites-queued');

  await sql('UPDATE invite_counters SET count = 3');
  await setOffline(page, false);
  await expect(page.getByText(t('invites:queue.refused'), { exact: true })).toBeVisible();
  await waitForCards(page);
  await capture(page, 'invites-refused');
});

test('the invite sheet with calendar marks', async ({ signIn, openApp, capture, t }) => {
  const [alex, marta] = [await signIn(ALEX), await signIn('marta@dupla.example')];
  const { likeliestStart } = (await alex.api.get(`/partners/${marta.id}/invite-options`)).data.schedules[0];
  const busyIntervals = [
    { start: likeliestStart, end: new Date(Date.parse(likeliestStart) + 1_800_000).toISOString() },
  ];

  const page = await openApp(alex, `/partners/${marta.id}?invite=1`, { fakes: { busyIntervals } });
  await pressButton(page, t('calendar:check.title'));
  await page
    .getByRole('radio', { name: t('calendar:clash') })
    .last()
    .click();
  await capture(page, 'invite-sheet-calendar');

  const deniedPage = await openApp(alex, `/partners/${marta.id}?invite=1`, { fakes: { calendar: 'denied' } });
  await pressButton(deniedPage, t('calendar:check.title'));
  await expect(deniedPage.getByText(t('calendar:denied'))).toBeVisible();
  await capture(deniedPage, 'invite-sheet-calendar-denied');
});

test('the invite sheet without options', async ({ signIn, openApp, capture, t }) => {
  const [alex, marta] = [await signIn(ALEX), await signIn('marta@dupla.example')];
  const path = `/partners/${marta.id}?invite=1`;

  const page = await openApp(alex, path, { pending: OPTIONS_PATH });
  await waitForSheet(page, t('invites:sheet.title', { name: 'Marta' }));
  await capture(page, 'invite-sheet-loading');

  const errorPage = await openApp(alex, path, { failing: OPTIONS_PATH });
  await expect(errorPage.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(errorPage, 'invite-sheet-error');

  await setOffline(errorPage, true);
  await errorPage.unrouteAll();
  await pressButton(errorPage, t('actions.retry'));
  await expect(errorPage.getByText(t('invites:sheet.offline.title'))).toBeVisible();
  await capture(errorPage, 'invite-sheet-not-cached');
});

test('the invite sheet with every time booked', async ({ signIn, openApp, capture, t }) => {
  const [alex, marta] = [await signIn(ALEX), await signIn('marta@dupla.example')];
  const page = await openApp(alex, `/partners/${marta.id}?invite=1`);
  await page.route(OPTIONS_PATH, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: (await response.text()).replaceAll('"isTaken":false', '"isTaken":true') });
  });
  await page.reload();

  await expect(page.getByText(t('invites:sheet.noFreeTime'))).toBeVisible();
  await capture(page, 'invite-sheet-booked');
});

test('Report and Block', async ({ signIn, openApp, capture, t }) => {
  const name = 'Lucía';
  const page = await openApp(await signIn(ALEX), '/invites');
  const menuButton = page.getByRole('button', { name: t('invites:menu.open', { name }) }).first();

  await menuButton.click();
  await pressButton(page, t('safety:report.action', { name }));
  await page.getByRole('radio', { name: t('safety:report.reasons.no_show') }).click();
  await capture(page, 'safety-report');

  await pressButton(page, t('actions.close'));
  await menuButton.click();
  await pressButton(page, t('safety:block.action', { name }));
  await waitForSheet(page, t('safety:block.title', { name }));
  await capture(page, 'safety-block');
});
