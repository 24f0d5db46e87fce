import type { Page } from '@playwright/test';

import {
  acceptInvitation,
  createLocation,
  getMe,
  updateMember,
  type UpdateMemberInput,
} from '@/services/api/generated';

import {
  createCredentials,
  createMember,
  createUser,
  inviteMember,
  type Owner,
} from './support/accounts';
import { getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { waitForMailedCode } from './support/mail';
import { trackRequests } from './support/network';
import { submitSignIn, submitSignUp } from './support/signIn';

const getCheckbox = (page: Page, name: string) => page.getByRole('checkbox', { name, exact: true });

const changeMember = (owner: Owner, id: string, body: UpdateMemberInput) =>
  updateMember({ client: owner.client, path: { id }, body });

async function signOutLocally(page: Page) {
  await page.evaluate(() => localStorage.clear());
  await page.goto('/sign-in');
}

test('acceptance check 8: removing the Dashboard home is refused until a granted home is chosen', async ({
  page,
  owner,
  openAs,
}) => {
  const staff = await createMember(owner, { screens: ['dashboard', 'inventory'] });
  const getSavedMember = async () => (await getMe({ client: staff.client })).data.member;
  await openAs(owner, '/users');
  await getButton(page, /Sam Okafor/).click();

  await getCheckbox(page, 'Dashboard').click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Choose a home screen from the screens')).toBeInViewport({
    ratio: 1,
  });
  expect(await getSavedMember()).toMatchObject({ homeScreen: 'dashboard' });

  await getButton(page, /^Home screen/).click();
  await page.getByRole('radio', { name: 'Inventory' }).click();
  await getButton(page, 'Save changes').click();
  await expect(page.getByText("Sam Okafor's access applies now")).toBeVisible();
  expect(await getSavedMember()).toMatchObject({ screens: ['inventory'], homeScreen: 'inventory' });
});

test('acceptance check 9: staff with only Inventory sign in to Inventory alone', async ({
  page,
  owner,
  isPhone,
}) => {
  const staff = await createMember(owner, { screens: ['inventory'] });
  await page.goto('/');

  await submitSignIn(page, staff);

  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByRole('tab')).toHaveText(isPhone ? [/Inventory/, /Menu/] : [/Inventory/]);
});

test('an invitee joins with the mailed code and lands on their home screen', async ({
  page,
  owner,
  openAs,
}) => {
  const credentials = createCredentials();
  await openAs(owner, '/users');
  await getButton(page, 'Invite by email').click();
  await getTextbox(page, 'Email').fill(credentials.email);
  await getButton(page, /^Home screen/).click();
  await page.getByRole('radio', { name: 'Alerts' }).click();
  await getButton(page, 'Send invitation').click();
  const code = await waitForMailedCode(page, credentials.email);
  await expect(page.getByRole('group', { name: /^Invitation code/ })).toHaveText(code);

  await signOutLocally(page);
  await getButton(page, 'I have an invitation code').click();
  await submitSignUp(page, credentials);
  await getTextbox(page, 'Invitation code').fill(code.toLowerCase());
  await getButton(page, 'Join team').click();

  await expect(page).toHaveURL('/alerts');
});

test('resending shows a new code that works', async ({ page, owner, openAs }) => {
  const user = await createUser();
  const { id } = await inviteMember(owner, { email: user.email });
  await openAs(owner, `/users?selectedId=${id}`);

  await getButton(page, 'Resend').click();

  const code = await page.getByRole('group', { name: /^Invitation code/ }).innerText();
  const { data: member } = await acceptInvitation({ client: user.client, body: { code } });
  expect(member.email).toBe(user.email);
});

test('revoking makes the code stop working', async ({ page, owner, openAs }) => {
  const user = await createUser();
  const { id, code } = await inviteMember(owner, { email: user.email });
  await openAs(owner, `/users?selectedId=${id}`);

  await getButton(page, 'Revoke').click();
  await getButton(page, 'Revoke invitation').click();

  await expect(page.getByText(`Invitation to ${user.email} revoked`)).toBeVisible();
  await expect(acceptInvitation({ client: user.client, body: { code } })).rejects.toMatchObject({
    status: 422,
  });
});

test('deactivation ends the access of a member', async ({ page, owner, openAs }) => {
  const staff = await createMember(owner);
  await openAs(owner, `/users?selectedId=${staff.memberId}`);

  await page.getByRole('switch', { name: 'Active' }).click();
  await getButton(page, 'Save changes').click();
  await getButton(page, 'Deactivate').click();

  await expect(getButton(page, /Sam Okafor.*Deactivated/)).toBeVisible();
  await expect(getMe({ client: staff.client })).rejects.toMatchObject({ status: 401 });
});

test('a deactivated member is signed out with the explanation', async ({ page, owner, openAs }) => {
  const staff = await createMember(owner, { screens: ['inventory', 'alerts'] });
  const waitUntilIdle = trackRequests(page);
  await openAs(staff);
  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByText('No products yet')).toBeVisible();
  await waitUntilIdle();

  await changeMember(owner, staff.memberId, { active: false });
  await page.getByRole('tab', { name: 'Alerts' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(page.getByRole('status')).toContainText('Your access has been turned off');
});

test('a deactivated member leaves and can start an organization', async ({ page, owner }) => {
  const staff = await createMember(owner);
  await changeMember(owner, staff.memberId, { active: false });
  await page.goto('/');
  await submitSignIn(page, staff);

  await getButton(page, 'Leave organization').click();
  await getButton(page, 'Leave').click();

  await expect(page).toHaveURL('/create-organization');
});

test('the navigation follows changed grants without a restart', async ({ page, owner, openAs }) => {
  const staff = await createMember(owner, { screens: ['inventory', 'alerts'] });
  const waitUntilIdle = trackRequests(page);
  await openAs(staff);
  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByText('No products yet')).toBeVisible();
  await waitUntilIdle();

  await changeMember(owner, staff.memberId, {
    screens: ['alerts', 'catalog'],
    homeScreen: 'alerts',
  });
  await page.getByRole('tab', { name: 'Alerts' }).click();

  await expect(page.getByRole('tab', { name: 'Catalog' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Inventory' })).toHaveCount(0);
});

test('a manager is offered only their own grants', async ({ page, owner, openAs }) => {
  await createLocation({ client: owner.client, body: { name: 'Uptown', type: 'clinic' } });
  const manager = await createMember(owner, { role: 'manager', screens: ['inventory', 'users'] });

  await openAs(manager, '/users/invite');

  await expect(page.getByRole('radio')).toHaveText([/Staff/]);
  await expect(page.getByRole('checkbox')).toHaveText([/Downtown/, /Inventory/]);
});
