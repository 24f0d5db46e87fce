import { updateMember } from '@/services/api/generated';

import { createCredentials, createMember } from '../support/accounts';
import { getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { submitSignIn, submitSignUp } from '../support/signIn';

test('forgot password', async ({ page, saveScreenshot }) => {
  await page.goto('/forgot-password');
  await getTextbox(page, 'Email').fill(createCredentials().email);
  await saveScreenshot('recovery-email');

  await getButton(page, 'Send code').click();
  await getTextbox(page, 'Reset code').fill('7KQ4-M9XD');
  await getTextbox(page, 'New password').fill('staple-battery');
  await saveScreenshot('recovery-code');

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Set new password').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('recovery-code-refused-dark');
});

test('join', async ({ page, isPhone, saveScreenshot }) => {
  await page.goto('/join');
  await expect(getButton(page, 'Create account')).toBeVisible();
  await saveScreenshot('join-account');

  await submitSignUp(page, createCredentials());
  await expect(getButton(page, 'Join team')).toBeVisible();
  await saveScreenshot('join-code');

  if (isPhone) await page.setViewportSize({ width: 320, height: 640 });
  await getTextbox(page, 'Invitation code').fill('7KQ4-M9XD-2HTB');
  await getButton(page, 'Join team').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('join-code-refused');
});

test('deactivated', async ({ page, owner, saveScreenshot }) => {
  const staff = await createMember(owner);
  await updateMember({
    client: owner.client,
    path: { id: staff.memberId },
    body: { active: false },
  });
  await page.goto('/sign-in');
  await submitSignIn(page, staff);
  await expect(getButton(page, 'Leave organization')).toBeVisible();
  await saveScreenshot('sign-in-deactivated');

  await getButton(page, 'Leave organization').click();
  await saveScreenshot('sign-in-deactivated-leave');
});
