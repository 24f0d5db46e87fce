import { useTranslation } from 'react-i18next';

import { AddToDraftButton } from '@/components/orders/AddToDraftButton';
import { Banner, Card, Row, StatTile } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import { useIncomingStock } from '@/hooks/useStock';
import type { StockLevel } from '@/services/api/generated';

const FIELDS = ['onOrder', 'inTransit'] as const;

export function IncomingStockCard({ level }: { level: StockLevel }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { data: incoming, isLoadingError, refetch } = useIncomingStock(level.id);

  return (
    <Card>
      {isLoadingError ? (
        <Banner
          tone="warning"
          message={t('inventory.incoming.failed')}
          action={{ label: t('common.actions.retry'), onPress: () => void refetch() }}
        />
      ) : (
        <Row wrap align="stretch">
          {FIELDS.map((field) => (
            <StatTile
              key={field}
              label={t(`inventory.incoming.${field}`)}
              value={incoming ? formatNumber(incoming[field]) : t('inventory.incoming.unknown')}
            />
          ))}
        </Row>
      )}
      {!level.archived && (
        <AddToDraftButton
          variant="secondary"
          label={t('inventory.incoming.addToDraft')}
          variantId={level.variantId}
          locationId={level.locationId}
        />
      )}
    </Card>
  );
}
