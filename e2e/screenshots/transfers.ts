import type { Page } from '@playwright/test';

import { cancelTransfer, confirmTransfer, rejectTransfer } from '@/services/api/generated';

import { createMember, type Owner } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import { abortRequests, suspendRequests } from '../support/network';
import { createStockLevel, getButton, recordUse } from '../support/stock';
import {
  addItem,
  addLocation,
  advanceTransfer,
  getQuantityInput,
  getTransferPath,
  requestTransfer,
} from '../support/transfers';

/** Creates a transfer in each status, from Downtown to Riverside. */
async function createTransfers(owner: Owner) {
  const { client } = owner;
  const gloves = await createStockLevel(owner, { onHand: 40, reorderThreshold: 10 });
  const masks = await createStockLevel(owner, {
    name: 'Face masks, level 3',
    sku: 'MSK-L3',
    onHand: 12,
    reorderThreshold: 0,
  });
  const riversideId = await addLocation(owner, 'Riverside');
  const requester = await createMember(owner, {
    locationIds: [riversideId],
    screens: ['transfers'],
  });

  const rejected = await requestTransfer(requester, riversideId, [masks, 30]);
  await rejectTransfer({
    client,
    path: { id: rejected.id },
    body: { reason: 'We need these for Friday' },
  });
  const completed = await requestTransfer(requester, riversideId, [gloves, 5]);
  await advanceTransfer(owner, completed, 'in_transit');
  const lines = completed.lines.map(({ id }) => ({ lineId: id, qtyReceived: 4 }));
  await confirmTransfer({ client: requester.client, path: { id: completed.id }, body: { lines } });
  await advanceTransfer(
    owner,
    await requestTransfer(requester, riversideId, [gloves, 6], [masks, 2]),
    'in_transit',
  );
  await advanceTransfer(
    owner,
    await requestTransfer(requester, riversideId, [gloves, 3], [masks, 8]),
    'approved',
  );
  const requested = await requestTransfer(requester, riversideId, [gloves, 11]);
  return { masks, riversideId, requester, rejected, completed, requested };
}

const setNarrowViewport = (page: Page, isPhone: boolean) =>
  page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 });

