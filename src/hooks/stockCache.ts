import { type InfiniteData, matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/services/api/ApiError';
import type { StockLevel, StockLevelPage } from '@/services/api/generated';
import { zStockLevel } from '@/services/api/generated/zod.gen';

export const STOCK_LIST_KEY = ['stock', 'list'] as const;
export const getStockLevelKey = (id: string) => ['stock', 'level', id] as const;

type StockList = InfiniteData<StockLevelPage>;

function selectNewerLevel(level: StockLevel, other: StockLevel | undefined): StockLevel {
  return other?.id === level.id && other.version > level.version ? other : level;
}

/** Returns `level`, or the cached row when a write has finished since `level` was rendered. */
export function getNewestLevel(queryClient: QueryClient, level: StockLevel): StockLevel {
  return selectNewerLevel(level, queryClient.getQueryData(getStockLevelKey(level.id)));
}

/** Returns the highest version of a row that any cached list holds. */
export function findListedLevel(queryClient: QueryClient, id: string): StockLevel | undefined {
  return queryClient
    .getQueriesData<StockList>({ queryKey: STOCK_LIST_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .filter((level) => level.id === id)
    .sort((first, second) => second.version - first.version)[0];
}

/** Replaces one row in every cached list. Other rows keep their identity and do not re-render. */
export function updateListedLevel(queryClient: QueryClient, level: StockLevel): void {
  const replaceRow = (row: StockLevel) =>
    row.id === level.id ? selectNewerLevel(level, row) : row;

  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: STOCK_LIST_KEY })) {
    queryClient.setQueryData<StockList>(
      queryKey,
      (list) =>
        list && {
          ...list,
          pages: list.pages.map((page) => ({ ...page, items: page.items.map(replaceRow) })),
        },
      // The list's other rows are as stale as they were before.
      { updatedAt: state.isInvalidated ? 0 : state.dataUpdatedAt },
    );
  }
}

/**
 * Whether `storeLevel` leaves `query` up to date, which saves refetching each page of a long list.
 * A changed row can enter or leave a status filter, and a running fetch can restore the old row.
 */
export function isUpdatedByStoreLevel(query: Query): boolean {
  const hasFilter = (filter: object) =>
    matchQuery({ queryKey: [...STOCK_LIST_KEY, filter] }, query);
  return (
    matchQuery({ queryKey: STOCK_LIST_KEY, fetchStatus: 'idle' }, query) &&
    !hasFilter({ lowStock: true }) &&
    !hasFilter({ outOfStock: true })
  );
}

/** Stores a row from a write's response. A replayed response never replaces a higher version. */
export function storeLevel(queryClient: QueryClient, level: StockLevel): void {
  const newestLevel = getNewestLevel(queryClient, { ...level, movementId: undefined });
  queryClient.setQueryData(getStockLevelKey(level.id), newestLevel);
  updateListedLevel(queryClient, newestLevel);
}

/** Returns the server's current row when `error` is a version conflict. */
export function getConflictingLevel(error: unknown): StockLevel | undefined {
  if (!(error instanceof ApiError) || error.status !== 409) return undefined;
  return zStockLevel.safeParse(error.details.current).data;
}
