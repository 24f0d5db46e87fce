import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { OrderFilters } from '@/hooks/useOrders';
import type { OrderStatus } from '@/services/api/generated';
import { zOrderStatus } from '@/services/api/generated/zod.gen';

import { openStatuses } from '../orderStatuses';

export type OrderView = 'open' | 'overdue' | 'all' | OrderStatus;

type FilterParams = { status?: string; overdue?: 'true' };

function listSelectedViews({ status, overdue }: FilterParams, hasSearch: boolean): OrderView[] {
  const names = status?.split(',') ?? [];
  const statuses = zOrderStatus.options.filter((option) => names.includes(option));
  if (overdue === 'true') return ['overdue', ...statuses];
  if (statuses.length > 0) return statuses;
  // Someone who searches for a reference number expects to find a closed order too.
  return status === 'all' || (hasSearch && status !== 'open') ? ['all'] : ['open'];
}

/** The chips live in the route's params, so that the dashboard can link to a filtered list. */
export function useOrderFilters() {
  const params = useLocalSearchParams<FilterParams>();
  const { locationId } = useSelectedLocation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());
  const views = listSelectedViews(params, search !== '');
  const statuses = views.includes('open')
    ? openStatuses
    : zOrderStatus.options.filter((status) => views.includes(status));

  const values: OrderFilters = {
    locationId,
    search: search || undefined,
    status: statuses.length > 0 ? statuses : undefined,
    overdue: views.includes('overdue') || undefined,
  };

  return {
    values,
    views,
    searchText,
    setSearchText,
    selectView: (view: OrderView) =>
      router.setParams(
        view === 'overdue'
          ? { status: undefined, overdue: 'true' }
          : { status: view, overdue: undefined },
      ),
    clearFilters() {
      setSearchText('');
      router.setParams({ status: undefined, overdue: undefined });
    },
  };
}

export type OrderListFilters = ReturnType<typeof useOrderFilters>;
