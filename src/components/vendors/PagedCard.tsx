import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, Card, QueryState } from '@/components/ui';

interface PagedCardProps<Item> {
  /** The result of `useCursorList`. */
  list: { query: UseInfiniteQueryResult<unknown>; items: Item[]; loadNextPage: () => void };
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactElement;
  emptyState: ReactNode;
}

/** A paged list for the inside of a scroll view, where `PagedList` cannot go. */
export function PagedCard<Item>({
  list: { query, items, loadNextPage },
  renderItem,
  emptyState,
}: PagedCardProps<Item>) {
  const { t } = useTranslation();
  return (
    <QueryState query={query}>
      {() => (
        <>
          <Card variant="rows">{items.length > 0 ? items.map(renderItem) : emptyState}</Card>
          {query.isFetchNextPageError && (
            <Banner tone="error" message={t('common.states.nextPageFailed')} />
          )}
          {query.hasNextPage && (
            <Button
              variant="secondary"
              label={t('vendors.showMore')}
              isLoading={query.isFetching}
              onPress={loadNextPage}
            />
          )}
        </>
      )}
    </QueryState>
  );
}
