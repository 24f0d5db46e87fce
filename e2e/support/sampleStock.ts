import {
  adjustStock,
  type AdjustStockInput,
  createLocation,
  createProduct,
  listStockLevels,
} from '@/services/api/generated';

import type { Account, Owner } from './accounts';

/** Adds Riverside, and stocks gloves at $14.50: 12 at Downtown and 4 at Riverside, with thresholds of 10. */
export async function createSampleStock({ client, locationId }: Owner) {
  const { data: riverside } = await createLocation({
    client,
    body: { name: 'Riverside', type: 'clinic' },
  });
  const stockLevels = [
    { locationId, openingQuantity: 12, reorderThreshold: 10 },
    { locationId: riverside.id, openingQuantity: 4, reorderThreshold: 10 },
  ];
  await createProduct({
    client,
    body: {
      name: 'Nitrile gloves',
      unit: 'box',
      variants: [{ name: 'M', sku: 'GLV-NIT-M', unitCost: '14.50', stockLevels }],
    },
  });
}

/** Adjusts the first stock level at `locationId` as `account`. */
export async function adjustSampleStock(
  { client }: Account,
  locationId: string,
  adjustment: Omit<AdjustStockInput, 'version'>,
) {
  const [level] = (await listStockLevels({ client, query: { locationId } })).data.items;
  if (!level) throw new Error(`location ${locationId} has no stock level`);
  await adjustStock({
    client,
    path: { id: level.id },
    body: { ...adjustment, version: level.version },
  });
}
