import { getDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { abortRequests, suspendRequests } from '../support/network';

test('activity log', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/activity');
  await expect(page.getByText('On hand').first()).toBeVisible();
  await saveScreenshot('activity');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('activity-dark');
  await page.getByRole('button', { name: /^Date/ }).click();
  await page.getByRole('button', { name: 'Last 7 days' }).click();
  await page.getByRole('button', { name: /^Date/ }).click();
  await saveScreenshot('activity-date-range-dark');
  await page.emulateMedia({ colorScheme: 'light' });
  await saveScreenshot('activity-date-range');
  await page.getByRole('dialog').getByRole('button', { name: 'Clear' }).click();

  await page.getByRole('button', { name: /^Type/ }).click();
  await saveScreenshot('activity-type-picker');
  await page.getByRole('radio', { name: 'Products' }).click();
  await expect(page.getByText('to the catalog').first()).toBeVisible();
  await saveScreenshot('activity-filtered');
});

test('activity log, no results', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/activity');
  await expect(page.getByText('Created Lakeside Dental')).toBeVisible();
  await saveScreenshot('activity-new-organization');

  await page.getByRole('button', { name: /^Type/ }).click();
  await page.getByRole('radio', { name: 'Imports' }).click();
  await expect(page.getByText('No matching activity')).toBeVisible();
  await saveScreenshot('activity-no-results');
});

test('activity log, loading and failure', async ({ page, owner, openAs, saveScreenshot }) => {
  await suspendRequests(page, 'GET /activity');
  await openAs(owner, '/activity');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot('activity-loading');

  await abortRequests(page, 'GET /activity');
  await page.reload();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('activity-unreachable');
});
