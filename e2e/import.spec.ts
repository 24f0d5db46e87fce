import { createProduct, listStockLevels } from '@/services/api/generated';

import type { Owner } from './support/accounts';
import { expect, test } from './support/fixtures';
import { chooseImportFile } from './support/imports';
import { dropResponses } from './support/network';

const STOCK_LIST = 'SKU,Name,Qty\nBIB-BL,Patient bibs,40\n0017,Cotton rolls,3000\n';

async function getQuantities({ client }: Owner) {
  const { data } = await listStockLevels({ client });
  return Object.fromEntries(data.items.map(({ sku, onHand }) => [sku, onHand]));
}

test.beforeEach(({ owner, openAs }) => openAs(owner, '/catalog/import'));

test('an imported spreadsheet appears in Inventory', async ({ page }) => {
  await chooseImportFile(page, 'stock.csv', STOCK_LIST);
  await page.getByRole('button', { name: 'Add 2 items' }).click();
  await expect(page.getByText('3,040 units at Downtown')).toBeVisible();

  await page.getByRole('button', { name: 'View inventory' }).click();

  await expect(page.getByRole('button', { name: /Cotton rolls.*3,000/ })).toBeVisible();
});

test('importing the same file again changes nothing', async ({ page }) => {
  await chooseImportFile(page, 'stock.csv', STOCK_LIST);
  await page.getByRole('button', { name: 'Add 2 items' }).click();
  await page.getByRole('button', { name: 'Import another file' }).click();

  await chooseImportFile(page, 'stock.csv', STOCK_LIST);

  await expect(page.getByText('already up to date')).toBeVisible();
});

test('a count is previewed and confirmed before it replaces a quantity', async ({
  page,
  owner,
}) => {
  const stockLevels = [{ locationId: owner.locationId, openingQuantity: 12 }];
  const variants = [{ sku: 'BIB-BL', unitCost: '1', stockLevels }];
  await createProduct({ client: owner.client, body: { name: 'Bibs', unit: 'box', variants } });

  await chooseImportFile(page, 'count.csv', 'SKU,Counted\nBIB-BL,40\n');
  await expect(page.getByText('12 → 40')).toBeVisible();
  await page.getByRole('button', { name: 'Update 1 item' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Import' }).click();

  await expect(page.getByText('Import complete')).toBeVisible();
  expect(await getQuantities(owner)).toEqual({ 'BIB-BL': 40 });
});

test('a file is imported after mapping, answering and skipping', async ({ page, owner }) => {
  await chooseImportFile(page, 'lager.csv', 'SKU;Name;Bestand\nG1;Größe M;1.200\nG2;Größe L;-\n');

  await page.getByRole('button', { name: 'Bestand: Not imported' }).click();
  await page.getByRole('radio', { name: 'On hand' }).click();
  await page.getByRole('radio', { name: /this is 1200/ }).click();
  await page.getByRole('switch', { name: 'Skip this row' }).click();
  await page.getByRole('button', { name: 'Add 1 item' }).click();

  await expect(page.getByText('1 row was skipped')).toBeVisible();
  expect(await getQuantities(owner)).toEqual({ G1: 1200 });
});

test('an unreadable file is refused by row and column', async ({ page }) => {
  await chooseImportFile(page, 'old.csv', Buffer.from('SKU,Name\nG1,Größe M\n', 'latin1'));

  await expect(page.getByRole('alert')).toContainText('Row 2, column B');
});

test('a commit whose response was lost succeeds on Retry', async ({ page }) => {
  await chooseImportFile(page, 'stock.csv', STOCK_LIST);
  const restoreResponses = await dropResponses(page, /^POST .*\/commit$/);
  await page.getByRole('button', { name: 'Add 2 items' }).click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await restoreResponses();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('group', { name: 'New: 2' })).toBeVisible();
  await expect(page.getByText('Import complete')).toBeVisible();
});
