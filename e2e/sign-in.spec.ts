import { expect, test } from './support';
import { createOnboardingDriver } from './support/onboarding';

test('opens Today for a returning player who types the address with capitals and spaces', async ({
  town,
  openApp,
  waitForEmails,
  t,
}) => {
  const player = await town.createPlayer();
  const page = await openApp(null);
  const onboarding = createOnboardingDriver(page, t);

  await onboarding.requestCode(`  ${player.email.toUpperCase()} `);
  const [email] = await waitForEmails(player.email);
  await onboarding.enterCode(email!.code!.replace(/^(\d{3})/, '$1 '));

  await expect(page.getByRole('heading', { name: /, Ana$/ })).toBeVisible();
});

test('signs in with a resent code after the first has expired', async ({ openApp, waitForEmails, sql, t }) => {
  const page = await openApp(null);
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.requestCode('ana@example.com');
  await expect(page.getByRole('heading', { name: 'Check your inbox' })).toBeVisible();
  const [firstEmail] = await waitForEmails('ana@example.com');
  await sql(`UPDATE sign_in_codes SET expires_at = '2000-01-01'`);
  await onboarding.enterCode(firstEmail!.code!);
  await expect(page.getByRole('alert')).toContainText('That code has expired');

  await onboarding.getButton('Send a new code').click();
  await expect(page.getByText('New code sent')).toBeVisible();
  const [secondEmail] = await waitForEmails('ana@example.com');
  await onboarding.enterCode(secondEmail!.code!);

  await expect(page.getByText('1 of 4')).toBeVisible();
});

test('opens onboarding after a first sign-in with Apple', async ({ openApp }) => {
  const page = await openApp(null);

  await page.getByRole('button', { name: 'Continue with Apple' }).click();

  await expect(page.getByText('1 of 4')).toBeVisible();
});
