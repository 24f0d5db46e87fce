import { cancelTransfer, createProduct, type StockLevel } from '@/services/api/generated';

import { createMember } from './support/accounts';
import { expect, test as baseTest } from './support/fixtures';
import { dropResponses } from './support/network';
import { createStockLevel, getButton, getDetailPath, recordUse } from './support/stock';
import {
  addItem,
  addLocation,
  advanceTransfer,
  chooseLocation,
  fetchQuantities,
  getQuantityInput,
  requestTransfer,
} from './support/transfers';

/** Downtown has 10 boxes of gloves, and Riverside has none. */
const test = baseTest.extend<{ gloves: StockLevel; riversideId: string }>({
  gloves: async ({ owner }, provide) =>
    provide(await createStockLevel(owner, { onHand: 10, reorderThreshold: 0 })),
  riversideId: async ({ owner }, provide) => provide(await addLocation(owner, 'Riverside')),
});

test('acceptance check 7: confirming 4 of 5 moves 4 and logs a loss of 1', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  const receiver = await createMember(owner, {
    locationIds: [riversideId],
    screens: ['transfers', 'inventory'],
  });
  await openAs(receiver, '/transfers/new');
  await addItem(page, 'Nitrile gloves', 5);
  await expect(page.getByText('Downtown has 10 boxes')).toBeVisible();
  await getButton(page, 'Request').click();
  await expect(page.getByText('Waiting for a manager at Downtown to approve')).toBeVisible();

  await openAs(owner, '/transfers');
  await getButton(page, 'Approve TR-000001').click();
  await getButton(page, 'Dispatch TR-000001').click();
  await getButton(page, 'Dispatch 5 units').click();
  await expect(page.getByText('TR-000001 is on its way to Riverside')).toBeVisible();

  await openAs(receiver, '/transfers');
  await getButton(page, 'Confirm delivery TR-000001').click();
  await getQuantityInput(page).fill('4');
  await expect(page.getByText('1 unit will be recorded as lost')).toBeVisible();
  await getButton(page, 'Confirm 4 of 5 arrived').click();
  await expect(page.getByText('TR-000001 arrived at Riverside')).toBeVisible();

  expect(await fetchQuantities(owner, gloves.sku)).toEqual({ Downtown: 5, Riverside: 4 });
  await page.goto(getDetailPath({ ...gloves, id: `${riversideId}#${gloves.variantId}` }));
  await expect(getButton(page, /^Arrived on TR-000001.*\+5/)).toBeVisible();
  await getButton(page, /^Lost in transit on TR-000001.*−1/).click();
  await expect(page.getByText("1 unit didn't arrive and was recorded as lost.")).toBeVisible();
});

test('Send now takes the stock out of the source and logs three steps', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  await openAs(owner, `/transfers/new?toLocationId=${riversideId}`);
  await addItem(page, 'Nitrile gloves', 3);

  await getButton(page, 'Send now').click();
  await getButton(page, 'Send 3 units').click();

  await expect(page.getByRole('heading', { name: 'TR-000001' })).toBeVisible();
  await expect(page.getByText(/^Dana Whitfield.*today/)).toHaveCount(3);
  expect(await fetchQuantities(owner, gloves.sku)).toMatchObject({ Downtown: 7 });
});

test('a refused Send now keeps the form and marks the line', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  await openAs(
    owner,
    `/transfers/new?fromLocationId=${owner.locationId}&variantId=${gloves.variantId}&quantity=11`,
  );
  await expect(page.getByText('Downtown has only 10 boxes')).toBeVisible();
  await chooseLocation(page, 'To', 'Riverside');

  await getButton(page, 'Send now').click();
  await getButton(page, 'Send 11 units').click();

  await expect(page.getByRole('group', { name: 'Nitrile gloves' })).toContainText(
    'Only 10 available',
  );
  expect((await requestTransfer(owner, riversideId, [gloves, 1])).refNo).toBe('TR-000001');
});

