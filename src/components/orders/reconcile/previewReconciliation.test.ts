import { buildOrderLine } from '@dev/fake-api/orderBuilders';

import { previewReconciliation } from './previewReconciliation';

it('sums the corrections of two lines of one variant', () => {
  const line = buildOrderLine({ qtyReceived: 10, onHand: 20 });

  const { corrections } = previewReconciliation([line, line], [9, 7], 2);

  expect(corrections.map(({ onHand }) => onHand)).toEqual([16, 16]);
});

it("does not let one line's excess hide another's shortfall", () => {
  const over = buildOrderLine({ qtyOrdered: 5, qtyReceived: 10 });
  const short = buildOrderLine({ qtyOrdered: 5, qtyReceived: 0 });

  const { shortfalls } = previewReconciliation([over, short], [10, 0], 2);

  expect(shortfalls).toEqual([{ line: short, quantity: 5 }]);
});

it('leaves no rounding remainder on a line that is corrected to zero', () => {
  const line = buildOrderLine({
    packSize: 8,
    packPrice: '1.00',
    qtyReceived: 2,
    receivedTotal: '0.26',
  });

  expect(previewReconciliation([line], [0], 2).receivedTotal.toFixed(2)).toBe('0.00');
});
