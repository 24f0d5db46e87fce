import { randomUUID } from 'node:crypto';

import type { Product, Variant, VariantStockLevel } from '@/services/api/generated';

import { DEFAULT_LOCATION_ID } from './builders';

export function buildVariantStockLevel(
  overrides: Partial<VariantStockLevel> = {},
): VariantStockLevel {
  const { locationId = DEFAULT_LOCATION_ID } = overrides;
  return {
    id: `${locationId}#${randomUUID()}`,
    locationId,
    onHand: 12,
    reorderThreshold: 10,
    isLow: false,
    ...overrides,
  };
}

/** A product with one unnamed variant, unless `variants` describes others. */
export function buildProduct(
  overrides: Partial<Omit<Product, 'variants'>> = {},
  variants: Partial<Variant>[] = [{}],
): Product {
  const { id = randomUUID() } = overrides;
  return {
    id,
    name: 'Nitrile gloves',
    unit: 'box',
    archived: false,
    version: 1,
    ...overrides,
    variants: variants.map((variant) => ({
      id: randomUUID(),
      productId: id,
      name: '',
      sku: 'GLV-NIT',
      unitCost: '14.50',
      archived: false,
      stockLevels: [buildVariantStockLevel()],
      ...variant,
    })),
  };
}
