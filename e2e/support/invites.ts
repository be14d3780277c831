import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import type { Schemas } from '@/api/types';

import type { Player, Town } from './players';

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
