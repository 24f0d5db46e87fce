import { createLocation, createProduct } from '@/services/api/generated';

import { createMember } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { abortRequests, suspendRequests } from '../support/network';

const SUPPLY_LIST = `Lakeside Dental supplies

Item #,Product,Size,Category,UOM,Cost,Price,Qty,Reorder point
GLV-NIT-M,Nitrile gloves,M,Gloves,box,14.50,19.00,40,10
GLV-NIT-L,Nitrile gloves,L,Gloves,box,14.50,19.00,18,10
MSK-L3-50,"Face masks, level 3",,Protection,box,9.80,14.00,26,8
0017,"Cotton rolls, non-sterile, medium, #2, 1.5 in × 3/8 in, wrapped",,Disposables,each,0.068,0.10,124000,5000
ART-4-50,Articaine 4% 1:100k,,Anesthetics,box,62.00,80.00,7,4
`;
const INVALID_ROWS = `BIB-BL,Patient bibs,,Disposables,case,28.75,35.00,2.5,2
,Saliva ejectors,,Disposables,bag,4.20,6.00,20,5
FLS-MNT,"Floss, mint",,Hygiene,each,ask Lee,2.00,144,24
`;

test('import', async ({ page, owner, openAs, saveScreenshot }) => {
  const stockLevels = [{ locationId: owner.locationId, openingQuantity: 12 }];
  const variants = [{ name: 'M', sku: 'GLV-NIT-M', unitCost: '14.50', stockLevels }];
  const body = { name: 'Nitrile gloves', unit: 'box', variants };
  await createProduct({ client: owner.client, body });
  await openAs(owner, '/catalog/import');
  await expect(page.getByRole('button', { name: 'Location: Downtown' })).toBeVisible();
  await saveScreenshot('import');

  await chooseImportFile(page, 'Supplies January.csv', SUPPLY_LIST + INVALID_ROWS);
  await expect(page.getByText('3 rows have problems')).toBeVisible();
  await saveScreenshot('import-review-row-errors');

  await page.getByRole('switch', { name: 'Skip these rows' }).click();
  await page.getByText('Articaine 4% 1:100k').scrollIntoViewIfNeeded();
  await saveScreenshot('import-review-rows');

  await page.getByRole('button', { name: 'Price: Not imported' }).click();
  await expect(page.getByRole('radio', { name: 'Unit cost' })).toBeVisible();
  await saveScreenshot('import-column-sheet');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await page.getByRole('button', { name: 'Add 4 and update 1' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('import-confirm');

  const restoreRequests = await abortRequests(page, /commit$/);
  await page.getByRole('alertdialog').getByRole('button', { name: 'Import' }).click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('import-commit-unreachable');

  await restoreRequests();
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await saveScreenshot('import-result');

  await page.getByRole('button', { name: 'Import another file' }).click();
  await chooseImportFile(page, 'Supplies January.csv', SUPPLY_LIST);
  await expect(page.getByText('already up to date')).toBeVisible();
  await saveScreenshot('import-unchanged');
});

test('import review', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/catalog/import');
  await chooseImportFile(page, 'Supplies January.csv', SUPPLY_LIST);
  await expect(page.getByRole('button', { name: 'Add 5 items' })).toBeEnabled();
  await saveScreenshot('import-review');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('import-review-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.context().setOffline(true);
  await expect(page.getByText('Connect to the internet')).toBeVisible();
  await saveScreenshot('import-review-offline');
  await page.context().setOffline(false);

  await suspendRequests(page, /commit$/);
  await page.getByRole('button', { name: 'Add 5 items' }).click();
  await expect(page.getByText('Importing.')).toBeVisible();
  await saveScreenshot('import-committing');

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('button', { name: 'Keep editing' })).toBeVisible();
  await saveScreenshot('import-discard');
});

test('import questions', async ({ page, owner, openAs, saveScreenshot }) => {
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, '/catalog/import');
  await chooseImportFile(page, 'Lager.csv', 'SKU;Name;Qty\nG1;Handschuhe, Größe M;1.200\n');
  await expect(page.getByText('We need your answer')).toBeVisible();
  await saveScreenshot('import-question');
});

test('import upload', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/catalog/import');
  await chooseImportFile(page, 'Lager.csv', Buffer.from('SKU,Name\nG1,Größe M\n', 'latin1'));
  await expect(page.getByRole('alert')).toContainText('Row 2, column B');
  await saveScreenshot('import-unreadable');

  await suspendRequests(page, 'POST /imports');
  await chooseImportFile(page, 'Supplies January.csv', SUPPLY_LIST);
  await expect(page.getByText('Uploading')).toBeVisible();
  await saveScreenshot('import-uploading');
});

test('import without access', async ({ page, owner, openAs, saveScreenshot }) => {
  const staff = await createMember(owner, { screens: ['catalog'], homeScreen: 'catalog' });
  await openAs(staff, '/catalog/import');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('import-no-access');
});
