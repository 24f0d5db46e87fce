import { randomUUID } from 'node:crypto';

import { confirmTransfer } from '@/services/api/generated';

import { expect, test } from '../support/fixtures';
import { suspendRequests } from '../support/network';
import {
  createStockLevel,
  enterAdjustment,
  getButton,
  getDetailPath,
  recordUse,
} from '../support/stock';
import { addLocation, advanceTransfer, requestTransfer } from '../support/transfers';

test('use 1', async ({ page, owner, openAs, saveScreenshot }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));
  await getButton(page, 'Use 1').click();
  await expect(getButton(page, 'Undo Used −1')).toBeVisible();
  await saveScreenshot('stock-detail-used');

  await getButton(page, 'Undo Used −1').click();
  await expect(page.getByText('Undo of “Used”')).toBeVisible();
  await saveScreenshot('stock-detail-undone');

  await recordUse(owner, level, 4);
  await getButton(page, 'Use 1').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await saveScreenshot('stock-detail-conflict');

  await page.reload();
  await expect(page.getByText('Opening balance')).toBeVisible();
  await page.context().setOffline(true);
  await expect(getButton(page, 'Use 1')).toBeDisabled();
  await saveScreenshot('stock-detail-offline');
});

test('stock detail with transfers', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const level = await createStockLevel(owner, { onHand: 73, reorderThreshold: 10 });
  const storeroomId = await addLocation(owner, 'Central storeroom');
  const transfer = await requestTransfer(owner, storeroomId, [level, 64]);
  await advanceTransfer(owner, transfer, 'in_transit');
  await confirmTransfer({ client: owner.client, path: { id: transfer.id } });
  const incoming = await requestTransfer(owner, level.locationId, [
    { ...level, locationId: storeroomId },
    4,
  ]);
  await advanceTransfer(owner, incoming, 'in_transit');

  await openAs(owner, getDetailPath(level));
  await expect(getButton(page, /^Sent on TR-000001/)).toBeVisible();
  await saveScreenshot('stock-detail-transfers');

  await page.setViewportSize(isPhone ? { width: 320, height: 640 } : { width: 900, height: 700 });
  await page.getByText('Opening balance').scrollIntoViewIfNeeded();
  await saveScreenshot('stock-detail-transfers-narrow');
});

test('adjust', async ({ page, owner, openAs, saveScreenshot }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));
  await enterAdjustment(page, 3);
  await page.getByRole('radio', { name: 'Used' }).click();
  await saveScreenshot('adjust');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('adjust-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await recordUse(owner, level, 10);
  await getButton(page, 'Remove 3 boxes').click();
  await expect(page.getByText('Someone else just changed')).toBeVisible();
  await saveScreenshot('adjust-conflict');

  await getButton(page, 'Remove 3 boxes').click();
  await expect(page.getByText('Only 2 available')).toBeVisible();
  await saveScreenshot('adjust-refused');

  await page.getByRole('radio', { name: 'Add' }).click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill('20');
  await page.getByRole('radio', { name: 'Other' }).click();
  await getButton(page, 'Add 20 boxes').click();
  await expect(page.getByText('says what happened')).toBeVisible();
  await saveScreenshot('adjust-field-error');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).last().click();
  await expect(getButton(page, 'Keep editing')).toBeVisible();
  await saveScreenshot('adjust-discard');

  await getButton(page, 'Keep editing').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Found in the back cupboard');
  await suspendRequests(page, /^POST/);
  await getButton(page, 'Add 20 boxes').click();
  await expect(getButton(page, 'Add 20 boxes')).toBeDisabled();
  await saveScreenshot('adjust-saving');
});

test('threshold', async ({ page, owner, openAs, saveScreenshot }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));
  await getButton(page, 'Edit threshold').click();
  await page.getByRole('textbox', { name: 'Threshold' }).fill('15');
  await page.getByRole('textbox', { name: 'Threshold' }).blur();
  await saveScreenshot('threshold');
});

test('stock detail failures', async ({ page, owner, openAs, saveScreenshot }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath({ ...level, id: `${level.locationId}#${randomUUID()}` }));
  await expect(page.getByText("We couldn't find that")).toBeVisible();
  await saveScreenshot('stock-detail-not-found');

  await suspendRequests(page, /^GET \/stock/);
  await page.goto(getDetailPath(level));
  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await saveScreenshot('stock-detail-loading');
});
