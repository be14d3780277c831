import { expect, failRequests, holdRequests, test } from '../support';
import { createOnboardingDriver } from '../support/onboarding';

const LONG_CLUB_NAME = 'Real Club Deportivo de Pádel y Tenis de la Ciudad de las Artes y las Ciencias';

test('first three steps', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn());
  const onboarding = createOnboardingDriver(page, t);

  await onboarding.pressContinue();
  await expect(page.getByText(t('onboarding:validation.level'))).toBeVisible();
  await capture(page, 'onboarding-1-errors');

  await onboarding.fillLevelStep('María de las Mercedes Ferreiro');
  await capture(page, 'onboarding-1-level');
  await onboarding.chooseOption(t('onboarding:gender.options.woman'));
  await page.getByRole('switch').click();
  await capture(page, 'onboarding-1-women-only', { isFullHeight: true });

  await onboarding.pressContinue();
  await onboarding.fillStyleStep();
  await capture(page, 'onboarding-2-style', { isFullHeight: true });

  await onboarding.pressContinue();
  await onboarding.fillAvailabilityStep();
  await capture(page, 'onboarding-3-availability', { isFullHeight: true });
});

test('signing out', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn());
  await page.getByRole('button', { name: t('actions.signOut') }).click();
  await expect(page.getByText(t('onboarding:signOutMessage'))).toBeVisible();
  await capture(page, 'onboarding-sign-out');
});

test('clubs nearby', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn());
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.openClubsStep();
  await expect(page.getByText(t('onboarding:clubs.start.title'))).toBeVisible();
  await capture(page, 'onboarding-4-start');

  await onboarding.getButton(t('onboarding:clubs.nearMe')).click();
  await page.getByRole('checkbox').first().click();
  await capture(page, 'onboarding-4-nearby');

  await onboarding.getButton(t('onboarding:clubs.showMap')).click();
  await capture(page, 'onboarding-4-map');

  await failRequests(page, '/me/profile');
  await onboarding.getButton(t('onboarding:finish')).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'onboarding-4-save-error');
});

test('clubs without location or map', async ({ town, sql, signIn, openApp, capture, t }) => {
  const club = await town.createClub(LONG_CLUB_NAME);
  await sql(`UPDATE clubs SET source_id = 'way/1' WHERE id = $1`, [club.id]);
  const page = await openApp(await signIn(), '/', { fakes: { location: 'denied', map: 'fails' } });
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.openClubsStep();

  await onboarding.getButton(t('onboarding:clubs.showMap')).click();
  await expect(page.getByText(t('onboarding:location.denied'))).toBeVisible();
  await capture(page, 'onboarding-4-location-denied');

  await onboarding.searchClubs('valencia');
  await page.getByRole('checkbox', { name: LONG_CLUB_NAME }).click();
  await expect(page.getByText(t('onboarding:clubs.mapFailed'))).toBeVisible();
  await capture(page, 'onboarding-4-map-failed', { isFullHeight: true });
});

test('club search states', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn());
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.openClubsStep();

  const releaseRequests = await holdRequests(page, '/clubs');
  await onboarding.searchClubs('padel');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'onboarding-4-loading');
  await releaseRequests();

  await onboarding.searchClubs('Ushuaia');
  await expect(page.getByText(t('onboarding:clubs.empty.search'))).toBeVisible();
  await capture(page, 'onboarding-4-no-results');

  await failRequests(page, '/clubs');
  await onboarding.searchClubs('norte');
  await expect(page.getByText(t('ui:loadFailed'))).toBeVisible();
  await capture(page, 'onboarding-4-error');
});

test('adding a club', async ({ town, signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(), '/', { fakes: { position: town.center } });
  const onboarding = createOnboardingDriver(page, t);
  const submitButton = onboarding.getButton(t('onboarding:addClub.submit'));
  await onboarding.openClubsStep();

  await onboarding.getButton(t('onboarding:addClub.open')).click();
  await submitButton.click();
  await expect(page.getByText(t('onboarding:addClub.positionError'))).toBeVisible();
  await capture(page, 'onboarding-add-club-errors');

  await onboarding.fillClubForm('Club Marina Pádel', 'Valencia');
  await onboarding.getButton(t('onboarding:addClub.atClub')).click();
  await onboarding.getButton(t('onboarding:addClub.placePin')).click();
  await expect(page.getByText(t('onboarding:addClub.positionSet'))).toBeVisible();
  await capture(page, 'onboarding-add-club-pin');

  await submitButton.click();
  await expect(page.getByText(t('onboarding:addClub.similarTitle'))).toBeVisible();
  await capture(page, 'onboarding-add-club-similar');
});
