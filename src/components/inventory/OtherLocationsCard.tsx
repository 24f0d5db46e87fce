import { useTranslation } from 'react-i18next';

import { Banner, Card, ListRow, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useOtherLocationQuantities } from '@/hooks/useStock';
import type { StockLevel } from '@/services/api/generated';

interface OtherLocationsCardProps {
  level: StockLevel;
  onOpen: (stockId: string) => void;
}

export function OtherLocationsCard({ level, onOpen }: OtherLocationsCardProps) {
  const { t } = useTranslation();
  const { formatNumber, formatQuantity } = useFormatters();
  const { data: quantities, isLoadingError, refetch } = useOtherLocationQuantities(level.id);

  if (isLoadingError) {
    return (
      <Banner
        tone="warning"
        message={t('inventory.otherLocations.failed')}
        action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!quantities?.length) return null;

  return (
    <Card variant="rows" title={t('inventory.otherLocations.title')}>
      {quantities.map(({ locationId, locationName, onHand, stockLevelId }) => (
        <ListRow
          key={locationId}
          title={locationName}
          accessibilityLabel={t('inventory.otherLocations.label', {
            location: locationName,
            quantity: formatQuantity(onHand, level.unit),
          })}
          trailing={<Text variant="figure">{formatNumber(onHand)}</Text>}
          hasChevron={stockLevelId !== undefined}
          onPress={stockLevelId ? () => onOpen(stockLevelId) : undefined}
        />
      ))}
    </Card>
  );
}
