import { expect, test } from '../support';
import { createOnboardingDriver } from '../support/onboarding';

test('Onboarding to suggestions', async ({ town, openApp, waitForEmails, t }) => {
  await town.createPlayer({ displayName: 'Marta Vidal' });
  const page = await openApp(null);
  const onboarding = createOnboardingDriver(page, t);

  await onboarding.requestCode('newcomer@example.com');
  const [email] = await waitForEmails('newcomer@example.com');
  await onboarding.enterCode(email!.code!);
  await onboarding.openClubsStep();
  await onboarding.finishWithClub('Club Marina');

  await expect(page.getByRole('heading', { name: /Today.s partners/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Marta/ })).toBeVisible();
});
