import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AddToDraftButton } from '@/components/orders/AddToDraftButton';
import { Card, Column, createStylesHook, ListRow, Row, StatusBadge, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsGranted } from '@/hooks/useIsGranted';
import type { Product, Variant, VariantStockLevel } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

interface VariantStockCardProps {
  product: Product;
  variant: Variant;
  /** The product's summary already shows an only variant's SKU and cost. */
  isOnlyVariant: boolean;
}

export function VariantStockCard({ product, variant, isOnlyVariant }: VariantStockCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, sku, unitCost, stockLevels = [] } = variant;
  const { formatUnitCost } = useFormatters();
  const canOrder = useIsAllowed('addToDraftOrder') && !product.archived;
  return (
    <Card variant="rows" title={isOnlyVariant ? t('catalog.detail.stock') : undefined}>
      {!isOnlyVariant && (
        <Row gap="md" style={[styles.row, styles.header]}>
          <Column gap="none" flex={1}>
            <Text variant="cardTitle" role="heading">
              {name || sku}
            </Text>
            {name ? (
              <Text variant="secondary" color="muted">
                {sku}
              </Text>
            ) : null}
          </Column>
          <Text variant="bodyStrong" isTabular>
            {formatUnitCost(unitCost)}
          </Text>
        </Row>
      )}
      {stockLevels.map((level) => (
        <StockLevelRow key={level.id} level={level} />
      ))}
      {stockLevels.length === 0 && (
        <Text color="secondary" style={styles.row}>
          {t('catalog.detail.notStocked')}
        </Text>
      )}
      {canOrder && (
        <AddToDraftButton
          variantId={variant.id}
          variant="text"
          label={t('catalog.actions.addToDraft')}
          accessibilityLabel={t('catalog.actions.addNamedToDraft', {
            name: formatItemName(product.name, name),
          })}
        />
      )}
    </Card>
  );
}

function StockLevelRow({ level }: { level: VariantStockLevel }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { locations } = useSelectedLocation();
  const isInventoryGranted = useIsGranted('inventory');
  const { id: stockId, locationId, onHand, reorderThreshold, isLow } = level;
  const openStockLevel = () => router.push({ pathname: '/catalog/stock', params: { stockId } });
  return (
    <ListRow
      title={locations.find(({ id }) => id === locationId)?.name ?? t('common.location.label')}
      subtitle={
        reorderThreshold > 0
          ? t('catalog.detail.threshold', { threshold: reorderThreshold })
          : t('catalog.detail.noThreshold')
      }
      trailing={
        <Column gap="none" align="flex-end">
          <Text variant="figure">{formatNumber(onHand)}</Text>
          {isLow && onHand > 0 && <StatusBadge label={t('catalog.detail.low')} tone="amber" />}
          {isLow && onHand === 0 && <StatusBadge label={t('catalog.detail.out')} tone="red" />}
        </Column>
      }
      hasChevron={isInventoryGranted}
      onPress={isInventoryGranted ? openStockLevel : undefined}
    />
  );
}

const useStyles = createStylesHook(({ section }) => ({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  header: { backgroundColor: section.tint },
}));
