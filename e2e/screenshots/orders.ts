import type { Page } from '@playwright/test';

import { rejectPurchaseOrder } from '@/services/api/generated';

import { getDemoAccount, type Owner } from '../support/accounts';
import { getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { abortRequests, suspendRequests } from '../support/network';
import {
  createCaseItem,
  createOrder,
  createSupplier,
  createSupply,
  getFigure,
  receiveDelivery,
} from '../support/orders';

const LONG_NAME = 'Self-adhesive universal resin cement with automix tips, translucent shade A2';
const LONG_VENDOR = 'Établissements Müller-Østergaard Dental and Medical Wholesale Cooperative';

async function createOrderInput(owner: Owner) {
  const vendor = await createSupplier(owner);
  const [gloves, masks, articaine, bibs] = await Promise.all([
    createSupply(owner, { name: 'Nitrile gloves, M', sku: 'GLV-NIT-M' }),
    createSupply(owner, { name: 'Face masks, level 3', sku: 'MSK-L3-50', unitCost: '9.80' }),
    createSupply(owner, { name: 'Articaine 4% 1:100k', sku: 'ART-4-50', unitCost: '62.00' }),
    createSupply(owner, { name: 'Patient bibs', sku: 'BIB-500', unit: 'pack', unitCost: '28.75' }),
  ]);
  await createCaseItem(owner, vendor.id, gloves.id, '129.00');
  const lines = [
    { variantId: gloves.id, qtyOrdered: 40, packSize: 10, packPrice: '120.00' },
    { variantId: masks.id, qtyOrdered: 12 },
    { variantId: articaine.id, qtyOrdered: 4 },
    { variantId: bibs.id, qtyOrdered: 2 },
  ];
  return { vendorId: vendor.id, lines };
}

async function scrollToEnd(page: Page) {
  await page.mouse.move((page.viewportSize()?.width ?? 0) - 8, 300);
  await page.mouse.wheel(0, 4000);
}

test('orders', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/orders');
  await expect(page.getByText(/^PO-/).first()).toBeVisible();
  await saveScreenshot('orders');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.context().setOffline(true);
  await saveScreenshot('orders-dark-offline');
});

test('orders without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/orders');
  await expect(page.getByText('No open orders')).toBeVisible();
  await saveScreenshot('orders-empty');

  await page.getByRole('searchbox').fill('PO-9');
  await expect(page.getByText('No matching orders')).toBeVisible();
  await saveScreenshot('orders-no-results');

  await getButton(page, 'New order').click();
  await expect(page.getByText('Add a vendor first')).toBeVisible();
  await saveScreenshot('orders-no-vendors');

  await abortRequests(page, 'GET /po');
  await page.goto('/orders');
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('orders-error');

  await suspendRequests(page, 'GET /po');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('orders-loading');
});

test('order editor', async ({ page, owner, openAs, saveScreenshot }) => {
  const input = await createOrderInput(owner);
  await receiveDelivery(owner, await createOrder(owner, 'sent', input), [40, 12]);
  await openAs(owner, '/orders/new');
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Add at least one item')).toBeVisible();
  await saveScreenshot('orders-editor-empty');

  await getButton(page, 'Add items').click();
  await page.getByRole('checkbox', { name: 'Nitrile' }).click();
  await page.getByRole('checkbox', { name: 'Face masks' }).click();
  await saveScreenshot('orders-picker');

  await getButton(page, 'Done').click();
  await getTextbox(page, 'Cases of Nitrile gloves, M').fill('4');
  await saveScreenshot('orders-editor');

  await getButton(page, /^Change pack and price of Nitrile/).click();
  await expect(page.getByRole('radio')).toBeVisible();
  await saveScreenshot('orders-pack');

  await getButton(page, 'Apply').click();
  await getButton(page, /^Expected date/).click();
  await saveScreenshot('orders-date');

  await getButton(page, 'In 3 days').click();
  await getButton(page, 'Submit').click();
  await expect(getButton(page, 'Approve')).toBeVisible();
  await saveScreenshot('orders-submitted');

  await getButton(page, 'More actions').click();
  await saveScreenshot('orders-more-actions');

  await getButton(page, 'Close').click();
  await getButton(page, 'Reject').click();
  await saveScreenshot('orders-reject');

  await getButton(page, 'Close').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Mark sent').click();
  await saveScreenshot('orders-send');
});

