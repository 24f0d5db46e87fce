import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { splitIntoPacks, type Pack } from './packPricing';

export function usePackText() {
  const { t } = useTranslation();
  const { formatQuantity, formatUnit, formatUnitCost } = useFormatters();

  /** "4 cases of 10", or "4 cases of 10 + 3" with loose units. */
  function formatPacks(quantity: number, packSize: number) {
    const { packCount, looseCount } = splitIntoPacks(quantity, packSize);
    const packs = t('orders.packs.count', { count: packCount, packSize });
    return looseCount > 0 ? t('orders.packs.withLoose', { packs, looseCount }) : packs;
  }

  return {
    formatPacks,
    /** "4 cases of 10 = 40 boxes", or "40 boxes" for single units. */
    formatConversion: (quantity: number, packSize: number, unit: string) =>
      packSize === 1 || quantity < packSize
        ? formatQuantity(quantity, unit)
        : t('orders.packs.conversion', {
            packs: formatPacks(quantity, packSize),
            quantity: formatQuantity(quantity, unit),
          }),
    /** "$120.00 / case of 10", or "$14.50 / box". */
    formatPackPrice: ({ packSize, packPrice }: Pack, unit: string) =>
      t('orders.packs.price', {
        price: formatUnitCost(packPrice),
        pack: packSize === 1 ? formatUnit(1, unit) : t('orders.packs.name', { packSize }),
      }),
  };
}
