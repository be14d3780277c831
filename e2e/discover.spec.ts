import { expect, setOffline, test, waitForStoredCache } from './support';

const TUESDAY_EVENING = { day: 1, slot: 'eve' } as const;
const WEDNESDAY_EVENING = { day: 2, slot: 'eve' } as const;

test('the first player in a town is led from the empty list to the resolution center', async ({ town, openApp }) => {
  const page = await openApp(await town.createPlayer());

  await page.getByRole('button', { name: 'No matches today — see why' }).click();

  await expect(page.getByRole('heading', { name: 'Resolution center' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Share Dupla' })).toBeVisible();
});

test('applying a tip puts the promised player on Today', async ({ town, openApp }) => {
  const ana = await town.createPlayer({ availability: [TUESDAY_EVENING] });
  await town.createPlayer({ displayName: 'Nora', availability: [WEDNESDAY_EVENING] });
  const page = await openApp(ana);
  await page.getByRole('button', { name: 'No matches today — see why' }).click();
  await expect(page.getByText('Add Wednesday evening, meet 1 more player')).toBeVisible();

  await page.getByRole('button', { name: 'Add this slot' }).click();
  await expect(page.getByText('Wednesday evening added to your week')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByTestId('suggestion-card')).toHaveText([/Nora/]);
});

test('Undo brings back a card that "Not interested" removed', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  await town.createPlayer({ displayName: 'Marta' });
  const page = await openApp(ana);
  await page.getByTestId('suggestion-card').click();
  await page.getByRole('button', { name: 'Not interested' }).click();
  await expect(page.getByRole('button', { name: 'No matches today — see why' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('suggestion-card')).toHaveText([/Marta/]);
});

test('a filter narrows the list and survives a restart', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  await town.createPlayer({ displayName: 'Marta', availability: [TUESDAY_EVENING] });
  await town.createPlayer({ displayName: 'Nora', availability: [WEDNESDAY_EVENING] });
  const page = await openApp(ana);
  await page.getByRole('button', { name: 'Time', exact: true }).click();
  await page.getByRole('radio', { name: 'Wednesday' }).click();
  await page.getByRole('button', { name: 'Show partners' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Time: Wednesday' })).toBeVisible();
  await expect(page.getByTestId('suggestion-card')).toHaveText([/Nora/]);
});

test('a longer distance filter adds a player who was too far', async ({ town, openApp }) => {
  const farClub = await town.createClub('Club Sierra', { lat: town.center.lat + 0.14, lon: town.center.lon });
  const ana = await town.createPlayer();
  await town.createPlayer({ displayName: 'Hugo', clubIds: [farClub.id] });
  const page = await openApp(ana);
  await expect(page.getByRole('button', { name: 'No matches today — see why' })).toBeVisible();

  await page.getByRole('button', { name: 'Distance: 15 km' }).click();
  await page.getByRole('button', { name: /^Increase/ }).click();
  await page.getByRole('button', { name: 'Show partners' }).click();

  await expect(page.getByTestId('suggestion-card')).toHaveText([/Hugo/]);
});

test('a partner who was never opened opens offline after a restart', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  await town.createPlayer({ displayName: 'Marta' });
  const page = await openApp(ana);
  await waitForStoredCache(page, 'Marta');
  await setOffline(page, true);
  await page.reload();

  await page.getByTestId('suggestion-card').click();

  await expect(page.getByRole('heading', { name: 'Why 95?' })).toBeVisible();
  await expect(page.getByText('Offline', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('the first card is in view on a 320 by 568 screen with a hero', async ({ town, openApp }) => {
  const ana = await town.createPlayer();
  const diego = await town.createPlayer({ displayName: 'Diego' });
  await town.createPlayer({ displayName: 'Marta' });
  const { slotStart } = (await ana.api.get(`/partners/${diego.id}`)).data.nextFreeSlot;
  const invite = { requestId: crypto.randomUUID(), toId: diego.id, clubId: town.club.id, slotStart };
  await diego.api.post(`/invites/${(await ana.api.post('/invites', invite)).data.id}/accept`);
  const page = await openApp(ana);

  await page.setViewportSize({ width: 320, height: 568 });

  await expect(page.getByText('Next match')).toBeVisible();
  await expect(page.getByTestId('suggestion-card').first()).toBeInViewport({ ratio: 0.75 });
});
