import type { Control, UseFormReturn } from 'react-hook-form';
import * as z from 'zod';

import type { OrderLine, ReceiveInput } from '@/services/api/generated';
import { zPackSize, zQuantity, zReceiveInput } from '@/services/api/generated/zod.gen';

import { splitIntoPacks } from '../packPricing';

const lineSchema = z.object({
  lineId: z.string(),
  packSize: zPackSize,
  packCount: zQuantity,
  looseCount: zQuantity,
});

export type DeliveredLine = z.input<typeof lineSchema>;

export const countUnits = ({ packCount, packSize, looseCount }: DeliveredLine) =>
  packCount * packSize + looseCount;

export const receiveFormSchema = zReceiveInput
  .pick({ packingSlipNumber: true, note: true })
  .required()
  .extend({
    lines: z
      .array(lineSchema)
      .transform((lines) =>
        lines
          .map((line) => ({ lineId: line.lineId, quantity: countUnits(line) }))
          .filter(({ quantity }) => quantity > 0),
      ),
  });

export type ReceiveFormValues = z.input<typeof receiveFormSchema>;
export type ReceiveFormReturn = UseFormReturn<ReceiveFormValues, unknown, ReceiveInput>;
export type ReceiveFormControl = Control<ReceiveFormValues, unknown, ReceiveInput>;

const buildDeliveredLine = ({ id, packSize }: OrderLine, quantity: number): DeliveredLine => ({
  lineId: id,
  packSize,
  ...splitIntoPacks(quantity, packSize),
});

export const buildOutstandingLines = (lines: OrderLine[]) =>
  lines.map((line) => buildDeliveredLine(line, line.qtyOutstanding));

export const buildEmptyLines = (lines: OrderLine[]) =>
  lines.map((line) => buildDeliveredLine(line, 0));

/** The order's lines of which this delivery holds any units. */
export const listDeliveries = (lines: OrderLine[], deliveredLines: DeliveredLine[]) =>
  lines.flatMap((line, index) => {
    const deliveredLine = deliveredLines[index];
    const quantity = deliveredLine ? countUnits(deliveredLine) : 0;
    return quantity > 0 ? [{ line, quantity }] : [];
  });

/** Keeps what was typed, except on the lines whose outstanding quantity has changed. */
export const mergeNewerLines = (
  typedLines: DeliveredLine[],
  lines: OrderLine[],
  newerLines: OrderLine[],
) =>
  newerLines.map((line, index) => {
    const typedLine = typedLines[index];
    return typedLine && line.qtyOutstanding === lines[index]?.qtyOutstanding
      ? typedLine
      : buildDeliveredLine(line, line.qtyOutstanding);
  });
