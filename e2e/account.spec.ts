import type { Page } from '@playwright/test';

import { getMe, listLocations } from '@/services/api/generated';

import { createCredentials, createMember, createUser } from './support/accounts';
import { getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { AFTER_REQUEST_TIMEOUT, dropResponses, suspendRequests } from './support/network';
import { submitSignIn, submitSignUp } from './support/signIn';

async function submitOrganization(page: Page) {
  await getTextbox(page, 'Organization name').fill('Lakeside Dental');
  await getTextbox(page, 'First location').fill('Downtown');
  await getButton(page, 'Create organization').click();
}

test('acceptance check 1: a new account creates an organization and lands on the empty dashboard', async ({
  page,
}) => {
  await page.goto('/');
  await getButton(page, 'Create account').click();
  await submitSignUp(page, createCredentials());
  await submitOrganization(page);

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
  await expect(page.getByText('Downtown').first()).toBeVisible();
  await expect(page.getByText('Add your first product')).toBeVisible();
});

test('retrying after a lost response creates the organization once', async ({ page, openAs }) => {
  const user = await createUser();
  await openAs(user);
  const restoreResponses = await dropResponses(page, 'POST /organizations');
  await submitOrganization(page);
  await expect(page.getByText("Can't reach server")).toBeVisible();

  await restoreResponses();
  await getButton(page, 'Retry').click();

  await expect(page).toHaveURL('/dashboard');
  expect((await listLocations({ client: user.client })).data.items).toHaveLength(1);
});

test('a request without an answer times out', async ({ page }) => {
  await suspendRequests(page, 'POST /auth/sign-in');
  await page.goto('/');

  await submitSignIn(page, createCredentials());

  await expect(page.getByRole('alert')).toContainText('took too long', AFTER_REQUEST_TIMEOUT);
});

test('the session survives a restart', async ({ page, owner }) => {
  await page.goto('/');
  await submitSignIn(page, owner);
  await expect(page).toHaveURL('/dashboard');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible();
});

test('signing out revokes the session', async ({ page, owner, openAs }) => {
  await openAs(owner, '/settings');
  const revocation = page.waitForResponse('**/auth/sign-out');

  await getButton(page, 'Sign out').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page).toHaveURL('/sign-in');
  await revocation;
  await expect(getMe({ client: owner.client })).rejects.toMatchObject({ status: 401 });
});

test('signing out everywhere revokes the session of another device', async ({ page, owner }) => {
  await page.goto('/');
  await submitSignIn(page, owner);
  await expect(page).toHaveURL('/dashboard');
  await page.goto('/settings');

  await getButton(page, /^Sign out everywhere/).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Sign out everywhere' }).click();

  await expect(page).toHaveURL('/sign-in');
  await expect(getMe({ client: owner.client })).rejects.toMatchObject({ status: 401 });
});

test('a member deletes their account', async ({ page, owner, openAs }) => {
  const staff = await createMember(owner);
  await openAs(staff, '/settings');

  await getButton(page, /^Delete my account/).click();
  await getTextbox(page, 'Confirm with your password').fill(staff.password);
  await getButton(page, 'Delete account').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await submitSignIn(page, staff);
  await expect(page.getByRole('alert')).toContainText('Incorrect email or password');
});

test('an owner with active members is led from deletion to Users', async ({
  page,
  owner,
  openAs,
}) => {
  await createMember(owner);
  await openAs(owner, '/settings');

  await getButton(page, /^Delete my account/).click();
  await getTextbox(page, 'Confirm with your password').fill(owner.password);
  await getButton(page, 'Delete account and organization').click();
  await getButton(page, 'Open Users').click();

  await expect(getButton(page, /Sam Okafor/)).toBeVisible();
});
