import type { Page } from '@playwright/test';

import {
  approveTransfer,
  createLocation,
  createTransfer,
  dispatchTransfer,
  listStockLevels,
  type StockLevel,
  type Transfer,
} from '@/services/api/generated';

import type { Account, Owner } from './accounts';

export async function addLocation({ client }: Owner, name: string): Promise<string> {
  return (await createLocation({ client, body: { name, type: 'clinic' } })).data.id;
}

/** Requests a quantity of each stock level for `toLocationId`. The levels share one location. */
export async function requestTransfer(
  { client }: Account,
  toLocationId: string,
  ...lines: [[StockLevel, number], ...[StockLevel, number][]]
): Promise<Transfer> {
  const body = {
    fromLocationId: lines[0][0].locationId,
    toLocationId,
    lines: lines.map(([{ variantId }, quantity]) => ({ variantId, quantity })),
  };
  return (await createTransfer({ client, body })).data;
}

/** Takes a requested transfer to `status`. */
export async function advanceTransfer(
  { client }: Account,
  { id }: Transfer,
  status: 'approved' | 'in_transit',
) {
  await approveTransfer({ client, path: { id } });
  if (status === 'in_transit') await dispatchTransfer({ client, path: { id } });
}

/** The quantity of `sku` by location name. */
export async function fetchQuantities({ client }: Account, sku: string) {
  const { items } = (await listStockLevels({ client, query: { search: sku } })).data;
  return Object.fromEntries(items.map(({ locationName, onHand }) => [locationName, onHand]));
}

export const getTransferPath = ({ id }: Transfer) => `/transfers?transferId=${id}`;

export const getQuantityInput = (page: Page, itemName = 'Nitrile gloves') =>
  page.getByRole('textbox', { name: `Quantity of ${itemName}` });

export async function chooseLocation(page: Page, field: 'From' | 'To', locationName: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}:`) }).click();
  await page.getByRole('radio', { name: locationName }).click();
}

export async function addItem(page: Page, itemName: string, quantity: number) {
  await page.getByRole('button', { name: 'Add items' }).click();
  await page.getByRole('checkbox', { name: itemName }).click();
  await page.getByRole('button', { name: 'Done', exact: true }).click();
  await getQuantityInput(page, itemName).fill(String(quantity));
}
