import { calculateLineValue, calculatePriceIncrease, splitIntoPacks } from './packPricing';

const buildLastPrice = (unitCost: string) => ({ unitCost, vendorName: '', receivedAt: '' });

it.each([
  { packSize: 76, packPrice: '22.04', quantity: 152, expected: '44.08' },
  { packSize: 1, packPrice: '0.068', quantity: 3000, expected: '204.00' },
  { packSize: 3, packPrice: '10.00', quantity: 3000, expected: '10000.00' },
  { packSize: 8, packPrice: '1.00', quantity: 1, expected: '0.13' },
])('values $quantity units at $packPrice per $packSize as $expected', (example) => {
  expect(calculateLineValue(example, example.quantity, 2).toFixed(2)).toBe(example.expected);
});

it('compares prices per stock unit, whatever the pack size', () => {
  const pack = { packSize: 10, packPrice: '129.00' };

  expect(calculatePriceIncrease(pack, buildLastPrice('12.00'))).toBe('7.5');
});

it.each(['12.90', '13.00', '0'])('reports no increase over a last price of %s', (unitCost) => {
  const pack = { packSize: 10, packPrice: '129.00' };

  expect(calculatePriceIncrease(pack, buildLastPrice(unitCost))).toBeUndefined();
});

it('splits a quantity into whole packs and loose units', () => {
  expect(splitIntoPacks(37, 10)).toEqual({ packCount: 3, looseCount: 7 });
});
