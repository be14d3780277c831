import { expect, failRequests, holdRequests, setOffline, test } from '../support';
import { createOnboardingDriver } from '../support/onboarding';

const EMAIL = 'ana.ruiz@example.com';

test('welcome', async ({ openApp, capture, t }) => {
  const page = await openApp(null, '/', { fakes: { appleSignIn: 'fails' } });
  const appleButton = page.getByRole('button', { name: /Apple/ });
  await expect(appleButton).toBeVisible();
  await capture(page, 'auth-welcome');

  await appleButton.click();
  await expect(page.getByText(t('auth:errors.apple_token_invalid'))).toBeVisible();
  await capture(page, 'auth-welcome-apple-error', { isFullHeight: true });
});

test('email entry', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  const onboarding = createOnboardingDriver(page, t);
  const submitButton = onboarding.getButton(t('auth:email.submit'));
  const emailField = page.getByRole('textbox');

  await onboarding.requestCode('ana.ruiz@');
  await expect(page.getByText(t('auth:email.invalid'))).toBeVisible();
  await capture(page, 'auth-email-invalid');

  await emailField.fill(EMAIL);
  await capture(page, 'auth-email');

  for (const [status, code] of [
    [503, 'email_unavailable'],
    [429, 'rate_limited'],
  ] as const) {
    await failRequests(page, '/auth/email/code', { status, code });
    await submitButton.click();
    await expect(page.getByText(t(`auth:errors.${code}`))).toBeVisible();
    await capture(page, `auth-${code.replace('_', '-')}`);
  }

  await holdRequests(page, '/auth/email/code');
  await submitButton.click();
  await capture(page, 'auth-email-sending');
});

test('code entry', async ({ openApp, capture, t }) => {
  const page = await openApp(null);
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.requestCode(EMAIL);

  await onboarding.enterCode('048');
  await capture(page, 'auth-code');

  for (const code of ['code_invalid', 'code_expired'] as const) {
    await failRequests(page, '/auth/email/verify', { status: 400, code });
    await onboarding.enterCode('048213');
    await expect(page.getByText(t(`auth:errors.${code}`))).toBeVisible();
    await capture(page, `auth-${code.replace('_', '-')}`);
  }

  await onboarding.getButton(t('auth:code.resend')).click();
  await expect(page.getByText(t('auth:code.resent'))).toBeVisible();
  await capture(page, 'auth-code-resent');
});

test('code entry while offline', async ({ openApp, capture, t }) => {
  const page = await openApp(null, `/sign-in/code?email=${EMAIL}`);
  await expect(page.getByRole('textbox')).toBeVisible();
  await setOffline(page, true);

  await createOnboardingDriver(page, t).enterCode('048213');
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'auth-code-offline');
});
