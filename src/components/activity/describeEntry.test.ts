import { t } from 'i18next';

import type { ActivityEntry } from '@/services/api/generated';
import { formatUnitCost } from '@/utils/money';
import { formatNumber } from '@/utils/number';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describeEntry } from './describeEntry';

const formatters = {
  formatNumber,
  formatUnitCost: (amount: string) =>
    formatUnitCost(amount, { currency: 'USD', currencyDigits: 2 }),
};

function getDescription(overrides: Partial<ActivityEntry>) {
  return describeEntry(buildActivityEntry(overrides), { t, formatters });
}

describe('a stock entry', () => {
  it.each([
    ['used', 12, 9, 'Used 3 × Nitrile gloves, M'],
    ['damaged', 12, 10, 'Wrote off 2 × Nitrile gloves, M'],
    ['expired', 12, 0, 'Wrote off 12 × Nitrile gloves, M'],
    ['count_correction', 12, 15, 'Counted 15 × Nitrile gloves, M'],
    ['opening_balance', 0, 120000, 'Started with 120,000 × Nitrile gloves, M'],
    ['receipt', 12, 19, 'Received 7 × Nitrile gloves, M'],
    ['reconciliation', 19, 18, 'Corrected a delivery of Nitrile gloves, M'],
    ['transfer_out', 12, 7, 'Sent 5 × Nitrile gloves, M'],
    ['transfer_in', 4, 9, 'Transferred in 5 × Nitrile gloves, M'],
    ['transfer_loss', 9, 8, 'Recorded 1 × Nitrile gloves, M as lost'],
    ['other', 12, 13, 'Added 1 × Nitrile gloves, M'],
    ['other', 12, 11, 'Removed 1 × Nitrile gloves, M'],
  ])('describes %s from %i to %i', (reason, before, after, expectedSentence) => {
    const { sentence } = getDescription({
      reason,
      before: { onHand: before },
      after: { onHand: after },
    });

    expect(sentence).toBe(expectedSentence);
  });

  it('lists both quantities and the reason', () => {
    expect(getDescription({ reason: 'damaged' }).details).toEqual([
      'On hand 12 → 9',
      'Reason: Damaged',
    ]);
  });

  it('does not describe an undo by the reason of the reversed movement', () => {
    expect(
      getDescription({ action: 'adjustment_undone', before: { onHand: 9 }, after: { onHand: 12 } }),
    ).toMatchObject({
      sentence: 'Undid a change to Nitrile gloves, M',
      details: ['On hand 9 → 12'],
    });
  });

  it('describes a threshold of 0 as turning alerts off', () => {
    const description = getDescription({
      action: 'threshold_changed',
      before: { reorderThreshold: 10 },
      after: { reorderThreshold: 0 },
    });

    expect(description).toMatchObject({
      sentence: 'Turned off alerts for Nitrile gloves, M',
      details: ['Threshold 10 → 0'],
    });
  });
});

describe('a product entry', () => {
  const medium = { id: 'medium', name: 'M', sku: 'GLV-M', unitCost: '14.5' };
  const large = { id: 'large', name: 'L', sku: 'GLV-L', unitCost: '14.5' };
  const getUpdateDetails = (before: ActivityEntry['before'], after: ActivityEntry['after']) =>
    getDescription({ entityType: 'product', action: 'updated', before, after }).details;

  it('summarizes a new product', () => {
    const description = getDescription({
      entityType: 'product',
      entityName: 'Nitrile gloves',
      action: 'created',
      before: undefined,
      after: { name: 'Nitrile gloves', unit: 'box', category: '', variants: [medium, large] },
    });

    expect(description).toMatchObject({
      sentence: 'Added Nitrile gloves to the catalog',
      details: ['Unit: box', '2 variants'],
    });
  });

  it('lists only the variant fields that changed', () => {
    const details = getUpdateDetails(
      { variants: [medium, large] },
      { variants: [{ ...medium, unitCost: '0.068' }, large] },
    );

    expect(details).toEqual(['Cost of GLV-M $14.50 → $0.068']);
  });

  it('lists added and archived variants', () => {
    expect(getUpdateDetails({ variants: [medium] }, { variants: [large] })).toEqual([
      'Added GLV-L',
      'Archived GLV-M',
    ]);
  });

  it('shows a removed category as none', () => {
    expect(getUpdateDetails({ category: 'Gloves' }, { category: '' })).toEqual([
      'Category Gloves → none',
    ]);
  });
});

it('shows location types by their display names', () => {
  const { details } = getDescription({
    entityType: 'location',
    action: 'updated',
    before: { type: 'clinic' },
    after: { type: 'storeroom' },
  });

  expect(details).toEqual(['Type Clinic → Storeroom']);
});

it('shows the previous name of a renamed category', () => {
  const { details } = getDescription({
    entityType: 'category',
    action: 'updated',
    before: { name: 'PPE' },
    after: { name: 'Gloves' },
  });

  expect(details).toEqual(['Name PPE → Gloves']);
});

it('leaves zero counts out of an import', () => {
  const { details } = getDescription({
    entityType: 'import',
    action: 'committed',
    after: { createdCount: 1200, updatedCount: 0, unchangedCount: 3, invalidRowCount: 0 },
  });

  expect(details).toEqual(['1,200 added', '3 unchanged']);
});

it('shows no identifier for an unknown action', () => {
  expect(getDescription({ action: 'future_action' })).toMatchObject({
    sentence: 'Changed Nitrile gloves, M',
    details: [],
  });
});
