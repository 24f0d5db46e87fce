import type { JournalEntry, JournalSummary } from '@/services/api/generated';

import { getPage, getRow } from '../helpers';
import { SIGNING_SECRET } from '../journalBuilders';
import type { FakeRows } from '../rows';
import type { FakeHandlers } from '../types';

function summarizeJournal({ accountingConnection, journalEntries }: FakeRows): JournalSummary {
  return {
    isConnected: accountingConnection.isConnected,
    accountCodes: accountingConnection.accountCodes,
    pendingCount: journalEntries.filter((entry) => entry.syncStatus === 'pending').length,
    failedCount: journalEntries.filter((entry) => entry.syncStatus === 'failed').length,
  };
}

function resetEntries(rows: FakeRows, isSelected: (entry: JournalEntry) => boolean) {
  rows.journalEntries = rows.journalEntries.map((entry) =>
    isSelected(entry)
      ? { ...entry, syncStatus: 'pending', attempts: 0, lastError: undefined, allowedActions: [] }
      : entry,
  );
}

export const journalHandlers: FakeHandlers = {
  listJournalEntries: ({ query }, rows) =>
    getPage(
      rows.journalEntries.filter(
        (entry) => !query.syncStatus || entry.syncStatus === query.syncStatus,
      ),
      query,
    ),

  getJournalSummary: (_request, rows) => summarizeJournal(rows),

  retryJournalEntry({ path }, rows) {
    resetEntries(rows, (entry) => entry.id === path.id);
    return getRow(rows.journalEntries, path.id);
  },

  retryAllJournalEntries(_request, rows) {
    resetEntries(rows, (entry) => entry.syncStatus === 'failed');
    return summarizeJournal(rows);
  },

  getAccountingConnection: (_request, rows) => rows.accountingConnection,

  setAccountingConnection({ body }, rows) {
    rows.accountingConnection = { ...body, isConnected: true, signingSecret: SIGNING_SECRET };
    return rows.accountingConnection;
  },

  deleteAccountingConnection(_request, rows) {
    const { accountCodes } = rows.accountingConnection;
    rows.accountingConnection = { isConnected: false, accountCodes };
    return rows.accountingConnection;
  },

  testAccountingConnection: () => ({
    isSuccess: true,
    message: 'The accounting system accepted the test.',
  }),
};
