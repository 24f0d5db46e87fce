import { act, screen, waitFor } from '@testing-library/react-native';

import { buildMe, createFakeApi } from '@dev/fake-api';
import {
  buildAccountingConnection,
  buildFailedJournalEntry,
  buildJournalEntry,
} from '@dev/fake-api/journalBuilders';
import { renderApp } from '@dev/testing/renderApp';

import type { JournalEntry } from '@/services/api/generated';

const buildRows = (...journalEntries: JournalEntry[]) => ({
  accountingConnection: buildAccountingConnection(),
  journalEntries,
});
const findRetryButton = () => screen.findByRole('button', { name: 'Retry Nitrile gloves, M' });
const advanceTime = (durationMs: number) => act(() => jest.advanceTimersByTimeAsync(durationMs));

it.each(['phone', 'tablet'] as const)('names the account of each line on a %s', async (size) => {
  renderApp('/journal', { rows: buildRows(buildJournalEntry()), size });

  expect(await screen.findByLabelText('Debit 5000 Cost of goods sold: $43.50')).toBeOnTheScreen();
  expect(screen.getByLabelText('Credit 1400 Inventory: $43.50')).toBeOnTheScreen();
});

it('shows the last error and the attempts of a failed entry', async () => {
  renderApp('/journal', { rows: buildRows(buildFailedJournalEntry()) });

  expect(await screen.findByText("The accounting system didn't answer in time.")).toBeOnTheScreen();
  expect(screen.getByText('5 attempts')).toBeOnTheScreen();
});

it('retries one entry', async () => {
  const entry = buildFailedJournalEntry();
  const { user, api } = renderApp('/journal', { rows: buildRows(entry) });

  await user.press(await findRetryButton());

  expect(await screen.findByText('Sending 1 entry')).toBeOnTheScreen();
  expect(api.getRequests('retryJournalEntry')).toMatchObject([{ path: { id: entry.id } }]);
});

it('retries all entries of the selected location', async () => {
  const api = createFakeApi(buildRows(buildFailedJournalEntry(), buildFailedJournalEntry()));
  const locationId = api.rows.locations[0]?.id;
  const { user } = renderApp('/journal', { api, selectedLocationId: locationId });

  await user.press(await screen.findByRole('button', { name: 'Retry all' }));

  expect(await screen.findByText('Sending 2 entries')).toBeOnTheScreen();
  expect(api.getRequests('retryAllJournalEntries')).toMatchObject([{ query: { locationId } }]);
});

it('shows why a retry was refused', async () => {
  const { user, api } = renderApp('/journal', { rows: buildRows(buildFailedJournalEntry()) });
  api.failNextRequest('retryJournalEntry', {
    status: 409,
    code: 'entry_not_failed',
    message: 'Already synced.',
  });

  await user.press(await findRetryButton());

  expect(await screen.findByText('Already synced.')).toBeOnTheScreen();
});

it('offers no retry that the server does not allow', async () => {
  renderApp('/journal', {
    rows: { journalEntries: [buildFailedJournalEntry({ allowedActions: [] })] },
  });

  expect(await screen.findByText('Accounting is disconnected')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Retry/ })).not.toBeOnTheScreen();
});

it('disables retries while offline', async () => {
  const { setOnline } = renderApp('/journal', { rows: buildRows(buildFailedJournalEntry()) });
  await findRetryButton();

  await setOnline(false);

  expect(await screen.findByText('Reconnect to retry failed entries.')).toBeOnTheScreen();
  expect(await findRetryButton()).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Retry all' })).toBeDisabled();
});

it('refreshes by itself while an entry is pending', async () => {
  const entry = buildJournalEntry({ syncStatus: 'pending' });
  const { api } = renderApp('/journal', { rows: buildRows(entry) });
  await screen.findByText('Sending 1 entry');

  api.rows.journalEntries = [{ ...entry, syncStatus: 'synced' }];
  await advanceTime(2000);

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('does not poll when nothing is pending', async () => {
  const { api } = renderApp('/journal', { rows: buildRows(buildJournalEntry()) });
  await screen.findByText('Everything is synced');

  await advanceTime(6000);

  expect(api.getRequests('listJournalEntries')).toHaveLength(1);
});

it('does not poll while disconnected', async () => {
  const { api } = renderApp('/journal', {
    rows: { journalEntries: [buildJournalEntry({ syncStatus: 'pending' })] },
  });
  await screen.findByText('Accounting is disconnected');

  await advanceTime(6000);

  expect(api.getRequests('listJournalEntries')).toHaveLength(1);
});

it('clears a status filter that matches nothing', async () => {
  const { user } = renderApp('/journal', { rows: buildRows(buildJournalEntry()) });
  await screen.findByText('Nitrile gloves, M');
  await user.press(screen.getByRole('radio', { name: 'Failed' }));
  await screen.findByText('No failed entries');

  await user.press(screen.getByRole('button', { name: 'Clear filters' }));

  expect(await screen.findByText('Nitrile gloves, M')).toBeOnTheScreen();
});

it('opens the order of a delivery', async () => {
  const entry = buildJournalEntry({ sourceType: 'receipt', description: 'PO-000123' });
  const { user, getPathname } = renderApp('/journal', { rows: buildRows(entry) });

  await user.press(await screen.findByRole('link', { name: /^PO-000123/ }));

  expect(getPathname()).toBe(`/orders/${entry.sourceId}`);
});

it('opens the transfer of a loss in transit', async () => {
  const entry = buildJournalEntry({ sourceType: 'adjustment', description: 'TR-000045' });
  const { user, api } = renderApp('/journal', {
    rows: buildRows({ ...entry, transferId: entry.sourceId }),
  });

  await user.press(await screen.findByRole('link', { name: /^TR-000045 · Lost in transit/ }));

  await waitFor(() =>
    expect(api.getRequests('getTransfer')[0]?.path).toEqual({ id: entry.sourceId }),
  );
});

it('does not link to a screen that is not granted', async () => {
  const me = buildMe({ role: 'staff', screens: ['journal'], homeScreen: 'journal' });
  const entry = buildJournalEntry({ sourceType: 'transfer', description: 'TR-000045' });
  renderApp('/journal', { rows: { ...buildRows(entry), me } });

  expect(await screen.findByText('TR-000045')).toBeOnTheScreen();
  expect(screen.queryByRole('link')).not.toBeOnTheScreen();
});

it('leads an owner without a connection to the settings', async () => {
  const { user, getPathname } = renderApp('/journal');

  await user.press(await screen.findByRole('button', { name: 'Connect accounting' }));

  expect(getPathname()).toBe('/settings/accounting');
});

it('tells other members that the owner connects', async () => {
  renderApp('/journal', {
    rows: { me: buildMe({ role: 'manager' }, ['setAccountingConnection']) },
  });

  expect(await screen.findByText("Accounting isn't connected")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Connect accounting' })).not.toBeOnTheScreen();
});

it('loads again after a failure', async () => {
  const api = createFakeApi(buildRows());
  api.failNextRequest('getJournalSummary', 'unreachable');
  const { user } = renderApp('/journal', { api });

  await user.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('No entries yet')).toBeOnTheScreen();
});
