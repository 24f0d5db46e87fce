import { useTranslation } from 'react-i18next';

import { Meter, StatusBadge } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { StockLevel } from '@/services/api/generated';

const THRESHOLDS_PER_FULL_METER = 3;
const statusTones = { low: 'amber', out: 'red', archived: 'gray' } satisfies Record<string, Tone>;

export function getStockStatus(level: StockLevel): keyof typeof statusTones | undefined {
  if (level.archived) return 'archived';
  if (!level.isLow) return undefined;
  return level.onHand === 0 ? 'out' : 'low';
}

export function StockBadge({ level, isLong = false }: { level: StockLevel; isLong?: boolean }) {
  const { t } = useTranslation();
  const status = getStockStatus(level);
  if (!status) return null;
  const label = isLong ? t(`inventory.longStatus.${status}`) : t(`inventory.status.${status}`);
  return <StatusBadge label={label} tone={statusTones[status]} />;
}

/** Compares the quantity with the threshold. A row without a threshold has no meter. */
export function StockMeter({ level }: { level: StockLevel }) {
  const status = getStockStatus(level);
  if (level.reorderThreshold === 0) return null;
  return (
    <Meter
      fraction={level.onHand / (level.reorderThreshold * THRESHOLDS_PER_FULL_METER)}
      tone={status ? statusTones[status] : 'green'}
    />
  );
}
