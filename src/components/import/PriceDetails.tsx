import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatPackPrice } from '@/components/vendors/useFormatPackPrice';
import { useFormatters } from '@/hooks/useFormatters';
import type { ImportPrice } from '@/services/api/generated';

export function PriceDetails({ price, unit }: { price: ImportPrice; unit: string }) {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const formatPackPrice = useFormatPackPrice();
  const { packPrice, packPriceBefore = packPrice } = price;
  return (
    <>
      <Text variant="label" isTabular>
        {formatPackPrice(price, unit)}
      </Text>
      {packPriceBefore !== packPrice && (
        <Text variant="secondary" color="muted" isTabular>
          {t('imports.rows.priceChange', {
            before: formatUnitCost(packPriceBefore),
            after: formatUnitCost(packPrice),
          })}
        </Text>
      )}
    </>
  );
}
