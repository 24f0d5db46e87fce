import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { LastPrice } from '@/services/api/generated';

/** Names the vendor that was paid only when it is not `vendorName`. */
export function LastPriceText({
  lastPrice,
  vendorName,
}: {
  lastPrice: LastPrice;
  vendorName: string;
}) {
  const { t } = useTranslation();
  const { formatDate, formatUnitCost } = useFormatters();
  const key = lastPrice.vendorName === vendorName ? 'lastPaid' : 'lastPaidElsewhere';
  return (
    <Text variant="secondary" color="muted" style={styles.text}>
      {t(`vendors.items.${key}`, {
        price: formatUnitCost(lastPrice.unitCost),
        date: formatDate(lastPrice.receivedAt),
        vendorName: lastPrice.vendorName,
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
