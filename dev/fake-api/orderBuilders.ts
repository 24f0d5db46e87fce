import { randomUUID } from 'node:crypto';

import type {
  OrderLine,
  PurchaseOrder,
  VariantOption,
  VariantSummary,
} from '@/services/api/generated';

import { DEFAULT_LOCATION_ID } from './builders';

export function buildVariantOption(
  variant: Partial<VariantSummary> = {},
  overrides: Partial<Omit<VariantOption, 'variant'>> = {},
): VariantOption {
  return {
    variant: {
      id: randomUUID(),
      productId: randomUUID(),
      productName: 'Nitrile gloves',
      name: 'M',
      sku: 'GLV-NIT-M',
      unit: 'box',
      unitCost: '14.50',
      archived: false,
      ...variant,
    },
    vendorItems: [],
    ...overrides,
  };
}

/** Ten single boxes at 14.50, none received. */
export function buildOrderLine(overrides: Partial<OrderLine> = {}): OrderLine {
  const { qtyOrdered = 10, qtyReceived = 0 } = overrides;
  return {
    id: randomUUID(),
    variantId: randomUUID(),
    productName: 'Nitrile gloves',
    variantName: 'M',
    sku: 'GLV-NIT-M',
    unit: 'box',
    vendorItemNumber: '',
    qtyOrdered,
    qtyReceived,
    qtyOutstanding: Math.max(qtyOrdered - qtyReceived, 0),
    variance: qtyReceived - qtyOrdered,
    packSize: 1,
    packPrice: '14.50',
    unitCost: '14.50',
    total: '145.00',
    receivedTotal: '0.00',
    flagged: false,
    onHand: 6,
    ...overrides,
  };
}

/** A draft with one line and no allowed action. */
export function buildOrder(overrides: Partial<PurchaseOrder> = {}): PurchaseOrder {
  const { lines = [buildOrderLine()] } = overrides;
  return {
    id: randomUUID(),
    refNo: 'PO-000001',
    status: 'draft',
    vendorId: randomUUID(),
    vendorName: 'Northline Dental Supply',
    vendorEmail: '',
    locationId: DEFAULT_LOCATION_ID,
    locationName: 'Downtown',
    createdBy: randomUUID(),
    createdByName: 'Sam Okafor',
    createdAt: '2027-01-04T15:00:00Z',
    isOverdue: false,
    lineCount: lines.length,
    total: '145.00',
    receivedTotal: '0.00',
    outstandingTotal: '145.00',
    version: 1,
    allowedActions: [],
    note: '',
    lines,
    receipts: [],
    timeline: [],
    ...overrides,
  };
}
