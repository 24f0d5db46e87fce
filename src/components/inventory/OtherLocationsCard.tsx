import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, ListRow, Row } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsGranted } from '@/hooks/useIsGranted';
import { useIncomingStock, useOtherLocationQuantities } from '@/hooks/useStock';
import type { LocationQuantity, StockLevel } from '@/services/api/generated';

/** Opens a new transfer. A low row asks for what, with incoming stock, reaches twice its threshold. */
function RequestButton({ level, source }: { level: StockLevel; source: LocationQuantity }) {
  const { t } = useTranslation();
  const { onOrder = 0, inTransit = 0 } = useIncomingStock(level.id).data ?? {};
  const shortfall = 2 * level.reorderThreshold - level.onHand - onOrder - inTransit;
  const hasShortfall = level.isLow && shortfall > 0;
  const quantity = hasShortfall ? Math.min(shortfall, source.onHand) : 1;
  const label = hasShortfall
    ? t('inventory.otherLocations.requestQuantity', { quantity })
    : t('inventory.otherLocations.request');
  const params = {
    fromLocationId: source.locationId,
    toLocationId: level.locationId,
    variantId: level.variantId,
    quantity,
  };

  return (
    <Button
      variant="secondary"
      isCompact
      icon="swap-horizontal-outline"
      label={label}
      accessibilityLabel={t('inventory.otherLocations.requestLabel', {
        action: label,
        location: source.locationName,
      })}
      onPress={() => router.navigate({ pathname: '/transfers/new', params }, { withAnchor: true })}
      style={styles.requestButton}
    />
  );
}

interface OtherLocationsCardProps {
  level: StockLevel;
  onOpen: (stockId: string) => void;
}

export function OtherLocationsCard({ level, onOpen }: OtherLocationsCardProps) {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatters();
  const { data: sources, isLoadingError, refetch } = useOtherLocationQuantities(level.id);
  const canRequest = useIsGranted('transfers') && !level.archived;

  if (isLoadingError) {
    return (
      <Banner
        tone="warning"
        message={t('inventory.otherLocations.failed')}
        action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!sources?.length) return null;

  return (
    <Card variant="rows" title={t('inventory.otherLocations.title')}>
      {sources.map((source) => {
        const { locationName, stockLevelId } = source;
        const quantity = formatQuantity(source.onHand, level.unit);
        const hasButton = canRequest && source.onHand > 0;
        return (
          <Row key={source.locationId} gap="none">
            <Column flex={1}>
              <ListRow
                title={locationName}
                subtitle={t('inventory.otherLocations.onHand', { quantity })}
                accessibilityLabel={t('inventory.otherLocations.label', {
                  location: locationName,
                  quantity,
                })}
                hasChevron={stockLevelId !== undefined && !hasButton}
                onPress={stockLevelId ? () => onOpen(stockLevelId) : undefined}
              />
            </Column>
            {hasButton && <RequestButton level={level} source={source} />}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ requestButton: { maxWidth: '50%', marginRight: spacing.lg } });
