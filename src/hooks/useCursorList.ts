import { keepPreviousData, type QueryKey, useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';

import type { CursorPage } from '@/services/api/pagination';

interface CursorListOptions<Page> {
  queryKey: QueryKey;
  fetchPage(request: { cursor?: string; signal: AbortSignal }): Promise<{ data: Page }>;
  enabled?: boolean;
  /** Keeps the previous rows on screen while a changed search or filter loads. */
  keepsPreviousItems?: boolean;
}

/** An infinite query over a route that returns `{ items, nextCursor }`. */
export function useCursorList<Page extends CursorPage<unknown>>(options: CursorListOptions<Page>) {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey: options.queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (await options.fetchPage({ cursor: pageParam, signal })).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor || undefined,
    // A hidden page stays mounted. Its list refetches when it is shown again, not after each write.
    enabled: isFocused && options.enabled !== false,
    placeholderData: options.keepsPreviousItems ? keepPreviousData : undefined,
  });
  const items: Page['items'] = useMemo(
    () => query.data?.pages.flatMap((page) => page.items) ?? [],
    [query.data],
  );

  function loadNextPage() {
    // Fetching a page during a refetch would cancel that refetch and keep its stale rows.
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  }

  return { query, items, loadNextPage };
}
