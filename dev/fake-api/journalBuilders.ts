import { randomUUID } from 'node:crypto';

import type { AccountingConnection, JournalEntry } from '@/services/api/generated';

export const SIGNING_SECRET = 'whsec_ZmFrZQ==';
export const ACCOUNT_CODES = {
  inventory: '1400',
  cogs: '5000',
  shrinkage: '5100',
  payable: '2000',
};

export function buildAccountingConnection(): AccountingConnection {
  return {
    isConnected: true,
    endpoint: 'https://books.example/entries',
    accountCodes: ACCOUNT_CODES,
    signingSecret: SIGNING_SECRET,
  };
}

export function buildJournalEntry(entry: Partial<JournalEntry> = {}): JournalEntry {
  return {
    id: randomUUID(),
    sourceType: 'adjustment',
    sourceId: randomUUID(),
    description: 'Nitrile gloves, M',
    locationNames: ['Downtown'],
    lines: [
      { account: ACCOUNT_CODES.cogs, debit: '43.50', credit: '0.00' },
      { account: ACCOUNT_CODES.inventory, debit: '0.00', credit: '43.50' },
    ],
    total: '43.50',
    syncStatus: 'synced',
    attempts: 1,
    createdAt: '2027-01-07T15:41:00Z',
    allowedActions: [],
    ...entry,
  };
}

export function buildFailedJournalEntry(entry: Partial<JournalEntry> = {}): JournalEntry {
  return buildJournalEntry({
    syncStatus: 'failed',
    attempts: 5,
    lastError: "The accounting system didn't answer in time.",
    allowedActions: ['retry'],
    ...entry,
  });
}
