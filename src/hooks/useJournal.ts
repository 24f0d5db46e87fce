import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';

import {
  getJournalSummary,
  type JournalEntryPage,
  type JournalSummary,
  type JournalSyncStatus,
  listJournalEntries,
  retryAllJournalEntries,
  retryJournalEntry,
} from '@/services/api/generated';

import { useCursorList } from './useCursorList';

const JOURNAL_KEY = ['journal'];
const POLL_INTERVAL_MS = 2000;

interface JournalFilters {
  locationId?: string;
  syncStatus?: JournalSyncStatus;
}

/** The first page carries the summary, so that both load, fail and refresh together. */
async function fetchJournalPage(
  filters: JournalFilters,
  { cursor, signal }: { cursor?: string; signal: AbortSignal },
): Promise<{ data: JournalEntryPage & { summary?: JournalSummary } }> {
  // The summary is read first: when it reports nothing pending, the entries read after it are final.
  const summary = cursor
    ? undefined
    : (await getJournalSummary({ query: { locationId: filters.locationId }, signal })).data;
  const { data: page } = await listJournalEntries({ query: { ...filters, cursor }, signal });
  return { data: { ...page, summary } };
}

/** The entries and their summary, which refresh while entries are pending and the screen is in focus. */
export function useJournal(filters: JournalFilters) {
  const queryClient = useQueryClient();
  const list = useCursorList({
    queryKey: [...JOURNAL_KEY, filters],
    fetchPage: (request) => fetchJournalPage(filters, request),
    keepsPreviousItems: true,
  });
  const { data, refetch } = list.query;
  const summary = data?.pages[0]?.summary;
  const hasPendingEntries =
    Boolean(summary?.pendingCount) || list.items.some((entry) => entry.syncStatus === 'pending');
  const isSyncing = Boolean(summary?.isConnected) && hasPendingEntries;
  const failedCount = summary?.failedCount;

  useFocusEffect(
    useCallback(() => {
      if (!isSyncing) return;
      const timer = setInterval(() => void refetch({ cancelRefetch: false }), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [isSyncing, refetch]),
  );

  // Entries fail in the background, where no mutation invalidates the navigation's count.
  useEffect(() => {
    if (failedCount !== undefined) void queryClient.invalidateQueries({ queryKey: ['badges'] });
  }, [failedCount, queryClient]);

  return { list, summary };
}

/** Stays pending until the list has refreshed, so that a retried entry cannot be retried twice. */
function useRetryMutation(sendRequest: () => Promise<unknown>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: JOURNAL_KEY }),
  });
}

export function useRetryJournalEntry(id: string) {
  return useRetryMutation(() => retryJournalEntry({ path: { id } }));
}

export function useRetryAllJournalEntries(locationId: string | undefined) {
  return useRetryMutation(() => retryAllJournalEntries({ query: { locationId } }));
}
