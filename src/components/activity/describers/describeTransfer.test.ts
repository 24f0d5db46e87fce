import { t } from 'i18next';

import type { ActivityEntry } from '@/services/api/generated';
import { formatNumber } from '@/utils/number';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describeTransfer } from './describeTransfer';

const after = { from: 'Downtown', to: 'Riverside', qtySent: 5 };

function getDescription(overrides: Partial<ActivityEntry>) {
  const entry = buildActivityEntry({
    entityType: 'transfer',
    entityName: 'TR-000001',
    reason: undefined,
    after,
    ...overrides,
  });
  return describeTransfer(entry, { t, formatters: { formatNumber, formatUnitCost: String } });
}

it.each([
  ['requested', 'Requested TR-000001'],
  ['approved', 'Approved TR-000001'],
  ['rejected', 'Rejected TR-000001'],
  ['dispatched', 'Dispatched TR-000001'],
  ['confirmed', 'Confirmed delivery of TR-000001'],
  ['cancelled', 'Cancelled TR-000001'],
])('describes the action %s', (action, expectedSentence) => {
  expect(getDescription({ action })?.sentence).toBe(expectedSentence);
});

it('lists the loss of a short delivery', () => {
  const description = getDescription({ action: 'confirmed', after: { ...after, qtyReceived: 4 } });

  expect(description?.details).toEqual([
    'Downtown → Riverside',
    '4 of 5 arrived',
    '1 recorded as lost',
    undefined,
  ]);
});

it('gives the reason of a rejection', () => {
  const description = getDescription({ action: 'rejected', reason: 'None to spare' });

  expect(description?.details).toContain('Reason: None to spare');
});
