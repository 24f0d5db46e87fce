import { t } from 'i18next';
import * as z from 'zod';

import type { PurchaseOrder } from '@/services/api/generated';

const changeActionSchema = z
  .enum([
    'updated',
    'submitted',
    'approved',
    'rejected',
    'sent',
    'cancelled',
    'received',
    'reconciled',
  ])
  .catch('updated');

/** True for a refusal that means the order changed after it was loaded. */
export const isOrderConflict = ({ code }: { code?: string }) =>
  code === 'version_conflict' || code === 'wrong_status';

/** "Lee Chen has just approved PO-000012." */
export function describeLatestChange({ refNo, timeline, createdByName }: PurchaseOrder): string {
  const event = timeline.at(-1);
  return t(`orders.changes.${changeActionSchema.parse(event?.action)}`, {
    refNo,
    name: event?.memberName ?? createdByName,
  });
}
