import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DateRangeChip,
  EmptyState,
  FilterBar,
  LocationSwitcher,
  Page,
  PagedList,
  SelectChip,
  type DateRange,
} from '@/components/ui';
import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useMember } from '@/context/SessionContext';
import { useActivityEntries, useActivityMembers } from '@/hooks/useActivity';
import type { EntityType } from '@/services/api/generated';

import { ActivityRow } from './ActivityRow';
import { describedEntityTypes } from './describeEntry';
import { formatDayTitle } from './formatDayTitle';

interface FilterState {
  memberId?: string;
  entityType?: EntityType;
  dateRange?: DateRange;
}

export function ActivityPage() {
  const { t } = useTranslation();
  const { timeZone } = useMember().organization;
  const { locationId } = useSelectedLocation();
  const [filterState, setFilterState] = useState<FilterState>({});
  const { memberId, entityType, dateRange } = filterState;
  const filters = { locationId, memberId, entityType, ...dateRange };
  const entries = useActivityEntries(filters);
  const members = useActivityMembers();

  const isFiltered = Object.values(filterState).some(Boolean);
  const updateFilters = (changes: FilterState) => setFilterState({ ...filterState, ...changes });
  const clearFilters = () => setFilterState({});

  const emptyState = isFiltered ? (
    <EmptyState
      icon="search-outline"
      title={t('activity.noResults.title')}
      message={t('activity.noResults.message')}
    >
      <Button variant="secondary" label={t('common.actions.clearFilters')} onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('activity.empty.title')}
      message={t('activity.empty.message')}
    />
  );

  return (
    <Page
      title={t('activity.title')}
      subtitle={t('activity.subtitle')}
      actions={<LocationSwitcher />}
    >
      <FilterBar>
        <SelectChip
          label={t('activity.filters.user')}
          allLabel={t('activity.filters.allUsers')}
          options={
            members.data?.map(({ id, displayName }) => ({ value: id, label: displayName })) ?? []
          }
          value={memberId}
          onChange={(value) => updateFilters({ memberId: value })}
        />
        <SelectChip
          label={t('activity.filters.type')}
          allLabel={t('activity.filters.allTypes')}
          options={describedEntityTypes.map((value) => ({
            value,
            label: t(`activity.entityTypes.${value}`),
          }))}
          value={entityType}
          onChange={(value) => updateFilters({ entityType: value })}
        />
        <DateRangeChip
          value={dateRange}
          onChange={(value) => updateFilters({ dateRange: value })}
        />
        {isFiltered && (
          <Button variant="text" label={t('common.actions.clear')} onPress={clearFilters} />
        )}
      </FilterBar>
      {members.isLoadingError && entries.query.isSuccess && (
        <Banner
          tone="warning"
          message={t('activity.filters.usersFailed')}
          action={{ label: t('common.actions.retry'), onPress: () => void members.refetch() }}
        />
      )}
      <PagedList
        list={entries}
        getKey={(entry) => entry.id}
        getSectionTitle={(entry) => formatDayTitle(entry.at, timeZone)}
        renderItem={(entry) => <ActivityRow entry={entry} />}
        emptyState={emptyState}
        scrollResetKey={JSON.stringify(filters)}
      />
    </Page>
  );
}
