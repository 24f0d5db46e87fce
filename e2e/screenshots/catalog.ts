import { createCategory, createLocation, updateProduct } from '@/services/api/generated';

import { createMember, getDemoAccount } from '../support/accounts';
import { createStockedProduct, getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { abortRequests, AFTER_REQUEST_TIMEOUT, suspendRequests } from '../support/network';

const NARROW_VIEWPORT = { width: 320, height: 640 };

test('catalog', async ({ page, openAs, saveScreenshot }) => {
  const productRow = getButton(page, /\d variants/).first();
  await openAs(await getDemoAccount('owner'), '/catalog');
  await expect(getButton(page, / · /).first()).toBeVisible();
  await saveScreenshot('catalog');

  await page.getByRole('searchbox').fill('ZZ-404');
  await expect(page.getByText('No match')).toBeVisible();
  await saveScreenshot('catalog-no-match');

  await page.getByRole('searchbox').fill('gloves');
  await productRow.click();
  await expect(getButton(page, 'Edit product')).toBeVisible();
  await saveScreenshot('catalog-product');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('catalog-product-dark');

  await getButton(page, 'Edit product').click();
  await expect(getButton(page, 'Save changes')).toBeVisible();
  await saveScreenshot('product-editor-dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await getButton(page, 'Remove variant 1').click();
  await page.getByText('They keep their history').scrollIntoViewIfNeeded();
  await saveScreenshot('product-editor-removed-variant');
});

test('catalog without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/catalog');
  await expect(page.getByText('Add your first product')).toBeVisible();
  await saveScreenshot('catalog-empty');

  await getButton(page, 'Archived').click();
  await expect(page.getByText('No archived products')).toBeVisible();
  await saveScreenshot('catalog-archived-empty');

  await abortRequests(page, 'GET /products');
  await page.reload();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('catalog-error');

  await suspendRequests(page, 'GET /products');
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await saveScreenshot('catalog-loading');

  await expect(page.getByText('This is taking too long')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('catalog-timeout');
});

test('product states', async ({ page, owner, openAs, saveScreenshot }) => {
  const { id } = await createStockedProduct(owner);
  await openAs(owner, `/catalog?productId=${id}`);
  await getButton(page, 'Archive').click();
  await saveScreenshot('catalog-archive-confirmation');

  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect(getButton(page, 'Restore Nitrile gloves')).toBeVisible();
  await saveScreenshot('catalog-product-archived');

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnect to make changes')).toBeVisible();
  await saveScreenshot('catalog-product-offline');
});

test('catalog as staff', async ({ page, owner, openAs, saveScreenshot }) => {
  const { id } = await createStockedProduct(owner);
  await openAs(await createMember(owner), `/catalog?productId=${id}`);
  await expect(page.getByText('Stock by location')).toBeVisible();
  await saveScreenshot('catalog-product-staff');

  await page.goto('/catalog/new');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('product-editor-no-access');
});

test('new product', async ({ page, owner, openAs, saveScreenshot }) => {
  await createLocation({ client: owner.client, body: { name: 'Main storeroom', type: 'other' } });
  await createStockedProduct(owner);
  await openAs(owner, '/catalog/new');
  await expect(getButton(page, 'Add product')).toBeVisible();
  await saveScreenshot('product-editor');

  await getTextbox(page, 'SKU').fill('GLV-NIT');
  await getTextbox(page, 'Unit cost').fill('1,250');
  await getTextbox(page, 'On hand at Downtown').fill('1.5');
  await getButton(page, 'Add product').click();
  await expect(page.getByRole('alert')).toHaveCount(4);
  await saveScreenshot('product-editor-field-errors');

  await getTextbox(page, 'Product name').fill('Face masks');
  await getTextbox(page, 'SKU').fill('MSK-L2');
  await getTextbox(page, 'Unit cost').fill('8.40');
  await getTextbox(page, 'On hand at Downtown').fill('120000');
  await getButton(page, 'Add a variant').click();
  await getTextbox(page, 'Variant name').last().fill('Level 3');
  await getTextbox(page, 'SKU').last().fill('MSK-L3');
  await saveScreenshot('product-editor-variants');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('product-editor-discard');

  await getButton(page, 'Keep editing').click();
  await suspendRequests(page, 'POST /products');
  await getButton(page, 'Add product').click();
  await saveScreenshot('product-editor-saving');

  await expect(getButton(page, 'Retry')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('product-editor-timeout');

  await page.context().setOffline(true);
  await expect(getButton(page, 'Add product')).toBeDisabled();
  await saveScreenshot('product-editor-offline');
});

test('version conflict', async ({ page, owner, openAs, saveScreenshot }) => {
  const { id, variants } = await createStockedProduct(owner);
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, `/catalog/edit?id=${id}`);
  await getTextbox(page, 'Unit cost').fill('15.25');
  const variant = { id: variants[0]?.id, sku: 'GLV-NIT', unitCost: '14.50' };
  await updateProduct({
    client: owner.client,
    path: { id },
    body: { name: 'Exam gloves', unit: 'box', variants: [variant] },
  });
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Someone else just changed')).toBeVisible();
  await saveScreenshot('product-editor-conflict');
});

test('long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const { client } = owner;
  const location = await createLocation({
    client,
    body: { name: 'Northwest Pediatric Dentistry and Orthodontics', type: 'clinic' },
  });
  const category = await createCategory({
    client,
    body: { name: 'Restorative materials and adhesive systems', icon: 'restorative' },
  });
  const stockLevels = [
    { locationId: location.data.id, openingQuantity: 198656, reorderThreshold: 200000 },
  ];
  await createStockedProduct(owner, {
    name: 'Universal nano-hybrid light-cured composite restorative syringe refill',
    categoryId: category.data.id,
    variants: ['A1', 'A2', 'A3', 'B1', 'B2', 'C2'].map((shade) => ({
      name: `Shade ${shade} high translucency enamel`,
      sku: `CMP-NANO-HYBRID-${shade}-4G-REFILL`,
      unitCost: '1234.5678',
      stockLevels,
    })),
  });
  await page.setViewportSize(isPhone ? NARROW_VIEWPORT : { width: 900, height: 700 });
  await openAs(owner, '/catalog');
  await expect(page.getByText('2 more variants')).toBeVisible();
  await saveScreenshot('catalog-long-names');

  await getButton(page, /^Universal/).click();
  await page.getByText('Threshold 200,000').first().scrollIntoViewIfNeeded();
  await saveScreenshot('catalog-product-long-names');

  await getButton(page, 'Edit product').click();
  await page.getByRole('checkbox', { name: 'Downtown' }).first().click();
  await saveScreenshot('product-editor-long-names');
});

test('categories', async ({ page, openAs, saveScreenshot }) => {
  const categoryRow = getButton(page, /\d products/).first();
  await openAs(await getDemoAccount('owner'), '/catalog/categories');
  await expect(categoryRow).toBeVisible();
  await saveScreenshot('categories');

  await categoryRow.click();
  await expect(getButton(page, 'Archive category')).toBeVisible();
  await saveScreenshot('category-editor');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('category-editor-dark');
});

test('first category', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/catalog/categories');
  await expect(page.getByText('Group your products')).toBeVisible();
  await saveScreenshot('categories-empty');

  await getButton(page, 'Add a category').click();
  await getButton(page, 'Add category').click();
  await expect(page.getByText('Required')).toBeVisible();
  await saveScreenshot('category-editor-field-errors');
});
