import type { ImportField } from '@/services/api/generated';

/** The fields that a column can fill, in display order. */
export const IMPORTED_FIELDS = [
  'sku',
  'product_name',
  'variant_name',
  'category',
  'unit',
  'unit_cost',
  'quantity',
  'reorder_threshold',
] as const satisfies ImportField[];
