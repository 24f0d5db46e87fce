import type { ProductFormValues, VariantFormValues } from './productFormSchema';

interface Revisions<Value> {
  /** The stored value when editing began. */
  base: Value;
  /** The value in the form. */
  local: Value;
  /** The stored value now. */
  remote: Value;
}

function mergeField<Value, Key extends keyof Value>(revisions: Revisions<Value>, key: Key) {
  const { base, local, remote } = revisions;
  return local[key] === base[key] ? remote[key] : local[key];
}

function findVariant(product: ProductFormValues, { variantId }: VariantFormValues) {
  return product.variants.find((variant) => variant.variantId === variantId);
}

function isVariantEdited(base: VariantFormValues, local: VariantFormValues): boolean {
  return (
    local.name !== base.name ||
    local.sku !== base.sku ||
    local.unitCost !== base.unitCost ||
    local.stockLevels.length > 0
  );
}

/** Returns undefined for a variant that was removed remotely and not edited locally. */
function mergeVariant(products: Revisions<ProductFormValues>, local: VariantFormValues) {
  const base = findVariant(products.base, local);
  const remote = findVariant(products.remote, local);
  if (!base) return local;
  if (!remote) return isVariantEdited(base, local) ? local : undefined;

  const revisions = { base, local, remote };
  return {
    ...local,
    name: mergeField(revisions, 'name'),
    sku: mergeField(revisions, 'sku'),
    unitCost: mergeField(revisions, 'unitCost'),
  };
}

/**
 * A three-way merge in which local edits win. An update replaces the whole product, so resending
 * the form with only a newer version would revert remote edits and archive remotely added variants.
 */
export function mergeProductValues(revisions: Revisions<ProductFormValues>): ProductFormValues {
  const { base, local, remote } = revisions;
  const variants = [
    ...local.variants.flatMap((variant) => mergeVariant(revisions, variant) ?? []),
    ...remote.variants.filter(
      (variant) => !findVariant(base, variant) && !findVariant(local, variant),
    ),
  ];
  return {
    name: mergeField(revisions, 'name'),
    unit: mergeField(revisions, 'unit'),
    categoryId: mergeField(revisions, 'categoryId'),
    defaultVendorId: mergeField(revisions, 'defaultVendorId'),
    version: remote.version,
    // Each side may have removed the variant that the other kept.
    variants: variants.length > 0 ? variants : local.variants,
  };
}
