import { createMember, getDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { swipeLeft } from '../support/gestures';
import { abortRequests, AFTER_REQUEST_TIMEOUT, suspendRequests } from '../support/network';
import { createLongNamedStock, createStockLevel, getButton } from '../support/stock';

const STOCK_ROW = / on hand/;

test('inventory', async ({ page, openAs, saveScreenshot }) => {
  const rows = getButton(page, STOCK_ROW);
  await openAs(await getDemoAccount('owner'), '/inventory');
  await expect(rows.first()).toBeVisible();
  await saveScreenshot('inventory-all-locations');

  await getButton(page, /^Location:/).click();
  await page.getByRole('radio', { name: 'Downtown' }).click();
  await expect(getButton(page, /Riverside.* on hand/)).toHaveCount(0);
  await saveScreenshot('inventory');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('inventory-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await getButton(page, 'Low stock').click();
  await expect(getButton(page, / on hand$/)).toHaveCount(0);
  await saveScreenshot('inventory-low-stock');

  await getButton(page, / on hand, Low stock/)
    .first()
    .click();
  await expect(page.getByRole('heading', { name: 'History' })).toBeVisible();
  await saveScreenshot('stock-detail');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('stock-detail-dark');
});

test('inventory search', async ({ page, owner, openAs, saveScreenshot }) => {
  await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, '/inventory');
  await swipeLeft(page, getButton(page, STOCK_ROW));
  await saveScreenshot('inventory-swipe');

  await page.getByRole('searchbox').fill('BUR-330');
  await expect(page.getByText('No match')).toBeVisible();
  await saveScreenshot('inventory-no-match');

  await getButton(page, 'Low stock').click();
  await expect(page.getByText('No items to show')).toBeVisible();
  await saveScreenshot('inventory-no-results');
});

test('inventory without stock', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/inventory');
  await expect(page.getByText('Add your first product')).toBeVisible();
  await saveScreenshot('inventory-empty');

  await openAs(await createMember(owner), '/inventory');
  await expect(page.getByText('No products yet')).toBeVisible();
  await saveScreenshot('inventory-empty-staff');
});

test('inventory failures', async ({ page, owner, openAs, saveScreenshot }) => {
  await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await abortRequests(page, 'GET /stock');
  await openAs(owner, '/inventory');
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('inventory-error');

  await suspendRequests(page, 'GET /stock');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('inventory-loading');

  await expect(page.getByText('taking too long')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('inventory-timeout');
});

test('inventory with long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  await createLongNamedStock(owner);
  await openAs(owner, '/inventory');
  await expect(getButton(page, STOCK_ROW)).toHaveCount(3);
  await saveScreenshot('inventory-long');

  await page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 });
  await saveScreenshot('inventory-narrow');

  await getButton(page, /^Self-sealing/).click();
  await expect(page.getByText('Opening balance')).toBeVisible();
  await saveScreenshot('stock-detail-narrow');

  await getButton(page, 'Adjust').click();
  await page.getByRole('radio', { name: 'Set count' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('120500');
  await page.getByRole('textbox', { name: 'Quantity' }).blur();
  await saveScreenshot('adjust-narrow');
});
