import { getPurchaseOrder, listJournalEntries } from '@/services/api/generated';

import type { Owner } from './support/accounts';
import { getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';
import { connectAccounting } from './support/journal';
import { waitForMail } from './support/mail';
import { dropResponses } from './support/network';
import {
  createBuyer,
  createCaseItem,
  createOrder,
  createSupplier,
  createSupply,
  getFigure,
  getOnHand,
  getVisibleText,
  receiveDelivery,
} from './support/orders';

/** An order for 10 boxes of gloves at 14.50, with 6 on hand. */
async function createGloveOrder(owner: Owner, status: Parameters<typeof createOrder>[1]) {
  const [gloves, vendor] = await Promise.all([createSupply(owner), createSupplier(owner)]);
  const lines = [{ variantId: gloves.id, qtyOrdered: 10 }];
  return {
    gloves,
    vendor,
    order: await createOrder(owner, status, { vendorId: vendor.id, lines }),
  };
}

test('acceptance check 4: staff submit an order and a manager approves it', async ({
  page,
  owner,
  openAs,
}) => {
  await Promise.all([createSupply(owner), createSupplier(owner)]);
  await openAs(await createBuyer(owner, 'staff', 'Sam Okafor'), '/orders');
  await getButton(page, 'New order').click();
  await getButton(page, 'Add items').click();
  await page.getByRole('checkbox', { name: 'Nitrile gloves' }).click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Submit').click();

  await expect(page.getByText(/^Waiting for approval/)).toBeVisible();
  await expect(getButton(page, /^Approve/)).toHaveCount(0);

  await openAs(await createBuyer(owner, 'manager', 'Lee Chen'), new URL(page.url()).pathname);
  await getButton(page, 'Approve').click();

  await expect(getFigure(page, 'Status: Approved')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'PO-000001' })).toBeVisible();
});

test('acceptance check 5: a partial delivery leaves the rest outstanding', async ({
  page,
  owner,
  openAs,
}) => {
  const { gloves, order } = await createGloveOrder(owner, 'sent');
  await openAs(owner, `/orders/${order.id}`);
  await getButton(page, 'Receive').click();
  await getTextbox(page, 'Quantity of Nitrile gloves').fill('7');
  await getTextbox(page, 'Packing slip number').fill('PS-1');
  await getButton(page, 'Receive 7 boxes').click();

  await expect(getFigure(page, 'Status: Partly received')).toBeVisible();
  await expect(getFigure(page, 'Outstanding: 3')).toBeVisible();
  await expect(getVisibleText(page, 'Packing slip PS-1')).toBeVisible();
  expect(await getOnHand(owner, gloves.productId)).toBe(13);
});

test('acceptance check 6: an admin flags a line, corrects it and closes the order', async ({
  page,
  owner,
  openAs,
}) => {
  await connectAccounting(owner);
  const { gloves, order } = await createGloveOrder(owner, 'sent');
  await receiveDelivery(owner, order, [7]);

  await openAs(owner, `/orders/${order.id}`);
  await getButton(page, 'Reconcile').click();
  await getButton(page, 'Flag Nitrile gloves').click();
  await getButton(page, 'Decrease Received quantity of Nitrile gloves').click();
  await getTextbox(page, 'Note on Nitrile gloves').fill('Slip says 7, the carton held 6');
  await expect(page.getByText('on hand goes from 13 to 12')).toBeVisible();
  await getButton(page, 'Close order').click();
  await getButton(page, 'Close PO-000001').click();

  await expect(getFigure(page, 'Status: Reconciled')).toBeVisible();
  await expect(getVisibleText(page, 'Flagged: Slip says 7, the carton held 6')).toBeVisible();
  expect(await getOnHand(owner, gloves.productId)).toBe(12);
  const { data: journal } = await listJournalEntries({ client: owner.client });
  expect(journal.items).toMatchObject([
    {
      sourceType: 'reconcile',
      lines: [
        { account: '2000', debit: '14.50' },
        { account: '1400', credit: '14.50' },
      ],
    },
    {
      sourceType: 'receipt',
      lines: [
        { account: '1400', debit: '101.50' },
        { account: '2000', credit: '101.50' },
      ],
    },
  ]);
});

