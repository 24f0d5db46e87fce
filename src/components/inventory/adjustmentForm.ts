import { t } from 'i18next';
import * as z from 'zod';

import type { AdjustmentReason } from '@/services/api/generated';
import { zAdjustmentReason, zNote, zQuantity } from '@/services/api/generated/zod.gen';

export const ADJUSTMENT_MODES = ['remove', 'add', 'set'] as const;
export type AdjustmentMode = (typeof ADJUSTMENT_MODES)[number];

export const MAX_QUANTITY = zQuantity.maxValue ?? undefined;

/** The first reason of each mode is its default. */
export const REASONS_BY_MODE = {
  remove: ['used', 'damaged', 'expired', 'count_correction', 'other'],
  add: ['count_correction', 'other'],
  set: ['count_correction', 'other'],
} as const satisfies Record<AdjustmentMode, AdjustmentReason[]>;

export const adjustmentSchema = z
  .object({
    mode: z.enum(ADJUSTMENT_MODES),
    quantity: zQuantity,
    reason: zAdjustmentReason,
    note: zNote.unwrap().trim(),
  })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: () => t('inventory.adjust.noteRequired'),
  });

export type AdjustmentValues = z.infer<typeof adjustmentSchema>;

/** Converts the stepper's `quantity` into the signed change that the API takes. */
export function getSignedQuantity(mode: AdjustmentMode, quantity: number, onHand: number): number {
  if (mode === 'set') return quantity - onHand;
  return mode === 'add' ? quantity : -quantity;
}
