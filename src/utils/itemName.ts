/** "Nitrile gloves, M", or the product's name alone for an unnamed variant. */
export function formatItemName(productName: string, variantName: string): string {
  return variantName ? `${productName}, ${variantName}` : productName;
}
