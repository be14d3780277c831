import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { Player, Town } from './players';
import type { RunSql } from './results';

/** Sends an invite through the API, for the time and club that the invite sheet would preselect. */
export async function postInvite(sender: Player, recipient: Player) {
  const { data } = await sender.api.get<Schemas['InviteOptions']>(`/partners/${recipient.id}/invite-options`);
  const body = { toId: recipient.id, clubId: data.clubs[0]?.id, slotStart: data.schedules[0]?.likeliestStart };
  return (await sender.api.post<Schemas['Invite']>('/invites', { ...body, requestId: randomUUID() })).data;
}

export function createNamedPlayers(town: Town, displayNames: string[]) {
  return Promise.all(displayNames.map((displayName) => town.createPlayer({ displayName })));
}

/** Opens a card of Today and presses Invite. */
export async function pressInvite(page: Page, firstName: string) {
  await page.getByRole('button', { name: new RegExp(`^${firstName}`) }).click();
  await page.getByRole('button', { name: 'Invite', exact: true }).click();
}

/** Sends the preselected invite from Today, and returns to Today. */
export async function sendInviteFromToday(page: Page, firstName: string) {
  await pressInvite(page, firstName);
  await page.getByRole('button', { name: /^Send invite/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Back' }).click();
}

export async function openOutgoingInvites(page: Page) {
  await page.getByRole('button', { name: /^Invites/ }).click();
  await page.getByRole('tab', { name: /^Outgoing/ }).click();
}

/** Dates the counter tomorrow, which the server treats as current in every time zone. */
export function exhaustInviteLimit(sql: RunSql, player: Player) {
  return sql('INSERT INTO invite_counters (user_id, date, count) VALUES ($1, current_date + 1, 3)', [player.id]);
}

/** Exhausts the limit while the next invite is in flight, so that only the server's refusal can tell the app. */
export function exhaustInviteLimitOnSend(page: Page, sql: RunSql, player: Player) {
  return page.route(
    ({ pathname, search }) => pathname === '/invites' && search === '',
    async (route) => {
      await exhaustInviteLimit(sql, player);
      await route.fallback();
    },
    { times: 1 },
  );
}
