import { createMember, getDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';

test('navigation', async ({ page, openAs, isPhone, saveScreenshot }) => {
  if (!isPhone) await page.setViewportSize({ width: 834, height: 1194 });
  await openAs(await getDemoAccount('owner'), isPhone ? '/menu' : '/dashboard');
  await expect(
    page.getByText(isPhone ? 'Account and settings' : 'Stock by location'),
  ).toBeVisible();
  await saveScreenshot(isPhone ? 'menu' : 'rail');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(isPhone ? 'menu-dark' : 'rail-dark');
});

test('no access', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(await createMember(owner, { screens: ['inventory'] }), '/activity');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('no-access');
});
