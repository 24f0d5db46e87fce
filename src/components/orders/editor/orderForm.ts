import type { Control, UseFormReturn } from 'react-hook-form';
import { t } from 'i18next';
import * as z from 'zod';

import type {
  LastPrice,
  OrderLine,
  PurchaseOrder,
  PurchaseOrderInput,
  VariantOption,
} from '@/services/api/generated';
import {
  zOrderLineInput,
  zPositiveQuantity,
  zPurchaseOrderInput,
} from '@/services/api/generated/zod.gen';
import { formatItemName } from '@/utils/itemName';

import { formatLineName } from '../lineTable';

/** What a line shows about its variant. It is not sent. */
export interface LineItem {
  name: string;
  sku: string;
  unit: string;
  lastPrice?: LastPrice;
}

const lineSchema = zOrderLineInput
  .pick({ variantId: true, packSize: true, packPrice: true, vendorItemNumber: true })
  .required()
  .extend({ packCount: zPositiveQuantity, item: z.custom<LineItem>() })
  .refine((line) => zPositiveQuantity.safeParse(line.packCount * line.packSize).success, {
    path: ['packCount'],
    error: () => t('orders.editor.errors.quantityTooLarge'),
  })
  .transform(({ variantId, packCount, packSize, packPrice, vendorItemNumber }) => ({
    variantId,
    qtyOrdered: packCount * packSize,
    packSize,
    packPrice,
    vendorItemNumber,
  }));

export const orderFormSchema = zPurchaseOrderInput
  .pick({ vendorId: true, locationId: true, expectedDate: true, note: true })
  .required()
  .extend({
    lines: z.array(lineSchema).min(1, { error: () => t('orders.editor.errors.noLines') }),
  });

export type OrderFormValues = z.input<typeof orderFormSchema>;
export type LineValues = OrderFormValues['lines'][number];
export type OrderFormReturn = UseFormReturn<OrderFormValues, unknown, PurchaseOrderInput>;
export type OrderFormControl = Control<OrderFormValues, unknown, PurchaseOrderInput>;

/** The vendor's cheapest pack, or single units at the catalog's cost. */
export const getDefaultPack = ({ variant, vendorItems: [vendorItem] }: VariantOption) => ({
  packSize: vendorItem?.packSize ?? 1,
  packPrice: vendorItem?.packPrice ?? variant.unitCost,
  vendorItemNumber: vendorItem?.itemNumber ?? '',
});

export function buildNewLine(option: VariantOption): LineValues {
  const { id, productName, name, sku, unit } = option.variant;
  return {
    ...getDefaultPack(option),
    variantId: id,
    packCount: 1,
    item: { name: formatItemName(productName, name), sku, unit, lastPrice: option.lastPrice },
  };
}

const buildSavedLine = (line: OrderLine): LineValues => ({
  variantId: line.variantId,
  packCount: line.qtyOrdered / line.packSize,
  packSize: line.packSize,
  packPrice: line.packPrice,
  vendorItemNumber: line.vendorItemNumber,
  item: { name: formatLineName(line), sku: line.sku, unit: line.unit, lastPrice: line.lastPrice },
});

export const buildDraftValues = (order: PurchaseOrder): OrderFormValues => ({
  vendorId: order.vendorId,
  locationId: order.locationId,
  expectedDate: order.expectedDate ?? null,
  note: order.note,
  lines: order.lines.map(buildSavedLine),
});
