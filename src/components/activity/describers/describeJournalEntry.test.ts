import { t } from 'i18next';

import { formatNumber } from '@/utils/number';
import { buildActivityEntry } from '@dev/fake-api/dashboardBuilders';

import { describeJournalEntry } from './describeJournalEntry';

const context = { t, formatters: { formatNumber, formatUnitCost: String } };

it.each([
  ['PO-000123', 1, 'Retried the journal entry for PO-000123'],
  ['', 1200, 'Retried 1,200 journal entries'],
])('describes a retry named "%s" with entryCount %d', (entityName, entryCount, expected) => {
  const entry = buildActivityEntry({
    entityType: 'journal_entry',
    action: 'retried',
    entityName,
    after: { entryCount },
  });

  expect(describeJournalEntry(entry, context)?.sentence).toBe(expected);
});