test('a refused dispatch marks the short line, and less can be sent', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  const masks = await createStockLevel(owner, {
    name: 'Face masks',
    sku: 'MSK-3',
    onHand: 8,
    reorderThreshold: 0,
  });
  const transfer = await requestTransfer(owner, riversideId, [masks, 2], [gloves, 4]);
  await advanceTransfer(owner, transfer, 'approved');
  await openAs(owner, '/transfers');
  await getButton(page, 'Dispatch TR-000001').click();
  await expect(page.getByText('Downtown 10 → 6')).toBeVisible();
  await recordUse(owner, gloves, 9);

  await getButton(page, 'Dispatch 6 units').click();

  await expect(page.getByRole('group', { name: 'Nitrile gloves' })).toContainText(
    'Only 1 available',
  );
  expect(await fetchQuantities(owner, masks.sku)).toMatchObject({ Downtown: 8 });

  await getQuantityInput(page).fill('1');
  await getButton(page, 'Dispatch 3 units').click();
  await expect(getButton(page, 'Confirm delivery TR-000001')).toBeVisible();
  expect(await fetchQuantities(owner, gloves.sku)).toMatchObject({ Downtown: 0 });
});

test('a dispatch that is resent after a lost response moves the stock once', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  await advanceTransfer(owner, await requestTransfer(owner, riversideId, [gloves, 4]), 'approved');
  await openAs(owner, '/transfers');
  await getButton(page, 'Dispatch TR-000001').click();
  const restoreResponses = await dropResponses(page, /^POST .*dispatch/);
  await getButton(page, 'Dispatch 4 units').click();
  await expect(page.getByText("Can't reach server")).toBeVisible();
  await restoreResponses();

  await getButton(page, 'Dispatch 4 units').click();

  await expect(page.getByText('TR-000001 is on its way to Riverside')).toBeVisible();
  expect(await fetchQuantities(owner, gloves.sku)).toMatchObject({ Downtown: 6 });
});

test('approving a transfer that was just cancelled says who cancelled it', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  const requester = await createMember(owner, {
    locationIds: [riversideId],
    screens: ['transfers'],
  });
  const { id } = await requestTransfer(requester, riversideId, [gloves, 5]);
  await openAs(owner, '/transfers');
  await expect(getButton(page, 'Approve TR-000001')).toBeVisible();
  await cancelTransfer({ client: requester.client, path: { id } });

  await getButton(page, 'Approve TR-000001').click();

  await expect(page.getByText('TR-000001 was already cancelled by Sam Okafor.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No open transfers' })).toBeVisible();
});

test('stock in transit shows on the dashboard, which links to its transfer', async ({
  page,
  owner,
  openAs,
  gloves,
  riversideId,
}) => {
  await advanceTransfer(
    owner,
    await requestTransfer(owner, riversideId, [gloves, 4]),
    'in_transit',
  );

  await openAs(owner, '/dashboard');

  await expect(getButton(page, 'Stock value: $87.00. 6 units. +$58.00 in transit')).toBeVisible();
  await getButton(page, '1 transfer to confirm').click();
  await expect(getButton(page, 'Confirm delivery TR-000001')).toBeVisible();
});

test("a low row requests stock from another location's row", async ({
  page,
  owner,
  openAs,
  riversideId,
}) => {
  const { data: product } = await createProduct({
    client: owner.client,
    body: {
      name: 'Face masks',
      unit: 'box',
      variants: [
        {
          sku: 'MSK-3',
          unitCost: '6.00',
          stockLevels: [
            { locationId: owner.locationId, openingQuantity: 9, reorderThreshold: 10 },
            { locationId: riversideId, openingQuantity: 64 },
          ],
        },
      ],
    },
  });
  await openAs(owner, `/inventory?stockId=${owner.locationId}%23${product.variants[0]?.id}`);

  await getButton(page, 'Request 11 from Riverside').click();
  await getButton(page, 'Request').click();

  await expect(page.getByRole('heading', { name: 'TR-000001' })).toBeVisible();
  await expect(page.getByText('Riverside has 64 boxes')).toBeVisible();
});
