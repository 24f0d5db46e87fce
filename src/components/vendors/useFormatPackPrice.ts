import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { VendorItem } from '@/services/api/generated';

export type PackPrice = Pick<VendorItem, 'packSize' | 'packPrice' | 'unitCost'>;

function getUnitPriceKey(unit: string) {
  if (/^(each|ea)$/i.test(unit)) return 'each';
  // The article before a vowel or digit depends on pronunciation.
  return /^[aeiou\d]/i.test(unit) ? 'perUnit' : 'withArticle';
}

/** Returns a function that gives "Case of 10 at $145.00 = $14.50 a box", or "$14.50 a box" for a pack of 1. */
export function useFormatPackPrice() {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  return ({ packSize, packPrice, unitCost }: PackPrice, unit: string) => {
    const unitPrice = t(`vendors.price.${getUnitPriceKey(unit)}`, {
      price: formatUnitCost(unitCost),
      unit,
    });
    if (packSize === 1) return unitPrice;
    return t('vendors.price.pack', { packSize, packPrice: formatUnitCost(packPrice), unitPrice });
  };
}
