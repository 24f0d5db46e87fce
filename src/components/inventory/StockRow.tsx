import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CategoryTile } from '@/components/catalog/CategoryTile';
import { Column, ListRow, Row, SwipeRow, Text, useLayout } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { StockLevel } from '@/services/api/generated';
import { joinDetails } from '@/utils/joinDetails';

import { formatLevelName } from './stockLevelText';
import { getStockStatus, StockBadge, StockMeter } from './StockStatus';

const MIN_WIDTH_WITH_WIDE_PANE = 1100;
const MAX_INLINE_DIGITS = 6;

interface StockRowProps {
  level: StockLevel;
  isSelected: boolean;
  showsLocation: boolean;
  canRecordUse: boolean;
  onOpen: (stockId: string) => void;
  onRecordUse: (level: StockLevel) => void;
}

/** Memoized, so that a change to one stock level renders one row. */
export const StockRow = memo(function StockRow({
  level,
  isSelected,
  showsLocation,
  canRecordUse,
  onOpen,
  onRecordUse,
}: StockRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const { width } = useWindowDimensions();
  const { isSmallPhone, isCompact, isExpanded, hasLargeText } = useLayout();
  const isNarrowPane = isExpanded && width < MIN_WIDTH_WITH_WIDE_PANE;
  const hasTile = !isSmallPhone && !isNarrowPane && !hasLargeText;
  const isBadgeUnderName = isCompact || isNarrowPane;

  const name = formatLevelName(level);
  const status = getStockStatus(level);
  const hasLongFigures = `${level.onHand}${level.reorderThreshold}`.length > MAX_INLINE_DIGITS;
  const detailColor = isSelected ? 'muted' : 'secondary';
  const rowLabel = t('inventory.row.label', {
    name,
    sku: level.sku,
    location: level.locationName,
    quantity: formatQuantity(level.onHand, level.unit),
  });

  return (
    <SwipeRow
      itemKey={level.id}
      disabled={!canRecordUse || level.onHand === 0}
      action={{
        label: t('inventory.useOne.label'),
        icon: 'remove-circle-outline',
        onPress: () => onRecordUse(level),
      }}
    >
      <ListRow
        title={name}
        accessibilityLabel={
          status ? `${rowLabel}, ${t(`inventory.longStatus.${status}`)}` : rowLabel
        }
        isSelected={isSelected}
        onPress={() => onOpen(level.id)}
        leading={hasTile && <CategoryTile categoryId={level.categoryId} />}
        trailing={
          <>
            {!isBadgeUnderName && <StockBadge level={level} />}
            <Column gap="xs" style={styles.quantity}>
              <View style={hasLongFigures ? styles.stackedFigures : styles.inlineFigures}>
                <Text variant="figure">{formatNumber(level.onHand)}</Text>
                {level.reorderThreshold > 0 && (
                  <Text variant="secondary" color={detailColor}>
                    {t('inventory.row.minimum', { threshold: level.reorderThreshold })}
                  </Text>
                )}
              </View>
              <StockMeter level={level} />
            </Column>
          </>
        }
      >
        <Row>
          {isBadgeUnderName && <StockBadge level={level} />}
          <Text variant="secondary" color={detailColor} numberOfLines={1} style={styles.details}>
            {showsLocation ? (
              <>
                <Text variant="secondary" color="muted" weight="medium">
                  {level.locationName}
                </Text>
                {` · ${level.sku}`}
              </>
            ) : (
              joinDetails(level.sku, isBadgeUnderName ? undefined : level.unit)
            )}
          </Text>
        </Row>
      </ListRow>
    </SwipeRow>
  );
});

const styles = StyleSheet.create({
  details: { flex: 1 },
  quantity: { minWidth: 72 },
  inlineFigures: {
    flexDirection: 'row',
    alignItems: 'baseline',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  stackedFigures: { alignItems: 'flex-end' },
});