test('receiving and reconciling', async ({ page, owner, openAs, saveScreenshot }) => {
  const order = await createOrder(owner, 'sent', await createOrderInput(owner));
  await openAs(owner, `/orders/${order.id}`);
  await getButton(page, 'Receive').click();
  await getTextbox(page, 'Cases of Nitrile gloves, M').fill('3');
  await getButton(page, /^Add loose units/).click();
  await getTextbox(page, 'Loose units of Nitrile gloves, M').fill('7');
  await getTextbox(page, 'Quantity of Patient bibs').fill('3');
  await getTextbox(page, 'Packing slip number').fill('PS-88213');
  await saveScreenshot('orders-receive');

  await getButton(page, 'Receive 4 items').click();
  await saveScreenshot('orders-over-receipt');

  await getButton(page, 'Receive it all').click();
  await expect(getFigure(page, 'Status: Partly received')).toBeVisible();
  await saveScreenshot('orders-partly-received');
  await scrollToEnd(page);
  await saveScreenshot('orders-partly-received-end');

  await getButton(page, 'Reconcile').click();
  await getButton(page, 'Flag Nitrile gloves, M').click();
  await getButton(page, /^Decrease Received quantity of Nitrile/).click();
  await getButton(page, 'Close order').click();
  await saveScreenshot('orders-reconcile-error');

  await getTextbox(page, 'Note on Nitrile gloves, M').fill('Slip says 7, the carton held 6');
  await saveScreenshot('orders-reconcile');

  await page.getByRole('switch').click();
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('orders-reconcile-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await getButton(page, 'Close order').click();
  await saveScreenshot('orders-reconcile-confirm');

  await getButton(page, 'Close PO-000001').click();
  await expect(getFigure(page, 'Status: Reconciled')).toBeVisible();
  await saveScreenshot('orders-reconciled');
});

test('order that someone else changed', async ({ page, owner, openAs, saveScreenshot }) => {
  const input = await createOrderInput(owner);
  const order = await createOrder(owner, 'sent', input);
  await openAs(owner, `/orders/${order.id}/receive`);
  await expect(getButton(page, 'Receive 4 items')).toBeVisible();
  await receiveDelivery(owner, order, [10]);
  await getButton(page, 'Receive 4 items').click();
  await expect(getButton(page, 'Load latest')).toBeVisible();
  await saveScreenshot('orders-conflict');

  const { id } = await createOrder(owner, 'submitted', input);
  const body = { reason: 'We still have two cases of gloves in the storeroom.' };
  await rejectPurchaseOrder({ client: owner.client, path: { id }, body });
  await page.goto(`/orders/${id}`);
  await expect(getFigure(page, 'Status: Rejected')).toBeVisible();
  await saveScreenshot('orders-rejected');

  await page.goto(`/orders/${id}/edit`);
  await expect(getButton(page, 'Open order')).toBeVisible();
  await saveScreenshot('orders-unavailable');
});

test('orders with long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const vendor = await createSupplier(owner, LONG_VENDOR);
  const cement = await createSupply(owner, { name: LONG_NAME, unit: 'syringe' });
  const input = {
    vendorId: vendor.id,
    expectedDate: '2026-01-05',
    lines: [{ variantId: cement.id, qtyOrdered: 480_000, packSize: 12, packPrice: '151.97' }],
  };
  const draft = await createOrder(owner, 'draft', input);
  const order = await receiveDelivery(owner, await createOrder(owner, 'sent', input), [123_455]);
  await page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 834, height: 900 });
  await openAs(owner, '/orders');
  await expect(getButton(page, 'Receive PO-000002')).toBeVisible();
  await saveScreenshot('orders-long');

  const paths = {
    order: order.id,
    receive: `${order.id}/receive`,
    reconcile: `${order.id}/reconcile`,
    editor: `${draft.id}/edit`,
  };
  for (const [name, path] of Object.entries(paths)) {
    await page.goto(`/orders/${path}`);
    await getFigure(page, LONG_NAME).scrollIntoViewIfNeeded();
    await saveScreenshot(`orders-long-${name}`);
  }
});
