import { t } from 'i18next';
import type { Control, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { OrderLine, ReconcileInput } from '@/services/api/generated';
import { zNote, zQuantity } from '@/services/api/generated/zod.gen';

const lineSchema = z
  .object({
    lineId: z.string(),
    /** What the deliveries add up to, before any correction. */
    qtyRecorded: zQuantity,
    qtyReceived: zQuantity,
    flagged: z.boolean(),
    flagNote: zNote.unwrap(),
  })
  .refine((line) => line.qtyReceived === line.qtyRecorded || line.flagNote.trim() !== '', {
    path: ['flagNote'],
    error: () => t('orders.reconcile.noteRequired'),
  })
  .transform(({ qtyRecorded, flagNote, ...line }) => ({
    ...line,
    // The note field is hidden on a line that is neither flagged nor corrected.
    flagNote: line.flagged || line.qtyReceived !== qtyRecorded ? flagNote : '',
  }));

export const reconcileFormSchema = z.object({
  lines: z.array(lineSchema),
  reorderShortfall: z.boolean(),
});

export type ReconcileFormValues = z.input<typeof reconcileFormSchema>;
export type Finding = ReconcileFormValues['lines'][number];
export type ReconcileFormReturn = UseFormReturn<ReconcileFormValues, unknown, ReconcileInput>;
export type ReconcileFormControl = Control<ReconcileFormValues, unknown, ReconcileInput>;

/** Starts from the recorded quantities, keeping the flags and notes of `previousFindings`. */
export const buildFindings = (lines: OrderLine[], previousFindings: Finding[] = []): Finding[] =>
  lines.map((line, index) => ({
    lineId: line.id,
    qtyRecorded: line.qtyReceived,
    qtyReceived: line.qtyReceived,
    flagged: previousFindings[index]?.flagged ?? false,
    flagNote: previousFindings[index]?.flagNote ?? '',
  }));
