import { createLocation } from '@/services/api/generated';

import { createMember, getDemoAccount } from '../support/accounts';
import { createStockedProduct, getButton, getTextbox } from '../support/catalog';
import { expect, test } from '../support/fixtures';
import { abortRequests, suspendRequests } from '../support/network';

test('settings and locations', async ({ page, openAs, saveScreenshot }) => {
  await openAs(await getDemoAccount('owner'), '/settings');
  await expect(getButton(page, /^Locations.*,/)).toBeVisible();
  await saveScreenshot('settings');

  await page.emulateMedia({ colorScheme: 'dark' });
  await getButton(page, 'Sign out').click();
  await saveScreenshot('settings-sign-out-dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await getButton(page, 'Cancel').click();
  await getButton(page, /^Locations/).click();
  await expect(getButton(page, /Clinic/).first()).toBeVisible();
  await saveScreenshot('locations');

  await getButton(page, 'New location').click();
  await expect(getButton(page, 'Add location')).toBeVisible();
  await saveScreenshot('location-editor');
});

test('settings as staff', async ({ page, owner, openAs, isPhone, saveScreenshot }) => {
  const displayName = 'Maria Fernanda de los Angeles Villanueva-Castellanos';
  if (isPhone) await page.setViewportSize({ width: 320, height: 640 });
  await openAs(await createMember(owner, { displayName }), '/settings');
  await expect(page.getByText('Your locations')).toBeVisible();
  await saveScreenshot('settings-staff');

  await page.goto('/settings/locations');
  await expect(page.getByText("You don't have access")).toBeVisible();
  await saveScreenshot('locations-no-access');
});

test('location states', async ({ page, owner, openAs, saveScreenshot }) => {
  await createStockedProduct(owner);
  await createLocation({
    client: owner.client,
    body: {
      name: 'Northwest Pediatric Dentistry and Orthodontics',
      type: 'office',
      address: '14820 Northwest Meadowbrook Parkway, Building C, Suite 2140',
    },
  });
  await openAs(owner, '/settings/locations');
  await getButton(page, /^Downtown/).click();
  await getButton(page, 'Archive location').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('still holds stock')).toBeVisible();
  await saveScreenshot('location-archive-refused');

  await getButton(page, 'Cancel').click();
  await getTextbox(page, 'Location name').fill('');
  await getButton(page, 'Save changes').click();
  await expect(page.getByText('Required')).toBeVisible();
  await saveScreenshot('location-editor-field-errors');

  await page.reload();
  await getButton(page, /^Northwest/).click();
  await getButton(page, 'Archive location').click();
  await getButton(page, 'Archive').click();
  await expect(getButton(page, /^Restore/)).toBeVisible();
  await saveScreenshot('locations-archived');

  await page.context().setOffline(true);
  await expect(getButton(page, /^Restore/)).toBeDisabled();
  await saveScreenshot('locations-offline');
});

test('locations without data', async ({ page, owner, openAs, saveScreenshot }) => {
  await abortRequests(page, 'GET /locations');
  await openAs(owner, '/settings/locations');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await saveScreenshot('locations-error');

  await suspendRequests(page, 'GET /locations');
  await getButton(page, 'Retry').click();
  await expect(page.getByLabel('Loading')).toBeVisible();
  await saveScreenshot('locations-loading');
});
