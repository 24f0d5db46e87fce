import type { Product, Variant } from '@/services/api/generated';

import type { ProductFormValues, VariantFormValues } from './productFormSchema';

export function buildOpeningStockValues(locationId: string) {
  return { locationId, openingQuantity: '', reorderThreshold: '' };
}

export function buildNewVariantValues(
  locationIds: string[],
  { sku = '', unitCost = '' } = {},
): VariantFormValues {
  return { name: '', sku, unitCost, stockLevels: locationIds.map(buildOpeningStockValues) };
}

export function buildVariantValues({ id, name, sku, unitCost }: Variant): VariantFormValues {
  return { variantId: id, name, sku, unitCost, stockLevels: [] };
}

export function buildProductValues(product: Product): ProductFormValues {
  return {
    name: product.name,
    unit: product.unit,
    categoryId: product.categoryId ?? '',
    defaultVendorId: product.defaultVendorId ?? '',
    version: product.version,
    variants: product.variants.filter((variant) => !variant.archived).map(buildVariantValues),
  };
}
