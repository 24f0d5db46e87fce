import { createLocation, updateMember } from '@/services/api/generated';

import { createCredentials, createMember, getDemoAccount, inviteMember } from '../support/accounts';
import { getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { abortRequests, AFTER_REQUEST_TIMEOUT, suspendRequests } from '../support/network';

test('users', async ({ page, openAs, isPhone, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/users');
  await expect(getButton(page, /Staff$/).first()).toBeVisible();
  await saveScreenshot('users');

  await getButton(page, /Owner$/)
    .first()
    .click();
  await expect(page.getByText('always has full access')).toBeVisible();
  await saveScreenshot('users-read-only');

  if (isPhone) await getButton(page, 'Back').click();
  await getButton(page, /Manager$/)
    .first()
    .click();
  await expect(page.getByRole('switch', { name: 'Manage users' })).toBeVisible();
  await saveScreenshot('users-edit');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('users-edit-dark');
});

test('edit user states', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const { memberId } = await createMember(owner, { homeScreen: 'dashboard' });
  const saveButton = getButton(page, 'Save changes');
  await openAs(owner, `/users?selectedId=${memberId}`);
  await page.getByRole('checkbox', { name: 'Dashboard' }).click();
  await saveButton.click();
  await page.getByText('Choose a home screen from').scrollIntoViewIfNeeded();
  await saveScreenshot('users-edit-home-refused');

  await getButton(page, isPhone ? 'Back' : /\(you\)/).click();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await saveScreenshot('users-edit-discard');

  await getButton(page, 'Keep editing').click();
  await getButton(page, /^Home screen/).click();
  await page.getByRole('radio', { name: 'Inventory' }).click();
  await page.getByRole('switch', { name: 'Active' }).click();
  await saveButton.click();
  await expect(getButton(page, 'Deactivate')).toBeVisible();
  await saveScreenshot('users-deactivate');

  await updateMember({
    client: owner.client,
    path: { id: memberId },
    body: { homeScreen: 'alerts' },
  });
  await getButton(page, 'Deactivate').click();
  await expect(getButton(page, 'Load latest')).toBeVisible();
  await saveScreenshot('users-edit-conflict');

  await getButton(page, 'Load latest').click();
  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to make changes')).toBeVisible();
  await saveScreenshot('users-edit-offline');
});

test('invitations', async ({ page, owner, openAs, saveScreenshot }) => {
  const { email } = createCredentials();
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, '/users');
  await expect(page.getByText('Bring in your team')).toBeVisible();
  await saveScreenshot('users-first-use');

  await getButton(page, 'Invite by email').click();
  await expect(getButton(page, 'Send invitation')).toBeVisible();
  await saveScreenshot('users-invite');

  await getButton(page, 'Send invitation').click();
  await expect(page.getByText('Required')).toBeVisible();
  await saveScreenshot('users-invite-field-errors');

  await getTextbox(page, 'Email').fill(email);
  await page.getByRole('checkbox', { name: 'Downtown' }).click();
  await getButton(page, 'Send invitation').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await saveScreenshot('users-invite-code');

  await getButton(page, 'Done').click();
  await getButton(page, /Invited$/).click();
  await expect(getButton(page, 'Resend')).toBeVisible();
  await saveScreenshot('users-invitation');

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Resend').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await saveScreenshot('users-invitation-resent-dark');

  await getButton(page, 'Done').click();
  await getButton(page, 'Revoke').click();
  await saveScreenshot('users-invitation-revoke-dark');
});

test('long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const { data: location } = await createLocation({
    client: owner.client,
    body: { name: 'Northwest Pediatric Dentistry and Orthodontics', type: 'office' },
  });
  const locationIds = [owner.locationId, location.id];
  const displayName = 'Maria Fernanda de los Angeles Villanueva-Castellanos';
  await createMember(owner, { displayName, locationIds, role: 'manager' });
  const { memberId } = await createMember(owner);
  await updateMember({ client: owner.client, path: { id: memberId }, body: { active: false } });
  await inviteMember(owner, {
    email: 'bartholomew.featherstonehaugh@northwestpediatric.example.com',
  });
  await page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 });
  await openAs(owner, '/users');
  await expect(getButton(page, /Maria/)).toBeVisible();
  await saveScreenshot('users-long-names');

  await getButton(page, /Maria/).click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await page.getByRole('checkbox', { name: /^Northwest/ }).scrollIntoViewIfNeeded();
  await saveScreenshot('users-edit-long-names');

  await getButton(page, 'Cancel').click();
  await getButton(page, /bartholomew/).click();
  await getButton(page, 'Resend').click();
  await expect(getButton(page, 'Done')).toBeVisible();
  await saveScreenshot('users-invitation-long-names');
});

test('search', async ({ page, owner, openAs, saveScreenshot }) => {
  for (let count = 0; count < 8; count++) await inviteMember(owner);
  await openAs(owner, '/users');
  await page.getByRole('searchbox').fill('zebra');
  await expect(page.getByText('Nobody matches')).toBeVisible();
  await saveScreenshot('users-no-results');
});

test('users without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await abortRequests(page, 'GET /members');
  await openAs(owner, '/users');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('users-error');

  await suspendRequests(page, 'GET /members');
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await saveScreenshot('users-loading');

  await expect(page.getByText('This is taking too long')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('users-timeout');

  await openAs(await createMember(owner), '/users');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('users-no-access');
});
