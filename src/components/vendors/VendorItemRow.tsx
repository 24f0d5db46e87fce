import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Column, ListRow, Row, StatusBadge, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { VendorCatalogEntry } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';
import { joinDetails } from '@/utils/joinDetails';

import { LastPriceText } from './LastPriceText';
import { useFormatPackPrice } from './useFormatPackPrice';

interface VendorItemRowProps {
  entry: VendorCatalogEntry;
  vendorName: string;
  /** Absent when the member may not edit prices. */
  onPress?: () => void;
}

export function VendorItemRow({
  entry: { variant, item, lastPrice },
  vendorName,
  onPress,
}: VendorItemRowProps) {
  const { t } = useTranslation();
  const formatPackPrice = useFormatPackPrice();
  const codes = [
    variant.sku,
    item?.itemNumber && t('vendors.items.itemNumber', { itemNumber: item.itemNumber }),
  ];
  return (
    <ListRow
      title={formatItemName(variant.productName, variant.name)}
      subtitle={joinDetails(...codes)}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <Column gap="xs" style={styles.prices}>
        {item ? (
          <Text weight="medium" isTabular>
            {formatPackPrice(item, variant.unit)}
          </Text>
        ) : (
          <Row>
            <StatusBadge label={t('vendors.items.noPrice')} tone="gray" />
          </Row>
        )}
        {lastPrice && (
          <Row wrap gap="xs">
            <LastPriceText lastPrice={lastPrice} vendorName={vendorName} />
            {item?.priceIncreasePercent ? (
              <StatusBadge
                label={t('vendors.items.increase', { percent: item.priceIncreasePercent })}
                tone="red"
              />
            ) : null}
          </Row>
        )}
      </Column>
    </ListRow>
  );
}

const styles = StyleSheet.create({ prices: { marginTop: spacing.xs } });
