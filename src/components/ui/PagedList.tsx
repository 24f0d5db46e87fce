import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { radius, spacing } from '@/constants/theme';

import { Banner } from './Banner';
import { Divider } from './Card';
import { QueryState } from './QueryState';
import { SkeletonGroup, SkeletonRows } from './Skeleton';
import { Text } from './Text';
import { createStylesHook, useAppTheme } from './theming';
import { useRefreshControl } from './useRefreshControl';

interface PagedListProps<Item> {
  /** The result of `useCursorList`. */
  list: {
    query: UseInfiniteQueryResult<unknown>;
    items: readonly Item[];
    loadNextPage: () => void;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactNode;
  emptyState: ReactNode;
  /** `rows` joins the items into one card; `cards` spaces items that are cards themselves. */
  variant?: 'rows' | 'cards';
  /** Starts a titled group wherever the result differs from the previous item's. */
  getSectionTitle?: (item: Item) => string;
  /** Scrolls with the items. */
  header?: ReactElement;
  /** Scrolls to the top when it changes. Derive it from the search and filters. */
  scrollResetKey?: string;
}

export function PagedList<Item>({
  list: { query, items, loadNextPage },
  getKey,
  renderItem,
  emptyState,
  variant = 'rows',
  getSectionTitle,
  header,
  scrollResetKey,
}: PagedListProps<Item>) {
  const styles = useStyles();
  const listRef = useRef<FlashListRef<Item>>(null);
  const isNextPageDeferred = useRef(false);
  const refreshControl = useRefreshControl(query.refetch);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  // FlashList reports the end once, so a report during a refetch must wait for it to finish.
  useEffect(() => {
    if (!isNextPageDeferred.current || query.isFetching) return;
    isNextPageDeferred.current = false;
    loadNextPage();
  }, [query.isFetching, loadNextPage]);

  function handleEndReached() {
    if (query.isRefetching) isNextPageDeferred.current = true;
    else if (!query.isFetchNextPageError) loadNextPage();
  }

  function renderCell({ item, index }: ListRenderItemInfo<Item>) {
    const sectionTitle = getSectionTitle?.(item);
    const isInSection = (other?: Item) =>
      other !== undefined && getSectionTitle?.(other) === sectionTitle;
    const isFirst = !isInSection(items[index - 1]);
    const isLast = !isInSection(items[index + 1]);
    const rowStyle = [styles.row, isFirst && styles.firstRow, isLast && styles.lastRow];
    return (
      <View>
        {isFirst && sectionTitle !== undefined && (
          <Text
            variant="label"
            color="muted"
            role="heading"
            style={[styles.sectionTitle, index > 0 && styles.laterSection]}
          >
            {sectionTitle}
          </Text>
        )}
        <View style={variant === 'rows' ? rowStyle : styles.card}>
          {variant === 'rows' && !isFirst && <Divider />}
          {renderItem(item)}
        </View>
      </View>
    );
  }

  function renderEmptyState() {
    if (!query.isPlaceholderData) return emptyState;
    // The empty result belongs to the previous filters, and says nothing about the current ones.
    return (
      <SkeletonGroup>
        <SkeletonRows />
      </SkeletonGroup>
    );
  }

  return (
    <QueryState query={query}>
      {() =>
        items.length === 0 ? (
          renderEmptyState()
        ) : (
          <View
            aria-busy={query.isPlaceholderData}
            style={[styles.list, query.isPlaceholderData && styles.outdated]}
          >
            <FlashList
              ref={listRef}
              data={items}
              keyExtractor={getKey}
              renderItem={renderCell}
              onEndReached={handleEndReached}
              onEndReachedThreshold={1}
              // The default would keep newly prepended items out of sight above the viewport.
              maintainVisibleContentPosition={{ disabled: true }}
              refreshControl={refreshControl}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              ListHeaderComponent={header}
              ListFooterComponent={<NextPageStatus query={query} onRetry={loadNextPage} />}
            />
          </View>
        )
      }
    </QueryState>
  );
}

function NextPageStatus({
  query,
  onRetry,
}: {
  query: UseInfiniteQueryResult<unknown>;
  onRetry: () => void;
}) {
  const { t } = useTranslation();
  const { section } = useAppTheme();
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      {query.isFetchingNextPage && (
        <ActivityIndicator aria-label={t('common.states.loadingMore')} color={section.accent} />
      )}
      {query.isFetchNextPageError && !query.isFetchingNextPage && (
        <Banner
          tone="error"
          message={t('common.states.nextPageFailed')}
          action={{ label: t('common.actions.retry'), onPress: onRetry }}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ palette }) => ({
  list: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  outdated: { opacity: 0.6 },
  sectionTitle: { padding: spacing.xs, paddingBottom: spacing.sm },
  laterSection: { paddingTop: spacing.lg },
  row: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  card: { paddingBottom: spacing.md },
  footer: { paddingVertical: spacing.md },
}));
