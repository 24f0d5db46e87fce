import { createLocation, createProduct, sendTransferNow } from '@/services/api/generated';

import { createMember, getDemoAccount } from '../support/accounts';
import { expect, test } from '../support/fixtures';
import {
  abortRequests,
  AFTER_REQUEST_TIMEOUT,
  failRequests,
  suspendRequests,
} from '../support/network';

test('dashboard', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/dashboard');
  await expect(page.getByText('Stock by location')).toBeVisible();
  await saveScreenshot('dashboard');

  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot('dashboard-dark');
  await page.emulateMedia({ colorScheme: 'light' });

  await page.getByRole('button', { name: 'Location: All locations' }).click();
  await saveScreenshot('dashboard-location-picker');

  await page.getByRole('radio').nth(2).click();
  await expect(page.getByText('Stock by location')).toBeVisible();
  await saveScreenshot('dashboard-one-location');

  await page.context().setOffline(true);
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await saveScreenshot('dashboard-offline');

  await page.getByRole('button', { name: /^Location/ }).click();
  await page.getByRole('radio').last().click();
  await expect(page.getByText("You're offline")).toBeVisible();
  await saveScreenshot('dashboard-offline-without-data');
});

test('dashboard, scrolled', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/dashboard');
  await page.getByText('Recent activity').scrollIntoViewIfNeeded();
  await saveScreenshot('dashboard-scrolled');
});

test('dashboard, first use', async ({ page, owner, openAs, saveScreenshot }) => {
  await openAs(owner, '/dashboard');
  await expect(page.getByText('Add your first product')).toBeVisible();
  await saveScreenshot('dashboard-first-use');

  await openAs(await createMember(owner), '/dashboard');
  await expect(page.getByText('No products yet')).toBeVisible();
  await saveScreenshot('dashboard-first-use-staff');
});

test('dashboard, long names and large figures', async ({
  page,
  owner,
  openAs,
  isPhone,
  saveScreenshot,
}) => {
  const { client } = owner;
  const { data: location } = await createLocation({
    client,
    body: { name: 'Northwest Regional Oral and Maxillofacial Surgery Center', type: 'clinic' },
  });
  const stockLevels = [
    { locationId: location.id, openingQuantity: 198656 },
    { locationId: owner.locationId, openingQuantity: 78580, reorderThreshold: 100000 },
  ];
  const { data: product } = await createProduct({
    client,
    body: {
      name: 'Self-sealing sterilization pouches with dual internal indicators',
      unit: 'case',
      variants: [{ sku: 'STR-1', unitCost: '48.75', stockLevels }],
    },
  });
  const lines = product.variants.map(({ id }) => ({ variantId: id, quantity: 120_000 }));
  await sendTransferNow({
    client,
    body: { fromLocationId: location.id, toLocationId: owner.locationId, lines },
  });
  if (isPhone) await page.setViewportSize({ width: 320, height: 844 });

  await openAs(owner, '/dashboard');
  await expect(page.getByText('Stock by location')).toBeVisible();
  await saveScreenshot('dashboard-long-names');
});

test('dashboard, loading and failures', async ({ page, owner, openAs, saveScreenshot }) => {
  await suspendRequests(page, 'GET /dashboard');
  await openAs(owner, '/dashboard');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await saveScreenshot('dashboard-loading');

  await expect(page.getByText('taking too long')).toBeVisible(AFTER_REQUEST_TIMEOUT);
  await saveScreenshot('dashboard-timeout');

  await abortRequests(page, 'GET /dashboard');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await saveScreenshot('dashboard-unreachable');

  await failRequests(page, 'GET /dashboard');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await saveScreenshot('dashboard-error');
});
