import {
  approvePurchaseOrder,
  createPurchaseOrder,
  createVendor,
  receivePurchaseOrder,
  sendPurchaseOrder,
  submitPurchaseOrder,
  type StockLevel,
} from '@/services/api/generated';
import { ACCOUNT_CODES } from '@dev/fake-api/journalBuilders';

import { createMember, type Owner } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  AFTER_ALL_ATTEMPTS,
  connectAccounting,
  createAccountingEndpoint,
  waitUntilNoEntryIsPending,
} from '../support/journal';
import { abortRequests, suspendRequests } from '../support/network';
import { createStockLevel, getButton, recordUse } from '../support/stock';
import { addLocation, advanceTransfer, requestTransfer } from '../support/transfers';

const getNarrowSize = (isPhone: boolean) =>
  isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 };

async function receiveDelivery({ client, locationId }: Owner, { variantId }: StockLevel) {
  const { data: vendor } = await createVendor({
    client,
    body: { name: 'Northline Dental Supply' },
  });
  const { data: order } = await createPurchaseOrder({
    client,
    body: {
      vendorId: vendor.id,
      locationId,
      lines: [{ variantId, qtyOrdered: 80, unitCost: '14.50' }],
    },
  });
  const request = { client, path: { id: order.id }, body: {} };
  await submitPurchaseOrder(request);
  await approvePurchaseOrder(request);
  await sendPurchaseOrder(request);
  await receivePurchaseOrder({
    ...request,
    body: { lines: order.lines.map(({ id }) => ({ lineId: id, quantity: 80 })) },
  });
}

test('journal', async ({ page, owner, openAs, saveScreenshot }) => {
  const endpoint = await connectAccounting(owner);
  const level = await createStockLevel(owner, { onHand: 40, reorderThreshold: 10 });
  await recordUse(owner, level, 3);
  await advanceTransfer(
    owner,
    await requestTransfer(owner, await addLocation(owner, 'Riverside'), [level, 5]),
    'in_transit',
  );
  await receiveDelivery(owner, level);
  await waitUntilNoEntryIsPending(owner);
  await openAs(owner, '/journal');
  await expect(page.getByText('Everything is synced')).toBeVisible();
  await saveScreenshot('journal');

  await page.getByRole('radio', { name: 'Failed' }).click();
  await expect(page.getByText('No failed entries')).toBeVisible();
  await saveScreenshot('journal-no-results');

  await endpoint.setStatusCode(500);
  await recordUse(owner, level, 2);
  await page.reload();
  await expect(page.getByText('HTTP 500')).toBeVisible();
  await saveScreenshot('journal-pending');

  await expect(getButton(page, 'Retry all')).toBeVisible(AFTER_ALL_ATTEMPTS);
  await saveScreenshot('journal-failed');
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('journal-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.context().setOffline(true);
  await expect(getButton(page, 'Retry all')).toBeDisabled();
  await saveScreenshot('journal-offline');
});

test('journal with long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const endpoint = await connectAccounting(owner, {
    ...ACCOUNT_CODES,
    cogs: 'Expenses:Clinical:Supplies:Consumables-5000',
  });
  await endpoint.setStatusCode(500);
  const name = 'Self-sealing sterilization pouches with dual process indicators, 5.25 × 10 in';
  await recordUse(
    owner,
    await createStockLevel(owner, { name, onHand: 198_656, reorderThreshold: 0 }),
    198_000,
  );
  await openAs(owner, '/journal');
  await expect(getButton(page, 'Retry all')).toBeVisible(AFTER_ALL_ATTEMPTS);
  await saveScreenshot('journal-long');

  await page.setViewportSize(getNarrowSize(isPhone));
  await getButton(page, /^Retry Self-sealing/).scrollIntoViewIfNeeded();
  await saveScreenshot('journal-narrow');
});

test('journal without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/journal');
  await expect(page.getByText('Connect your books')).toBeVisible();
  await saveScreenshot('journal-not-connected');

  await connectAccounting(owner);
  await page.reload();
  await expect(page.getByText('No entries yet')).toBeVisible();
  await saveScreenshot('journal-empty');

  await abortRequests(page, 'GET /journal');
  await page.reload();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('journal-error');

  await suspendRequests(page, 'GET /journal');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('journal-loading');
});

test('accounting settings', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const endpoint = createAccountingEndpoint();
  const endpointInput = page.getByRole('textbox', { name: 'Endpoint' });
  await openAs(owner, '/settings/accounting');
  await expect(page.getByText('Not connected')).toBeVisible();
  await saveScreenshot('journal-settings-new');

  await endpointInput.fill('books');
  await getButton(page, 'Save and connect').click();
  await expect(page.getByText('Enter the full web address')).toBeVisible();
  await saveScreenshot('journal-settings-invalid');

  await endpointInput.fill(endpoint.url);
  await getButton(page, 'Save and connect').click();
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('Test passed')).toBeVisible();
  await saveScreenshot('journal-settings');

  await endpoint.setStatusCode(500);
  await page.reload();
  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('Test failed')).toBeVisible();
  await saveScreenshot('journal-settings-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.setViewportSize(getNarrowSize(isPhone));
  await getButton(page, 'Show signing secret').click();
  await getButton(page, 'Disconnect').scrollIntoViewIfNeeded();
  await saveScreenshot('journal-settings-secret');

  await getButton(page, 'Disconnect').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await saveScreenshot('journal-settings-disconnect');
});

test('accounting settings without access', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(await createMember(owner), '/settings/accounting');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('journal-settings-forbidden');
});
