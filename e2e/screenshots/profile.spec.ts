import { expect, failRequests, setOffline, test } from '../support';

const ALEX = 'alex@dupla.example';

for (const [plan, email] of [
  ['free', ALEX],
  ['premium', 'sam@dupla.example'],
  ['long-name', 'maximiliana@dupla.example'],
] as const) {
  test(`profile, ${plan}`, async ({ signIn, openApp, capture, t }) => {
    const page = await openApp(await signIn(email), '/profile');
    await expect(page.getByText(t('profile:level.rating'))).toBeVisible();
    await capture(page, `profile-${plan}`, { isFullHeight: true });
  });
}

test('changing the level', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/profile');
  await page.getByRole('button', { name: t('profile:level.change') }).click();
  await page.getByRole('radio', { name: t('player:levelTitles.B') }).click();
  await capture(page, 'profile-change-level');
});

test('pausing', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/profile');
  await page.getByRole('button', { name: t('profile:pause.title') }).click();
  await capture(page, 'profile-pause');

  await page.getByRole('button', { name: t('profile:pause.confirm'), exact: true }).click();
  await page.getByRole('button', { name: t('profile:pause.resume') }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-paused');
});

for (const section of ['identity', 'style', 'availability', 'clubs']) {
  test(`editing ${section}`, async ({ signIn, openApp, capture, t }) => {
    const page = await openApp(await signIn('marta@dupla.example'), `/profile/${section}`);
    await expect(page.getByRole('button', { name: t('actions.save') })).toBeVisible();
    await capture(page, `profile-edit-${section}`);
  });
}

test('a failed save', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/profile');
  await page.getByRole('button', { name: t('profile:sections.identity') }).click();
  await page.getByRole('textbox').fill('Alejandra Moreno');
  await failRequests(page, '/me/profile');
  await page.getByRole('button', { name: t('actions.save') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'profile-edit-error');

  await page.getByRole('button', { name: t('actions.back') }).click();
  await expect(page.getByText(t('discard.message'))).toBeVisible();
  await capture(page, 'profile-edit-discard');
});

test('settings', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ALEX), '/profile/settings', { fakes: { location: 'denied' } });
  const locationSwitch = page.getByRole('switch', { name: t('profile:settings.location') });
  await expect(locationSwitch).toBeVisible();
  await capture(page, 'settings', { isFullHeight: true });

  await locationSwitch.click();
  await expect(page.getByText(t('onboarding:location.denied'))).toBeVisible();
  await capture(page, 'settings-location-denied');

  await setOffline(page, true);
  await page.getByRole('switch', { name: t('profile:settings.notifications') }).click();
  await expect(page.getByText(t('errors.network_error'))).toBeVisible();
  await capture(page, 'settings-offline');
});

test('settings with push denied', async ({ signIn, openApp, capture, t }) => {
  const alex = await signIn(ALEX);
  await alex.api.patch('/me/settings', { notificationsEnabled: false });
  const page = await openApp(alex, '/profile/settings', { fakes: { push: 'denied' } });
  await page.getByRole('switch', { name: t('profile:settings.notifications') }).click();
  await expect(page.getByText(t('profile:settings.pushOff'))).toBeVisible();
  await capture(page, 'settings-push-denied');
});

for (const [name, labelKey] of [
  ['language', 'profile:settings.language'],
  ['sign-out', 'actions.signOut'],
  ['delete-account', 'profile:deletion.action'],
] as const) {
  test(`the ${name} sheet`, async ({ signIn, openApp, capture, t }) => {
    const page = await openApp(await signIn(ALEX), '/profile/settings');
    await page.getByRole('button', { name: t(labelKey) }).click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await capture(page, `settings-${name}`);
  });
}

test('blocked players', async ({ town, openApp, capture, t }) => {
  const ana = await town.createPlayer();
  const blockedPlayer = await town.createPlayer({ displayName: 'Bruno' });
  await ana.api.put(`/blocks/${blockedPlayer.id}`);
  const page = await openApp(ana, '/profile/blocked');
  await expect(page.getByText('Bruno')).toBeVisible();
  await capture(page, 'blocked');

  await page.getByRole('button', { name: t('profile:blocked.unblockPlayer', { name: 'Bruno' }) }).click();
  await expect(page.getByText(t('profile:blocked.emptyTitle'))).toBeVisible();
  await capture(page, 'blocked-empty');
});

for (const name of ['privacy', 'terms'] as const) {
  test(`the ${name} page`, async ({ openApp, capture, t }) => {
    const page = await openApp(null, `/legal/${name}`);
    await expect(page.getByText(t(`legal:${name}.subtitle`))).toBeVisible();
    await capture(page, `legal-${name}`);
  });
}
