import { createLocation, listStockLevels } from '@/services/api/generated';

import { createStockedProduct, getButton, getTextbox } from './support/catalog';
import { expect, test } from './support/fixtures';

test("a second location copies the first one's items and thresholds", async ({
  page,
  owner,
  openAs,
}) => {
  await createStockedProduct(owner);
  await openAs(owner, '/settings');
  await getButton(page, /^Locations/).click();

  await getButton(page, 'New location').click();
  await getTextbox(page, 'Location name').fill('Riverside');
  await getButton(page, /^Copy items from/).click();
  await page.getByRole('radio', { name: 'Downtown' }).click();
  await getButton(page, 'Add location').click();

  await expect(getButton(page, /^Riverside/)).toBeVisible();
  expect((await listStockLevels({ client: owner.client })).data.items).toContainEqual(
    expect.objectContaining({ locationName: 'Riverside', onHand: 0, reorderThreshold: 10 }),
  );
});

test('a location that holds stock cannot be archived', async ({ page, owner, openAs }) => {
  await createStockedProduct(owner);
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, '/settings/locations');

  await getButton(page, /^Downtown/).click();
  await getButton(page, 'Archive location').click();
  await getButton(page, 'Archive').click();

  await expect(page.getByRole('alert')).toContainText('Downtown still holds stock');
});

test('an empty location can be archived and restored', async ({ page, owner, openAs }) => {
  await createLocation({ client: owner.client, body: { name: 'Riverside', type: 'clinic' } });
  await openAs(owner, '/settings/locations');

  await getButton(page, /^Riverside/).click();
  await getButton(page, 'Archive location').click();
  await getButton(page, 'Archive').click();
  await getButton(page, 'Restore Riverside').click();

  await expect(getButton(page, /^Riverside/)).toBeVisible();
});
