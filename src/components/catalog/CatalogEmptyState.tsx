import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, SkeletonRows } from '@/components/ui';
import { useIsAllowed } from '@/hooks/useIsAllowed';
import type { ProductFilters } from '@/hooks/useProducts';

import { FirstUseState } from './FirstUseState';

interface CatalogEmptyStateProps {
  filters: ProductFilters;
  /** The empty result answers the previous filters, and the next result is loading. */
  isOutdated: boolean;
  onChangeFilters: (filters: ProductFilters) => void;
}

function openPrefilledEditor(search: string) {
  // Several words are a product's name rather than its SKU.
  const params = /\s/.test(search) ? { name: search } : { sku: search };
  router.push({ pathname: '/catalog/new', params });
}

export function CatalogEmptyState({
  filters: { search, categoryId, archived },
  isOutdated,
  onChangeFilters,
}: CatalogEmptyStateProps) {
  const { t } = useTranslation();
  const canCreateProduct = useIsAllowed('createProduct');
  const clearButton = (
    <Button
      variant="secondary"
      label={t('common.actions.clearFilters')}
      onPress={() => onChangeFilters({})}
    />
  );

  if (search) {
    const isFiltered = Boolean(categoryId || archived);
    return (
      <EmptyState
        icon="search-outline"
        title={t('catalog.noMatch.title')}
        message={t(isFiltered ? 'catalog.noMatch.filtered' : 'catalog.noMatch.message', { search })}
      >
        {canCreateProduct && !isFiltered && (
          <Button
            icon="add"
            label={t('catalog.actions.createProduct')}
            onPress={() => openPrefilledEditor(search)}
          />
        )}
        {clearButton}
        {!archived && (
          <Button
            variant="text"
            label={t('catalog.noMatch.searchArchived')}
            onPress={() => onChangeFilters({ search, archived: true })}
          />
        )}
      </EmptyState>
    );
  }
  if (isOutdated) return <SkeletonRows />;
  if (!archived && !categoryId) return <FirstUseState />;

  const emptyFilter = archived ? 'archived' : 'category';
  return (
    <EmptyState
      icon={archived ? 'archive-outline' : 'folder-open-outline'}
      title={t(`catalog.empty.${emptyFilter}.title`)}
      message={t(`catalog.empty.${emptyFilter}.message`)}
    >
      {clearButton}
    </EmptyState>
  );
}
