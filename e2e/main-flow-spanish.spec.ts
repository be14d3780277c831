import { expect, test } from './support';
import { createOnboardingDriver } from './support/onboarding';

test.use({ locale: 'es-ES' });

test('a newcomer signs in, onboards, invites a partner and chats in Spanish', async ({
  town,
  openApp,
  waitForEmails,
  t,
}) => {
  const marta = await town.createPlayer({ displayName: 'Marta Vidal', style: 'net_player', side: 'left' });
  const anaPage = await openApp(null);

  await test.step('sign in and onboard', async () => {
    const onboarding = createOnboardingDriver(anaPage, t);
    await onboarding.requestCode('ana.garcia@example.com');
    const [email] = await waitForEmails('ana.garcia@example.com');
    await onboarding.enterCode(email!.code!);
    await onboarding.openClubsStep();
    await onboarding.finishWithClub('Club Marina');
    await expect(anaPage.getByRole('heading', { name: 'Parejas de hoy' })).toBeVisible();
  });

  await test.step('open the suggestion', async () => {
    await anaPage.getByRole('button', { name: /^Marta/ }).click();
    await expect(anaPage.getByRole('heading', { name: '¿Por qué 90?' })).toBeVisible();
    await expect(anaPage.getByText('Juega de revés y tú de drive').filter({ visible: true })).toBeVisible();
  });

  await test.step('invite', async () => {
    await anaPage.getByRole('button', { name: 'Invitar', exact: true }).click();
    await anaPage.getByRole('button', { name: /^Enviar/ }).click();
    await expect(anaPage.getByText('El chat se abre cuando Marta acepte.')).toBeVisible();
  });

  const martaPage = await openApp(marta);

  await test.step('accept', async () => {
    await martaPage.getByRole('button', { name: 'Invitaciones, 1 sin ver' }).click();
    await martaPage.getByRole('button', { name: 'Aceptar la invitación de Ana' }).click();
    await martaPage.getByRole('button', { name: 'Abrir el chat', exact: true }).click();
  });

  await test.step('chat', async () => {
    await martaPage.getByRole('textbox', { name: 'Mensaje' }).fill('¿Reservo yo la pista?');
    await martaPage.getByRole('button', { name: 'Enviar', exact: true }).click();
    await anaPage.getByRole('button', { name: 'Chat', exact: true }).click();
    await expect(anaPage.getByText('¿Reservo yo la pista?').filter({ visible: true })).toBeVisible();
  });
});
