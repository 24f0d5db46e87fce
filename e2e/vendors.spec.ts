import { createMember } from './support/accounts';
import { getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { chooseImportFile } from './support/imports';
import {
  createCaseItem,
  createOrder,
  createSupplier,
  createSupply,
  getVisibleText,
  receiveDelivery,
} from './support/orders';

const PRICE_LIST =
  'Supplier,SKU,Supplier item no,Pack size,Case price\nBolt Medical,GLV-NIT,B-77,10,145\n';
const CASE_PRICE = 'Case of 10 at $145.00 = $14.50 a box';

test('a new vendor gets a price by the case', async ({ page, owner, openAs }) => {
  await createSupply(owner);
  await openAs(owner, '/vendors');
  await getButton(page, 'Add vendor').click();
  await getTextbox(page, 'Vendor name').fill('Bolt Medical');
  await getButton(page, 'Add vendor').click();

  await getButton(page, 'Add price').click();
  await getButton(page, /Nitrile gloves/).click();
  await getTextbox(page, 'Pack size').fill('10');
  await getTextbox(page, 'Pack price').fill('145');
  await getButton(page.getByRole('dialog'), 'Add price').click();

  await expect(getButton(page, /Nitrile gloves/)).toContainText(CASE_PRICE);
});

test('a repeated vendor name is refused beside its field', async ({ page, owner, openAs }) => {
  await createSupplier(owner, 'Bolt Medical');
  await openAs(owner, '/vendors/new');
  await getTextbox(page, 'Vendor name').fill('bolt medical');

  await getButton(page, 'Add vendor').click();

  await expect(page.getByText('A vendor with this name already exists')).toBeVisible();
});

test('a raised price shows its increase over the last delivery', async ({
  page,
  owner,
  openAs,
}) => {
  const { id: variantId } = await createSupply(owner);
  const { id: vendorId } = await createSupplier(owner);
  await createCaseItem(owner, vendorId, variantId);
  const order = await createOrder(owner, 'sent', {
    vendorId,
    lines: [{ variantId, qtyOrdered: 10, unitCost: '12.00' }],
  });
  await receiveDelivery(owner, order, [10]);
  await openAs(owner, `/vendors?vendorId=${vendorId}`);

  await getButton(page, /Nitrile gloves/).click();
  await getTextbox(page, 'Pack price').fill('126');
  await getButton(page, 'Save changes').click();

  await expect(getButton(page, /Nitrile gloves/)).toContainText(/Last paid \$12\.00.*Up 5%/);
});

test('an archived vendor can be restored', async ({ page, owner, openAs }) => {
  const vendor = await createSupplier(owner);
  await openAs(owner, `/vendors?vendorId=${vendor.id}`);
  await getButton(page, 'Edit vendor').click();
  await getButton(page, 'Archive vendor').click();
  await getButton(page, 'Archive').click();

  await getButton(page, `Restore ${vendor.name}`).click();

  await expect(getButton(page, 'New order')).toBeVisible();
});

test('New order starts with the vendor', async ({ page, owner, openAs }) => {
  const vendor = await createSupplier(owner);
  await openAs(owner, `/vendors?vendorId=${vendor.id}`);

  await getButton(page, 'New order').click();

  await expect(getButton(page, `Vendor: ${vendor.name}`)).toBeVisible();
});

test('a manager with only Vendors imports a price list', async ({ page, owner, openAs }) => {
  await createSupply(owner);
  const manager = await createMember(owner, {
    role: 'manager',
    screens: ['vendors'],
    homeScreen: 'vendors',
  });
  await openAs(manager, '/vendors');
  await getButton(page, 'Import price list').click();
  await chooseImportFile(page, 'prices.csv', PRICE_LIST);
  await getButton(page, 'Add 1 price').click();

  await getButton(page, 'View prices').click();
  await getButton(page, /Bolt Medical/).click();

  await expect(getVisibleText(page, CASE_PRICE)).toBeVisible();
});

test('a price list is recognized in the catalog import', async ({ page, owner, openAs }) => {
  await createSupply(owner);
  await openAs(owner, '/catalog/import');

  await chooseImportFile(page, 'prices.csv', PRICE_LIST);
  await getButton(page, 'Add 1 price').click();
  await getButton(page, 'View prices').click();

  await expect(getButton(page, /Bolt Medical.*1 price/)).toBeVisible();
});

test('Add to PO draft uses the default vendor', async ({ page, owner, openAs }) => {
  const { productId } = await createSupply(owner);
  const vendor = await createSupplier(owner);
  await openAs(owner, `/catalog/edit?id=${productId}`);
  await getButton(page, 'Default vendor: None').click();
  await page.getByRole('radio', { name: vendor.name }).click();
  await getButton(page, 'Save changes').click();

  await getButton(page, 'Add to PO draft: Nitrile gloves').click();

  await expect(page.getByText(new RegExp(`PO-000001.*${vendor.name}`))).toBeVisible();
});
