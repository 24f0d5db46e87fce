import { randomUUID } from 'node:crypto';

import type { Vendor, VendorCatalogEntry, VendorItem } from '@/services/api/generated';

import { buildVariantOption } from './orderBuilders';

export function buildVendor(overrides: Partial<Vendor> = {}): Vendor {
  return {
    id: randomUUID(),
    name: 'Harbor Dental Supply',
    contactName: '',
    email: '',
    phone: '',
    accountNumber: '',
    notes: '',
    archived: false,
    itemCount: 0,
    openOrderCount: 0,
    ...overrides,
  };
}

/** Nitrile gloves by the case of 10 boxes. */
export function buildVendorCatalogEntry(
  vendorId: string,
  item: Partial<VendorItem> = {},
): VendorCatalogEntry {
  const { variant } = buildVariantOption();
  return {
    variant,
    item: {
      id: randomUUID(),
      vendorId,
      variantId: variant.id,
      itemNumber: 'HD-5512',
      packSize: 10,
      packPrice: '145.00',
      unitCost: '14.50',
      ...item,
    },
  };
}
