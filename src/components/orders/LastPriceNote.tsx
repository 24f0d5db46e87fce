import { useTranslation } from 'react-i18next';

import { Row, StatusBadge, Text } from '@/components/ui';
import { useFormatters } from '@/hooks/useFormatters';
import type { LastPrice } from '@/services/api/generated';

interface LastPriceNoteProps {
  lastPrice: LastPrice;
  unit: string;
  increasePercent: string | undefined;
}

export function LastPriceNote({ lastPrice, unit, increasePercent }: LastPriceNoteProps) {
  const { t } = useTranslation();
  const { formatDate, formatUnit, formatUnitCost } = useFormatters();
  return (
    <Row wrap gap="xs">
      <Text variant="secondary" color="muted">
        {t('orders.lines.lastPaid', {
          price: formatUnitCost(lastPrice.unitCost),
          unit: formatUnit(1, unit),
          date: formatDate(lastPrice.receivedAt),
        })}
      </Text>
      {increasePercent && (
        <StatusBadge tone="red" label={t('orders.lines.increase', { percent: increasePercent })} />
      )}
    </Row>
  );
}
