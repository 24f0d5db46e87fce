import type { Page } from '@playwright/test';

import {
  adjustStock,
  createProduct,
  getStockLevel,
  listStockLevels,
  type StockLevel,
} from '@/services/api/generated';

import type { Account, Owner } from './accounts';

interface StockItem {
  name?: string;
  sku?: string;
  unit?: string;
  categoryId?: string;
  onHand: number;
  reorderThreshold: number;
}

/** Creates a product, by default nitrile gloves, that is stocked at the owner's first location. */
export async function createStockLevel(
  { client, locationId }: Owner,
  item: StockItem,
): Promise<StockLevel> {
  const { name = 'Nitrile gloves', sku = 'GLV-NIT-M', unit = 'box', categoryId } = item;
  const stockLevels = [
    { locationId, openingQuantity: item.onHand, reorderThreshold: item.reorderThreshold },
  ];
  await createProduct({
    client,
    body: { name, unit, categoryId, variants: [{ sku, unitCost: '14.50', stockLevels }] },
  });
  const [level] = (await listStockLevels({ client, query: { locationId, search: sku } })).data
    .items;
  if (!level) throw new Error(`location ${locationId} has no stock level with SKU ${sku}`);
  return level;
}

export async function fetchStockLevel(
  { client }: Account,
  { id }: StockLevel,
): Promise<StockLevel> {
  return (await getStockLevel({ client, path: { id } })).data;
}

/** Records a use through the API, as another device would. */
export async function recordUse(account: Account, level: StockLevel, quantity: number) {
  const { version } = await fetchStockLevel(account, level);
  await adjustStock({
    client: account.client,
    path: { id: level.id },
    body: { quantity: -quantity, reason: 'used', version },
  });
}

export const getDetailPath = ({ id }: StockLevel) => `/inventory?stockId=${encodeURIComponent(id)}`;

export const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const getOnHandTile = (page: Page, onHand: number) =>
  page.getByRole('group', { name: `On hand: ${onHand}`, exact: true });

/** Opens the Adjust sheet of the visible stock detail and types `quantity`. */
export async function enterAdjustment(page: Page, quantity: number) {
  await getButton(page, 'Adjust').click();
  await page.getByRole('textbox', { name: 'Quantity' }).fill(String(quantity));
}

/** Creates three rows that test a layout: a long name with six-digit figures, none left, and no threshold. */
export async function createLongNamedStock(owner: Owner) {
  await createStockLevel(owner, {
    name: 'Self-sealing sterilization pouches with dual process indicators, 5.25 × 10 in',
    sku: 'STR-SELFSEAL-525X10-DUAL-200',
    unit: 'carton of 200',
    onHand: 198_656,
    reorderThreshold: 250_000,
  });
  await createStockLevel(owner, { onHand: 0, reorderThreshold: 10 });
  await createStockLevel(owner, {
    name: 'Cotton rolls',
    sku: 'COT-2',
    onHand: 78_580,
    reorderThreshold: 0,
  });
}
