import fc from 'fast-check';

import { formatMoney, formatUnitCost } from './money';

const USD = { currency: 'USD', currencyDigits: 2 };
const JPY = { currency: 'JPY', currencyDigits: 0 };

it.each([
  ['1234.5', USD, '$1,234.50'],
  ['1.005', USD, '$1.01'],
  ['-14.5', USD, '−$14.50'],
  ['-0.001', USD, '$0.00'],
  ['1234.5', JPY, '¥1,235'],
])('formatMoney(%s, %j) is %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

it.each([
  ['14.5000', '$14.50'],
  ['0.0680', '$0.068'],
  ['1234.5678', '$1,234.5678'],
])('formatUnitCost(%s) is %s', (amount, expected) => {
  expect(formatUnitCost(amount, USD)).toBe(expected);
});

it('keeps every digit of amounts beyond the precision of a float', () => {
  const property = fc.property(fc.bigInt(0n, 10n ** 22n), (integerPart) => {
    expect(formatMoney(`${integerPart}.07`, USD)).toBe(`$${integerPart.toLocaleString('en')}.07`);
  });

  fc.assert(property, { seed: 1 });
});
