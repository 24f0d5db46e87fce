import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState } from 'react';

import { useSelectedLocation } from '@/context/SelectedLocationContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import type { StockFilters } from '@/hooks/useStock';

type FilterParams = { lowStock?: 'true'; outOfStock?: 'true'; categoryId?: string };

/** The chips live in the route's params, so that other screens can link to a filtered list. */
export function useInventoryFilters() {
  const params = useLocalSearchParams<FilterParams>();
  const { locationId } = useSelectedLocation();
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText.trim());

  // A leftover search would hide rows that a dashboard tile has counted.
  useFocusEffect(useCallback(() => () => setSearchText(''), []));

  const values: StockFilters = {
    locationId,
    search: search || undefined,
    categoryId: params.categoryId,
    lowStock: params.lowStock === 'true' || undefined,
    outOfStock: params.outOfStock === 'true' || undefined,
  };

  const setParams = (changes: FilterParams) => router.setParams(changes);
  const clearChips = () =>
    setParams({ lowStock: undefined, outOfStock: undefined, categoryId: undefined });

  return {
    values,
    hasActiveChip: Boolean(values.lowStock || values.outOfStock || values.categoryId),
    searchText,
    setSearchText,
    selectCategory: (categoryId: string | undefined) => setParams({ categoryId }),
    toggleStatus: (status: 'lowStock' | 'outOfStock') =>
      setParams({
        lowStock: undefined,
        outOfStock: undefined,
        [status]: values[status] ? undefined : 'true',
      }),
    clearChips,
    clearFilters() {
      setSearchText('');
      clearChips();
    },
  };
}

export type InventoryFilters = ReturnType<typeof useInventoryFilters>;
