import { useTranslation } from 'react-i18next';

import { Row, StatusBadge } from '@/components/ui';
import type { StockTotals } from '@/services/api/generated';

export function LocationStatus({
  totals: { unitCount, lowStockCount, outOfStockCount },
}: {
  totals: StockTotals;
}) {
  const { t } = useTranslation();
  if (lowStockCount > 0) {
    return (
      <Row gap="xs" justify="flex-end" wrap>
        {outOfStockCount > 0 && (
          <StatusBadge
            tone="red"
            label={t('dashboard.locations.out', { count: outOfStockCount })}
          />
        )}
        <StatusBadge tone="amber" label={t('dashboard.locations.low', { count: lowStockCount })} />
      </Row>
    );
  }
  if (unitCount === 0) return <StatusBadge tone="gray" label={t('dashboard.locations.empty')} />;
  return <StatusBadge tone="green" label={t('dashboard.locations.stocked')} />;
}
