import { useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getIncomingStock,
  getStockLevel,
  getStockSummary,
  listOtherLocationQuantities,
  listStockLevels,
  type ListStockLevelsData,
  listStockMovements,
} from '@/services/api/generated';

import { findListedLevel, getStockLevelKey, STOCK_LIST_KEY, updateListedLevel } from './stockCache';
import { useCursorList } from './useCursorList';

const MOVEMENT_PAGE_SIZE = 10;

export type StockFilters = Omit<NonNullable<ListStockLevelsData['query']>, 'cursor' | 'limit'>;

export function useStockLevels(filters: StockFilters) {
  return useCursorList({
    queryKey: [...STOCK_LIST_KEY, filters],
    fetchPage: ({ cursor, signal }) => listStockLevels({ query: { ...filters, cursor }, signal }),
    keepsPreviousItems: true,
  });
}

export function useStockTotals(locationId: string | undefined) {
  return useQuery({
    queryKey: ['stock', 'totals', locationId],
    queryFn: async ({ signal }) =>
      (await getStockSummary({ query: { locationId }, signal })).data.totals,
  });
}

/** Starts from the row in the list, so that it shows at once, and refreshes both. */
export function useStockLevel(id: string) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getStockLevelKey(id),
    async queryFn({ signal }) {
      const { data: level } = await getStockLevel({ path: { id }, signal });
      updateListedLevel(queryClient, level);
      return level;
    },
    initialData: () => findListedLevel(queryClient, id),
    initialDataUpdatedAt: 0,
  });
}

export function useOtherLocationQuantities(id: string) {
  return useQuery({
    queryKey: ['stock', 'otherLocations', id],
    queryFn: async ({ signal }) =>
      (await listOtherLocationQuantities({ path: { id }, signal })).data.items,
  });
}

export function useStockMovements(id: string) {
  return useCursorList({
    queryKey: ['stock', 'movements', id],
    fetchPage: ({ cursor, signal }) =>
      listStockMovements({ path: { id }, query: { cursor, limit: MOVEMENT_PAGE_SIZE }, signal }),
  });
}

export function useIncomingStock(id: string) {
  return useQuery({
    queryKey: ['stock', 'incoming', id],
    queryFn: async ({ signal }) => (await getIncomingStock({ path: { id }, signal })).data,
  });
}
