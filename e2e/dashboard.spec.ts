import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createSampleStock } from './support/sampleStock';

test.beforeEach(({ owner }) => createSampleStock(owner));

test('totals every location', async ({ page, owner, openAs }) => {
  await openAs(owner, '/dashboard');

  await expect(page.getByRole('button', { name: 'Stock value: $232.00. 16 units' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Riverside.*\$58\.00.*1 low/ })).toBeVisible();
});

test('keeps the selected location after a restart', async ({ page, owner, openAs }) => {
  await openAs(owner, '/dashboard');
  await page.getByRole('button', { name: 'Location: All locations' }).click();
  await page.getByRole('radio', { name: 'Riverside' }).click();

  await page.reload();

  await expect(page.getByRole('button', { name: 'Stock value: $58.00. 4 units' })).toBeVisible();
});

test('shows staff the totals of their own locations only', async ({ page, owner, openAs }) => {
  await openAs(await createMember(owner), '/dashboard');

  await expect(page.getByRole('button', { name: 'Stock value: $174.00. 12 units' })).toBeVisible();
  await expect(page.getByText('Riverside')).toHaveCount(0);
});

test('opens the low rows from the Low stock tile', async ({ page, owner, openAs }) => {
  await openAs(owner, '/dashboard');

  await page.getByRole('button', { name: /^Low stock: 1/ }).click();

  await expect(page.getByRole('button', { name: /Nitrile gloves/ })).toHaveText([/Riverside/]);
});

test('drops the filter of an earlier tile', async ({ page, owner, openAs }) => {
  await openAs(owner, '/dashboard');
  await page.getByRole('button', { name: /^Low stock: 1/ }).click();
  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await page.getByRole('button', { name: /^Stock value/ }).click();

  await expect(page.getByRole('button', { name: /Nitrile gloves/ })).toHaveCount(2);
});

test('opens the inventory of a location from its row', async ({ page, owner, openAs }) => {
  await openAs(owner, '/dashboard');

  await page.getByRole('button', { name: /^Riverside/ }).click();

  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Location: Riverside' })).toBeVisible();
});