test('transfers', async ({ page, owner, openAs, saveScreenshot }) => {
  const { requester, rejected, completed } = await createTransfers(owner);
  await openAs(owner, '/transfers');
  await expect(page.getByText('3 need you')).toBeVisible();
  await saveScreenshot('transfers');

  await getButton(page, /^TR-000005/).click();
  await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  await saveScreenshot('transfer-requested');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('transfer-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await getButton(page, 'Cancel transfer').click();
  await saveScreenshot('transfer-cancel');

  await getButton(page, 'Keep transfer').click();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Approve TR-000005')).toBeDisabled();
  await saveScreenshot('transfer-offline');
  await page.context().setOffline(false);

  await page.goto('/transfers?status=done');
  await expect(page.getByText('4 of 5 arrived')).toBeVisible();
  await saveScreenshot('transfers-done');

  await page.goto(`${getTransferPath(completed)}&status=done`);
  await expect(page.getByText("didn't arrive")).toBeVisible();
  await saveScreenshot('transfer-completed');

  await openAs(requester, `${getTransferPath(rejected)}&status=done`);
  await expect(page.getByText('We need these for Friday')).toBeVisible();
  await saveScreenshot('transfer-rejected');
});

test('transfer steps', async ({ page, owner, openAs, saveScreenshot }) => {
  const { masks, requester, requested } = await createTransfers(owner);
  await openAs(owner, '/transfers');
  await getButton(page, 'Dispatch TR-000004').click();
  await expect(getButton(page, 'Dispatch 11 units')).toBeVisible();
  await saveScreenshot('transfer-dispatch');

  await recordUse(owner, masks, 9);
  await getButton(page, 'Dispatch 11 units').click();
  await expect(page.getByText('Only 1 available')).toBeVisible();
  await saveScreenshot('transfer-dispatch-refused');

  await page.reload();
  await getButton(page, 'Confirm delivery TR-000003').click();
  await expect(getButton(page, 'Confirm all arrived')).toBeVisible();
  await saveScreenshot('transfer-confirm');

  await getButton(page, 'Decrease Quantity of Nitrile gloves').click();
  await saveScreenshot('transfer-confirm-loss');

  await getButton(page, 'Confirm 7 of 8 arrived').click();
  await getButton(page, 'Reject TR-000005').click();
  await page.getByRole('textbox', { name: 'Reason' }).fill('We need these for Friday');
  await saveScreenshot('transfer-reject');

  await cancelTransfer({ client: requester.client, path: { id: requested.id } });
  await page.getByRole('dialog').getByRole('button', { name: 'Reject TR-000005' }).click();
  await expect(page.getByText('was already cancelled')).toBeVisible();
  await saveScreenshot('transfer-conflict');
});

test('new transfer', async ({ page, owner, openAs, saveScreenshot }) => {
  const { riversideId } = await createTransfers(owner);
  await openAs(owner, '/transfers/new');
  await getButton(page, 'Request').click();
  await expect(page.getByText('Add at least one item')).toBeVisible();
  await saveScreenshot('transfer-new-errors');

  await page.goto(`/transfers/new?toLocationId=${riversideId}`);
  await addItem(page, 'Nitrile gloves', 5);
  await addItem(page, 'Face masks', 14);
  await getQuantityInput(page, 'Face masks').blur();
  await saveScreenshot('transfer-new');

  await getButton(page, 'Add items').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await saveScreenshot('transfer-new-picker');

  await getButton(page, 'Done').click();
  await getButton(page, 'Send now').click();
  await saveScreenshot('transfer-send-now');

  await getButton(page, 'Send 19 units').click();
  await expect(page.getByText('Only 10 available')).toBeVisible();
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('transfer-new-refused-dark');
});

test('transfers with long names', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const name = 'Self-sealing sterilization pouches with dual process indicators, 5.25 × 10 in';
  const pouches = await createStockLevel(owner, {
    name,
    sku: 'STR-SELFSEAL-525X10-DUAL-200',
    unit: 'carton of 200',
    onHand: 398_656,
    reorderThreshold: 0,
  });
  const toLocationId = await addLocation(
    owner,
    'Northwest Regional Oral and Maxillofacial Surgery Center',
  );
  await advanceTransfer(
    owner,
    await requestTransfer(owner, toLocationId, [pouches, 198_656]),
    'in_transit',
  );
  const requested = await requestTransfer(owner, toLocationId, [pouches, 250_000]);
  await setNarrowViewport(page, isPhone);

  await openAs(owner, getTransferPath(requested));
  await expect(page.getByRole('heading', { name: 'Items' })).toBeVisible();
  await saveScreenshot('transfer-long');

  await page.goto('/transfers');
  await expect(getButton(page, 'Approve TR-000002')).toBeVisible();
  await saveScreenshot('transfers-long');

  await getButton(page, 'Confirm delivery TR-000001').click();
  await getQuantityInput(page, name).fill('100000');
  await saveScreenshot('transfer-confirm-long');

  await page.goto(
    `/transfers/new?toLocationId=${toLocationId}&variantId=${pouches.variantId}&quantity=250000`,
  );
  await expect(page.getByText('has only')).toBeVisible();
  await saveScreenshot('transfer-new-long');
});

test('transfers without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/transfers');
  await expect(page.getByText('Transfers need two locations')).toBeVisible();
  await saveScreenshot('transfers-one-location');

  await addLocation(owner, 'Riverside');
  await page.reload();
  await expect(page.getByText('No open transfers')).toBeVisible();
  await saveScreenshot('transfers-empty');

  await page.getByRole('searchbox').fill('99');
  await expect(getButton(page, 'Clear filters')).toBeVisible();
  await saveScreenshot('transfers-no-results');

  await abortRequests(page, 'GET /transfers');
  await page.reload();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('transfers-error');

  await suspendRequests(page, 'GET /transfers');
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await saveScreenshot('transfers-loading');
});
