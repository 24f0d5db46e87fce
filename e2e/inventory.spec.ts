import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import { swipeLeft } from './support/gestures';
import { dropResponses } from './support/network';
import {
  createStockLevel,
  enterAdjustment,
  fetchStockLevel,
  getButton,
  getDetailPath,
  getOnHandTile,
  recordUse,
} from './support/stock';

const ADJUST_REQUEST = /^POST \/stock\/.+\/adjust$/;

test('acceptance check 2: using 3 of 12 raises an alert and logs the user and reason', async ({
  page,
  owner,
  openAs,
}) => {
  await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(await createMember(owner), '/inventory');

  await getButton(page, /^Nitrile gloves/).click();
  await enterAdjustment(page, 3);
  await page.getByRole('radio', { name: 'Used' }).click();
  await expect(page.getByRole('dialog')).toContainText('12 → 9');
  await expect(page.getByRole('dialog')).toContainText('Will be low');
  await getButton(page, 'Remove 3 boxes').click();
  await expect(getOnHandTile(page, 9)).toBeVisible();

  await page.goto('/alerts');
  await expect(getButton(page, 'Dismiss alert for Nitrile gloves at Downtown')).toBeVisible();
  await expect(page.getByText('9 boxes on hand')).toBeVisible();

  await page.goto('/activity');
  const entry = page
    .locator('div', { hasText: 'Used 3 × Nitrile gloves' })
    .filter({ hasText: 'Sam Okafor', hasNotText: 'Dana Whitfield' })
    .last();
  await expect(entry).toContainText('Reason: Used');
});

test('acceptance check 3: removing 5 of 2 is refused and changes nothing', async ({
  page,
  owner,
  openAs,
}) => {
  const level = await createStockLevel(owner, { onHand: 2, reorderThreshold: 0 });
  await openAs(owner, getDetailPath(level));

  await enterAdjustment(page, 5);
  await getButton(page, 'Remove 5 boxes').click();

  await expect(page.getByRole('dialog').getByRole('alert')).toHaveText('Only 2 available');
  expect(await fetchStockLevel(owner, level)).toEqual(level);
});

test('Use 1 can be undone from its toast', async ({ page, owner, openAs }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(await createMember(owner), getDetailPath(level));

  await getButton(page, 'Use 1').click();
  await expect(getOnHandTile(page, 11)).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getOnHandTile(page, 12)).toBeVisible();
  await expect(page.getByText('Undo of “Used”')).toBeVisible();
});

test('every one of five quick taps on Use 1 counts', async ({ page, owner, openAs }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));

  await getButton(page, 'Use 1').click({ clickCount: 5 });

  await expect(getOnHandTile(page, 7)).toBeVisible();
  expect((await fetchStockLevel(owner, level)).onHand).toBe(7);
});

test('retrying Use 1 after a lost response applies it once', async ({ page, owner, openAs }) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));
  const restoreResponses = await dropResponses(page, ADJUST_REQUEST);

  await getButton(page, 'Use 1').click();
  await expect(page.getByRole('alert')).toContainText("Couldn't confirm 1 box used");
  await restoreResponses();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('11 left.')).toBeVisible();
  expect((await fetchStockLevel(owner, level)).onHand).toBe(11);
});

test('swiping a row reveals Use 1', async ({ page, owner, openAs }) => {
  await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, '/inventory');

  await swipeLeft(page, getButton(page, /^Nitrile gloves/));
  await page.getByText('Use 1').click();

  await expect(getButton(page, /11 boxes on hand/)).toBeVisible();
});

test('a version conflict says what changed and keeps the input for a retry', async ({
  page,
  owner,
  openAs,
}) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 0 });
  await openAs(await createMember(owner), getDetailPath(level));
  await enterAdjustment(page, 3);
  await recordUse(owner, level, 4);

  await getButton(page, 'Remove 3 boxes').click();
  await expect(page.getByRole('dialog')).toContainText('On hand went from 12 to 8.');
  await expect(page.getByRole('dialog')).toContainText('8 → 5');
  await getButton(page, 'Remove 3 boxes').click();

  await expect(getOnHandTile(page, 5)).toBeVisible();
});

test('raising the threshold above the quantity makes the item low', async ({
  page,
  owner,
  openAs,
}) => {
  const level = await createStockLevel(owner, { onHand: 12, reorderThreshold: 10 });
  await openAs(owner, getDetailPath(level));

  await getButton(page, 'Edit threshold').click();
  await page.getByRole('textbox', { name: 'Threshold' }).fill('15');
  await getButton(page, 'Set threshold to 15').click();

  await expect(page.getByRole('group', { name: 'Threshold: 15' })).toBeVisible();
  expect((await fetchStockLevel(owner, level)).isLow).toBe(true);
});
