import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import {
  AFTER_ALL_ATTEMPTS,
  connectAccounting,
  createAccountingEndpoint,
  waitUntilNoEntryIsPending,
} from './support/journal';
import { createStockLevel, getButton, recordUse } from './support/stock';

const STOCK = { onHand: 12, reorderThreshold: 0 };

test('acceptance check 10: an entry fails after 5 attempts and syncs on Retry', async ({
  page,
  owner,
  openAs,
}) => {
  const endpoint = await connectAccounting(owner);
  await endpoint.setStatusCode(500);
  await recordUse(owner, await createStockLevel(owner, STOCK), 3);
  await openAs(owner, '/journal');

  await expect(page.getByText('1 entry failed to sync')).toBeVisible(AFTER_ALL_ATTEMPTS);
  await expect(page.getByText('5 attempts')).toBeVisible();
  await expect(page.getByText('HTTP 500')).toBeVisible();

  await endpoint.setStatusCode(200);
  await getButton(page, 'Retry Nitrile gloves').click();

  await expect(page.getByText('Everything is synced')).toBeVisible(AFTER_ALL_ATTEMPTS);
  await expect(page.getByText('HTTP 500')).toBeHidden();
  expect(await endpoint.listStatusCodes()).toEqual([200, 500, 500, 500, 500, 500]);
});

test('a member with only the Journal retries all failed entries', async ({
  page,
  owner,
  openAs,
}) => {
  const endpoint = await connectAccounting(owner);
  await endpoint.setStatusCode(500);
  const level = await createStockLevel(owner, STOCK);
  await recordUse(owner, level, 1);
  await recordUse(owner, level, 2);
  await waitUntilNoEntryIsPending(owner);
  await endpoint.setStatusCode(200);
  await openAs(await createMember(owner, { screens: ['journal'] }));
  await expect(page.getByText('2 entries failed to sync')).toBeVisible();

  await getButton(page, 'Retry all').click();

  await expect(page.getByText('Everything is synced')).toBeVisible(AFTER_ALL_ATTEMPTS);
});

test('the owner connects from the empty journal, and entries use the saved codes', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/journal');
  await getButton(page, 'Connect accounting').click();

  await page.getByRole('textbox', { name: 'Endpoint' }).fill(createAccountingEndpoint().url);
  await page.getByRole('textbox', { name: 'Cost of goods sold' }).fill('6010');
  await getButton(page, 'Save and connect').click();
  await getButton(page, 'Test connection').click();
  await expect(page.getByText('Test passed')).toBeVisible();

  await recordUse(owner, await createStockLevel(owner, STOCK), 3);
  await page.goto('/journal');
  await expect(
    page.getByRole('group', { name: 'Debit 6010 Cost of goods sold: $43.50' }),
  ).toBeVisible();
  await expect(page.getByRole('group', { name: 'Credit 1400 Inventory: $43.50' })).toBeVisible();
});

test('disconnecting keeps the entries that exist', async ({ page, owner, openAs }) => {
  await connectAccounting(owner);
  await recordUse(owner, await createStockLevel(owner, STOCK), 3);
  await openAs(owner, '/settings/accounting');

  await getButton(page, 'Disconnect').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Disconnect' }).click();
  await expect(page.getByText('Not connected')).toBeVisible();

  await page.goto('/journal');
  await expect(page.getByText('Accounting is disconnected')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Credit 1400 Inventory: $43.50' })).toBeVisible();
});
