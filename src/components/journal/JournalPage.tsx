import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { formatDayTitle } from '@/components/activity/formatDayTitle';
import { LocationSwitcher, Page, PagedList } from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useMember } from '@/context/SessionContext';
import { useJournal } from '@/hooks/useJournal';
import type { JournalSyncStatus } from '@/services/api/generated';

import { JournalEmptyState } from './JournalEmptyState';
import { JournalEntryRow } from './JournalEntryRow';
import { SyncStatusFilter } from './SyncStatusFilter';
import { SyncSummaryCard } from './SyncSummaryCard';

export function JournalPage() {
  const { t } = useTranslation();
  const { timeZone } = useMember().organization;
  const { locationId } = useSelectedLocation();
  const [syncStatus, setSyncStatus] = useState<JournalSyncStatus>();
  const filters = { locationId, syncStatus };
  const { list, summary } = useJournal(filters);
  const isFirstUse = !syncStatus && list.items.length === 0 && !list.query.isPlaceholderData;

  return (
    <Page
      title={t('journal.title')}
      subtitle={t('journal.subtitle')}
      actions={<LocationSwitcher />}
    >
      {!(summary && isFirstUse) && (
        <SyncStatusFilter summary={summary} value={syncStatus} onChange={setSyncStatus} />
      )}
      <PagedList
        list={list}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatDayTitle(entry.createdAt, timeZone)}
        scrollResetKey={JSON.stringify(filters)}
        header={summary && <SyncSummaryCard summary={summary} />}
        // The key keeps a pending retry from moving to another entry in a recycled cell.
        renderItem={(entry) => (
          <JournalEntryRow key={entry.id} entry={entry} accountCodes={summary?.accountCodes} />
        )}
        emptyState={
          <JournalEmptyState
            isConnected={Boolean(summary?.isConnected)}
            syncStatus={syncStatus}
            onClearFilter={() => setSyncStatus(undefined)}
          />
        }
      />
    </Page>
  );
}
