import { createMember } from './support/accounts';
import { expect, test } from './support/fixtures';
import { adjustSampleStock, createSampleStock } from './support/sampleStock';

const ADJUSTMENT_SENTENCE = 'Used 3 × Nitrile gloves, M';
const PRODUCT_SENTENCE = 'Added Nitrile gloves to the catalog';

test.beforeEach(async ({ owner, openAs }) => {
  await createSampleStock(owner);
  await adjustSampleStock(await createMember(owner), owner.locationId, {
    quantity: -3,
    reason: 'used',
    note: 'Room 2',
  });
  await openAs(owner, '/activity');
});

test('shows an adjustment with its user, values, reason and note', async ({ page }) => {
  const entry = page
    .locator('div', { hasText: ADJUSTMENT_SENTENCE })
    .filter({ hasText: 'Sam Okafor', hasNotText: 'Dana Whitfield' })
    .last();

  await expect(entry).toContainText('On hand 12 → 9 · Reason: Used');
  await expect(entry).toContainText('“Room 2”');
});

test('filters by user', async ({ page }) => {
  await page.getByRole('button', { name: 'User: Everyone' }).click();
  await page.getByRole('radio', { name: 'Sam Okafor' }).click();

  await expect(page.getByText(PRODUCT_SENTENCE)).toBeHidden();
  await expect(page.getByText(ADJUSTMENT_SENTENCE)).toBeVisible();
});

test('filters by entity type', async ({ page }) => {
  await page.getByRole('button', { name: 'Type: All types' }).click();
  await page.getByRole('radio', { name: 'Products' }).click();

  await expect(page.getByText(ADJUSTMENT_SENTENCE)).toBeHidden();
  await expect(page.getByText(PRODUCT_SENTENCE)).toBeVisible();
});

test('filters by days picked in the calendar', async ({ page }) => {
  await page.clock.setSystemTime('2020-03-20T18:00:00Z');
  await page.getByRole('button', { name: 'Date: Any date' }).click();
  await page.getByTestId('react-native-paper-dates-day-2020-2-9').click();
  await page.getByTestId('react-native-paper-dates-day-2020-2-12').click();

  await page.getByRole('button', { name: 'Apply' }).click();

  await expect(page.getByRole('button', { name: 'Date: Mar 9 – Mar 12' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No matching activity' })).toBeVisible();
});
