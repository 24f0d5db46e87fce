import { t } from 'i18next';

import type { StockLevel } from '@/services/api/generated';
import { formatItemName } from '@/utils/itemName';

export function formatLevelName({ productName, variantName }: StockLevel): string {
  return formatItemName(productName, variantName);
}

/** Names the fields that another write changed between two versions of a row. */
export function describeConflict(before: StockLevel, after: StockLevel): string {
  const changes = (['onHand', 'reorderThreshold'] as const)
    .filter((field) => before[field] !== after[field])
    .map((field) =>
      t(`inventory.conflict.${field}`, { before: before[field], after: after[field] }),
    );
  return [...changes, t('inventory.conflict.retry')].join(' ');
}
