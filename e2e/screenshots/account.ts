import { createMember, createUser } from '../support/accounts';
import { getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  AFTER_REQUEST_TIMEOUT,
  failRequests,
  suspendRequests,
} from '../support/network';

test('sign in', async ({ page, saveScreenshot }) => {
  const submitButton = page.getByRole('button', { name: 'Sign in' });
  await page.goto('/sign-in');
  await expect(submitButton).toBeVisible();
  await saveScreenshot('sign-in');

  await submitButton.click();
  await expect(page.getByText('Required')).toHaveCount(2);
  await saveScreenshot('sign-in-field-errors');

  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example.com');
  await page.getByRole('textbox', { name: 'Password' }).fill('wrong-password');
  await submitButton.click();
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await saveScreenshot('sign-in-refused');

  await abortRequests(page, 'POST /auth/sign-in');
  await submitButton.click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('sign-in-unreachable');

  await suspendRequests(page, 'POST /auth/sign-in');
  await submitButton.click();
  await expect(submitButton).toBeDisabled();
  await saveScreenshot('sign-in-submitting');

  await expect(page.getByText('took too long')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('sign-in-timeout');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('sign-in-dark');
});

test('create account', async ({ page, saveScreenshot }) => {
  const submitButton = page.getByRole('button', { name: 'Create account' });
  await page.goto('/create-account');
  await expect(submitButton).toBeVisible();
  await saveScreenshot('create-account');

  await page.getByRole('textbox', { name: 'Email' }).fill('dana@example');
  await page.getByRole('textbox', { name: 'Password' }).fill('short');
  await submitButton.click();
  await expect(page.getByRole('alert')).toHaveCount(3);
  await saveScreenshot('create-account-field-errors');
});

test('create organization', async ({ page, openAs, saveScreenshot }) => {
  const submitButton = page.getByRole('button', { name: 'Create organization' });
  await openAs(await createUser());
  await expect(submitButton).toBeVisible();
  await saveScreenshot('create-organization');

  await submitButton.click();
  await expect(page.getByText('Required')).toHaveCount(2);
  await saveScreenshot('create-organization-field-errors');

  await page.getByRole('button', { name: /^Currency/ }).click();
  await expect(page.getByRole('radio', { name: 'US Dollar (USD)' })).toBeVisible();
  await saveScreenshot('create-organization-currency');
});

test('launch', async ({ page, owner, openAs, saveScreenshot }) => {
  await suspendRequests(page, 'GET /me');
  await openAs(owner);
  await expect(page.getByLabel('Opening Parwell')).toBeVisible();
  await saveScreenshot('launch');

  await abortRequests(page, 'GET /me');
  await page.reload();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('launch-unreachable');

  await failRequests(page, 'GET /me', {
    status: 401,
    message: 'Your session has ended. Sign in again.',
  });
  await page.reload();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await saveScreenshot('sign-in-session-ended');
});

test('not found', async ({ page, saveScreenshot }) => {
  await page.goto('/no-such-page');
  await expect(page.getByText('Page not found')).toBeVisible();
  await saveScreenshot('not-found');
});

test('account settings', async ({ page, owner, openAs, saveScreenshot }) => {
  await createMember(owner);
  await openAs(owner, '/settings');
  await expect(getButton(page, /^Locations.*Downtown/)).toBeVisible();
  await saveScreenshot('account-settings');

  await getButton(page, /^Edit name/).click();
  await saveScreenshot('account-name');

  await getButton(page, 'Close').click();
  await getButton(page, 'Edit organization').click();
  await saveScreenshot('account-organization');

  await getButton(page, 'Time zone: America/Chicago').click();
  await page.getByRole('searchbox').fill('america/n');
  await saveScreenshot('account-time-zone');

  await page.reload();
  await getButton(page, /^Change password/).click();
  await getTextbox(page, 'Current password').fill('wrong-password');
  await getTextbox(page, 'New password').fill('staple-battery');
  await getButton(page, 'Set new password').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('account-password-refused');

  await page.reload();
  await getButton(page, /^Sign out everywhere/).click();
  await saveScreenshot('account-sign-out-everywhere');

  await getButton(page, 'Cancel').click();
  await getButton(page, /^Delete my account/).click();
  await getTextbox(page, 'Confirm with your password').fill(owner.password);
  await getButton(page, 'Delete account and organization').click();
  await expect(getButton(page, 'Open Users')).toBeVisible();
  await saveScreenshot('account-delete-refused');
});
