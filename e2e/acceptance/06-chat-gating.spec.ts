import { expect, test } from '../support';
import { createPendingInvite, sendChatMessage } from '../support/chat';

test('Chat gating', async ({ town, openApp }) => {
  const { ana, diego } = await createPendingInvite(town);
  const anaPage = await openApp(ana, '/invites?tab=outgoing');
  const diegoPage = await openApp(diego, '/invites?tab=incoming');

  await anaPage.getByRole('button', { name: 'Chat with Diego' }).click();
  await expect(anaPage.getByText('It opens as soon as Diego accepts your invite.')).toBeVisible();
  await expect(anaPage.getByRole('textbox')).toHaveCount(0);

  await diegoPage.getByRole('button', { name: 'Accept Ana’s invite' }).click();
  await diegoPage.getByRole('button', { name: 'Open chat', exact: true }).click();

  await sendChatMessage(anaPage, 'Shall I book the court?');
  await expect(diegoPage.getByTestId('message-text')).toHaveText(['Shall I book the court?']);
  await sendChatMessage(diegoPage, 'Yes please');
  await expect(anaPage.getByTestId('message-text')).toHaveText(['Yes please', 'Shall I book the court?']);
});
