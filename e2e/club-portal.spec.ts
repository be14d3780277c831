import { moment } from '@/lib/moment';

import { expect, test } from './support';
import { grantAdminRole } from './support/clubs';

const EVENT_DATE = moment().add(10, 'days').format('YYYY-MM-DD');

test('a club goes from its request to a first event with a sign-up', async ({
  town,
  openApp,
  runOperator,
  startWorker,
  waitForEmails,
}) => {
  test.slow();
  const player = await town.createPlayer({ displayName: 'Ana Ruiz' });
  const owner = await town.createPlayer({ displayName: 'Carmen Vidal' });
  const ownerPage = await openApp(owner, '/events', { device: { timezoneId: 'Asia/Dubai' } });

  await test.step('the owner sends a request', async () => {
    await ownerPage.getByRole('button', { name: 'Club portal' }).click();
    await ownerPage.getByRole('textbox', { name: 'Club name' }).fill('Club Marina');
    await ownerPage.getByRole('textbox', { name: 'City' }).fill('Valencia');
    await ownerPage.getByRole('button', { name: 'Send request' }).click();
    await expect(ownerPage.getByText('In review')).toBeVisible();
  });

  await test.step('the operator approves it, and the portal opens without a restart', async () => {
    const [, requestId] = /^request +(\S+)/m.exec(await runOperator('list-requests'))!;
    const [, clubId] = /^club +(\S+)/m.exec(await runOperator('find-clubs', 'marina', 'valencia'))!;
    await runOperator('approve-request', requestId!, clubId!);
    await expect(ownerPage.getByRole('heading', { name: 'Club Marina' })).toBeVisible();
  });

  await test.step("the owner, who is abroad, publishes an event on the club's clock", async () => {
    await ownerPage.getByRole('tab', { name: 'Events' }).click();
    await ownerPage.getByRole('button', { name: 'Create event' }).click();
    await ownerPage.getByRole('textbox', { name: 'Event name' }).fill('Opening americano');
    await ownerPage.getByRole('textbox', { name: 'Date' }).fill(EVENT_DATE);
    await ownerPage.getByRole('textbox', { name: 'Starts' }).fill('19:30');
    await ownerPage.getByRole('radio', { name: '8 places' }).click();
    await ownerPage.getByRole('button', { name: 'Publish event' }).click();
    await expect(ownerPage.getByText('19:30 – 21:30 (Madrid time)').last()).toBeVisible();
    await ownerPage.getByRole('button', { name: 'Sign-ups for Opening americano' }).click();
  });

  const playerPage = await openApp(player, '/events');

  await test.step('a player signs up and appears in the open list', async () => {
    await expect(playerPage.getByText(/19:30 – 21:30$/)).toBeVisible();
    await playerPage.getByRole('button', { name: 'Sign up: Opening americano' }).click();
    await expect(playerPage.getByText('7 places left')).toBeVisible();
    await expect(ownerPage.getByText('Ana', { exact: true }).filter({ visible: true })).toBeVisible();
  });

  await test.step('a cancellation reaches the player in the app and by email', async () => {
    await startWorker();
    await ownerPage.getByRole('tab', { name: 'Events' }).click();
    await ownerPage.getByRole('button', { name: 'Cancel Opening americano' }).click();
    await ownerPage.getByRole('button', { name: 'Cancel event' }).click();
    await expect(playerPage.getByText('The club cancelled this event.')).toBeVisible();
    expect((await waitForEmails(player.email))[0]?.text).toContain('Opening americano');
  });
});

test('an admin lists the courts, and finds them again after going back', async ({ town, openApp, sql }) => {
  const admin = await town.createPlayer();
  await grantAdminRole(sql, admin, town.club.id);
  const page = await openApp(admin, '/portal');

  await page.getByRole('button', { name: 'Edit courts' }).click();
  await page.getByRole('button', { name: 'Add a court' }).click();
  await page.getByRole('textbox', { name: 'Number or name of court 1' }).fill('Central');
  await page.getByRole('radio', { name: 'Indoor' }).click();
  await page.getByRole('button', { name: 'Save courts' }).click();
  await page.getByRole('button', { name: 'Edit courts' }).click();

  await expect(page.getByRole('textbox', { name: 'Number or name of court 1' })).toHaveValue('Central');
  await expect(page.getByRole('radio', { name: 'Indoor' })).toBeChecked();
});
