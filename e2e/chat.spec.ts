import type { Page } from '@playwright/test';

import { blockApi, expect, setOffline, test, waitForStoredCache } from './support';
import { createAcceptedInvite, createPendingInvite, sendChatMessage } from './support/chat';

/** The list is inverted, so the newest message comes first in the document. */
function expectMessages(page: Page, oldestFirst: string[]) {
  return expect(page.getByTestId('message-text')).toHaveText([...oldestFirst].reverse());
}

test('messages sent during a disconnect arrive once and in order', async ({ town, openApp }) => {
  const { ana, diego, chatPath } = await createAcceptedInvite(town);
  const anaPage = await openApp(ana, chatPath);
  const diegoPage = await openApp(diego, chatPath);
  await sendChatMessage(anaPage, 'One');
  await expectMessages(diegoPage, ['One']);
  await setOffline(diegoPage, true);
  await expect(diegoPage.getByRole('textbox')).not.toBeEditable();

  await sendChatMessage(anaPage, 'Two');
  await sendChatMessage(anaPage, 'Three');
  await expect(anaPage.getByText('Sending')).toHaveCount(0);
  await expectMessages(diegoPage, ['One']);
  await setOffline(diegoPage, false);

  await expectMessages(diegoPage, ['One', 'Two', 'Three']);
});

test('a message shows as unread until its chat is opened', async ({ town, openApp }) => {
  const { ana, diego, chatPath } = await createAcceptedInvite(town);
  const diegoPage = await openApp(diego, '/invites?tab=incoming');
  await sendChatMessage(await openApp(ana, chatPath), 'Court 3');

  await diegoPage.getByRole('button', { name: 'Chat with Ana, 1 unread message, Court 3' }).click();
  await expectMessages(diegoPage, ['Court 3']);
  await diegoPage.getByRole('button', { name: 'Back' }).click();

  await expect(diegoPage.getByRole('button', { name: 'Chat with Ana, Court 3' })).toBeVisible();
});

for (const [outage, startOutage] of [
  ['the network is off', (page: Page) => setOffline(page, true)],
  ['the API is unreachable', blockApi],
] as const) {
  test(`a chat is readable after a restart while ${outage}`, async ({ town, openApp }) => {
    const { ana, chatPath } = await createAcceptedInvite(town);
    const page = await openApp(ana, chatPath);
    await sendChatMessage(page, 'Gate code 4812');
    await waitForStoredCache(page, '"sequence":1');

    await startOutage(page);
    await page.reload();

    await expect(page.getByText('You can write again once you’re back online.')).toBeVisible();
    await expect(page.getByText(/^Offline/).last()).toBeVisible();
    await expectMessages(page, ['Gate code 4812']);
  });
}

test('the chat of the next match is readable offline without an earlier visit', async ({ town, openApp }) => {
  const { ana, diego, chatPath } = await createAcceptedInvite(town);
  const diegoPage = await openApp(diego, chatPath);
  await sendChatMessage(diegoPage, 'Gate code 4812');
  await expect(diegoPage.getByText(/· Sent$/)).toBeVisible();
  const page = await openApp(ana);
  await waitForStoredCache(page, '"sequence":1');
  await setOffline(page, true);

  await page.getByRole('button', { name: /^Next match/ }).click();

  await expectMessages(page, ['Gate code 4812']);
});

test('an unconfirmed message is sent once after a restart', async ({ town, openApp, sql }) => {
  const { ana, chatPath } = await createAcceptedInvite(town);
  const page = await openApp(ana, chatPath);
  let isSocketDead = true;
  await page.routeWebSocket(/\/socket$/, (socket) => isSocketDead || socket.connectToServer());
  await page.reload();
  await sendChatMessage(page, 'Running late');
  await expect(page.getByText('Sending')).toBeVisible();

  isSocketDead = false;
  await page.reload();

  await expect(page.getByText(/· Sent$/)).toBeVisible();
  expect(await sql('SELECT text FROM messages')).toEqual([{ text: 'Running late' }]);
});

test('scrolling up loads earlier messages', async ({ town, openApp, sql }) => {
  const { ana, diego, chatPath } = await createAcceptedInvite(town);
  await sql(
    `WITH chat AS (UPDATE chats SET last_sequence = 120 RETURNING id)
     INSERT INTO messages (chat_id, sequence, sender_id, request_id, text, created_at)
     SELECT id, sequence, $1, gen_random_uuid(), 'Message ' || sequence, now() FROM chat, generate_series(1, 120) sequence`,
    [diego.id],
  );
  const page = await openApp(ana, chatPath);
  await expect(page.getByText('Message 120')).toBeInViewport();

  await expect(async () => {
    await page.getByTestId('message-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(page.getByText('Message 1', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('blocking from the chat shows the blocked player an ordinary cancellation', async ({ town, openApp }) => {
  const { ana, diego, chatPath } = await createAcceptedInvite(town);
  const anaPage = await openApp(ana, chatPath);
  const diegoPage = await openApp(diego, chatPath);

  await anaPage.getByRole('button', { name: 'More options for Diego' }).click();
  await anaPage.getByRole('button', { name: 'Block Diego' }).click();
  await anaPage.getByRole('button', { name: 'Block', exact: true }).click();

  await expect(anaPage.getByText('You blocked Diego.')).toBeVisible();
  await expect(diegoPage.getByText('The match was cancelled.')).toBeVisible();
});

test('an invite is emailed and pushed, and the notification opens Invites', async ({
  town,
  openApp,
  startWorker,
  waitForEmails,
  sql,
}) => {
  const { diego } = await createPendingInvite(town);
  const page = await openApp(diego, '/', { fakes: { pushToken: 'diego-phone', isPanelVisible: true } });
  await expect.poll(() => sql(`SELECT FROM users WHERE push_token = 'diego-phone'`)).toHaveLength(1);

  await startWorker();

  expect(await waitForEmails(diego.email)).toMatchObject([{ subject: 'Ana invited you to play' }]);
  await page.getByRole('button', { name: /dev/i }).click();
  await page.getByRole('button', { name: 'Ana invited you to play' }).click();
  await expect(page.getByRole('button', { name: 'Accept Ana’s invite' })).toBeVisible();
});
