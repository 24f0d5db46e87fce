import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { VariantOption } from '@/services/api/generated';

import { getDefaultPack } from './orderForm';

export function OptionPrice({ option }: { option: VariantOption }) {
  const { t } = useTranslation();
  const { formatUnitCost } = useFormatters();
  const { packPrice, packSize } = getDefaultPack(option);
  return (
    <>
      <Text variant="bodyStrong" isTabular>
        {formatUnitCost(packPrice)}
      </Text>
      {packSize > 1 && (
        <Text variant="secondary" color="muted" align="right">
          {t('orders.packs.name', { packSize })}
        </Text>
      )}
      {option.onHand !== undefined && (
        <Text variant="secondary" color={option.isLow ? 'amber' : 'muted'} align="right">
          {t(option.isLow ? 'orders.editor.onHandLow' : 'orders.editor.onHand', {
            count: option.onHand,
          })}
        </Text>
      )}
    </>
  );
}
