import {
  createCategory,
  createLocation,
  getProduct,
  listStockLevels,
  updateProduct,
} from '@/services/api/generated';

import { createMember } from './support/accounts';
import { createStockedProduct, getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/network';

test('the first product goes from the empty dashboard to its stock detail', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/dashboard');
  await getButton(page, 'Add a product').click();

  await getTextbox(page, 'Product name').fill('Nitrile gloves');
  await getTextbox(page, 'Unit').fill('box');
  await getTextbox(page, 'SKU').fill('GLV-NIT');
  await getTextbox(page, 'Unit cost').fill('14,50');
  await getTextbox(page, 'On hand at Downtown').fill('12');
  await getTextbox(page, 'Threshold at Downtown').fill('10');
  await getButton(page, 'Add product').click();
  await getButton(page, /Downtown.*Threshold 10/).click();

  await expect(page).toHaveURL(/\/catalog\/stock/);
  await expect(page.getByRole('group', { name: 'On hand: 12' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Threshold: 10' })).toBeVisible();
  await page.getByRole('tab', { name: 'Dashboard' }).click();
  await expect(page.getByText('$174').filter({ visible: true }).first()).toBeVisible();
});

test('a category created in the editor groups the product', async ({ page, owner, openAs }) => {
  const { id } = await createStockedProduct(owner);
  await openAs(owner, `/catalog/edit?id=${id}`);

  await getButton(page, 'New category').click();
  await getTextbox(page, 'Category name').fill('Infection control');
  await getButton(page, 'Add category').click();
  await expect(getButton(page, 'Category: Infection control')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('GLV-NIT · Infection control · box')).toBeVisible();
});

test('a duplicate SKU is flagged while typing and refused on save', async ({
  page,
  owner,
  openAs,
}) => {
  await createStockedProduct(owner);
  await openAs(owner, '/catalog/new');
  await getTextbox(page, 'Product name').fill('Latex gloves');
  await getTextbox(page, 'Unit cost').fill('9');

  await getTextbox(page, 'SKU').fill(' glv-nit ');
  await expect(page.getByRole('alert')).toHaveText('Nitrile gloves already has this SKU.');
  await getButton(page, 'Add product').click();

  await expect(getTextbox(page, 'SKU')).toBeFocused();
  await expect(getTextbox(page, 'Product name')).toHaveValue('Latex gloves');
  expect((await listStockLevels({ client: owner.client })).data.items).toHaveLength(1);
});

test('a save whose response was lost creates one product on Retry', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/catalog/new?sku=BIB-500');
  await getTextbox(page, 'Product name').fill('Patient bibs');
  await getTextbox(page, 'Unit cost').fill('0.068');
  const restoreResponses = await dropResponses(page, 'POST /products');
  await getButton(page, 'Add product').click();
  await expect(page.getByText("Can't reach server")).toBeVisible();

  await restoreResponses();
  await getButton(page, 'Retry').click();

  await expect(page.getByRole('group', { name: 'Unit cost: $0.068' })).toBeVisible();
  expect((await listStockLevels({ client: owner.client })).data.items).toHaveLength(1);
});

test("a version conflict keeps both members' changes", async ({ page, owner, openAs }) => {
  const { id, variants } = await createStockedProduct(owner);
  await openAs(owner, `/catalog/edit?id=${id}`);
  await getTextbox(page, 'Unit cost').fill('15.25');
  await updateProduct({
    client: owner.client,
    path: { id },
    body: {
      name: 'Exam gloves',
      unit: 'box',
      variants: [
        { id: variants[0]?.id, sku: 'GLV-NIT', unitCost: '14.50' },
        { name: 'XL', sku: 'GLV-NIT-XL', unitCost: '16' },
      ],
    },
  });

  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Someone else just changed this product')).toBeVisible();
  await getButton(page, 'Save changes').click();

  await expect(page.getByText('Exam gloves saved')).toBeVisible();
  expect((await getProduct({ client: owner.client, path: { id } })).data.variants).toMatchObject([
    { sku: 'GLV-NIT', unitCost: '15.25', archived: false },
    { sku: 'GLV-NIT-XL', archived: false },
  ]);
});

test('an existing variant starts to be stocked at another location', async ({
  page,
  owner,
  openAs,
}) => {
  const { id } = await createStockedProduct(owner);
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, `/catalog/edit?id=${id}`);

  await page.getByRole('checkbox', { name: 'Riverside' }).click();
  await getTextbox(page, 'On hand at Riverside').fill('30');
  await getButton(page, 'Save changes').click();

  await expect(page.getByRole('group', { name: 'On hand: 42' })).toBeVisible();
});

test('an archived product is listed under Archived and can be restored', async ({
  page,
  owner,
  openAs,
  isPhone,
}) => {
  const { id } = await createStockedProduct(owner);
  await openAs(owner, `/catalog?productId=${id}`);

  await getButton(page, 'Archive').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Archive' }).click();
  await expect(page.getByText('Nitrile gloves archived')).toBeVisible();
  if (isPhone) await getButton(page, 'Back').click();
  await expect(getButton(page, /GLV-NIT/)).toBeHidden();
  await getButton(page, 'Archived').click();
  await getButton(page, /GLV-NIT/).click();
  await getButton(page, 'Restore Nitrile gloves').click();

  await expect(getButton(page, 'Archive')).toBeVisible();
});

test('a category with products cannot be archived', async ({ page, owner, openAs }) => {
  const category = await createCategory({ client: owner.client, body: { name: 'Gloves' } });
  await createStockedProduct(owner, { categoryId: category.data.id });
  await openAs(owner, '/catalog/categories');

  await getButton(page, /Gloves.*1 product/).click();
  await getButton(page, 'Archive category').click();
  await getButton(page, 'Archive').click();

  await expect(page.getByRole('alert')).toContainText("Move this category's products");
});

test('staff can read a product but not change it', async ({ page, owner, openAs }) => {
  const { id } = await createStockedProduct(owner);

  await openAs(await createMember(owner), `/catalog?productId=${id}`);

  await expect(page.getByRole('group', { name: 'On hand: 12' })).toBeVisible();
  await expect(getButton(page, /^(Edit product|New product|Archive)$/)).toHaveCount(0);
});
