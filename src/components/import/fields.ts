import type { ImportField, ImportKind } from '@/services/api/generated';

/** The fields that a column can fill, in display order. */
export const FIELDS_BY_KIND: Record<ImportKind, ImportField[]> = {
  products: [
    'sku',
    'product_name',
    'variant_name',
    'category',
    'unit',
    'unit_cost',
    'quantity',
    'reorder_threshold',
  ],
  price_list: ['sku', 'vendor_name', 'vendor_item_number', 'pack_size', 'pack_price', 'unit_price'],
};
