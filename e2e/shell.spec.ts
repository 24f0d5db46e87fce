import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createSampleStock } from './support/sampleStock';

test('shows staff with only Inventory that screen alone, as their home', async ({
  page,
  owner,
  openAs,
  isPhone,
}) => {
  await openAs(await createMember(owner, { screens: ['inventory'] }));

  await expect(page.getByRole('heading', { name: 'Inventory' })).toBeVisible();
  await expect(page.getByRole('tab')).toContainText(
    isPhone ? ['Inventory', 'Menu'] : ['Inventory'],
  );
  await expect(page.getByRole('tab')).toHaveCount(isPhone ? 2 : 1);
});

test('counts active alerts in the navigation', async ({ page, owner, openAs, isPhone }) => {
  await createSampleStock(owner);
  await openAs(owner);

  await expect(page.getByRole('tab', { name: isPhone ? 'Menu' : 'Alerts' })).toContainText('1');
});

test('returns to the first page of a section when its entry is pressed again', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/orders/new');

  await page.getByRole('tab', { name: 'Purchase orders' }).click();

  await expect(page.getByRole('heading', { name: /^(Purchase orders|Orders)$/ })).toBeVisible();
});

test('stays on a single-page section when its entry is pressed again', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/dashboard');

  await page.getByRole('tab', { name: 'Dashboard' }).click();

  await expect(page.getByRole('heading', { name: 'Add your first product' })).toBeVisible();
});

test('keeps an open sheet through a rotation', async ({ page, owner, openAs }) => {
  await openAs(owner, '/activity');
  await page.getByRole('button', { name: 'Type: All types' }).click();

  await page.setViewportSize({ width: 834, height: 1194 });

  await expect(page.getByRole('radio', { name: 'Products' })).toBeVisible();
});
