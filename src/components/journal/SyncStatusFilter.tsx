import { useTranslation } from 'react-i18next';

import { FilterBar, FilterChip } from '@/components/ui';
import type { JournalSummary, JournalSyncStatus } from '@/services/api/generated';

interface SyncStatusFilterProps {
  summary: JournalSummary | undefined;
  value: JournalSyncStatus | undefined;
  onChange: (value: JournalSyncStatus | undefined) => void;
}

export function SyncStatusFilter({ summary, value, onChange }: SyncStatusFilterProps) {
  const { t } = useTranslation();
  const options: { status: JournalSyncStatus; count?: number }[] = [
    { status: 'failed', count: summary?.failedCount },
    { status: 'pending', count: summary?.pendingCount },
    { status: 'synced' },
  ];
  return (
    <FilterBar>
      <FilterChip
        role="radio"
        label={t('journal.filters.all')}
        isSelected={!value}
        onPress={() => onChange(undefined)}
      />
      {options.map(({ status, count }) => {
        const label = t(`journal.statuses.${status}`);
        return (
          <FilterChip
            key={status}
            role="radio"
            label={count ? t('journal.filters.withCount', { label, count }) : label}
            isSelected={value === status}
            onPress={() => onChange(status)}
          />
        );
      })}
    </FilterBar>
  );
}
