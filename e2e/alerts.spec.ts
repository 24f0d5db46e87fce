import { createVendor, listPurchaseOrders } from '@/services/api/generated';

import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { createStockLevel, getButton, recordUse } from './support/stock';

const DISMISS_LABEL = 'Dismiss alert for Nitrile gloves at Downtown';

test('Dismiss hides an alert until the next change leaves the item low', async ({
  page,
  owner,
  openAs,
}) => {
  const level = await createStockLevel(owner, { onHand: 9, reorderThreshold: 10 });
  await openAs(owner, '/alerts');

  await getButton(page, DISMISS_LABEL).click();
  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();

  await recordUse(owner, level, 1);
  await page.reload();
  await expect(page.getByText('8 boxes on hand')).toBeVisible();
});

test('swiping an alert reveals Dismiss', async ({ page, owner, openAs }) => {
  await createStockLevel(owner, { onHand: 9, reorderThreshold: 10 });
  await openAs(owner, '/alerts');

  await swipeLeft(page, page.getByText('Nitrile gloves'));
  await page.locator('[aria-hidden=true]').getByText('Dismiss').click();

  await expect(page.getByRole('heading', { name: 'All clear' })).toBeVisible();
});

test('Create PO opens a draft that restocks the item', async ({ page, owner, openAs }) => {
  const { client } = owner;
  await createStockLevel(owner, { onHand: 9, reorderThreshold: 10 });
  await createVendor({ client, body: { name: 'Northline Dental Supply' } });
  await openAs(owner, '/alerts');

  await getButton(page, 'Create PO for Nitrile gloves at Downtown').click();
  await getButton(page, 'Northline Dental Supply').click();

  await expect(page.getByRole('heading', { name: 'Edit PO-000001' })).toBeVisible();
  const { items } = (await listPurchaseOrders({ client })).data;
  expect(items).toMatchObject([{ status: 'draft', locationName: 'Downtown', total: '159.50' }]);
});
