import { t } from 'i18next';

import type { ActivityEntry } from '@/services/api/generated';
import { formatNumber } from '@/utils/number';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describePurchaseOrder } from './describePurchaseOrder';

const formatters = { formatNumber, formatUnitCost: (amount: string) => `$${amount}` };

function listTexts(overrides: Partial<ActivityEntry>) {
  const entry = buildActivityEntry({ entityName: 'PO-000001', reason: undefined, ...overrides });
  const description = describePurchaseOrder(entry, { t, formatters });
  return [description?.sentence, ...(description?.details ?? [])].filter(Boolean);
}

it('describes a delivery with its packing slip', () => {
  const after = { qtyReceived: 7, packingSlipNumber: 'PS-1' };

  expect(listTexts({ action: 'received', before: { qtyReceived: 0 }, after })).toEqual([
    'Received a delivery on PO-000001',
    'Received 0 → 7',
    'Packing slip PS-1',
  ]);
});

it('describes a correction with its note', () => {
  const before = { lines: [{ name: 'Gloves', qtyReceived: 7, flagNote: '' }] };
  const after = { lines: [{ name: 'Gloves', qtyReceived: 6, flagNote: 'Carton held 6' }] };

  expect(listTexts({ action: 'reconciled', before, after })).toEqual([
    'Reconciled PO-000001',
    'Gloves 7 → 6 “Carton held 6”',
  ]);
});

it('gives the reason for a rejection', () => {
  expect(listTexts({ action: 'rejected', reason: 'Too many' })).toEqual([
    'Rejected PO-000001',
    '“Too many”',
  ]);
});
