import Big from 'big.js';

import type { OrderLine } from '@/services/api/generated';

import { calculateLineValue, sumAmounts } from '../packPricing';

export interface StockCorrection {
  line: OrderLine;
  qtyReceived: number;
  /** After the corrections of every line of this variant. */
  onHand: number;
}

function calculateReceivedValue(line: OrderLine, qtyReceived: number, currencyDigits: number) {
  const change = calculateLineValue(line, qtyReceived - line.qtyReceived, currencyDigits);
  const value = change.plus(line.receivedTotal);
  return qtyReceived === 0 || value.lt(0) ? new Big(0) : value;
}

/** What closing would do if each line's received quantity became the one at its index. */
export function previewReconciliation(
  lines: OrderLine[],
  receivedQuantities: number[],
  currencyDigits: number,
) {
  const countedLines = lines.map((line, index) => ({
    line,
    qtyReceived: receivedQuantities[index] ?? line.qtyReceived,
  }));
  const correctedLines = countedLines.filter(
    ({ line, qtyReceived }) => qtyReceived !== line.qtyReceived,
  );
  const onHandByVariantId = new Map<string, number>();
  for (const { line, qtyReceived } of correctedLines) {
    const onHand = onHandByVariantId.get(line.variantId) ?? line.onHand;
    onHandByVariantId.set(line.variantId, onHand + qtyReceived - line.qtyReceived);
  }

  return {
    corrections: correctedLines.map((corrected): StockCorrection => ({
      ...corrected,
      onHand: onHandByVariantId.get(corrected.line.variantId) ?? corrected.line.onHand,
    })),
    shortfalls: countedLines
      .map(({ line, qtyReceived }) => ({ line, quantity: line.qtyOrdered - qtyReceived }))
      .filter(({ quantity }) => quantity > 0),
    receivedTotal: sumAmounts(
      countedLines.map(({ line, qtyReceived }) =>
        calculateReceivedValue(line, qtyReceived, currencyDigits),
      ),
    ),
  };
}
