import type { Locator, Page } from '@playwright/test';

import { createProduct, type ProductInput } from '@/services/api/generated';

import type { Owner } from './accounts';

/** Creates "Nitrile gloves" with 12 boxes and a threshold of 10 at the owner's first location. */
export async function createStockedProduct(owner: Owner, overrides: Partial<ProductInput> = {}) {
  const stockLevels = [{ locationId: owner.locationId, openingQuantity: 12, reorderThreshold: 10 }];
  const { data } = await createProduct({
    client: owner.client,
    body: {
      name: 'Nitrile gloves',
      unit: 'box',
      variants: [{ sku: 'GLV-NIT', unitCost: '14.50', stockLevels }],
      ...overrides,
    },
  });
  return data;
}

export const getButton = (parent: Page | Locator, name: string | RegExp) =>
  parent.getByRole('button', { name, exact: true });

export const getTextbox = (page: Page, name: string) =>
  page.getByRole('textbox', { name, exact: true });
