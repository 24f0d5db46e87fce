import { getDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { abortRequests, suspendRequests } from '../support/network';
import { createLongNamedStock, getButton } from '../support/stock';

const DISMISS_BUTTON = /^Dismiss alert/;

test('alerts', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/alerts');
  await expect(getButton(page, DISMISS_BUTTON).first()).toBeVisible();
  await saveScreenshot('alerts');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('alerts-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.context().setOffline(true);
  await expect(getButton(page, DISMISS_BUTTON).first()).toBeDisabled();
  await saveScreenshot('alerts-offline');
});

test('alerts with long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  await createLongNamedStock(owner);
  await openAs(owner, '/alerts');
  await expect(getButton(page, DISMISS_BUTTON)).toHaveCount(2);
  await saveScreenshot('alerts-long');

  await page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 });
  await saveScreenshot('alerts-narrow');

  await getButton(page, /^Dismiss alert for Nitrile/).click();
  await expect(getButton(page, DISMISS_BUTTON)).toHaveCount(1);
  await saveScreenshot('alerts-dismissed');
});

test('alerts without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/alerts');
  await expect(page.getByText('All clear')).toBeVisible();
  await saveScreenshot('alerts-empty');

  await abortRequests(page, 'GET /alerts');
  await page.reload();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('alerts-error');

  await suspendRequests(page, 'GET /alerts');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('alerts-loading');
});
