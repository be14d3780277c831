import { expect, test } from '../support';
import { grantAdminRole } from '../support/clubs';

const ADMIN_EMAIL = 'carmen@dupla.example';

test('club request', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('alex@dupla.example'), '/portal');
  await expect(page.getByText(t('portal:pitch.title'))).toBeVisible();
  await capture(page, 'portal-request');

  await page.getByRole('textbox', { name: t('portal:request.city') }).fill('Valdeluna');
  await page.getByRole('button', { name: t('portal:request.submit') }).click();
  await expect(page.getByText(t('portal:request.clubNameError'))).toBeVisible();
  await capture(page, 'portal-request-invalid');
});

test('club request status', async ({ signIn, openApp, sql, capture, t }) => {
  const page = await openApp(await signIn('omar@dupla.example'), '/portal');
  await expect(page.getByText(t('portal:status.tag'))).toBeVisible();
  await capture(page, 'portal-request-pending');

  await sql("UPDATE club_requests SET status = 'rejected'");
  await page.reload();
  await expect(page.getByText(t('portal:request.rejectedMessage'))).toBeVisible();
  await capture(page, 'portal-request-rejected');
});

test('members', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ADMIN_EMAIL), '/portal');
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture(page, 'portal-members');

  await page.getByRole('searchbox').fill('nobody');
  await expect(page.getByText(t('portal:members.noMatch'))).toBeVisible();
  await capture(page, 'portal-members-no-match', { isFullHeight: true });

  await page.getByRole('searchbox').fill('maxi');
  await expect(page.getByRole('switch')).toHaveCount(1);
  await capture(page, 'portal-members-long-name', { isFullHeight: true });

  await page.getByRole('button', { name: 'Maximiliana' }).click();
  await capture(page, 'portal-member-remove');
});

test('add a member', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ADMIN_EMAIL), '/portal');
  await page.getByRole('button', { name: t('portal:addMember.open') }).click();
  await page.getByRole('textbox', { name: t('portal:addMember.code') }).fill('7K2M-9QXA');
  await page.getByRole('button', { name: t('portal:addMember.submit') }).click();
  await expect(page.getByText(t('portal:errors.membership_code_invalid'))).toBeVisible();
  await capture(page, 'portal-member-add-refused');
});

test('events and sign-ups', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ADMIN_EMAIL), '/portal');
  await page.getByRole('tab', { name: t('portal:tabs.signups') }).click();
  await expect(page.getByText(/^(Level|Niveau) . · /).first()).toBeVisible();
  await capture(page, 'portal-signups');

  await page.getByRole('tab', { name: t('portal:tabs.events') }).click();
  await expect(page.getByText('Bandeja clinic')).toBeVisible();
  await capture(page, 'portal-events');

  await page.getByRole('button', { name: t('portal:events.cancelLabel', { title: 'Bandeja clinic' }) }).click();
  await capture(page, 'portal-event-cancel');

  await page.getByRole('button', { name: t('portal:cancelEvent.keep') }).click();
  await page.getByRole('radio', { name: t('portal:events.past.label') }).click();
  await expect(page.getByText('Season opener')).toBeVisible();
  await capture(page, 'portal-events-past');
});

test('event form', async ({ signIn, openApp, capture, t }) => {
  const admin = await signIn(ADMIN_EMAIL);
  const newPage = await openApp(admin, '/portal/events/new');
  await expect(newPage.getByRole('textbox', { name: t('portal:eventForm.title') })).toBeVisible();
  await capture(newPage, 'portal-event-new', { isFullHeight: true });

  const [event] = (await admin.api.get('/portal/events')).data.events;
  const editPage = await openApp(admin, `/portal/events/${event.id}`, { device: { timezoneId: 'Europe/London' } });
  await editPage.getByRole('textbox', { name: t('portal:eventForm.start') }).fill('23:00');
  await capture(editPage, 'portal-event-edit', { isFullHeight: true });
});

test('courts', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn(ADMIN_EMAIL), '/portal/courts');
  await expect(page.getByText(t('portal:courts.hint'))).toBeVisible();
  await capture(page, 'portal-courts');

  await page.getByRole('textbox').nth(1).fill('1');
  await page.getByRole('button', { name: t('portal:courts.save') }).click();
  await expect(page.getByText(t('portal:courts.duplicateError'))).toBeVisible();
  await capture(page, 'portal-courts-invalid');
});

test('new club with a long name', async ({ town, openApp, sql, capture, t }) => {
  const admin = await town.createPlayer();
  await grantAdminRole(sql, admin, (await town.createClub('Polideportivo Municipal Virgen de las Encinas')).id);
  const page = await openApp(admin, '/portal');
  await expect(page.getByText(t('portal:members.empty'))).toBeVisible();
  await capture(page, 'portal-members-empty');

  await page.getByRole('tab', { name: t('portal:tabs.events') }).click();
  await expect(page.getByText(t('portal:events.upcoming.empty'))).toBeVisible();
  await capture(page, 'portal-events-empty');

  await page.getByRole('tab', { name: t('portal:tabs.signups') }).click();
  await expect(page.getByText(t('portal:signups.noEvent.title'))).toBeVisible();
  await capture(page, 'portal-signups-empty');

  await page.getByRole('button', { name: t('portal:courts.open') }).click();
  await expect(page.getByText(t('portal:courts.empty'))).toBeVisible();
  await capture(page, 'portal-courts-empty');
});

test('portal loading and error', async ({ signIn, openApp, capture, t }) => {
  const admin = await signIn(ADMIN_EMAIL);
  const loadingPage = await openApp(admin, '/portal', { pending: /^\/portal/ });
  await expect(loadingPage.getByRole('tablist')).toBeVisible();
  await capture(loadingPage, 'portal-loading');

  const errorPage = await openApp(admin, '/portal', { failing: /^\/portal/ });
  await expect(errorPage.getByRole('button', { name: t('actions.retry') })).toBeVisible();
  await capture(errorPage, 'portal-error');
});

test('memberships', async ({ signIn, openApp, capture, t }) => {
  const page = await openApp(await signIn('jonas@dupla.example'), '/profile');
  const leaveButton = page.getByRole('button', { name: t('portal:leave.label', { club: 'Pádel Norte' }) });
  await expect(leaveButton).toBeVisible();
  await page.getByRole('button', { name: t('portal:title') }).scrollIntoViewIfNeeded();
  await capture(page, 'memberships');

  await leaveButton.click();
  await capture(page, 'memberships-leave');

  await page.getByRole('button', { name: t('actions.cancel'), exact: true }).click();
  await page.getByRole('button', { name: t('portal:code.title') }).click();
  await page.getByRole('button', { name: t('portal:code.create') }).click();
  await expect(page.getByRole('button', { name: t('portal:code.share') })).toBeVisible();
  await capture(page, 'memberships-code');
});
