import { productFormSchema } from './productFormSchema';

function parseVariant({ unitCost = '1', openingQuantity = '' }) {
  const locationId = '00000000-0000-4000-8000-000000000001';
  const stockLevels = [{ locationId, openingQuantity, reorderThreshold: '' }];
  return productFormSchema.safeParse({
    name: 'Patient bibs',
    unit: 'each',
    categoryId: '',
    defaultVendorId: '',
    variants: [{ name: '', sku: 'BIB-500', unitCost, stockLevels }],
  }).data?.variants[0];
}

it.each([
  ['12.50', '12.50'],
  ['12,5', '12.5'],
  ['0,068', '0.068'],
  ['1,2550', '1.2550'],
  [',5', '0.5'],
  ['12.', '12'],
  [' 7 ', '7'],
  ['1,250.00', '1250.00'],
])('parses the cost %p as %p', (unitCost, expected) => {
  expect(parseVariant({ unitCost })?.unitCost).toBe(expected);
});

it.each(['', '.', '1,250', '1,2,3', '1.250,00', '-4', '0.00001'])(
  'rejects the cost %p',
  (unitCost) => {
    expect(parseVariant({ unitCost })).toBeUndefined();
  },
);

it.each(['1.5', '1,000', '-1', '1e3', '1000000001'])(
  'rejects the quantity %p',
  (openingQuantity) => {
    expect(parseVariant({ openingQuantity })).toBeUndefined();
  },
);
