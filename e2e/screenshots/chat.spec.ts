import type { Page } from '@playwright/test';

import { expect, setOffline, test as baseTest, type Player } from '../support';
import { createAcceptedInvite, sendChatMessage } from '../support/chat';

const MESSAGES_PATH = /^\/chats\/.*\/messages$/;
const LAST_MESSAGE = 'Court 3 is booked, see you there';

interface SeededInvite {
  alex: Player;
  inviteId: string;
  partnerId: string;
  path: string;
}

const test = baseTest.extend<{ findInvite: (firstName: string, status: string) => Promise<SeededInvite> }>({
  findInvite: ({ signIn, sql }, provide) =>
    provide(async (firstName, status) => {
      const alex = await signIn('alex@dupla.example');
      const [invite] = await sql<{ inviteId: string; partnerId: string }>(
        `SELECT invites.id AS "inviteId", users.id AS "partnerId" FROM invites JOIN users ON users.id IN (from_id, to_id)
         WHERE $1 IN (from_id, to_id) AND display_name LIKE $2 || '%' AND status = $3 ORDER BY slot_start DESC`,
        [alex.id, firstName, status],
      );
      return { alex, ...invite!, path: `/chat/${invite!.inviteId}` };
    }),
});

const waitForText = (page: Page, text: string) => expect(page.getByText(text).last()).toBeVisible();

test('conversation, menu, long draft and offline', async ({ findInvite, openApp, capture, t }) => {
  const { alex, path } = await findInvite('Diego', 'accepted');
  const page = await openApp(alex, path);
  await sendChatMessage(page, 'Perfect, 19:15 to warm up?', {
    input: t('chat:composer.label'),
    send: t('chat:composer.send'),
  });
  await expect(page.getByText(t('chat:message.sending'))).toHaveCount(0);
  await capture(page, 'chat');

  await page.getByRole('textbox').fill('The lob worked well last time. '.repeat(66));
  await capture(page, 'chat-too-long');
  await page.getByRole('textbox').clear();

  await setOffline(page, true);
  await waitForText(page, t('chat:composer.offline'));
  await capture(page, 'chat-offline');

  await setOffline(page, false);
  await page.getByRole('button', { name: t('invites:menu.open', { name: 'Diego' }) }).click();
  await waitForText(page, t('invites:match.share'));
  await capture(page, 'chat-menu');
});

test('sending and failed messages', async ({ findInvite, openApp, capture, t }) => {
  const { alex, path } = await findInvite('Diego', 'accepted');
  const page = await openApp(alex, path);
  await page.routeWebSocket(/\/socket$/, () => undefined);
  await page.clock.install();
  await page.reload();
  const labels = { input: t('chat:composer.label'), send: t('chat:composer.send') };
  await waitForText(page, LAST_MESSAGE);

  await sendChatMessage(page, 'Perfect, 19:15 to warm up?', labels);
  await page.clock.fastForward(15_000);
  await waitForText(page, t('chat:failure.timeout'));
  await sendChatMessage(page, 'I’ll bring water', labels);
  await capture(page, 'chat-undelivered');
});

test('empty', async ({ town, openApp, capture, t }) => {
  const { ana, chatPath } = await createAcceptedInvite(town);
  const page = await openApp(ana, chatPath);
  await waitForText(page, t('chat:empty.message'));
  await capture(page, 'chat-empty');
});

test('long names in another time zone', async ({ findInvite, openApp, capture }) => {
  const { alex, path } = await findInvite('Maximiliana', 'accepted');
  const page = await openApp(alex, path, { device: { timezoneId: 'Asia/Dubai' } });
  await waitForText(page, LAST_MESSAGE);
  await capture(page, 'chat-long-names');
});

test('loading and error', async ({ findInvite, openApp, capture, t }) => {
  const { alex, path } = await findInvite('Diego', 'accepted');
  const loadingPage = await openApp(alex, path, { pending: MESSAGES_PATH });
  await expect(loadingPage.getByRole('textbox')).toBeVisible();
  await capture(loadingPage, 'chat-loading');

  const errorPage = await openApp(alex, path, { failing: MESSAGES_PATH });
  await waitForText(errorPage, t('actions.retry'));
  await capture(errorPage, 'chat-error');
});

for (const [name, firstName, status, actionKey] of [
  ['chat-locked-incoming', 'Lucía', 'pending', 'chat:locked.answer'],
  ['chat-locked-outgoing', 'In', 'pending', 'chat:locked.viewInvites'],
  ['chat-locked-expired', 'Sofia', 'expired', 'chat:locked.findPartner'],
] as const) {
  test(name, async ({ findInvite, openApp, capture, t }) => {
    const { alex, path } = await findInvite(firstName, status);
    const page = await openApp(alex, path);
    await waitForText(page, t(actionKey));
    await capture(page, name);
  });
}

test('read-only after a cancellation and after a deletion', async ({
  findInvite,
  signIn,
  sql,
  openApp,
  capture,
  t,
}) => {
  const { alex, inviteId, partnerId, path } = await findInvite('Diego', 'accepted');
  await alex.api.post(`/invites/${inviteId}/cancel`);
  const page = await openApp(alex, path);
  await waitForText(page, LAST_MESSAGE);
  await capture(page, 'chat-cancelled');

  const [partner] = await sql<{ email: string }>('SELECT email FROM users WHERE id = $1', [partnerId]);
  await (await signIn(partner!.email)).api.delete('/me');
  await waitForText(page, t('chat:readonly.partner_deleted'));
  await capture(page, 'chat-deleted-player');
});
