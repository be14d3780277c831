import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import moment from 'moment-timezone';

import type { Town } from './players';

/** Creates Ana, Diego and Ana's invite to him, for 19:30 in two days. */
export async function createPendingInvite(town: Town) {
  const ana = await town.createPlayer({ displayName: 'Ana Ruiz' });
  const diego = await town.createPlayer({ displayName: 'Diego Prat', side: 'left' });
  const slotStart = moment.tz('19:30', 'HH:mm', town.club.timeZone).add(2, 'days').toISOString();
  const body = { requestId: randomUUID(), toId: diego.id, clubId: town.club.id, slotStart };
  const inviteId: string = (await ana.api.post('/invites', body)).data.id;
  return { ana, diego, inviteId, chatPath: `/chat/${inviteId}` };
}

export async function createAcceptedInvite(town: Town) {
  const invite = await createPendingInvite(town);
  await invite.diego.api.post(`/invites/${invite.inviteId}/accept`);
  return invite;
}

export async function sendChatMessage(page: Page, text: string, labels = { input: 'Message', send: 'Send' }) {
  await page.getByRole('textbox', { name: labels.input }).fill(text);
  await page.getByRole('button', { name: labels.send, exact: true }).click();
}
