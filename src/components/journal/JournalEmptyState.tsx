import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { JournalSyncStatus } from '@/services/api/generated';

import { ConnectButton } from './ConnectButton';

interface JournalEmptyStateProps {
  isConnected: boolean;
  syncStatus: JournalSyncStatus | undefined;
  onClearFilter: () => void;
}

export function JournalEmptyState({
  isConnected,
  syncStatus,
  onClearFilter,
}: JournalEmptyStateProps) {
  const { t } = useTranslation();
  const canConnect = useIsAllowed('setAccountingConnection');

  if (syncStatus) {
    return (
      <EmptyState icon="search-outline" title={t(`journal.noResults.${syncStatus}`)}>
        <Button
          variant="secondary"
          label={t('common.actions.clearFilters')}
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  if (isConnected) {
    return (
      <EmptyState
        icon="book-outline"
        title={t('journal.empty.title')}
        message={t('journal.empty.message')}
      />
    );
  }
  return (
    <EmptyState
      icon="book-outline"
      title={t(canConnect ? 'journal.notConnected.ownerTitle' : 'journal.notConnected.memberTitle')}
      message={t(
        canConnect ? 'journal.notConnected.ownerMessage' : 'journal.notConnected.memberMessage',
      )}
    >
      {canConnect && <ConnectButton />}
    </EmptyState>
  );
}
