import { t } from 'i18next';

import { formatNumber } from '@/utils/number';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describeVendor } from './describeVendor';

const context = {
  t,
  formatters: { formatNumber, formatUnitCost: (amount: string) => `$${amount}` },
};

it.each([
  {
    entry: { action: 'updated', before: { accountNumber: '' }, after: { accountNumber: '4471' } },
    sentence: 'Edited the vendor Acme',
    details: ['Our account number none → 4471'],
  },
  {
    entry: {
      action: 'item_updated',
      before: { packPrice: '145.00' },
      after: { itemName: 'Gloves', packPrice: '150.00' },
    },
    sentence: 'Changed the price of Gloves from Acme',
    details: ['Pack price $145.00 → $150.00'],
  },
  {
    entry: {
      action: 'item_removed',
      before: { itemName: 'Gloves', itemNumber: '', packSize: 10, packPrice: '145.00' },
    },
    sentence: 'Removed a price for Gloves from Acme',
    details: ['Pack size: 10', 'Pack price: $145.00'],
  },
])('describes $entry.action', ({ entry, sentence, details }) => {
  const description = describeVendor(buildActivityEntry({ entityName: 'Acme', ...entry }), context);

  expect(description?.sentence).toBe(sentence);
  expect(description?.details?.filter(Boolean)).toEqual(details);
});
