import * as z from 'zod';

import type { ActivityEntry, MovementReason } from '@/services/api/generated';
import { zMovementReason } from '@/services/api/generated/zod.gen';

import {
  describeChange,
  parseSnapshots,
  type Describer,
  type DescriberContext,
  type EntryDescription,
} from './describer';

const snapshotShape = { onHand: z.number(), reorderThreshold: z.number() };

function describeAdjustment(
  { entityName: name }: ActivityEntry,
  { t }: DescriberContext,
  {
    reason,
    onHandBefore,
    onHandAfter,
  }: { reason?: MovementReason; onHandBefore: number; onHandAfter: number },
): EntryDescription {
  const values = { name, count: Math.abs(onHandAfter - onHandBefore) };
  switch (reason) {
    case 'used':
      return {
        icon: 'remove-circle-outline',
        tone: 'gray',
        sentence: t('activity.stock.used', values),
      };
    case 'damaged':
    case 'expired':
      return {
        icon: 'alert-circle-outline',
        tone: 'red',
        sentence: t('activity.stock.wroteOff', values),
      };
    case 'count_correction':
      return {
        icon: 'clipboard-outline',
        tone: 'blue',
        sentence: t('activity.stock.counted', { name, count: onHandAfter }),
      };
    case 'opening_balance':
      return { icon: 'flag-outline', tone: 'green', sentence: t('activity.stock.opened', values) };
    case 'receipt':
      return {
        icon: 'download-outline',
        tone: 'green',
        sentence: t('activity.stock.received', values),
      };
    case 'reconciliation':
      return {
        icon: 'git-compare-outline',
        tone: 'amber',
        sentence: t('activity.stock.reconciled', { name }),
      };
    case 'transfer_out':
      return { icon: 'car-outline', tone: 'indigo', sentence: t('activity.stock.sent', values) };
    case 'transfer_in':
      return {
        icon: 'download-outline',
        tone: 'indigo',
        sentence: t('activity.stock.transferredIn', values),
      };
    case 'transfer_loss':
      return {
        icon: 'alert-circle-outline',
        tone: 'red',
        sentence: t('activity.stock.lost', values),
      };
    default:
      return onHandAfter > onHandBefore
        ? { icon: 'add-circle-outline', tone: 'green', sentence: t('activity.stock.added', values) }
        : {
            icon: 'remove-circle-outline',
            tone: 'gray',
            sentence: t('activity.stock.removed', values),
          };
  }
}

export const describeStockLevel: Describer = (entry, context) => {
  const { t, formatters } = context;
  const { before, after } = parseSnapshots(entry, snapshotShape);
  const name = entry.entityName;
  const describeCountChange = (label: string, from = 0, to = 0) =>
    describeChange(t, label, formatters.formatNumber(from), formatters.formatNumber(to));

  if (entry.action === 'threshold_changed' && after?.reorderThreshold !== undefined) {
    const count = after.reorderThreshold;
    return {
      icon: 'options-outline',
      tone: 'amber',
      sentence:
        count > 0
          ? t('activity.stock.thresholdSet', { name, count })
          : t('activity.stock.thresholdCleared', { name }),
      details: [
        describeCountChange(t('activity.fields.threshold'), before?.reorderThreshold, count),
      ],
    };
  }

  if (before?.onHand === undefined || after?.onHand === undefined) return undefined;
  const quantityChange = describeCountChange(
    t('activity.fields.onHand'),
    before.onHand,
    after.onHand,
  );

  if (entry.action === 'adjustment_undone') {
    return {
      icon: 'arrow-undo-outline',
      tone: 'indigo',
      sentence: t('activity.stock.undone', { name }),
      details: [quantityChange],
    };
  }
  if (entry.action !== 'adjusted') return undefined;

  const reason = zMovementReason.safeParse(entry.reason).data;
  const reasonDetail =
    reason &&
    t('activity.value', {
      label: t('activity.fields.reason'),
      value: t(`activity.stock.reasons.${reason}`),
    });
  return {
    ...describeAdjustment(entry, context, {
      reason,
      onHandBefore: before.onHand,
      onHandAfter: after.onHand,
    }),
    details: [quantityChange, reasonDetail],
  };
};
