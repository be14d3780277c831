import { expect, test } from './support';
import { createOnboardingDriver } from './support/onboarding';

const TODAY_HEADING = { name: /, Ana$/ };

test('stores no coordinates when location is denied', async ({ town, signIn, openApp, t }) => {
  const player = await signIn();
  const page = await openApp(player, '/', { fakes: { location: 'denied' } });
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.openClubsStep();

  await onboarding.getButton('Map').click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await onboarding.finishWithClub(town.club.name);

  await expect(page.getByRole('heading', TODAY_HEADING)).toBeVisible();
  expect((await player.api.get('/me')).data.profile).toMatchObject({
    homeLat: null,
    homeLon: null,
    clubIds: [town.club.id],
  });
});

test('lets the first player in a country add a club and finish', async ({ signIn, openApp, t }) => {
  const player = await signIn();
  const page = await openApp(player, '/', { fakes: { position: { lat: 69.649, lon: 18.955 } } });
  const onboarding = createOnboardingDriver(page, t);
  await onboarding.openClubsStep();

  await onboarding.getButton('Add your club').click();
  await onboarding.fillClubForm('Pádel Tromsø', 'Tromsø');
  await onboarding.getButton('I’m at the club').click();
  await expect(page.getByText('Location set')).toBeVisible();
  await onboarding.getButton('Add club').click();
  await expect(onboarding.getButton('Remove Pádel Tromsø')).toBeVisible();
  await onboarding.getButton('Find partners').click();

  await expect(page.getByRole('heading', TODAY_HEADING)).toBeVisible();
  expect((await player.api.get('/me')).data.profile).toMatchObject({
    countryCode: 'NO',
    clubs: [{ name: 'Pádel Tromsø' }],
  });
});

test('brings the women-only switch into view when Woman is chosen', async ({ signIn, openApp, t }) => {
  const page = await openApp(await signIn());

  await createOnboardingDriver(page, t).chooseOption('Woman');

  await expect(page.getByRole('switch', { name: 'Only match me with women' })).toBeInViewport({ ratio: 1 });
});

test('suggests only women to a woman who chose women-only in onboarding', async ({ town, signIn, openApp, t }) => {
  await town.createPlayer({ displayName: 'Marta', gender: 'woman' });
  await town.createPlayer({ displayName: 'Diego', gender: 'man' });
  const page = await openApp(await signIn());
  const onboarding = createOnboardingDriver(page, t);

  await onboarding.chooseOption('Woman');
  await page.getByRole('switch', { name: 'Only match me with women' }).click();
  await onboarding.openClubsStep();
  await onboarding.finishWithClub(town.club.name);

  await expect(page.getByRole('button', { name: /Marta/ })).toBeVisible();
  await expect(page.getByText('Diego')).toHaveCount(0);
});
