import { expect, test } from '../support';
import { grantAdminRole } from '../support/clubs';

test('Club premium grant', async ({ town, openApp, sql }) => {
  const admin = await town.createPlayer({ displayName: 'Carmen Vidal' });
  const member = await town.createPlayer({ displayName: 'Ana Ruiz' });
  await grantAdminRole(sql, admin, town.club.id);
  const memberPage = await openApp(member, '/profile');
  const adminPage = await openApp(admin, '/portal');

  await test.step("the admin adds the member with the code from the member's profile", async () => {
    await memberPage.getByRole('button', { name: 'Your invite code' }).click();
    await memberPage.getByRole('button', { name: 'Create my code' }).click();
    const code = await memberPage.getByText(/^\w{4}-\w{4}$/).innerText();
    await adminPage.getByRole('button', { name: 'Add by invite code' }).click();
    await adminPage.getByRole('textbox', { name: 'Invite code' }).fill(code.toLowerCase());
    await adminPage.getByRole('button', { name: 'Add member' }).click();
    await expect(memberPage.getByText('You’re now a member of Club Marina.')).toBeVisible();
    await memberPage.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  });

  await test.step("the grant reaches the member's open app", async () => {
    await adminPage.getByRole('switch', { name: 'Premium for Ana' }).click();
    await expect(memberPage.getByText('Premium from your club')).toBeVisible();
    expect((await member.api.get('/me')).data).toMatchObject({ plan: 'premium', premiumSource: 'club' });
  });

  await test.step('removing the member reverts the plan', async () => {
    await adminPage.getByRole('button', { name: 'Remove Ana' }).click();
    await adminPage.getByRole('button', { name: 'Remove from club' }).click();
    await expect(adminPage.getByText('No members yet')).toBeVisible();
    await expect(memberPage.getByText('Premium from your club')).toBeHidden();
    expect((await member.api.get('/me')).data).toMatchObject({ plan: 'free', premiumSource: 'none' });
  });
});
