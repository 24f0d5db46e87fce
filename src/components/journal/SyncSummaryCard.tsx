import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusHeading } from '@/components/accounting/StatusHeading';
import { Card, type IconName } from '@/components/ui';
import { spacing, type Tone } from '@/constants/theme';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRetryAllJournalEntries } from '@/hooks/useJournal';
import type { JournalSummary } from '@/services/api/generated';

import { ConnectButton } from './ConnectButton';
import { RetryButton } from './RetryButton';

const appearances = {
  disconnected: { icon: 'unlink-outline', tone: 'amber' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  pending: { icon: 'sync-outline', tone: 'amber' },
  synced: { icon: 'checkmark-done-outline', tone: 'green' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

function getSyncState(summary: JournalSummary): keyof typeof appearances {
  if (!summary.isConnected) return 'disconnected';
  if (summary.failedCount > 0) return 'failed';
  return summary.pendingCount > 0 ? 'pending' : 'synced';
}

export function SyncSummaryCard({ summary }: { summary: JournalSummary }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const canConnect = useIsAllowed('setAccountingConnection');
  const retryAll = useRetryAllJournalEntries(useSelectedLocation().locationId);
  const state = getSyncState(summary);
  const count = state === 'failed' ? summary.failedCount : summary.pendingCount;
  const isRetryBlocked = state === 'failed' && !isOnline;

  return (
    <Card style={styles.card}>
      <StatusHeading
        {...appearances[state]}
        title={t(`journal.summary.${state}.title`, { count })}
        message={t(isRetryBlocked ? 'journal.offline' : `journal.summary.${state}.message`)}
      >
        {state === 'failed' && <RetryButton label={t('journal.retryAll')} retry={retryAll} />}
        {state === 'disconnected' && canConnect && <ConnectButton />}
      </StatusHeading>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: spacing.md } });
