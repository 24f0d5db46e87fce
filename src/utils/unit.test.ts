import { formatQuantity } from './unit';

it.each([
  [3, 'box', '3 boxes'],
  [1, 'box', '1 box'],
  [0, 'box', '0 boxes'],
  [-1, 'box', '−1 box'],
  [1, 'boxes', '1 box'],
  [198656, 'each', '198,656 each'],
  [3, 'EA', '3 EA'],
  [3, 'mL', '3 mL'],
  [3, 'box of 50', '3 boxes of 50'],
  [3, 'box of small gloves', '3 boxes of small gloves'],
  [3, 'box (100)', '3 boxes (100)'],
  [3, 'blister pack', '3 blister packs'],
  [3, 'BX/100', '3 BX/100'],
  [3, '100 pack', '3 × 100 pack'],
])('formatQuantity(%d, %s) is %s', (count, unit, expected) => {
  expect(formatQuantity(count, unit)).toBe(expected);
});
