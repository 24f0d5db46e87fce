import type { Page } from '@playwright/test';

import { getMe } from '@/services/api/generated';

import { getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { waitForMailedCode } from './support/mail';
import { submitSignIn } from './support/signIn';

const NEW_PASSWORD = 'staple-battery-horse';

async function requestCode(page: Page, email: string) {
  await page.goto('/sign-in');
  await getTextbox(page, 'Email').fill(email);
  await getButton(page, 'Forgot password?').click();
  await getButton(page, 'Send code').click();
}

async function submitReset(page: Page, code: string) {
  await getTextbox(page, 'Reset code').fill(code);
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Set new password').click();
}

test('password reset: the mailed code sets a password that signs in', async ({ page, owner }) => {
  await requestCode(page, owner.email);

  await submitReset(page, await waitForMailedCode(page, owner.email));
  await getTextbox(page, 'Password').fill(NEW_PASSWORD);
  await getButton(page, 'Sign in').click();

  await expect(page).toHaveURL('/dashboard');
});

test('a wrong reset code is refused', async ({ page, owner }) => {
  await requestCode(page, owner.email);

  await submitReset(page, '0000-0000');

  await expect(page.getByRole('alert')).toContainText('incorrect or has expired');
});

test('changing the password ends only the other sessions', async ({ page, owner }) => {
  await page.goto('/');
  await submitSignIn(page, owner);
  await expect(page).toHaveURL('/dashboard');
  await page.goto('/settings');

  await getButton(page, /^Change password/).click();
  await getTextbox(page, 'Current password').fill(owner.password);
  await getTextbox(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Set new password').click();

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(getMe({ client: owner.client })).rejects.toMatchObject({ status: 401 });
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
});
