import { createVendor, createVendorItem, setVendorArchived } from '@/services/api/generated';

import { getDemoAccount } from '../support/accounts';
import { getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { chooseImportFile } from '../support/imports';
import { abortRequests, suspendRequests } from '../support/network';
import {
  createCaseItem,
  createOrder,
  createSupplier,
  createSupply,
  receiveDelivery,
} from '../support/orders';

const NARROW_VIEWPORT = { width: 320, height: 640 };
const PRICE_LIST = `Supplier,SKU,Supplier item no,Pack size,Case price
Northline Dental Supply,GLV-NIT,NL-5512,10,126.00
Bolt Medical,GLV-NIT,B-77,1,13.25
Bolt Medical,BIB-BL,B-204,500,34.00
Bolt Medical,ZZ-404,B-9,12,18.00
`;

test('vendors', async ({ page, openAs, saveScreenshot }) => {
  const vendorRow = getButton(page, /Midwest/);
  const itemRow = getButton(page, /Case of/).first();
  await openAs(await getDemoAccount('owner'), '/vendors');
  await expect(vendorRow).toBeVisible();
  await saveScreenshot('vendors');

  await vendorRow.click();
  await expect(itemRow).toBeVisible();
  await saveScreenshot('vendor');

  await getButton(page, /Case of/)
    .last()
    .scrollIntoViewIfNeeded();
  await saveScreenshot('vendor-items');

  await itemRow.click();
  await expect(getButton(page, 'Remove price')).toBeVisible();
  await saveScreenshot('vendor-price');

  await getButton(page, 'Close').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.getByRole('radio', { name: 'Orders' }).click();
  await getButton(page, /^PO-/).first().scrollIntoViewIfNeeded();
  await saveScreenshot('vendor-orders-dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await getButton(page, 'Edit vendor').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await saveScreenshot('vendor-editor');
});

test('vendors without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/vendors');
  await expect(page.getByText('Add your first vendor')).toBeVisible();
  await saveScreenshot('vendors-empty');

  await page.getByRole('searchbox').fill('Zenith');
  await expect(page.getByText('No match')).toBeVisible();
  await saveScreenshot('vendors-no-match');

  await getButton(page, 'New vendor').click();
  await getTextbox(page, 'Email').fill('orders@');
  await getButton(page, 'Add vendor').click();
  await expect(page.getByText('Required')).toBeVisible();
  await saveScreenshot('vendor-editor-errors');

  await abortRequests(page, 'GET /vendors');
  await page.goto('/vendors');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('vendors-error');

  await suspendRequests(page, 'GET /vendors');
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await saveScreenshot('vendors-loading');
});

test('archived vendor', async ({ page, owner, openAs, saveScreenshot }) => {
  const { id } = await createSupplier(owner);
  await setVendorArchived({ client: owner.client, path: { id }, body: { archived: true } });
  await openAs(owner, `/vendors?vendorId=${id}`);
  await expect(page.getByText('No prices yet')).toBeVisible();
  await saveScreenshot('vendor-archived');
});

test('vendor with long names', async ({ page, owner, isPhone, openAs, saveScreenshot }) => {
  const { client } = owner;
  const { id: variantId } = await createSupply(owner, {
    name: 'Self-sealing sterilization pouches with dual process indicators',
    unit: 'box of 200',
  });
  const {
    data: { id: vendorId },
  } = await createVendor({
    client,
    body: {
      name: 'Établissements Lefèvre-Müller Dental & Surgical Supply International',
      contactName: 'Maria Guadalupe Fernández de la Torre',
      email: 'purchasing.north-america.accounts@lefevre-mueller-international.example',
    },
  });
  await createVendorItem({
    client,
    path: { id: vendorId },
    body: {
      variantId,
      itemNumber: 'LM-STER-200-90X230-BLU',
      packSize: 120_000,
      packPrice: '987654.32',
    },
  });
  const order = await createOrder(owner, 'sent', {
    vendorId,
    lines: [{ variantId, qtyOrdered: 10, unitCost: '7.50' }],
  });
  await receiveDelivery(owner, order, [10]);
  await page.setViewportSize(isPhone ? NARROW_VIEWPORT : { width: 900, height: 800 });
  await openAs(owner, `/vendors?vendorId=${vendorId}`);
  await expect(getButton(page, /Case of/)).toBeVisible();
  await saveScreenshot('vendor-long-names');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Add price')).toBeDisabled();
  await getButton(page, /Case of/).scrollIntoViewIfNeeded();
  await saveScreenshot('vendor-offline');

  await getButton(page, /Case of/).click();
  await expect(getButton(page, 'Save changes')).toBeDisabled();
  await saveScreenshot('vendor-price-offline');
});

test('price list import', async ({ page, owner, openAs, saveScreenshot }) => {
  const { id: variantId } = await createSupply(owner);
  await createSupply(owner, { name: 'Patient bibs', sku: 'BIB-BL', unit: 'each' });
  await createCaseItem(owner, (await createSupplier(owner)).id, variantId);
  await openAs(owner, '/vendors/import');
  await expect(getButton(page, 'Vendor: Named in the file')).toBeEnabled();
  await saveScreenshot('price-list-file');

  await chooseImportFile(page, 'Spring prices.csv', PRICE_LIST);
  await expect(page.getByText('1 row has a problem')).toBeVisible();
  await saveScreenshot('price-list-review');

  await page.getByRole('switch', { name: /Skip this row/ }).click();
  await page.getByText('Patient bibs').scrollIntoViewIfNeeded();
  await saveScreenshot('price-list-rows');

  await getButton(page, 'Add 2 and update 1').click();
  await getButton(page.getByRole('alertdialog'), 'Import').click();
  await expect(page.getByText('Import complete')).toBeVisible();
  await saveScreenshot('price-list-result');
});
