import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { getJournalSummary, setAccountingConnection } from '@/services/api/generated';
import { ACCOUNT_CODES } from '@dev/fake-api/journalBuilders';

import type { Account } from './accounts';
import { API_URL } from './environment';

/** Five attempts take under 10 seconds in development. The rest allows for a busy machine. */
export const AFTER_ALL_ATTEMPTS = { timeout: 30_000 };

/** An endpoint of the development server's accounting fake that no other test uses. */
export function createAccountingEndpoint() {
  const url = `${API_URL}/dev/accounting/${randomUUID()}`;
  return {
    url,
    async setStatusCode(statusCode: 200 | 500) {
      const body = new URLSearchParams({ statusCode: String(statusCode) });
      const response = await fetch(`${url}/status`, { method: 'POST', body, redirect: 'manual' });
      expect(response.status).toBe(303);
    },
    /** The status code of each response so far, newest first. */
    async listStatusCodes() {
      const { items }: { items: { statusCode: number }[] } = await (await fetch(url)).json();
      return items.map((request) => request.statusCode);
    },
  };
}

export async function connectAccounting({ client }: Account, accountCodes = ACCOUNT_CODES) {
  const endpoint = createAccountingEndpoint();
  await setAccountingConnection({ client, body: { endpoint: endpoint.url, accountCodes } });
  return endpoint;
}

export async function waitUntilNoEntryIsPending({ client }: Account) {
  const getPendingCount = async () => (await getJournalSummary({ client })).data.pendingCount;
  await expect.poll(getPendingCount, AFTER_ALL_ATTEMPTS).toBe(0);
}