test('a full delivery takes at most three taps from the list', async ({ page, owner, openAs }) => {
  const { gloves } = await createGloveOrder(owner, 'sent');
  await openAs(owner, '/orders');

  await getButton(page, 'Receive PO-000001').click();
  await getButton(page, 'Receive 10 boxes').click();

  await expect(getButton(page, 'Reconcile PO-000001')).toBeVisible();
  expect(await getOnHand(owner, gloves.productId)).toBe(16);
});

test('gloves are bought by the case and stocked by the box', async ({ page, owner, openAs }) => {
  const [gloves, vendor] = await Promise.all([createSupply(owner), createSupplier(owner)]);
  await createCaseItem(owner, vendor.id, gloves.id);
  await openAs(owner, `/orders/new?vendorId=${vendor.id}`);
  await getButton(page, 'Add items').click();
  await page.getByRole('checkbox', { name: 'Nitrile gloves' }).click();
  await getButton(page, 'Done').click();
  await getTextbox(page, 'Cases of Nitrile gloves').fill('4');
  await expect(getVisibleText(page, '4 cases of 10 = 40 boxes')).toBeVisible();
  await expect(getFigure(page, 'Total: $480.00')).toBeVisible();

  await getButton(page, 'Submit').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Mark sent').click();
  await getButton(page, 'Email and mark sent').click();
  await getButton(page, 'Receive').click();
  await getButton(page, 'Receive 40 boxes').click();

  await expect(getFigure(page, 'Received: $480.00')).toBeVisible();
  expect(await getOnHand(owner, gloves.productId)).toBe(46);
});

test('a delivery whose response was lost is booked once', async ({ page, owner, openAs }) => {
  const { gloves, order } = await createGloveOrder(owner, 'sent');
  await openAs(owner, `/orders/${order.id}/receive`);
  await getTextbox(page, 'Quantity of Nitrile gloves').fill('7');
  const restoreResponses = await dropResponses(page, /^POST .*\/receive/);
  await getButton(page, 'Receive 7 boxes').click();
  await expect(page.getByText("Can't reach server")).toBeVisible();

  await restoreResponses();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('Delivery on PO-000001 recorded')).toBeVisible();
  expect(await getOnHand(owner, gloves.productId)).toBe(13);
});

test('Mark sent emails the PDF to the vendor', async ({ page, owner, openAs }) => {
  const { order, vendor } = await createGloveOrder(owner, 'approved');
  await openAs(owner, `/orders/${order.id}`);

  await getButton(page, 'Mark sent').click();
  await getButton(page, 'Email and mark sent').click();

  expect(await waitForMail(page, vendor.email)).toMatchObject({
    subject: 'Purchase order PO-000001 from Lakeside Dental',
    attachmentNames: ['PO-000001.pdf'],
  });
});

test('the PDF opens without signing in again', async ({ page, owner, openAs }) => {
  const { order } = await createGloveOrder(owner, 'approved');
  await openAs(owner, `/orders/${order.id}`);
  const download = page
    .context()
    .waitForEvent('response', (response) => response.url().includes('/downloads/'));

  await getButton(page, 'PDF').click();

  expect((await download).headers()['content-type']).toBe('application/pdf');
});

test('a draft of 200 lines keeps the lines that are not rendered', async ({
  page,
  owner,
  openAs,
}) => {
  const [gloves, vendor] = await Promise.all([createSupply(owner), createSupplier(owner)]);
  const lines = Array.from({ length: 200 }, () => ({ variantId: gloves.id, qtyOrdered: 1 }));
  const { id } = await createOrder(owner, 'draft', { vendorId: vendor.id, lines });
  await openAs(owner, `/orders/${id}/edit`);

  await getTextbox(page, 'Quantity of Nitrile gloves').nth(1).fill('5');
  await getButton(page, 'Remove Nitrile gloves').first().click();
  await getButton(page, 'Save draft').click();

  await expect(page.getByText('Draft PO-000001 saved')).toBeVisible();
  const { data: saved } = await getPurchaseOrder({ client: owner.client, path: { id } });
  expect(saved.lines.map(({ qtyOrdered }) => qtyOrdered)).toEqual([5, ...Array(198).fill(1)]);
});
